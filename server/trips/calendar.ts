// The day and week that a moment falls in, on the clock of a named zone.
import { tzOffset } from '@date-fns/tz'
import { mondayOf } from '@pet-journal/core/dates'
import type { CalendarDate } from '@pet-journal/core/fields'

export function dayIn(timeZone: string, moment: Date): CalendarDate {
	// tzOffset keeps a formatter for each spelling that it is given.
	const offsetMs = timeZone === 'UTC' ? 0 : tzOffset(timeZone.toLowerCase(), moment) * 60_000
	return new Date(moment.getTime() + offsetMs).toISOString().slice(0, 10)
}

export const weekIn = (timeZone: string, moment: Date): CalendarDate =>
	mondayOf(dayIn(timeZone, moment))
