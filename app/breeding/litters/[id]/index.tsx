import type { ReactNode } from 'react'
import { LitterScreen } from '@/components/breeders/LitterScreen'
import { WithBreedingRecord } from '@/components/breeders/WithBreedingRecord'

export default function LitterDetail(): ReactNode {
	return (
		<WithBreedingRecord kind="litters">
			{(litter) => <LitterScreen litter={litter} />}
		</WithBreedingRecord>
	)
}
