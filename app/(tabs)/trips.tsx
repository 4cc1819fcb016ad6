import type { ReactNode } from 'react'
import { EmptyState, Screen } from '@/components/ui'

export default function TripsTab(): ReactNode {
	return (
		<Screen title="Trips" subtitle="Walks and the weekly board">
			<EmptyState emoji="👟" title="No trips yet" message="Walks that you track appear here." />
		</Screen>
	)
}
