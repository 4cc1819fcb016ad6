import type { ReactNode } from 'react'
import { EmptyState, Screen } from '@/components/ui'

export default function PetsTab(): ReactNode {
	return (
		<Screen title="Pets" subtitle="Their health, all in one place">
			<EmptyState
				emoji="🐶"
				title="Add your first pet"
				message="Keep vaccines, vet visits and walks in one journal."
			/>
		</Screen>
	)
}
