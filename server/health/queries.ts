// Entries between rows and records.
import type { HealthEntry } from '@pet-journal/core/health/schema'
import { seriesKeyOf } from '@pet-journal/core/health/series'
import { and, desc, eq, sql } from 'drizzle-orm'
import { build, param, params, privilegedStatement, statement, type Values } from '../db/statement'
import type { Caller } from '../http/caller'
import { changedForMyPets, syncedKind } from '../sync/kind'
import { entries } from './tables'

type EntryText = Pick<HealthEntry, 'title' | 'clinic' | 'batch' | 'notes' | 'weightKg' | 'interval'>
type Keyed = Pick<Caller, 'vault'>
export type EntryRow = Omit<typeof entries.$inferSelect, 'seriesHash' | 'changedIn'>

export function toEntry({ vault }: Keyed, row: EntryRow): HealthEntry {
	const text = vault.open<EntryText>(`entries:${row.id}`, row.sealed)
	return {
		id: row.id,
		petId: row.petId,
		type: row.type,
		date: row.date,
		title: text.title,
		clinic: text.clinic,
		batch: text.batch,
		weightKg: text.weightKg,
		nextDue: row.nextDue,
		interval: text.interval,
		notes: text.notes,
		createdBy: row.createdBy,
		createdByName: row.createdByName,
		createdAt: row.createdAt,
	}
}

/** The pet is part of it, so the database cannot tell that two pets had the same treatment. */
export function seriesHashOf(
	{ vault }: Keyed,
	entry: Pick<HealthEntry, 'petId' | 'type' | 'title'>,
): Buffer | null {
	const key = seriesKeyOf(entry)
	return key === null ? null : vault.hash('series', `${entry.petId} ${key}`).subarray(0, 16)
}

export function toEntryValues(keyed: Keyed, entry: HealthEntry): Values {
	const { title, clinic, batch, notes, weightKg, interval } = entry
	const text: EntryText = { title, clinic, batch, notes, weightKg, interval }
	const sealed = keyed.vault.seal(`entries:${entry.id}`, text)
	return { ...entry, sealed, seriesHash: seriesHashOf(keyed, entry) }
}

export const entryColumns = {
	id: entries.id,
	petId: entries.petId,
	type: entries.type,
	date: entries.date,
	nextDue: entries.nextDue,
	sealed: entries.sealed,
	createdBy: entries.createdBy,
	createdByName: entries.createdByName,
	createdAt: entries.createdAt,
}

const byId = eq(entries.id, param('id'))

export const selectEntry = statement(
	'entries.get',
	build.select(entryColumns).from(entries).where(byId),
)

export const selectPetOfEntry = privilegedStatement(
	'entries.pet',
	build.select({ petId: entries.petId }).from(entries).where(byId),
)

export const selectEntries = statement(
	'entries.list',
	build
		.select(entryColumns)
		.from(entries)
		.where(
			and(
				eq(entries.petId, param('petId')),
				sql`(${entries.date}, ${entries.createdAt}, ${entries.id}) < (${param('date')}::date, ${param('createdAt')}::timestamptz, ${param('id')}::uuid)`,
			),
		)
		.orderBy(desc(entries.date), desc(entries.createdAt), desc(entries.id))
		.limit(sql.placeholder('limit')),
)

const details = params('type', 'date', 'nextDue', 'sealed', 'seriesHash')

export const insertEntry = statement(
	'entries.insert',
	build
		.insert(entries)
		.values({ ...details, ...params('id', 'petId', 'createdBy', 'createdByName', 'createdAt') }),
)

export const updateEntryRow = statement(
	'entries.update',
	build.update(entries).set(details).where(byId),
)

export const deleteEntryRow = statement('entries.delete', build.delete(entries).where(byId))

export const syncedEntries = syncedKind(
	'entries',
	entries,
	build
		.select({ ...entryColumns, changedIn: entries.changedIn })
		.from(entries)
		.$dynamic(),
	changedForMyPets(entries, entries.petId),
	toEntry,
)
