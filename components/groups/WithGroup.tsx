import type { Group } from '@pet-journal/core/groups/schema'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NotHere } from '@/components/shell/NotHere'
import { useRecord } from '@/hooks/useRecords'

/** For a screen about the group that the route names: draws it, or says that it is gone. */
export function WithGroup({ children }: { children: (group: Group) => ReactNode }): ReactNode {
	const group = useRecord('groups', useLocalSearchParams<{ id: string }>().id)
	if (group) return children(group)
	return (
		<NotHere
			what="Group"
			why="It was deleted, or you are no longer a member. Your own trips are still yours."
			list={['/trips', 'trips']}
		/>
	)
}
