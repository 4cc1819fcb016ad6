// Lists are `{ items, next }`. `next` holds the sort key of the last item, so a page costs the
// same wherever it is, and rows written meanwhile shift nothing.
import { Refusal } from '@pet-journal/core/errors'
import { z } from 'zod'

const LIMIT_MESSAGE = 'The limit must be a whole number from 1 to 1,000.'

export const pageQuery = z.object({
	after: z.string().max(500).optional(),
	limit: z.coerce
		.number(LIMIT_MESSAGE)
		.int(LIMIT_MESSAGE)
		.min(1, LIMIT_MESSAGE)
		.max(1000, LIMIT_MESSAGE)
		.default(200),
})

export type Page<Item> = { items: Item[]; next: string | null }

export const pageSchema = <Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> =>
	z.object({ items: z.array(item), next: z.string().nullable() })

/** The sort key in `?after=`, or undefined on the first page. */
export function readAfter<Key>(
	after: string | undefined,
	keySchema: z.ZodType<Key>,
): Key | undefined {
	if (!after) return undefined
	const key = keySchema.safeParse(Buffer.from(after, 'base64url').toString().split(' '))
	if (key.success) return key.data
	throw new Refusal('invalid', 'Pass the `next` of the previous page as `after`.', 'after')
}

/** Select `limit + 1` rows: the extra one shows that there is another page. */
export function toPage<Row, Item>(
	rows: Row[],
	limit: number,
	keyOf: (row: Row) => string[],
	toItem: (row: Row) => Item,
): Page<Item> {
	const last = rows.length > limit ? rows[limit - 1] : undefined
	return {
		items: rows.slice(0, limit).map(toItem),
		next: last ? Buffer.from(keyOf(last).join(' ')).toString('base64url') : null,
	}
}
