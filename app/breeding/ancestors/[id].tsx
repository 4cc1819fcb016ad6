import type { ReactNode } from 'react'
import { AncestorForm } from '@/components/breeders/AncestorForm'
import { WithBreedingRecord } from '@/components/breeders/WithBreedingRecord'

export default function EditAncestor(): ReactNode {
	return (
		<WithBreedingRecord kind="ancestors">
			{(ancestor) => <AncestorForm ancestor={ancestor} />}
		</WithBreedingRecord>
	)
}
