import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { FileScreen } from '@/components/media/FileScreen'
import { EmptyState, Loading, Screen } from '@/components/ui'
import { useJournalReady, useRecord } from '@/hooks/useRecords'

export default function PetFile(): ReactNode {
	const item = useRecord('media', useLocalSearchParams<{ id: string }>().id)
	const pet = useRecord('pets', item?.petId)
	const ready = useJournalReady()
	if (item && pet) return <FileScreen key={item.id} pet={pet} item={item} />
	return (
		<Screen title="File" back="/pets">
			{ready ? (
				<EmptyState
					emoji="🔍"
					title="This file is not here"
					message="It may have been deleted, or is no longer shared with you."
					action={{ label: 'Go to your pets', onPress: () => router.dismissTo('/pets') }}
				/>
			) : (
				<Loading label="Fetching your journal" />
			)}
		</Screen>
	)
}
