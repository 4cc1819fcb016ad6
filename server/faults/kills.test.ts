// Kills the server in the middle of writes and uploads. KILL_ROUNDS=100 is the full run.
import { createHash, randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { addDays } from '@pet-journal/core/dates'
import { expect, test } from 'vitest'
import { formOf, imageOf, pdfOf } from '../media/testing/uploads'
import { TEST_PURCHASE } from '../plans/testing/purchase'
import { createPostgresDatabase, DATABASES } from '../testing/harness'
import { launch, SERVER, temporaryFolder } from '../testing/programs'
import { unpackEmbeddedImage } from '../testing/quick-start'
import { PAST_WEEK, walk } from '../trips/testing/walks'

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 2)
const PHOTO = await imageOf(400, 300).jpeg().toBuffer()
const [FIRST_DUE, MOVED_DUE] = [addDays(PAST_WEEK, 100), addDays(PAST_WEEK, 200)]

const digestOf = (bytes) => createHash('sha256').update(bytes).digest('hex')
const creating = (route, body, id = randomUUID()) => ({ id, route, body: { id, ...body } })

function vaccine({ petId }, steps) {
	const dose = { type: 'vaccine', title: randomUUID(), date: PAST_WEEK, nextDue: FIRST_DUE }
	const { id, ...add } = creating(`/pets/${petId}/entries`, dose)
	const move = { route: `PATCH /entries/${id}`, body: { nextDue: MOVED_DUE }, state: MOVED_DUE }
	const remove = { route: `DELETE /entries/${id}`, state: undefined }
	return [{ ...add, state: FIRST_DUE }, move, remove]
		.slice(0, steps)
		.map((write) => ({ ...write, id }))
}

function upload({ petId }, kind, file, state) {
	const id = randomUUID()
	return [{ id, route: '/media', body: formOf({ id, petId, kind, file }), state }]
}

/** Each gives the writes of one record, in order, and the record's `state` after each. */
const WRITERS = [
	(round) => vaccine(round, 1),
	(round) => vaccine(round, 2),
	(round) => vaccine(round, 3),
	({ petId, number, writes }) => {
		const start = Date.UTC(2024, 0, 1 + number, 0, writes.length)
		return [{ ...creating('/trips', walk(start, 2000, { petIds: [petId] })), state: 21 }]
	},
	({ petId, sireId }) => {
		const litter = { damId: petId, sireId, birthDate: PAST_WEEK, count: 3 }
		return [{ ...creating('/litters', litter), state: 3 }]
	},
	(round, file = pdfOf(300_000)) => upload(round, 'document', file, digestOf(file)),
	(round) => upload(round, 'photo', PHOTO, 'photo'),
]

/** The state of each of the round's records by id. It fails on any that is only half there. */
async function statesOf(server, token, { petId, sireId }) {
	async function list(url) {
		const items = []
		for (let after = ''; after !== null;) {
			const page = await server.call(`${url}limit=1000&after=${after}`, undefined, token)
			items.push(...page.items)
			after = page.next
		}
		return items
	}
	const states = new Map()
	const entries = await list(`/pets/${petId}/entries?`)
	const reminders = await list(`/reminders?petId=${petId}&`)
	expect(reminders.map((each) => `${each.sourceEntryId} ${each.dueDate}`).sort()).toEqual(
		entries.map((each) => `${each.id} ${each.nextDue}`).sort(),
	)
	for (const { id, nextDue } of entries) states.set(id, nextDue)

	for (const { id } of await list(`/pets/${petId}/trips?`))
		states.set(id, (await server.call(`/trips/${id}`, undefined, token)).path.length)

	const litters = (await list('/litters?')).filter((each) => each.sireId === sireId)
	const offspring = (await list('/pets?')).filter((each) => each.sireId === sireId)
	expect(offspring.map((each) => `${each.litterId} ${each.id}`).sort()).toEqual(
		litters.flatMap((each) => each.offspringIds.map((id) => `${each.id} ${id}`)).sort(),
	)
	for (const { id, offspringIds } of litters) states.set(id, offspringIds.length)

	for (const { id, kind, sizeBytes } of await list(`/pets/${petId}/media?`)) {
		const bytes = await server.download(token, id)
		expect(bytes.length).toBe(sizeBytes)
		if (kind === 'photo')
			expect((await server.download(token, `${id}/thumbnail`)).toString('hex', 0, 2)).toBe('ffd8')
		states.set(id, kind === 'photo' ? kind : digestOf(bytes))
	}
	return states
}

const send = (server, token, { route, body, key }) =>
	server.send(route, body, token, { 'idempotency-key': key })

async function writeUntilKilled(server, number) {
	const token = await server.signIn(`round${number}@example.com`)
	await server.call('/entitlements', TEST_PURCHASE, token)
	const addPet = async (sex) =>
		(await server.call('/pets', { name: sex, species: 'dog', sex }, token)).id
	const [petId, sireId] = [await addPet('female'), await addPet('male')]
	const round = { number, token, petId, sireId, writes: [] }
	// The kill comes a different number of replies, and of milliseconds after the last, each round.
	const last = 20 + ((number * 7) % 30)
	let replies = 0
	let killed
	const keepWriting = async (writesOfOne) => {
		for (;;) {
			for (const step of writesOfOne(round)) {
				const write = { ...step, key: randomUUID() }
				round.writes.push(write)
				const reply = await send(server, token, write).catch(() => undefined)
				if (!reply) return
				expect(reply.status, write.route).toBeLessThan(300)
				write.acknowledged = true
				if (++replies === last) killed = sleep(number % 23).then(() => server.ended('SIGKILL'))
			}
		}
	}
	await Promise.all(WRITERS.map(keepWriting))
	expect((await killed).status).toBeNull()
	return round
}

const statesAfter = (writes) =>
	new Map([...new Map(writes.map(({ id, state }) => [id, state]))].filter(([, state]) => state))

test.each(DATABASES)(
	'kill -9 loses no acknowledged write and leaves no record half made (%s)',
	{ timeout: 120_000 * (ROUNDS + 1) },
	async (database) => {
		const settings = { DATA_DIR: temporaryFolder() }
		if (database === 'postgres') settings.DATABASE_URL = await createPostgresDatabase()
		else await unpackEmbeddedImage(settings.DATA_DIR)
		const rounds = []
		let server = launch(SERVER, settings)
		for (let number = 0; number < ROUNDS; number++) {
			const round = await writeUntilKilled(server, number)
			const { token, writes } = round
			rounds.push(round)
			server = launch(SERVER, settings)

			const acknowledged = statesAfter(writes.filter((write) => write.acknowledged))
			const found = await statesOf(server, token, round)
			const inDoubt = writes.filter((write) => !write.acknowledged)
			for (const write of inDoubt) {
				write.happened = found.get(write.id) === write.state
				if (write.happened && write.state) acknowledged.set(write.id, write.state)
				else if (write.happened) acknowledged.delete(write.id)
			}
			expect(found).toEqual(acknowledged)
			// A phone sends again what got no reply.
			for (const write of inDoubt) expect((await send(server, token, write)).ok).toBe(true)
		}
		for (const round of rounds)
			expect(await statesOf(server, round.token, round)).toEqual(statesAfter(round.writes))

		if (!process.env.KILL_ROUNDS) return
		const count = (which) => rounds.flatMap(({ writes }) => writes.filter(which)).length
		process.stdout.write(
			`${database}: ${ROUNDS} kills, ${count((write) => write.acknowledged)} writes acknowledged, ` +
				`${count((write) => write.happened)} made without a reply, ` +
				`${count((write) => write.happened === false)} not made\n`,
		)
	},
)
