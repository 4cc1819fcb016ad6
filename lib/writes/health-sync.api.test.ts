// Two real clients and the real server. SYNC_RUNS and SYNC_SEED widen or move the random search.
import { randomUUID } from 'node:crypto'
import { localDateOf } from '@pet-journal/core/dates'
import { doseLabel, isAnswered } from '@pet-journal/core/health/testing/oracle'
import { wantedAlerts } from '@pet-journal/core/reminders/alerts'
import { reminderIdOf } from '@pet-journal/core/reminders/ids'
import { describeApi, ok } from '@pet-journal/server/testing/harness'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { LocalNotifier } from '../alerts/local-notifier'
import { reconcileAlerts } from '../alerts/reconcile'
import { anyMove, Player } from '../testing/health-moves'
import { openPhone } from '../testing/phone'
import { givenArgs } from './entries'
import { tickArgs } from './reminders'

const RUNS = Number(process.env.SYNC_RUNS ?? 6)
const SEED = Number(process.env.SYNC_SEED ?? 1)

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]))
const heldBy = (phone) => ({
	entries: byId(phone.list('entries')),
	reminders: byId(phone.list('reminders')),
})
/** The server stamps its own times. */
const untimed = (held) =>
	JSON.parse(
		JSON.stringify(held, (key, value) => (/^(created|done)At$/.test(key) ? !!value : value)),
	)

function expectNoneMissingOrDoubled(player, entries, reminders) {
	const sources = byId(entries)
	const ofDoses = reminders.filter(({ sourceEntryId }) => sourceEntryId)
	const labels = ofDoses.map(({ sourceEntryId }) => doseLabel(sources[sourceEntryId])).sort()
	const due = [...new Set(entries.filter(({ nextDue }) => nextDue).map(doseLabel))].sort()
	expect(labels).toEqual(due.filter((label) => player.keepsDoseReminders || labels.includes(label)))

	for (const { sourceEntryId, status, closedByEntryId, dueDate } of ofDoses) {
		const source = sources[sourceEntryId]
		if (status === 'pending') expect(isAnswered(source, entries)).toBe(false)
		if (!closedByEntryId) continue
		const pair = [source, sources[closedByEntryId]]
		// A visit recorded by "Given", whose id is a version 5 UUID, closes its reminder however early.
		const wasGiven = source.type === 'vetVisit' && closedByEntryId[14] === '5'
		const answered = isAnswered(source, pair) || isAnswered(source, pair, dueDate)
		expect(wasGiven || answered, JSON.stringify({ dueDate, pair })).toBe(true)
	}

	for (const title of player.addedSeries) {
		const { length } = reminders.filter((each) => each.title === title && each.status === 'pending')
		if (!player.deletedSeries.has(title)) expect(length, title).toBeGreaterThan(0)
		// Undoing a tick rightly keeps a copy that was changed meanwhile.
		if (!player.undoneSeries.has(title)) expect(length, title).toBeLessThan(2)
	}
}

describeApi('health records on two devices', (api) => {
	async function household(shared = false) {
		const owner = await api.signIn({ name: 'Ann' })
		const pet = await owner.addPet()
		const other = shared ? await api.signIn({ name: 'Ben' }) : owner
		if (shared) await api.share(pet.id, other, 'editor', { alerts: true })
		const url = await api.listen()
		const phones = [await openPhone(url, owner.email), await openPhone(url, other.email)]
		async function settle() {
			for (const phone of [...phones, phones[0]]) {
				Object.assign(phone.link, { online: true, fate: () => 'deliver' })
				await phone.sync()
			}
		}
		return { owner, pet, phones, settle }
	}

	const ACTS = {
		Given: (phone, reminder) =>
			phone.write(
				'markGiven',
				givenArgs(phone.account.journal.records, reminder, localDateOf(new Date())),
			),
		tick: (phone, reminder) => phone.write('tickReminder', tickArgs(reminder.id, new Date())),
	}

	test.each([
		['tick', 'tick', 1],
		['Given', 'Given', 2],
		['Given', 'tick', 2],
		['tick', 'Given', 2],
	])('%s and %s, both offline, make one next reminder', async (first, second, doses) => {
		const { pet, phones, settle } = await household(true)
		const id = randomUUID()
		const dose = { type: 'treatment', title: 'Flea', date: '2024-01-04', nextDue: '2024-02-04' }
		await phones[0].write('addEntry', { ...dose, id, petId: pet.id })
		await phones[0].write('editReminder', { id: reminderIdOf(id), patch: { repeat: 'monthly' } })
		await settle()
		await ACTS[first](phones[0], phones[0].get('reminders', reminderIdOf(id)))
		await ACTS[second](phones[1], phones[1].get('reminders', reminderIdOf(id)))
		await settle()
		expect(heldBy(phones[1])).toEqual(heldBy(phones[0]))
		expect(phones[1].queue()).toEqual({ waiting: [], refused: [] })
		expect(phones[1].list('entries')).toHaveLength(doses)
		expect(phones[1].list('reminders').filter(({ status }) => status === 'pending')).toHaveLength(1)
		expect(phones[1].get('reminders', reminderIdOf(id)).doneByName).toBe('Ann')
	})

	test.each(['tick', 'Given'])(
		'undoing a %s offline leaves someone else’s standing',
		async (act) => {
			const { pet, phones, settle } = await household(true)
			const [owner, editor] = phones
			const id = randomUUID()
			const dose = { type: 'treatment', title: 'Flea', date: '2024-01-04', nextDue: '2024-02-04' }
			await owner.write('addEntry', { ...dose, id, petId: pet.id })
			await settle()
			const reminder = (phone) => phone.get('reminders', reminderIdOf(id))
			await ACTS[act](editor, reminder(editor))
			await editor.sync()

			await ACTS[act](owner, reminder(owner))
			const { doneAt, closedByEntryId } = reminder(owner)
			if (act === 'tick') await owner.write('untickReminder', { id: reminderIdOf(id), doneAt })
			else await owner.write('deleteEntry', { id: closedByEntryId, onlyMine: true })
			expect(reminder(owner).status).toBe('pending')
			await settle()
			expect(reminder(owner)).toMatchObject({ status: 'done', doneByName: 'Ben' })
		},
	)

	const games = fc.sample(
		fc.record({
			shared: fc.boolean(),
			keepsDoseReminders: fc.boolean(),
			moves: fc.array(anyMove, { minLength: 80, maxLength: 80 }),
		}),
		{ seed: SEED, numRuns: RUNS, unbiased: true },
	)

	test.for(games)('random moves on and off line end in agreement, game %#', async (game) => {
		const { owner, pet, phones, settle } = await household(game.shared)
		const player = new Player(pet.id, game.keepsDoseReminders)
		const notifiers = phones.map(() => new LocalNotifier())
		const now = new Date()
		const reconcile = (device) =>
			reconcileAlerts(notifiers[device], phones[device].account.journal, now)

		for (const move of game.moves) {
			const phone = phones[move.device]
			const { link } = phone
			if (move.act === 'toggleLink') link.online = !link.online
			else if (move.act === 'restart') await phone.restart()
			else if (move.act === 'sync') await phone.sync()
			else if (move.act === 'loseReply') {
				link.fate = ({ method }) => (method === 'GET' && move.pick % 2 ? 'deliver' : 'loseReply')
				await phone.sync()
				link.fate = () => 'deliver'
			} else if (link.online && move.pick % 3 === 0) {
				// With nobody else writing, the server must do just what the phone showed.
				await phone.sync()
				await player.write(phone, move)
				const shown = untimed(heldBy(phone))
				await phone.sync()
				if (move.act !== 'restoreEntry') expect(untimed(heldBy(phone)), move.act).toEqual(shown)
			} else await player.write(phone, move)
			await reconcile(move.device)
		}
		await settle()

		const { items: entries } = await ok(owner.get(`/pets/${pet.id}/entries`))
		const { items } = await ok(owner.get('/reminders'))
		const reminders = items.map(({ dueAt: _, ...reminder }) => reminder)
		expectNoneMissingOrDoubled(player, entries, reminders)
		for (const [device, phone] of phones.entries()) {
			expect(phone.queue().waiting).toEqual([])
			expect(heldBy(phone)).toEqual({ entries: byId(entries), reminders: byId(reminders) })
			await reconcile(device)
			const sources = { userId: phone.account.journal.userId, pets: phone.list('pets'), reminders }
			expect(await notifiers[device].scheduled()).toEqual(wantedAlerts(sources, now))
		}
	})
})
