// The ids that follow from an entry's or a reminder's.
import { derivedId } from '../derived-id'

export const reminderIdOf = (entryId: string): string => derivedId(`reminder:${entryId}`)

export const nextCopyIdOf = (reminderId: string): string => derivedId(`next:${reminderId}`)

/** With `day`, for a medicine whose doses on different days are different doses. */
export const doseIdOf = (reminderId: string, day: string = ''): string =>
	derivedId(`dose:${reminderId}${day}`)
