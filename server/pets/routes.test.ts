import { randomUUID } from 'node:crypto'
import { latestDateOnEarth } from '@pet-journal/core/dates'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { describeApi, ok, outcome } from '../testing/harness'

describeApi('pets', (api) => {
	test('a pet is made, changed and deleted', async () => {
		const ann = await api.signIn()
		const name = '<b>Мурка</b> & ポチ 🐾'
		const pet = await ann.addPet({
			name,
			breed: 'Tabby',
			birthDate: '2024-03-01',
			chipNo: '985 112 003 456 789',
		})
		expect(pet).toMatchObject({ name, ownerId: ann.id, chipNo: '985112003456789', role: 'owner' })
		const url = `/pets/${pet.id}`
		for (const zone of ['Europe/Berlin', 'Pacific/Honolulu']) {
			expect((await ok(ann.get(url, { 'time-zone': zone }))).birthDate).toBe('2024-03-01')
		}
		const changed = await ok(ann.patch(url, { name: 'Nova', breed: null }))
		expect(changed).toEqual({ ...pet, name: 'Nova', breed: null })
		expect(await ok(ann.get('/pets'))).toEqual({ items: [changed], next: null })
		expect(await outcome(ann.delete(url))).toBe('204')
		expect(await outcome(ann.get(url))).toBe('403 no_access')
	})

	test('simultaneous edits of different fields all survive', async () => {
		const ann = await api.signIn()
		const url = `/pets/${(await ann.addPet()).id}`
		const edits = [
			{ name: 'Nova' },
			{ breed: 'Collie' },
			{ chipNo: '985112003456789' },
			{ sex: 'male' },
		]
		await Promise.all(edits.map((edit) => ok(ann.patch(url, edit))))
		expect(await ok(ann.get(url))).toMatchObject(Object.assign({}, ...edits))
	})

	test('fields that the server owns cannot be set', async () => {
		const [ann, bo] = [await api.signIn(), await api.signIn()]
		const owned = {
			ownerId: bo.id,
			role: 'viewer',
			createdAt: '2001-01-01T00:00:00.000Z',
			litterId: bo.id,
		}
		const pet = await ann.addPet(owned)
		expect(pet).toMatchObject({ ownerId: ann.id, role: 'owner', litterId: null })
		expect(pet.createdAt).not.toBe(owned.createdAt)
		expect(await ok(ann.patch(`/pets/${pet.id}`, { ...owned, id: randomUUID() }))).toEqual(pet)
	})

	test('a create with its own id makes one pet, and someone else’s id tells nothing', async () => {
		const [ann, bo] = [await api.signIn(), await api.signIn()]
		const id = randomUUID()
		const pets = await Promise.all([1, 2, 3].map(() => ann.addPet({ id: id.toUpperCase() })))
		expect(pets).toEqual([pets[0], pets[0], pets[0]])
		const taken = await bo.post('/pets', { id, name: 'Mine', species: 'cat' })
		expect(taken.body).toEqual((await bo.get(`/pets/${randomUUID()}`)).body)
		expect((await ok(ann.get('/pets'))).items).toEqual([pets[0]])
	})

	test('a birth date may be today anywhere on Earth, and no later', async () => {
		const ann = await api.signIn()
		const pet = await ann.addPet({ birthDate: latestDateOnEarth(new Date()) })
		const birthDate = latestDateOnEarth(new Date(Date.now() + 2 * 86_400_000))
		for (const refused of [
			ann.post('/pets', { ...pet, id: undefined, birthDate }),
			ann.patch(`/pets/${pet.id}`, { birthDate }),
		]) {
			expect((await refused).body.error).toMatchObject({ code: 'invalid', field: 'birthDate' })
		}
	})

	test('an archived pet is read-only until it is brought back, and a sold one for good', async () => {
		const ann = await api.signIn()
		const { id } = await ann.addPet()
		const url = `/pets/${id}`
		expect((await ok(ann.patch(url, { archived: true }))).readOnly).toBe(true)
		expect((await ok(ann.get(url))).readOnly).toBe(true)
		expect(await outcome(ann.patch(url, { name: 'Nova' }))).toBe('403 not_allowed')
		expect((await ok(ann.patch(url, { archived: false }))).readOnly).toBe(false)
		await api.query(sql`update pets set sold = true where id = ${id}`)
		expect(await outcome(ann.patch(url, { archived: false }))).toBe('403 not_allowed')
	})

	test('a list pages without gaps or repeats', async () => {
		const ann = await api.signIn({ plus: true })
		const made = await Promise.all([1, 2, 3, 4, 5, 6].map(() => ann.addPet()))
		const pages = []
		for (let after = ''; after !== null; after = pages.at(-1).next) {
			pages.push(await ok(ann.get(`/pets?limit=2&after=${after}`)))
		}
		expect(pages).toHaveLength(3)
		expect(pages.flatMap(({ items }) => items.map(({ id }) => id)).sort()).toEqual(
			made.map(({ id }) => id).sort(),
		)
		for (const query of ['limit=0', 'limit=1001', 'limit=x', 'after=nonsense']) {
			expect(await outcome(ann.get(`/pets?${query}`))).toBe('400 invalid')
		}
	})

	const [NO, NOT] = ['403 no_access', '403 not_allowed']
	test.each([
		['editor', { role: 'editor' }, ['200', NOT, NOT], false],
		['viewer', {}, ['200', NOT, NOT], true],
		['viewer until 2199', { endsAt: '2199-01-01T00:00:00Z' }, ['200', NOT, NOT], true],
		['invited', { status: 'invited' }, [NO, NO, NO], undefined],
		['revoked', { status: 'revoked' }, [NO, NO, NO], undefined],
		['expired', { endsAt: '2020-01-01T00:00:00Z' }, [NO, NO, NO], undefined],
		['stranger', null, [NO, NO, NO], undefined],
	])('routes and policies agree for: %s', async (_who, share, outcomes, readOnly) => {
		const [ann, other] = [await api.signIn(), await api.signIn()]
		const pet = await ann.addPet()
		if (share) await api.share(pet.id, other, 'viewer', share)
		const url = `/pets/${pet.id}`
		const replies = [other.get(url), other.patch(url, { name: 'Mine' }), other.delete(url)]
		expect(await Promise.all(replies.map(outcome))).toEqual(outcomes)
		expect((await ok(other.get('/pets'))).items[0]?.readOnly).toBe(readOnly)

		expect(await other.query(sql`select id from pets`)).toEqual(
			readOnly === undefined ? [] : [{ id: pet.id }],
		)
		expect(await other.query(sql`update pets set archived = true returning id`)).toEqual([])
		expect(await other.query(sql`delete from pets returning id`)).toEqual([])
		expect(
			await other.query(sql`update shares set role = 'editor', status = 'active' returning id`),
		).toEqual([])
		expect(await ok(ann.get(url))).toEqual(pet)
	})
})
