// A reminder's `dueAt`: its wall-clock time as an instant, in the caller's zone.
import { calendarDate, instant } from '@pet-journal/core/fields'
import { Refusal } from '@pet-journal/core/errors'
import { reminderSchema, type Reminder } from '@pet-journal/core/reminders/schema'
import type { z } from 'zod'
import { momentOf, wallClockAt } from '../calendar'

export const zonedReminderSchema = reminderSchema.extend({ dueAt: instant })
export type ZonedReminder = z.infer<typeof zonedReminderSchema>

export function withDueAt(reminder: Reminder, timeZone: string): ZonedReminder {
	const dueAt = momentOf({ date: reminder.dueDate, time: reminder.dueTime }, timeZone)
	return { ...reminder, dueAt: dueAt.toISOString() }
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
