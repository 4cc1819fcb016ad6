// Pedigrees, external ancestors, matings and litters.
import { createAncestor, pedigreeOf } from '@pet-journal/core/breeders/family'
import {
	createLitter,
	createMating,
	patchLitter,
	patchMating,
	type Kennel,
} from '@pet-journal/core/breeders/litters'
import {
	ancestorPatchSchema,
	litterPatchSchema,
	matingPatchSchema,
	newAncestorSchema,
	newLitterSchema,
	newMatingSchema,
	pedigreeSchema,
} from '@pet-journal/core/breeders/schema'
import { Refusal } from '@pet-journal/core/errors'
import { and, eq } from 'drizzle-orm'
import { build, param, statement } from '../db/statement'
import type { Caller } from '../http/caller'
import { noAccess } from '../http/errors'
import { idParams, route } from '../http/route'
import { lockPet, requirePet } from '../pets/access'
import { insertPet, selectPet, toPet, toPetValues, updatePet } from '../pets/queries'
import { holdFamilyRules, loadLineage, loadTree } from './family'
import { pageRoutes } from './page'
import { profileRoutes } from './profile'
import { ancestorRecords, litterRecords, matingRecords } from './records'
import { matings } from './tables'

const selectPairsMatings = statement(
	'matings.of-pair',
	build
		.select()
		.from(matings)
		.where(and(eq(matings.damId, param('damId')), eq(matings.sireId, param('sireId')))),
)

async function loadKennel(
	caller: Caller,
	{ damId, sireId }: { damId?: string | null; sireId?: string | null },
	offspringIds: string[] = [],
): Promise<Kennel> {
	const ids = [damId, sireId, ...offspringIds].filter(Boolean)
	const [find, ...found] = await Promise.all([
		loadLineage(caller, [damId, sireId]),
		...ids.map((id) => caller.tx.run(selectPet, { id })),
	])
	const own = found.flat().filter(({ role }) => role === 'owner')
	const pets = new Map(own.map((row) => [row.id, toPet(caller, row)]))
	return {
		userId: caller.userId,
		at: caller.now.toISOString(),
		find,
		findPet: (id) => pets.get(id),
	}
}

export const breederRoutes = [
	...profileRoutes,
	...pageRoutes,
	route({
		method: 'GET',
		url: '/pets/:id/pedigree',
		summary: 'Three generations of a pet’s forebears. With a share, their names alone',
		params: idParams,
		reply: pedigreeSchema,
		async handle(caller) {
			const { id } = caller.params
			const [{ role }, find] = await Promise.all([
				requirePet(caller, id, 'read'),
				loadTree(caller, id),
			])
			const pet = find(id)
			if (!pet) throw noAccess()
			return pedigreeOf(pet, find, role !== 'owner')
		},
	}),
	...ancestorRecords.routes({
		newSchema: newAncestorSchema,
		patchSchema: ancestorPatchSchema,
		async create(caller, input) {
			const find = await loadLineage(caller, [input.id, input.sireId, input.damId])
			return createAncestor(input, caller.userId, caller.now.toISOString(), find)
		},
		async patch(caller, before, patch) {
			await holdFamilyRules(caller, before, patch)
			return { ...before, ...patch }
		},
	}),
	...matingRecords.routes({
		newSchema: newMatingSchema,
		patchSchema: matingPatchSchema,
		create: async (caller, input) => createMating(input, await loadKennel(caller, input)),
		patch: async (caller, before, patch) =>
			patchMating(before, patch, await loadKennel(caller, patch)),
	}),
	...litterRecords.routes({
		newSchema: newLitterSchema,
		patchSchema: litterPatchSchema,
		async create(caller, input) {
			const { tx } = caller
			const [kennel, rows] = await Promise.all([
				loadKennel(caller, input),
				tx.run(selectPairsMatings, input),
			])
			const known = rows.map((row) => matingRecords.toRecord(caller, row))
			const { litter, offspring, newMating } = createLitter(input, known, kennel)
			const [, ...added] = await Promise.all([
				newMating && matingRecords.insert(caller, newMating),
				...offspring.map((pet) => tx.run(insertPet, toPetValues(caller, pet))),
			])
			if (added.some((inserted) => inserted.length === 0)) {
				throw new Refusal('conflict', 'A litter with this id was registered before.', 'id')
			}
			return litter
		},
		async patch(caller, before, patch) {
			for (const id of before.offspringIds) lockPet(caller, id)
			const kennel = await loadKennel(caller, { ...before, ...patch }, before.offspringIds)
			const { litter, offspring } = patchLitter(before, patch, kennel)
			for (const pet of offspring) caller.tx.defer(updatePet, toPetValues(caller, pet))
			return litter
		},
	}),
]
