import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { describeApi, ok, outcome } from '../testing/harness'
import { BREEDING, newKennel, uploadPhoto } from './testing/kennel'

const refusal = async (pending) => {
	const { status, body } = await pending
	return `${status} ${body?.error?.field}`
}

describeApi('litters', (api) => {
	test('a litter makes its offspring once, and records its mating', async () => {
		const { breeder, pair, addLitter } = await newKennel(api)
		const input = { id: randomUUID(), count: 4, matingDate: '2024-01-01' }
		const [litter, again] = await Promise.all([addLitter(input), addLitter(input)])
		expect(again).toEqual(litter)
		const { pets, matings, litters } = (await breeder.refresh()).changed
		expect(pets).toHaveLength(6)
		for (const id of litter.offspringIds) {
			expect(pets!.find((pet) => pet.id === id)).toMatchObject({
				...pair,
				litterId: litter.id,
				species: 'dog',
				birthDate: '2024-03-04',
			})
		}
		expect(litters).toEqual([litter])
		expect(matings).toMatchObject([{ ...pair, id: litter.matingId, date: '2024-01-01' }])
		expect(await addLitter({ matingId: litter.matingId })).toMatchObject({
			matingDate: '2024-01-01',
		})
		expect((await addLitter({ matingDate: '2024-01-01' })).matingId).toBe(litter.matingId)
	})

	test('a litter that breaks a rule names the field and makes nothing', async () => {
		const { breeder, pair, dam, sire, addAncestor, addLitter } = await newKennel(api)
		const other = await newKennel(api)
		await api.share(other.sire.id, breeder, 'editor')
		const cases = [
			[{ count: 0 }, '400 count'],
			[{ count: 31 }, '400 count'],
			[{ count: 2.5 }, '400 count'],
			[{ damId: sire.id }, '400 damId'],
			[{ sireId: dam.id }, '400 sireId'],
			[{ damId: (await addAncestor({ sex: 'female' })).id }, '400 damId'],
			[{ sireId: other.sire.id }, '403 sireId'],
			[{ birthDate: '2199-01-01' }, '400 birthDate'],
			[{ matingDate: '2024-03-05' }, '400 matingDate'],
			[{ matingId: randomUUID() }, '400 matingId'],
		] as const
		for (const [fields, wanted] of cases) {
			const reply = breeder.post('/litters', { ...pair, ...BREEDING.litters, ...fields })
			expect(await refusal(reply)).toBe(wanted)
		}
		expect((await ok(breeder.get('/pets'))).items).toHaveLength(3)
		expect(
			(await addLitter({ count: 30, sireId: (await addAncestor()).id })).offspringIds,
		).toHaveLength(30)
	})

	test('a correction reaches the offspring, and cannot make one its own parent', async () => {
		const { breeder, addLitter, addAncestor } = await newKennel(api)
		const { id, offspringIds } = await addLitter()
		const [late, son] = offspringIds
		await ok(breeder.patch(`/pets/${late}`, { birthDate: '2024-03-05' }))
		await ok(breeder.patch(`/pets/${son}`, { sex: 'male' }))
		expect(await refusal(breeder.patch(`/litters/${id}`, { sireId: son }))).toBe('400 sireId')
		expect(await refusal(breeder.patch(`/litters/${id}`, { count: 3 }))).toBe('400 count')
		const patch = { sireId: (await addAncestor()).id, birthDate: '2024-03-03' }
		await ok(breeder.patch(`/litters/${id}`, patch))
		expect(await ok(breeder.get(`/pets/${son}`))).toMatchObject(patch)
		expect(await ok(breeder.get(`/pets/${late}`))).toMatchObject({
			...patch,
			birthDate: '2024-03-05',
		})
	})

	test('deleting leaves no link behind, and the refresh says so', async () => {
		const { breeder, dam, addLitter, addAncestor } = await newKennel(api)
		const sire = await addAncestor()
		const litter = await addLitter({ sireId: sire.id, matingDate: '2024-01-01' })
		const [lost, left] = litter.offspringIds
		await addAncestor({ sireId: sire.id, damId: dam.id })
		await breeder.refresh()
		for (const url of [`/pets/${dam.id}`, `/ancestors/${sire.id}`, `/pets/${lost}`]) {
			await ok(breeder.delete(url))
		}
		const orphan = { sireId: null, damId: null }
		expect(await breeder.refresh()).toMatchObject({
			gone: { ancestors: [sire.id] },
			changed: {
				pets: [orphan],
				ancestors: [orphan],
				matings: [orphan],
				litters: [{ ...orphan, count: 2, offspringIds: [left] }],
			},
		})
		await ok(breeder.delete(`/matings/${litter.matingId}`))
		expect((await ok(breeder.get(`/litters/${litter.id}`))).matingId).toBeNull()
		await ok(breeder.delete(`/litters/${litter.id}`))
		expect((await ok(breeder.get(`/pets/${left}`))).litterId).toBeNull()
	})

	test('an account’s row takes all of its breeding records along', async () => {
		const { breeder, addLitter, addAncestor, publish } = await newKennel(api)
		await addLitter({ sireId: (await addAncestor()).id, matingDate: '2024-01-01' })
		const { id: profileId } = await publish()
		for (let photo = 0; photo < 3; photo++) await ok(uploadPhoto(breeder, { profileId }))
		await api.query(sql`delete from users where id = ${breeder.id}`)
		expect(await api.query(sql`select from litters where owner_id = ${breeder.id}`)).toEqual([])
	})

	test('after a downgrade all can be read or removed, and nothing added', async () => {
		const { breeder, pair, dam, addLitter, addAncestor } = await newKennel(api)
		const litter = await addLitter({ matingDate: '2024-01-01' })
		const ancestor = await addAncestor()
		await api.lapse(breeder)
		for (const [kind, fields] of Object.entries(BREEDING)) {
			expect((await ok(breeder.get(`/${kind}`))).items).toHaveLength(1)
			expect(await outcome(breeder.post(`/${kind}`, { ...pair, ...fields }))).toBe(
				'402 upgrade_required',
			)
		}
		const link = breeder.patch(`/pets/${dam.id}`, { sireId: ancestor.id })
		expect(await outcome(link)).toBe('402 upgrade_required')
		const pup = `/pets/${litter.offspringIds[0]}`
		expect((await ok(breeder.get(`${pup}/pedigree`))).dam.name).toBe('Luna')
		await ok(breeder.patch(pup, { name: 'Pip', damId: dam.id, sireId: null }))
		await ok(breeder.delete(`/ancestors/${ancestor.id}`))
	})
})

describeApi('pedigrees', (api) => {
	test('three generations go to the owner, and their names alone to a viewer', async () => {
		const { breeder, dam, addAncestor } = await newKennel(api)
		let sireId = null
		for (const name of ['Fourth', 'Third', 'Second', 'First']) {
			sireId = (await addAncestor({ name, regNo: `Reg ${name}`, sireId })).id
		}
		await ok(breeder.patch(`/pets/${dam.id}`, { sireId }))
		const url = `/pets/${dam.id}/pedigree`
		const tree = await ok(breeder.get(url))
		expect(tree.sire).toMatchObject({ id: sireId, external: true, regNo: 'Reg First' })

		const vet = await api.signIn()
		await api.share(dam.id, vet, 'viewer')
		expect(await ok(vet.get(url))).toEqual({
			id: dam.id,
			name: 'Luna',
			dam: null,
			sire: {
				name: 'First',
				dam: null,
				sire: { name: 'Second', dam: null, sire: { name: 'Third' } },
			},
		})
		expect((await vet.refresh()).changed.ancestors).toBeUndefined()
	})

	test('no edit closes a cycle or leaves a parent of the wrong sex', async () => {
		const { breeder, dam, sire, pair, addAncestor } = await newKennel(api)
		const top = await addAncestor()
		let sireId = top.id
		for (let step = 0; step < 6; step++) sireId = (await addAncestor({ sireId })).id
		await ok(breeder.patch(`/pets/${sire.id}`, { sireId }))
		const mating = await ok(breeder.post('/matings', { ...pair, ...BREEDING.matings }))
		const cases = [
			[`/pets/${sire.id}`, { sireId: sire.id }, '400 sireId'],
			[`/ancestors/${top.id}`, { sireId: sire.id }, '400 sireId'],
			[`/pets/${sire.id}`, { damId: top.id }, '400 damId'],
			[`/pets/${dam.id}`, { sireId: (await breeder.addPet()).id }, '400 sireId'],
			[`/pets/${dam.id}`, { sireId: randomUUID() }, '403 sireId'],
			[`/ancestors/${top.id}`, { sex: 'female' }, '400 sex'],
			[`/pets/${dam.id}`, { sex: 'unknown' }, '400 sex'],
			[`/matings/${mating.id}`, { damId: sire.id }, '400 damId'],
		] as const
		for (const [url, patch, wanted] of cases) {
			expect(await refusal(breeder.patch(url, patch)), JSON.stringify(patch)).toBe(wanted)
		}
		const twin = breeder.post('/ancestors', { ...BREEDING.ancestors, id: sire.id })
		expect(await outcome(twin)).toBe('409 conflict')
		// Inbreeding is no cycle.
		await ok(breeder.patch(`/pets/${dam.id}`, { sireId }))
		await ok(breeder.patch(`/pets/${(await breeder.addPet()).id}`, pair))
	})

	test('simultaneous edits close no cycle, change no parent’s sex and leave no dead link', async () => {
		const { breeder, dam, addAncestor } = await newKennel(api)
		const male = () => breeder.addPet({ sex: 'male' })
		const successes = async (...requests) =>
			(await Promise.all(requests)).filter(({ status }) => status < 300).length
		for (let round = 0; round < 8; round++) {
			const [a, b, c, d, e] = [
				await male(),
				await male(),
				await addAncestor(),
				await male(),
				await male(),
			]
			expect(
				await successes(
					breeder.patch(`/pets/${a.id}`, { sireId: b.id }),
					breeder.patch(`/pets/${b.id}`, { sireId: c.id }),
					breeder.patch(`/ancestors/${c.id}`, { sireId: a.id }),
				),
			).toBe(2)
			expect(
				await successes(
					breeder.post('/litters', { ...BREEDING.litters, damId: dam.id, sireId: d.id }),
					breeder.patch(`/pets/${d.id}`, { sex: 'female' }),
				),
			).toBe(1)
			await Promise.all([
				breeder.patch(`/pets/${dam.id}`, { sireId: e.id }),
				breeder.delete(`/pets/${e.id}`),
				breeder.patch(`/pets/${dam.id}`, { name: `Luna ${round}` }),
			])
			expect((await ok(breeder.get(`/pets/${dam.id}`))).sireId).toBeNull()
		}
	})
})
