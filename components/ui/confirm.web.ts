import { ask } from './ConfirmDialog'

export const confirm = ask
