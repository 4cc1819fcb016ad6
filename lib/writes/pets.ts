// Adding, changing and deleting a pet.
import { createPet, patchPet } from '@pet-journal/core/pets/rules'
import type { NewPet, PetPatch } from '@pet-journal/core/pets/schema'
import { mustGet, typedValues, type Write } from './define'

export const addPet: Write<NewPet & { id: string }> = {
	apply(records, input, { userId, at }) {
		if (!records.get('pets', input.id)) records.put('pets', createPet(input, userId, at))
	},
	request: (input) => ({ method: 'POST', url: '/pets', data: input }),
	summary: (input) => ({ title: `Add ${input.name}`, typed: typedValues(input) }),
}

export const editPet: Write<{ id: string; patch: PetPatch }> = {
	apply: (records, { id, patch }) =>
		records.put('pets', patchPet(mustGet(records, 'pets', id), patch)),
	request: ({ id, patch }) => ({ method: 'PATCH', url: `/pets/${id}`, data: patch }),
	summary: ({ id, patch }, records) => ({
		title: `Change ${mustGet(records, 'pets', id).name}`,
		typed: typedValues(patch),
	}),
	subject: ({ id }) => ['pets', id],
}

export const deletePet: Write<{ id: string }> = {
	apply: (records, { id }) => records.remove('pets', id),
	request: ({ id }) => ({ method: 'DELETE', url: `/pets/${id}` }),
	summary: ({ id }, records) => ({
		title: `Delete ${mustGet(records, 'pets', id).name}`,
		typed: [],
	}),
	subject: ({ id }) => ['pets', id],
}
