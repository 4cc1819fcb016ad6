import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { PetForm } from '@/components/pets/PetForm'
import { WithPet } from '@/components/pets/WithPet'

export default function EditPet(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>()
	// A pet archived elsewhere meanwhile keeps its form: Save says why, and the typing is not lost.
	return (
		<WithPet id={id}>
			{(pet) => (pet.role === 'owner' ? <PetForm pet={pet} /> : <Redirect href={`/pets/${id}`} />)}
		</WithPet>
	)
}
