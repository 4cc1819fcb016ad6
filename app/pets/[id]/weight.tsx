import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { WeightHistory } from '@/components/health/WeightHistory'
import { WithPet } from '@/components/pets/WithPet'

export default function PetWeight(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>()
	return <WithPet id={id}>{(pet) => <WeightHistory pet={pet} />}</WithPet>
}
