import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { bytes } from '../db/columns'

/** No foreign key: a deleted user's grants wait here until Apple confirms their revocation. */
export const appleGrants = pgTable(
	'apple_grants',
	{
		userId: uuid().notNull(),
		subjectHash: bytes().notNull(),
		clientId: text().notNull(),
		/** The refresh token. */
		sealed: bytes().notNull(),
	},
	(table) => [primaryKey({ columns: [table.userId, table.subjectHash, table.clientId] })],
)
