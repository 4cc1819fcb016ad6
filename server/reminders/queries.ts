// Reminders between rows and records.
import { randomUUID } from 'node:crypto'
import type { Reminder } from '@pet-journal/core/reminders/schema'
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { build, param, params, statement, type Values } from '../db/statement'
import type { Caller } from '../http/caller'
import { changedForMyPets, syncedKind } from '../sync/kind'
import { reminders } from './tables'

type Keyed = Pick<Caller, 'vault'>
export type ReminderRow = typeof reminders.$inferSelect

export function toReminder({ vault }: Keyed, row: ReminderRow): Reminder {
	const { sealed, seriesHash: _hash, changedIn: _stamp, ...fields } = row
	return { ...fields, title: vault.open<{ title: string }>(`reminders:${row.id}`, sealed).title }
}

/** An unchanged title is not sealed anew, so the database can see that a tick left it alone. */
export const toReminderValues = (
	{ vault }: Keyed,
	reminder: Reminder,
	before?: Reminder,
): Values => ({
	...reminder,
	sealed:
		before?.title === reminder.title
			? null
			: vault.seal(`reminders:${reminder.id}`, { title: reminder.title }),
})

export const reminderColumns = getTableColumns(reminders)

const byId = eq(reminders.id, param('id'))

export const selectReminder = statement('reminders.get', build.select().from(reminders).where(byId))

/** Reads each pet's pending and done reminders off the index, and merges no more than a page of each. */
export const selectReminders = statement(
	'reminders.list',
	sql<ReminderRow>`
		select page.* from my_pets, unnest(${param('statuses')}::text[]) wanted, lateral (
			select * from ${reminders}
			where pet_id = my_pets.pet_id and status = wanted
				and (due_date, due_time, id) > (${param('dueDate')}::date, ${param('dueTime')}, ${param('id')}::uuid)
			order by due_date, due_time, id limit ${param('limit')}
		) page
		where my_pets.pet_id = coalesce(${param('petId')}::uuid, my_pets.pet_id)
		order by due_date, due_time, id limit ${param('limit')}`,
)

const details = params(
	'dueDate',
	'dueTime',
	'repeat',
	'every',
	'seriesStart',
	'snoozedFrom',
	'untouchedCopy',
	'status',
	'closedByEntryId',
	'doneAt',
	'doneBy',
	'doneByName',
)

const columns = {
	...details,
	...params('id', 'petId', 'userId', 'createdBy', 'sealed', 'sourceEntryId'),
}

export const insertReminder = statement('reminders.insert', build.insert(reminders).values(columns))

const ifTaken = (spare: string, wanted: string, type: SQL): SQL<never> =>
	sql`case when reminder_id_is_taken(${param('id')}) then ${param(spare)}::${type} else ${param(wanted)} end`

const insertDerived = statement(
	'reminders.insert-derived',
	build.insert(reminders).values({
		...columns,
		id: ifTaken('spareId', 'id', sql`uuid`),
		sealed: ifTaken('spareSealed', 'sealed', sql`bytea`),
	}),
)

/**
 * Anyone who has seen a record can work out the ids that follow from it, and use them up. So a
 * reminder that a rule makes gets a random id if its own is taken.
 */
export function addDerivedReminder(caller: Caller, reminder: Reminder): void {
	const spare = toReminderValues(caller, { ...reminder, id: randomUUID() })
	const values = toReminderValues(caller, reminder)
	caller.tx.defer(insertDerived, { ...values, spareId: spare.id, spareSealed: spare.sealed })
}

export const updateReminderRow = statement(
	'reminders.update',
	build
		.update(reminders)
		.set({ ...details, sealed: sql`coalesce(${param('sealed')}, ${reminders.sealed})` })
		.where(byId),
)

export const deleteReminderRow = statement('reminders.delete', build.delete(reminders).where(byId))

export const syncedReminders = syncedKind(
	'reminders',
	reminders,
	build.select().from(reminders).$dynamic(),
	changedForMyPets(reminders, reminders.petId),
	toReminder,
)
