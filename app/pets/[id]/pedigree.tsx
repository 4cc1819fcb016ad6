import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { PedigreeScreen } from '@/components/breeders/PedigreeScreen'
import { WithPet } from '@/components/pets/WithPet'

export default function PetPedigree(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>()
	return <WithPet id={id}>{(pet) => <PedigreeScreen pet={pet} />}</WithPet>
}
