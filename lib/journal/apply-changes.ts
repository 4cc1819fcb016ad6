// Brings tables up to date with the pages of one refresh.
import type { Changes } from '@pet-journal/core/sync/changes'
import { type RecordRef, SYNCED_KINDS } from './kinds'
import type { Tables } from './tables'

export function applyChanges(tables: Tables, pages: Changes[]): void {
	const forgotten: RecordRef[] = []
	for (const { reset, gone, changed } of pages) {
		for (const kind of SYNCED_KINDS) {
			for (const { id } of reset ? tables.list(kind) : []) {
				tables.set(kind, id, undefined)
				forgotten.push([kind, id])
			}
			for (const id of gone[kind] ?? []) tables.remove(kind, id)
		}
		for (const kind of SYNCED_KINDS) {
			for (const record of changed[kind] ?? []) tables.put(kind, record)
		}
	}
	// A reset spares what was fetched apart from the refresh, unless its parent has not come back.
	for (const [kind, id] of forgotten) if (!tables.get(kind, id)) tables.remove(kind, id)
	if (pages.some(({ gone }) => gone.pets)) dropTripsOfLostPets(tables)
}

/** Someone else's trip is here only for its pets, and goes with the last of them. */
export function dropTripsOfLostPets(tables: Tables): void {
	const [me] = tables.list('users')
	for (const { id, userId, petIds } of tables.list('trips')) {
		if (userId !== me?.id && !petIds.some((petId) => tables.get('pets', petId)))
			tables.remove('trips', id)
	}
}
