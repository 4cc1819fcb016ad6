import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { EmptyState, Loading } from '@/components/ui'
import { useJournalReady } from '@/hooks/useRecords'

interface Props {
	hasPets: boolean
	history?: boolean
	/** Left out when the user can add none. */
	onAdd?: () => void
}

export function NoReminders({ hasPets, history, onAdd }: Props): ReactNode {
	if (!useJournalReady()) return <Loading label="Fetching your journal" />
	if (history) {
		return (
			<EmptyState
				emoji="✅"
				title="Nothing done yet"
				message="What is ticked off or given is kept here, with who did it and when."
			/>
		)
	}
	if (!hasPets) {
		return (
			<EmptyState
				emoji="🔔"
				title="Reminders start with a pet"
				message="Add one, and be told before a vaccine, a treatment or a tablet is due."
				action={{ label: 'Add a pet', onPress: () => router.push('/pets/new') }}
			/>
		)
	}
	return (
		<EmptyState
			emoji="🔔"
			title="Nothing is due"
			message="A health entry with a next due date makes a reminder by itself."
			action={onAdd && { label: 'Add a reminder', onPress: onAdd }}
		/>
	)
}
