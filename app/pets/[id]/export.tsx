import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { ExportForm } from '@/components/pdf/ExportForm'
import { WithPet } from '@/components/pets/WithPet'

export default function ExportPdf(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>()
	return <WithPet id={id}>{(pet) => <ExportForm pet={pet} />}</WithPet>
}
