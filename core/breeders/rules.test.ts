import fc from 'fast-check'
import { expect, test } from 'vitest'
import { Refusal } from '../errors'
import { checkRelativeEdit, lineageOf, type Relative } from './family'
import { slugOf } from './profile'

test.each([
	['Birch Hill', 'birch-hill-1a'],
	['  Rødhus’ Größe & Søn ', 'rodhus-grosse-son-1a'],
	['Питомник Звезда', 'breeder-1a'],
	['桜 Shiba 2', 'shiba-2-1a'],
	['🐶', 'breeder-1a'],
	[`${'a'.repeat(39)} long`, `${'a'.repeat(39)}-1a`],
])('the slug of %s is %s', (name, slug) => expect(slugOf(name, '1a')).toBe(slug))

test('a line of 5,000 inbred generations is walked once', () => {
	const find = (id: string) => {
		const next = parseInt(id) + 1
		return next > 5000 ? undefined : ({ id, sireId: `${next}m`, damId: `${next}f` } as Relative)
	}
	expect(lineageOf('0', find).size).toBe(10_001)
})

test('an edit is refused exactly when it would leave a cycle or a parent of the wrong sex', () => {
	const ids = ['a', 'b', 'c', 'd', 'e', 'f']
	const anyId = fc.constantFrom(...ids)
	const parent = fc.option(anyId)
	const patch = fc.record(
		{ sireId: parent, damId: parent, sex: fc.constantFrom('male', 'female', 'unknown') },
		{ requiredKeys: [] },
	)
	function isSound(animals: Record<string, Relative>) {
		const ends = (id: string | null, depth: number) =>
			!id ||
			(depth <= ids.length &&
				ends(animals[id].sireId, depth + 1) &&
				ends(animals[id].damId, depth + 1))
		return Object.values(animals).every(
			({ id, sireId, damId }) =>
				ends(id, 1) &&
				(!sireId || animals[sireId].sex === 'male') &&
				(!damId || animals[damId].sex === 'female'),
		)
	}
	fc.assert(
		fc.property(fc.array(fc.tuple(anyId, patch), { minLength: 60 }), (edits) => {
			let animals = Object.fromEntries(
				ids.map((id, n) => [
					id,
					{ id, name: id, sex: n % 2 ? 'male' : 'female', sireId: null, damId: null },
				]),
			)
			for (const [id, edit] of edits) {
				const after = { ...animals, [id]: { ...animals[id], ...edit } }
				const family = { find: (each) => animals[each], pairings: Object.values(animals) }
				const check = () => checkRelativeEdit(animals[id], edit, family)
				if (!isSound(after)) expect(check).toThrow(Refusal)
				else {
					check()
					animals = after
				}
			}
		}),
		{ seed: 9 },
	)
})
