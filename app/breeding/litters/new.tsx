import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { LitterForm } from '@/components/breeders/LitterForm'
import { useRecord } from '@/hooks/useRecords'

export default function NewLitter(): ReactNode {
	const mating = useRecord('matings', useLocalSearchParams<{ matingId?: string }>().matingId)
	return <LitterForm key={mating?.id} mating={mating} />
}
