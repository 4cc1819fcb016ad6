// Where each release's set is kept, and what of a server and a phone is compared with it.
import { createHash } from 'node:crypto'
import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { download } from '@pet-journal/server/media/testing/uploads'
import { ok } from '@pet-journal/server/testing/harness'
import { KINDS } from '../../journal/kinds'

const SETS = join(import.meta.dirname, 'sets')

export const DATA_KEY = Buffer.from('the key of every release’s sample backup')

export const versions = () => readdirSync(SETS)

export const pathsOf = (version) => ({
	folder: join(SETS, version),
	server: join(SETS, version, 'server.backup'),
	device: join(SETS, version, 'device.json'),
	expected: join(SETS, version, 'expected.json'),
})

/** Each person's records by kind and id, and a hash of every file that they can fetch. */
export async function heldByServer(api, emails) {
	const held = {}
	for (const email of emails) {
		const user = await api.signIn({ email })
		const { changed } = await user.refresh()
		const [files, paths] = [{}, {}]
		for (const { id } of changed.media ?? [])
			files[id] = hashOf(await download(api, user, `/media/${id}`))
		for (const { id } of changed.trips ?? [])
			paths[id] = (await ok(user.get(`/trips/${id}`))).path ?? null
		held[email] = { records: byKindAndId(Object.entries(changed)), files, paths }
	}
	return held
}

export const shownBy = ({ journal }) =>
	byKindAndId(KINDS.map((kind) => [kind, journal.records.list(kind)]))

export const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex')

const byKindAndId = (lists) =>
	Object.fromEntries(
		lists.map(([kind, records]) => [
			kind,
			Object.fromEntries(records.map((each) => [each.id, each])),
		]),
	)
