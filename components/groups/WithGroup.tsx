import type { Group } from '@pet-journal/core/groups/schema'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EmptyState, Loading, Screen } from '@/components/ui'
import { useJournalReady, useRecord } from '@/hooks/useRecords'

/** For a screen about the group that the route names: draws it, or says that it is gone. */
export function WithGroup({ children }: { children: (group: Group) => ReactNode }): ReactNode {
	const group = useRecord('groups', useLocalSearchParams<{ id: string }>().id)
	const ready = useJournalReady()
	if (group) return children(group)
	return (
		<Screen title="Group" back="/trips">
			{ready ? (
				<EmptyState
					emoji="👋"
					title="You are not in this group"
					message="It was deleted, or you are no longer a member. Your own trips are still yours."
					action={{ label: 'Go to your trips', onPress: () => router.dismissTo('/trips') }}
				/>
			) : (
				<Loading label="Fetching your groups" />
			)}
		</Screen>
	)
}
