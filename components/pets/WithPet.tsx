import type { Pet } from '@pet-journal/core/pets/schema'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { EmptyState, Loading, Screen } from '@/components/ui'
import { useJournalReady, useRecord } from '@/hooks/useRecords'

/** For a screen about one pet: draws it, or says that the pet is not in this journal. */
export function WithPet({
	id,
	children,
}: {
	id?: string
	children: (pet: Pet) => ReactNode
}): ReactNode {
	const pet = useRecord('pets', id)
	const ready = useJournalReady()
	if (pet) return children(pet)
	return (
		<Screen title="Pet" back="/pets">
			{ready ? (
				<EmptyState
					emoji="🔍"
					title="This pet is not here"
					message="They may have been deleted, or are no longer shared with you."
					action={{ label: 'Go to your pets', onPress: () => router.dismissTo('/pets') }}
				/>
			) : (
				<Loading label="Fetching your journal" />
			)}
		</Screen>
	)
}
