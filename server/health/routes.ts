// Health entries. Each write also makes, moves, closes or reopens the pet's reminders.
import { randomUUID } from 'node:crypto'
import { calendarDate } from '@pet-journal/core/fields'
import {
	createEntry,
	deleteEntry,
	keepForUndo,
	patchedEntry,
	restoreEntry,
	updateEntry,
} from '@pet-journal/core/health/entries'
import { requireOwn } from '@pet-journal/core/health/records'
import {
	entryPatchSchema,
	entrySchema,
	newEntrySchema,
	type HealthEntry,
} from '@pet-journal/core/health/schema'
import { reminderSettingsSchema } from '@pet-journal/core/reminders/schema'
import { z } from 'zod'
import { noAccess } from '../http/errors'
import { latestFirst, listPage, type Order, pageQuery, pageSchema } from '../http/paging'
import { idParams, route } from '../http/route'
import { requirePet } from '../pets/access'
import { refuseIfDeleted } from '../sync/deleted-ids'
import { Excerpt } from './excerpt'
import { selectEntries, selectEntry, toEntry } from './queries'
import { entries } from './tables'
import { keepDeleted, takeDeleted } from './undo'

const BY_DATE: Order<'date' | 'createdAt' | 'id'> = {
	date: [calendarDate, 'infinity'],
	...latestFirst('createdAt'),
}

async function openEntry(excerpt: Excerpt, id: string): Promise<HealthEntry> {
	const [, entry] = await Promise.all([excerpt.open('entry', id), excerpt.readEntry(id)])
	if (!entry) throw noAccess()
	return entry
}

export const entryRoutes = [
	route({
		method: 'GET',
		url: '/pets/:id/entries',
		summary: 'A pet’s health entries, latest date first',
		params: idParams,
		query: pageQuery,
		reply: pageSchema(entrySchema),
		async handle(caller) {
			const petId = caller.params.id
			const page = await listPage(caller, selectEntries, BY_DATE, toEntry, { petId })
			// Any row at all shows that the policies let the caller in.
			if (page.items.length === 0) await requirePet(caller, petId, 'read')
			return page
		},
	}),
	route({
		method: 'POST',
		url: '/pets/:id/entries',
		summary: 'Add a health entry; a next due date makes its reminder',
		params: idParams,
		body: newEntrySchema.safeExtend({ reminder: reminderSettingsSchema.optional() }),
		reply: entrySchema,
		status: 201,
		table: entries,
		async handle(caller) {
			const input = { ...caller.body, id: caller.body.id ?? randomUUID() }
			const petId = caller.params.id
			const place = { ...input, petId, title: input.title ?? '', nextDue: input.nextDue ?? null }
			const excerpt = new Excerpt(caller)
			await Promise.all([excerpt.open('pet', petId), excerpt.readAround(place, 'arriving')])
			// An unused key shows that it is no repeat: a phone undoes an old delete this way.
			const mayBeRepeat = !caller.request.headers['idempotency-key']
			if (mayBeRepeat && !excerpt.entry(input.id)) refuseIfDeleted(caller, 'entries', input.id)
			// This is how a phone sends a "Given" whose reminder has gone.
			if (!mayBeRepeat && input.reminder && (await excerpt.isTakenElsewhere(input.id)))
				input.id = randomUUID()
			excerpt.apply((records, writer) => createEntry(records, writer, input))
			return excerpt.entry(input.id)
		},
	}),
	route({
		method: 'GET',
		url: '/entries/:id',
		summary: 'One health entry',
		params: idParams,
		reply: entrySchema,
		async handle(caller) {
			const [row] = await caller.tx.run(selectEntry, caller.params)
			if (!row) throw noAccess()
			return toEntry(caller, row)
		},
	}),
	route({
		method: 'PATCH',
		url: '/entries/:id',
		summary: 'Change a health entry',
		params: idParams,
		body: entryPatchSchema,
		reply: entrySchema,
		table: entries,
		async handle(caller) {
			const excerpt = new Excerpt(caller)
			const before = await openEntry(excerpt, caller.params.id)
			requireOwn(excerpt.records.pet, excerpt.writer, before)
			const after = patchedEntry(before, caller.body, excerpt.writer)
			if (
				(['type', 'title', 'date', 'nextDue'] as const).some(
					(field) => before[field] !== after[field],
				)
			) {
				await Promise.all([
					excerpt.readAround(before, 'leaving'),
					excerpt.readAround(after, 'arriving'),
				])
			}
			excerpt.apply((records, writer) => updateEntry(records, writer, before.id, caller.body))
			return after
		},
	}),
	route({
		method: 'DELETE',
		url: '/entries/:id',
		summary: 'Delete a health entry with its reminder, and reopen what it closed',
		params: idParams,
		query: z.object({ onlyMine: z.stringbool().optional() }),
		async handle(caller) {
			const excerpt = new Excerpt(caller)
			const entry = await openEntry(excerpt, caller.params.id)
			if (caller.query.onlyMine && entry.createdBy !== caller.userId) return
			requireOwn(excerpt.records.pet, excerpt.writer, entry)
			await excerpt.readAround(entry, 'leaving')
			keepDeleted(caller, keepForUndo(excerpt.records, entry))
			excerpt.apply((records, writer) => deleteEntry(records, writer, entry.id))
		},
	}),
	route({
		method: 'POST',
		url: '/entries/:id/restore',
		summary: 'Undo a delete of the last seven days, with the reminder as it was',
		params: idParams,
		reply: entrySchema,
		table: entries,
		async handle(caller) {
			const { id } = caller.params
			const excerpt = new Excerpt(caller)
			const [, present, deleted] = await Promise.all([
				excerpt.open('deletedEntry', id),
				excerpt.readEntry(id),
				takeDeleted(caller, id),
			])
			if (present) return present
			if (!deleted) throw noAccess()
			await excerpt.readAround(deleted.entry, 'arriving')
			excerpt.apply((records, writer) => restoreEntry(records, writer, deleted))
			return deleted.entry
		},
	}),
]
