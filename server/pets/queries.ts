// Pets between rows and records.
import type { Pet } from '@pet-journal/core/pets/schema'
import { eq, getTableColumns, or, sql } from 'drizzle-orm'
import { build, param, params, statement, type Values } from '../db/statement'
import type { Caller } from '../http/caller'
import { changedSince, NEWLY_SHARED_PET_IDS, syncedKind } from '../sync/kind'
import { myPets, pets } from './tables'

type PetText = Pick<Pet, 'name' | 'breed' | 'chipNo'>
type PetRow = typeof pets.$inferSelect & Pick<Pet, 'role' | 'readOnly' | 'alerts' | 'sharedUntil'>

export const toPet = ({ vault }: Caller, row: PetRow): Pet => ({
	id: row.id,
	ownerId: row.ownerId,
	...vault.open<PetText>(`pets:${row.id}`, row.sealed),
	species: row.species,
	sex: row.sex,
	birthDate: row.birthDate,
	photoKey: row.photoKey,
	sireId: row.sireId,
	damId: row.damId,
	litterId: row.litterId,
	archived: row.archived,
	sold: row.sold,
	createdAt: row.createdAt,
	role: row.role,
	readOnly: row.readOnly,
	...(row.role !== 'owner' && { alerts: row.alerts, sharedUntil: row.sharedUntil }),
})

export function toPetValues({ vault }: Caller, pet: Pet): Values {
	const text: PetText = { name: pet.name, breed: pet.breed, chipNo: pet.chipNo }
	return { ...pet, sealed: vault.seal(`pets:${pet.id}`, text) }
}

const withAccess = {
	...getTableColumns(pets),
	role: myPets.role,
	readOnly: myPets.readOnly,
	alerts: myPets.alerts,
	sharedUntil: myPets.sharedUntil,
}
const joinAccess = eq(pets.id, myPets.petId)

export const selectPet = statement(
	'pets.get',
	build
		.select(withAccess)
		.from(myPets)
		.innerJoin(pets, joinAccess)
		.where(eq(myPets.petId, param('id'))),
)

export const selectPets = statement(
	'pets.list',
	build
		.select(withAccess)
		.from(myPets)
		.innerJoin(pets, joinAccess)
		.where(
			sql`(${pets.createdAt}, ${pets.id}) > (${param('createdAt')}::timestamptz, ${param('id')}::uuid)`,
		)
		.orderBy(pets.createdAt, pets.id)
		.limit(sql.placeholder('limit')),
)

const details = params(
	'sealed',
	'species',
	'sex',
	'birthDate',
	'photoKey',
	'sireId',
	'damId',
	'litterId',
	'archived',
)

export const insertPet = statement(
	'pets.insert',
	build
		.insert(pets)
		.values({ ...details, ...params('id', 'ownerId', 'createdAt') })
		.onConflictDoNothing()
		.returning({ id: pets.id }),
)

export const countOtherPets = statement(
	'pets.count-others',
	sql<{ used: number }>`select count(*) as used from ${myPets}
		where role = 'owner' and not read_only and pet_id <> ${param('id')}`,
)

export const updatePet = statement(
	'pets.update',
	build
		.update(pets)
		.set(details)
		.where(eq(pets.id, param('id'))),
)

export const deletePet = statement(
	'pets.delete',
	build.delete(pets).where(eq(pets.id, param('id'))),
)

export const syncedPets = syncedKind(
	'pets',
	pets,
	build.select(withAccess).from(myPets).innerJoin(pets, joinAccess).$dynamic(),
	or(changedSince(pets), sql`${pets.id} = any(${NEWLY_SHARED_PET_IDS})`),
	toPet,
)
