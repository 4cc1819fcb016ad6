import { z } from 'zod'
import { calendarDate, clockTime, id, instant } from '../fields'

export const REPEATS = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const

export const reminderSchema = z.object({
	id,
	petId: id,
	userId: id,
	title: z.string(),
	dueDate: calendarDate,
	dueTime: clockTime,
	repeat: z.enum(REPEATS),
	every: z.int(),
	sourceEntryId: id.nullable(),
	status: z.enum(['pending', 'done']),
	doneAt: instant.nullable(),
	doneBy: id.nullable(),
})
export type Reminder = z.infer<typeof reminderSchema>
