import type { Pet } from '@pet-journal/core/pets/schema'
import type { Reminder } from '@pet-journal/core/reminders/schema'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { EmptyState, Loading, Screen } from '@/components/ui'
import { useJournalReady, useRecord } from '@/hooks/useRecords'

interface Props {
	reminder: Reminder | undefined
	/** A refresh that may still bring it is under way. */
	checking?: boolean
	children: (reminder: Reminder, pet: Pet) => ReactNode
}

/** For a screen about one reminder: draws it, or says that it is gone. */
export function WithReminder({ reminder, checking, children }: Props): ReactNode {
	const pet = useRecord('pets', reminder?.petId)
	const ready = useJournalReady()
	if (reminder && pet) return children(reminder, pet)
	return (
		<Screen title="Reminder" back="/reminders">
			{ready && !checking ? (
				<EmptyState
					emoji="🔍"
					title="This reminder is gone"
					message="It was deleted, or its pet is no longer in your journal."
					action={{ label: 'See your reminders', onPress: () => router.dismissTo('/reminders') }}
				/>
			) : (
				<Loading label="Fetching your journal" />
			)}
		</Screen>
	)
}
