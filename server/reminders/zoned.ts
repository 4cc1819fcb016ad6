// A reminder's wall-clock time against real instants, in the caller's named zone.
import { tzOffset } from '@date-fns/tz'
import { calendarDate, instant } from '@pet-journal/core/fields'
import { Refusal } from '@pet-journal/core/errors'
import { reminderSchema, type Reminder, type WallClock } from '@pet-journal/core/reminders/schema'
import type { z } from 'zod'

const DAY_MS = 86_400_000

export const zonedReminderSchema = reminderSchema.extend({ dueAt: instant })

const offsetMs = (timeZone: string, at: number): number =>
	Math.round(tzOffset(timeZone, new Date(at)) * 60_000)

/** As on a phone: a time that comes twice is the first, and a skipped one falls after the change. */
export function momentOf({ date, time }: WallClock, timeZone: string): Date {
	const shown = Date.parse(`${date}T${time}Z`)
	const before = offsetMs(timeZone, shown - DAY_MS)
	const then = offsetMs(timeZone, shown - before)
	const offset = then !== before && offsetMs(timeZone, shown - then) === then ? then : before
	return new Date(shown - offset)
}

export function withDueAt(
	reminder: Reminder,
	timeZone: string,
): z.infer<typeof zonedReminderSchema> {
	const dueAt = momentOf({ date: reminder.dueDate, time: reminder.dueTime }, timeZone)
	return { ...reminder, dueAt: dueAt.toISOString() }
}

export function wallClockAt(moment: string, timeZone: string): WallClock {
	const at = Date.parse(moment)
	const shown = new Date(at + offsetMs(timeZone, at)).toISOString()
	return { date: shown.slice(0, 10), time: shown.slice(11, 16) }
}

type Due = Partial<Pick<Reminder, 'dueDate' | 'dueTime'>>

/** A request may give `dueAt` in place of `dueDate` and `dueTime`, which win where they are sent. */
export function readDueAt<Body extends Due>(
	{ dueAt, ...fields }: Body & { dueAt?: string },
	timeZone: string,
): Omit<Body, 'dueAt'> & Due {
	if (!dueAt || fields.dueDate) return fields
	const { date, time } = wallClockAt(dueAt, timeZone)
	const [issue] = calendarDate.safeParse(date).error?.issues ?? []
	if (issue) throw new Refusal('invalid', issue.message, 'dueAt')
	return { dueTime: time, ...fields, dueDate: date }
}
