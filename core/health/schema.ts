import { z } from 'zod'
import { calendarDate, id, instant } from '../fields'

export const ENTRY_TYPES = ['vaccine', 'treatment', 'vetVisit', 'weight', 'note'] as const
export type EntryType = (typeof ENTRY_TYPES)[number]

export const entrySchema = z.object({
	id,
	petId: id,
	type: z.enum(ENTRY_TYPES),
	date: calendarDate,
	title: z.string(),
	clinic: z.string().nullable(),
	batch: z.string().nullable(),
	weightKg: z.number().nullable(),
	nextDue: calendarDate.nullable(),
	notes: z.string().nullable(),
	/** Null once the author has deleted their account. */
	createdBy: id.nullable(),
	createdAt: instant,
})
export type HealthEntry = z.infer<typeof entrySchema>
