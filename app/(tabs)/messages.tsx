import type { ReactNode } from 'react'
import { EmptyState, Screen } from '@/components/ui'

export default function MessagesTab(): ReactNode {
	return (
		<Screen title="Messages" subtitle="Between breeders and buyers">
			<EmptyState
				emoji="💬"
				title="No messages yet"
				message="When you write to a breeder, or a buyer writes to you, the conversation appears here."
			/>
		</Screen>
	)
}
