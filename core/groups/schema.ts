import { z } from 'zod'
import { id } from '../fields'

export const groupSchema = z.object({
	id,
	name: z.string(),
	code: z.string(),
	memberIds: z.array(id),
	ownerId: id,
})
export type Group = z.infer<typeof groupSchema>
