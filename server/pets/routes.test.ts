import { expect, test } from 'vitest'
import { describeApi, ok, outcome } from '../testing/harness'

describeApi('pets', (api) => {
	test('a pet is made, changed, refreshed and deleted', async () => {
		const ann = await api.signIn({ name: 'Ann' })
		const pet = await ann.addPet({ chipNo: '985 112 003 456 789' })
		expect(pet).toMatchObject({ ownerId: ann.id, chipNo: '985112003456789', role: 'owner' })
		expect(await ann.refresh()).toEqual({
			reset: true,
			gone: {},
			changed: { users: [ann.user], pets: [pet] },
		})
		const key = { 'idempotency-key': 'a' }
		const renamed = await ok(ann.patch(`/pets/${pet.id}`, { name: 'Nova' }, key))
		expect(await ok(ann.patch(`/pets/${pet.id}`, { name: 'Nova' }, key))).toEqual(renamed)
		expect(await ok(ann.get('/pets'))).toEqual({ items: [renamed], next: null })
		const bo = await api.signIn()
		expect(await outcome(bo.get(`/pets/${pet.id}`))).toBe('403 no_access')
		expect(await outcome(ann.delete(`/pets/${pet.id}`))).toBe('204')
		expect(await ann.refresh()).toEqual({ reset: false, gone: { pets: [pet.id] }, changed: {} })
		await ok(ann.get('/openapi.json'))
		await ok(ann.post('/auth/sign-out'))
		expect(await outcome(ann.get('/me'))).toBe('401 signed_out')
	})
})
