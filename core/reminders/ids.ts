// Ids that follow from other ids, so that two phones and the server all make the same record.
import { v5 } from 'uuid'

const NAMESPACE = '5d0c8f0e-6b1a-4c57-9f43-2a7e1b9d6c34'

export const reminderIdOf = (entryId: string): string => v5(`reminder:${entryId}`, NAMESPACE)

export const nextCopyIdOf = (reminderId: string): string => v5(`next:${reminderId}`, NAMESPACE)

/** With `day`, for a medicine whose doses on different days are different doses. */
export const doseIdOf = (reminderId: string, day: string = ''): string =>
	v5(`dose:${reminderId}${day}`, NAMESPACE)
