// Random things that a user does across the app, with a plain list of what they should come to.
import { randomUUID } from 'node:crypto'
import { measureTrip } from '@pet-journal/core/trips/measure'
import { pdfOf } from '@pet-journal/server/media/testing/uploads'
import { walk } from '@pet-journal/server/trips/testing/walks'
import { queueUpload } from '../media/stored'
import { saveTrip, weekAt } from '../trips/saved'
import { tickArgs } from '../writes/reminders'

export function queueWalk(phone, start, petIds, id = randomUUID()) {
	const body = walk(start, 500)
	const trip = { id, petIds, timeZone: 'UTC', week: weekAt(start) }
	return saveTrip(phone.account, trip, measureTrip(body), body.path)
}

export const queuePdf = (phone, petId, title, bytes = pdfOf(), id = randomUUID()) =>
	queueUpload(
		phone.account,
		{ id, petId, kind: 'document' },
		{ title, bytes, mime: 'application/pdf' },
	)

/** One line for each record that a move can make or change, without what the server adds. */
export const linesOf = (list) =>
	[
		...list('pets').map((pet) => `pet ${pet.id} ${pet.name}`),
		...list('entries').map((entry) => `entry ${entry.id} ${entry.title} ${entry.nextDue}`),
		...list('reminders').map((each) => `reminder ${each.title} ${each.dueDate} ${each.status}`),
		...list('trips').map((trip) => `trip ${trip.id} ${trip.distanceM}`),
		...list('media').map((item) => `file ${item.id} ${item.title} ${item.sizeBytes}`),
		...list('messages').map((message) => `message ${message.id} ${message.text}`),
	].sort()

/** `done` is kept by hand here, so that it owes nothing to the code under test. */
export function everydayMoves(phone, conversationId) {
	const done = { pets: [], entries: [], reminders: [], trips: [], media: [], messages: [] }
	const forget = (isGone) => {
		for (const kind in done) done[kind] = done[kind].filter((record) => !isGone(record))
	}
	let count = 0
	const next = () => ({
		id: randomUUID(),
		text: `No. ${++count}`,
		due: new Date(Date.UTC(2100, 0, count)).toISOString().slice(0, 10),
	})
	const on = (kind, act) => (pick) => {
		const record = done[kind][pick % done[kind].length]
		return record && act(record, next())
	}
	const deleting = (kind, write) =>
		on(kind, ({ id }) => {
			forget((record) => record.id === id || record.petId === id)
			return phone.write(write, { id })
		})

	const moves = {
		addPet(_pick, { id, text: name } = next()) {
			done.pets.push({ id, name })
			return phone.write('addPet', { id, name, species: 'cat' })
		},
		renamePet: on('pets', (pet, { text: name }) => {
			pet.name = name
			return phone.write('editPet', { id: pet.id, patch: { name } })
		}),
		addVaccine: on('pets', ({ id: petId }, { id, text: title, due }) => {
			done.entries.push({ id, petId, title, nextDue: due })
			done.reminders.push({ id, petId, title, dueDate: due, status: 'pending', ofEntry: true })
			return phone.write('addEntry', {
				id,
				petId,
				type: 'vaccine',
				title,
				date: '2024-01-01',
				nextDue: due,
			})
		}),
		moveVaccine: on('entries', (entry, { due }) => {
			entry.nextDue = done.reminders.find(({ id }) => id === entry.id).dueDate = due
			return phone.write('editEntry', { id: entry.id, patch: { nextDue: due } })
		}),
		addReminder: on('pets', ({ id: petId }, { id, text: title, due: dueDate }) => {
			done.reminders.push({ id, petId, title, dueDate, status: 'pending' })
			return phone.write('addReminder', { id, petId, title, dueDate })
		}),
		tickOrUntick: on('reminders', (reminder) => {
			if (reminder.ofEntry) return undefined
			reminder.status = reminder.status === 'done' ? 'pending' : 'done'
			return reminder.status === 'done'
				? phone.write('tickReminder', tickArgs(reminder.id, new Date()))
				: phone.write('untickReminder', { id: reminder.id })
		}),
		addTrip: on('pets', (pet, { id }) => {
			done.trips.push({ id, distanceM: 500 })
			return queueWalk(phone, Date.UTC(2024, 0, count), [pet.id], id)
		}),
		addFile: on('pets', ({ id: petId }, { id, text: title }) => {
			done.media.push({ id, petId, title, sizeBytes: 300 + count })
			return queuePdf(phone, petId, title, pdfOf(300 + count), id)
		}),
		sendMessage(_pick, { id, text } = next()) {
			done.messages.push({ id, text })
			return phone.write('sendMessage', { conversationId, id, text })
		},
		deletePet: (pick) => pick % 3 === 0 && deleting('pets', 'deletePet')(pick / 3),
		deleteEntry: deleting('entries', 'deleteEntry'),
		deleteTrip: deleting('trips', 'deleteTrip'),
		deleteFile: deleting('media', 'deleteMedia'),
	}
	return { moves, done: (kind) => done[kind] }
}
