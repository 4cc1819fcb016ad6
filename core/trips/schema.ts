import { z } from 'zod'
import { calendarDate, id, instant } from '../fields'

/** A trip as lists and the refresh carry it: without its path. */
export const tripSchema = z.object({
	id,
	userId: id,
	petIds: z.array(id),
	startedAt: instant,
	endedAt: instant,
	timeZone: z.string(),
	distanceM: z.int(),
	durationS: z.int(),
	/** The Monday of the week in which it started, by the walker's clock. */
	week: calendarDate,
	flag: z.enum(['vehicle', 'overlap']).nullable(),
})
export type Trip = z.infer<typeof tripSchema>
