import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { PetForm } from '@/components/pets/PetForm'
import { WithPet } from '@/components/pets/WithPet'
import { IfAllowed } from '@/components/shell/IfAllowed'

export default function EditPet(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>()
	return (
		<WithPet id={id}>
			{(pet) => (
				<IfAllowed allowed={pet.role === 'owner'} otherwise={`/pets/${id}`}>
					<PetForm pet={pet} />
				</IfAllowed>
			)}
		</WithPet>
	)
}
