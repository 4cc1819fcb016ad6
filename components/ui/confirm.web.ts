export { ask as confirm } from './ConfirmDialog'
