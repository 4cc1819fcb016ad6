import type { ReactNode } from 'react'
import { MatingForm } from '@/components/breeders/MatingForm'
import { WithBreedingRecord } from '@/components/breeders/WithBreedingRecord'

export default function EditMating(): ReactNode {
	return (
		<WithBreedingRecord kind="matings">
			{(mating) => <MatingForm mating={mating} />}
		</WithBreedingRecord>
	)
}
