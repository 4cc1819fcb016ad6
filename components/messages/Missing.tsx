import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { EmptyState, Loading, Screen } from '@/components/ui'
import { useJournalReady } from '@/hooks/useRecords'

/** In place of a screen whose record is still on its way, or went with the other person's account. */
export function Missing({ what }: { what: 'Conversation' | 'Photo' | 'Reservation' }): ReactNode {
	return (
		<Screen title={what} back="/messages">
			{useJournalReady() ? (
				<EmptyState
					emoji="🔍"
					title={`This ${what.toLowerCase()} is not here`}
					message="The other person may have deleted their account."
					action={{ label: 'Go to your messages', onPress: () => router.dismissTo('/messages') }}
				/>
			) : (
				<Loading label="Fetching your journal" />
			)}
		</Screen>
	)
}
