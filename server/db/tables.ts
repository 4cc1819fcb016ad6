import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { bytes } from './columns'

/** One row about the database itself. */
export const installation = pgTable('installation', {
	only: boolean().primaryKey().default(true),
	/** A keyed hash of a fixed text, which tells a wrong DATA_KEY at the start. */
	keyCheck: bytes().notNull(),
	/** Refresh cursors hold only within one epoch. */
	epoch: uuid().notNull().defaultRandom(),
	/** Names the copy of the database that the epoch was made in. See `renew_epoch_if_moved`. */
	home: text().notNull(),
})
