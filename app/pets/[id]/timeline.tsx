import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { Timeline } from '@/components/health/Timeline'
import { WithPet } from '@/components/pets/WithPet'

export default function PetTimeline(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>()
	return <WithPet id={id}>{(pet) => <Timeline pet={pet} />}</WithPet>
}
