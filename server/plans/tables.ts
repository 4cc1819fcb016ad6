import { SOURCES } from '@pet-journal/core/plans/schema'
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { users } from '../accounts/tables'
import { moment } from '../db/columns'

/** One row for each purchase or grant. The latest expiry is copied to `users.plusUntil`. */
export const entitlements = pgTable(
	'entitlements',
	{
		id: uuid().primaryKey(),
		userId: uuid()
			.notNull()
			.references(() => users.id, { onDelete: 'cascade' }),
		product: text().notNull(),
		source: text({ enum: SOURCES }).notNull(),
		expiresAt: moment().notNull(),
	},
	(table) => [index().on(table.userId, table.expiresAt)],
)
