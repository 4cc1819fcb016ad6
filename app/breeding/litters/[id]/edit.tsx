import type { ReactNode } from 'react'
import { LitterForm } from '@/components/breeders/LitterForm'
import { WithBreedingRecord } from '@/components/breeders/WithBreedingRecord'

export default function EditLitter(): ReactNode {
	return (
		<WithBreedingRecord kind="litters">
			{(litter) => <LitterForm litter={litter} />}
		</WithBreedingRecord>
	)
}
