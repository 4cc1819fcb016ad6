// Adding, changing, deleting and restoring a health entry, and recording a dose as given.
import type { CalendarDate } from '@pet-journal/core/fields'
import * as rules from '@pet-journal/core/health/entries'
import { givenDoseId, giveDose, type GivenDose } from '@pet-journal/core/health/given'
import type { EntryPatch, NewEntry } from '@pet-journal/core/health/schema'
import type { Reminder } from '@pet-journal/core/reminders/schema'
import type { Reader } from '../journal/tables'
import { mustGet, typedValues, type Write } from './define'
import { applyRule, healthRecordsOf, titleWithPet } from './health-rules'

export const addEntry: Write<NewEntry & { id: string; petId: string }> = {
	apply: (records, { petId, ...input }, context) =>
		applyRule(records, petId, context, (health, by) => rules.createEntry(health, by, input)),
	request: ({ petId, ...data }) => ({ method: 'POST', url: `/pets/${petId}/entries`, data }),
	summary: ({ type, ...input }, records) => ({
		title: `Add ${titleWithPet(records, { petId: input.petId, title: input.title || type })}`,
		typed: typedValues(input),
	}),
}

export const editEntry: Write<{ id: string; patch: EntryPatch }> = {
	apply: (records, { id, patch }, context) =>
		applyRule(records, mustGet(records, 'entries', id).petId, context, (health, by) =>
			rules.updateEntry(health, by, id, patch),
		),
	request: ({ id, patch }) => ({ method: 'PATCH', url: `/entries/${id}`, data: patch }),
	summary: ({ id, patch }, records) => ({
		title: `Change ${titleWithPet(records, mustGet(records, 'entries', id))}`,
		typed: typedValues(patch),
	}),
	subject: ({ id }) => ['entries', id],
}

/** Undoing "Given" is `onlyMine`: someone else may have recorded the same dose meanwhile. */
export const deleteEntry: Write<{ id: string; onlyMine?: true }> = {
	apply: (records, { id, onlyMine }, context) =>
		applyRule(records, mustGet(records, 'entries', id).petId, context, (health, by) =>
			rules.deleteEntry(health, by, id, onlyMine),
		),
	request: ({ id, onlyMine }) => ({
		method: 'DELETE',
		url: `/entries/${id}`,
		params: { onlyMine },
	}),
	summary: ({ id }, records) => ({
		title: `Delete ${titleWithPet(records, mustGet(records, 'entries', id))}`,
		typed: [],
	}),
	subject: ({ id }) => ['entries', id],
}

/** The arguments of `restoreEntry`. Take them before deleting. */
export function restoreArgs(records: Reader, entryId: string): rules.DeletedEntry {
	const entry = mustGet(records, 'entries', entryId)
	return rules.keepForUndo(healthRecordsOf(records, entry.petId), entry)
}

/** The server restores from its own copy, so nobody can put words in another author's mouth. */
export const restoreEntry: Write<rules.DeletedEntry> = {
	apply: (records, deleted, context) =>
		applyRule(records, deleted.entry.petId, context, (health, by) =>
			rules.restoreEntry(health, by, deleted),
		),
	request: ({ entry }) => ({ method: 'POST', url: `/entries/${entry.id}/restore` }),
	summary: ({ entry }, records) => {
		const { date, clinic, batch, weightKg, nextDue, notes } = entry
		return {
			title: `Bring back ${titleWithPet(records, entry)}`,
			typed: typedValues({ date, clinic, batch, weightKg, nextDue, notes }),
		}
	},
}

type GivenArgs = GivenDose & { reminderId: string }

/** The arguments of `markGiven`. Their `id` is the dose's. */
export const givenArgs = (records: Reader, reminder: Reminder, date: CalendarDate): GivenArgs => ({
	reminderId: reminder.id,
	id: givenDoseId(records.list('entries', reminder.petId), reminder, date),
	date,
})

export const markGiven: Write<GivenArgs> = {
	apply: (records, { reminderId, ...given }, context) =>
		applyRule(records, mustGet(records, 'reminders', reminderId).petId, context, (health, by) =>
			giveDose(health, by, reminderId, given),
		),
	request: ({ reminderId, ...data }) => ({
		method: 'POST',
		url: `/reminders/${reminderId}/given`,
		data,
	}),
	summary: (given, records) => ({
		title: `Record ${titleWithPet(records, mustGet(records, 'reminders', given.reminderId))} as given`,
		typed: typedValues(given),
	}),
	subject: ({ reminderId }) => ['reminders', reminderId],
}
