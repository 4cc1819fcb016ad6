// Every write, by the name under which the queue stores it. Renaming one strands queued work.
import type { Write } from './define'
import { addPet, deletePet, editPet } from './pets'
import { editProfile } from './profile'

const WRITES = {
	addPet,
	editPet,
	deletePet,
	editProfile,
}

export type WriteName = keyof typeof WRITES
export type ArgsOf<Name extends WriteName> =
	(typeof WRITES)[Name] extends Write<infer Args> ? Args : never

export const writeNamed = (name: WriteName): Write<unknown> => WRITES[name]
