import type { ReactNode } from 'react'
import { EmptyState, Screen } from '@/components/ui'

export default function ProfileTab(): ReactNode {
	return (
		<Screen title="Profile" subtitle="Your account and settings">
			<EmptyState emoji="🙂" title="Not signed in" message="Your account appears here." />
		</Screen>
	)
}
