import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { users } from '../accounts/tables'
import { bytes } from '../db/columns'

/** Apart from `identities`, which a deletion clears before its job has revoked these. */
export const appleGrants = pgTable(
	'apple_grants',
	{
		userId: uuid()
			.notNull()
			.references(() => users.id, { onDelete: 'cascade' }),
		subjectHash: bytes().notNull(),
		clientId: text().notNull(),
		/** The refresh token. */
		sealed: bytes().notNull(),
	},
	(table) => [primaryKey({ columns: [table.userId, table.subjectHash, table.clientId] })],
)
