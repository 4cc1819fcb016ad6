import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { users } from '../accounts/tables'
import { changeStamp } from '../db/columns'
import { pets } from '../pets/tables'

/**
 * A record that went, told either to one user or to everyone who can see a pet. It also keeps the
 * record's create from being applied again, so it never expires.
 */
export const tombstones = pgTable(
	'tombstones',
	{
		id: uuid().primaryKey().defaultRandom(),
		kind: text().notNull(),
		recordId: uuid().notNull(),
		userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
		petId: uuid().references(() => pets.id, { onDelete: 'cascade' }),
		...changeStamp,
	},
	(table) => [
		index().on(table.userId, table.changedIn),
		index().on(table.petId, table.changedIn),
		index().on(table.recordId),
	],
)
