import { sql } from 'drizzle-orm'
import { integer, pgTable, uuid } from 'drizzle-orm/pg-core'
import { moment } from '../db/columns'

/** Deleted accounts with work left. A row outlasts the user's own while Apple has not confirmed. */
export const erasures = pgTable('erasures', {
	userId: uuid().primaryKey(),
	requestedAt: moment()
		.notNull()
		.default(sql`now()`),
	tries: integer().notNull().default(0),
	dueAt: moment()
		.notNull()
		.default(sql`'-infinity'`),
})
