// Many clients write a field that has no value as null. Outside a PATCH, that is as leaving it out.
import type { preValidationAsyncHookHandler } from 'fastify'
import { z } from 'zod'

/** Spares the fields for which null has a meaning of its own. */
export function dropAbsentNulls(schema: z.ZodType | undefined): preValidationAsyncHookHandler[] {
	if (!(schema instanceof z.ZodObject)) return []
	const fields = Object.keys(schema.shape).filter(
		(field) => !z.safeParse(schema.shape[field], null).success,
	)
	return [
		async (request) => {
			const body = request.body as Record<string, unknown> | null | undefined
			for (const field of fields) if (body?.[field] === null) delete body[field]
		},
	]
}
