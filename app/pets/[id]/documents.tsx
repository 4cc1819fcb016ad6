import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { FilesScreen } from '@/components/media/PetFiles'
import { WithPet } from '@/components/pets/WithPet'

export default function PetDocuments(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>()
	return <WithPet id={id}>{(pet) => <FilesScreen pet={pet} kind="document" />}</WithPet>
}
