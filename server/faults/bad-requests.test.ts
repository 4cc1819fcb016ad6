// Spoils a good request for every route, one part at a time, as the OpenAPI file describes them.
import { randomUUID } from 'node:crypto'
import { errorReplySchema } from '@pet-journal/core/errors'
import { beforeAll, expect, test } from 'vitest'
import { encodedForm } from '../media/testing/uploads'
import { setScene, STANDINGS } from '../testing/access-scene'
import { ROUTE_ACCESS } from '../testing/access-table'
import { DATABASES, ok, TestApi } from '../testing/harness'
import { BAD_FORMS, BAD_HEADERS, BAD_JSON, spoil } from './testing/bad-values'

/** The slowest refusal takes milliseconds, so this is a request that hangs. */
const HUNG_MS = 20_000
const BAD_SEGMENTS = ['x', '%00', '%ED%A0%BD', '%', '..%2F..', 'x'.repeat(3000)]
const JSON_TYPE = { 'content-type': 'application/json' }
const TOO_LARGE = Buffer.alloc(21 * 1024 * 1024, ' ')

const log = []
// The spoiled parts meet the same code on either database. TEST_DB=embedded takes the other.
const api = new TestApi(DATABASES.at(-1))
let paths
beforeAll(async () => {
	await api.start({ log: { write: (line) => log.push(line) } })
	;({ paths } = await ok(api.signedOut.get('/openapi.json')))
	return api.stop
})

/** A request that succeeds, from someone who may make it, about records that exist. */
async function goodRequest(name) {
	const [answers, build] = ROUTE_ACCESS[name]
	const scene = await setScene(api, STANDINGS.find((each) => answers[each] === 'ok') ?? 'owner')
	const { body, headers, query = '', ...params } = (await build?.(scene)) ?? {}
	const ids = [...new Set([scene.pet.id, scene.owner.id, params.id, randomUUID()].filter(Boolean))]
	return { scene, body, headers, query, params, ids }
}

/** Gives `[what is wrong, the parts that differ]`, always in the same order. */
function* variantsOf({ parameters = [], requestBody }, { body, params, ids, scene }) {
	for (const headers of BAD_HEADERS) yield [JSON.stringify(headers), { headers }]
	for (const { name, in: place, schema } of parameters) {
		if (place === 'path') {
			for (const value of [...BAD_SEGMENTS, ...ids])
				yield [`:${name} = ${value.slice(0, 40)}`, { params: { ...params, [name]: value } }]
			continue
		}
		yield [`${name} twice`, { query: `?${name}=1&${name}=2` }]
		for (const [what, value] of spoil(schema, undefined, ids, name)) {
			const text = typeof value === 'string' ? value : JSON.stringify(value)
			yield [what, { query: `?${new URLSearchParams({ [name]: text })}` }]
		}
	}
	const { 'application/json': json, 'multipart/form-data': form } = requestBody?.content ?? {}
	if (json) {
		for (const [what, text] of Object.entries({ ...BAD_JSON, 'too large': TOO_LARGE }))
			yield [what, { body: text, headers: JSON_TYPE }]
		for (const [what, value] of spoil(json.schema, body, ids, 'body'))
			yield [what, { body: JSON.stringify(value), headers: JSON_TYPE }]
	}
	if (form) {
		for (const [what, damage] of Object.entries(BAD_FORMS))
			yield [what, { body: Buffer.from(damage(body.toString('latin1')), 'latin1') }]
		for (const [name, schema] of Object.entries(form.schema.properties)) {
			for (const [what, value] of spoil(schema, undefined, ids, name)) {
				const text = typeof value === 'string' ? value : JSON.stringify(value)
				yield [what, { form: { petId: scene.pet.id, [name]: text } }]
			}
		}
	}
}

async function send(name, good, changed) {
	const [method, path] = name.split(' ')
	const parts = changed.form ? await encodedForm(changed.form) : changed
	const { params, query, body } = { ...good, ...parts }
	const url = path.replace(/:(\w+)/g, (_, key) => params[key]) + query
	const headers = { 'idempotency-key': randomUUID(), ...good.headers, ...parts.headers }
	let timer
	const hung = new Promise((end) => (timer = setTimeout(end, HUNG_MS, { status: 'no answer' })))
	const reply = await Promise.race([good.scene.actor.send(method, url, body, headers), hung])
	clearTimeout(timer)
	return reply
}

test.each(Object.keys(ROUTE_ACCESS))('%s', { timeout: 240_000 }, async (name) => {
	const [method, path] = name.split(' ')
	const operation = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]
	const faults = []
	let good = await goodRequest(name)
	let variants = [...variantsOf(operation, good)]
	for (let index = 0; index < variants.length; index++) {
		const [what, changed] = variants[index]
		const { status, body } = await send(name, good, changed)
		const isRefusal = status >= 400 && status < 500 && errorReplySchema.safeParse(body).success
		if (!(status < 300 || isRefusal)) faults.push(`${what}: ${status} ${log.splice(0).join()}`)

		const wrote = status < 300 && method !== 'GET'
		if (wrote) {
			// What was accepted must not make the records unreadable.
			for (const url of ['/changes', '/reminders']) {
				const read = await good.scene.owner.get(url)
				if (read.status >= 500) faults.push(`${what}, then ${url}: ${log.splice(0).join()}`)
			}
		}
		// A used-up record or limit would turn the remaining variants away at the door.
		if (wrote || status === 429) {
			good = await goodRequest(name)
			variants = [...variantsOf(operation, good)]
		}
	}
	expect(faults).toEqual([])
})
