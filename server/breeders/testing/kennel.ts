// Breeders and their records, for tests.
import { imageOf, upload } from '../../media/testing/uploads'
import { TEST_PURCHASE } from '../../plans/testing/purchase'
import { ok, type TestApi, type TestUser } from '../../testing/harness'

export const PROFILE = { kennelName: 'Birch Hill', species: ['dog'], published: true }

export const BREEDING = {
	ancestors: { name: 'Old Rex', sex: 'male' },
	matings: { date: '2024-01-01' },
	litters: { birthDate: '2024-03-04', count: 2 },
}

/** A breeder with a dam and a sire. */
export async function newKennel(api: TestApi) {
	const breeder = await api.signIn({ plus: true })
	const dam = await breeder.addPet({ name: 'Luna', sex: 'female', breed: 'Collie' })
	const sire = await breeder.addPet({ name: 'Bruno', sex: 'male' })
	const pair = { damId: dam.id, sireId: sire.id }
	return {
		breeder,
		dam,
		sire,
		pair,
		addLitter: (fields = {}) =>
			ok(breeder.post('/litters', { ...pair, ...BREEDING.litters, ...fields })),
		addAncestor: (fields = {}) =>
			ok(breeder.post('/ancestors', { ...BREEDING.ancestors, ...fields })),
		publish: (fields = {}) => ok(breeder.put('/breeder-profile', { ...PROFILE, ...fields })),
	}
}

export const uploadPhoto = async (user: TestUser, home: Record<string, string>) =>
	upload(user, { ...home, kind: 'photo', file: await imageOf().png().toBuffer() })

type Household = { owner: TestUser; pet: { id: string } }

/** Gives the owner Plus, and a record in which the pet is the dam. */
export async function breeding({ owner, pet }: Household, kind: keyof typeof BREEDING) {
	await ok(owner.post('/entitlements', TEST_PURCHASE))
	await ok(owner.patch(`/pets/${pet.id}`, { sex: 'female' }))
	const sire = await ok(owner.post('/ancestors', BREEDING.ancestors))
	return ok(owner.post(`/${kind}`, { ...BREEDING[kind], damId: pet.id, sireId: sire.id }))
}

/** Gives the owner Plus, and a public page with one photo. */
export async function kennelPhoto({ owner }: Household) {
	await ok(owner.post('/entitlements', TEST_PURCHASE))
	const { slug, id } = await ok(owner.put('/breeder-profile', PROFILE))
	return { slug, key: (await ok(uploadPhoto(owner, { profileId: id }))).storageKey }
}
