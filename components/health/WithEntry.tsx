import type { HealthEntry } from '@pet-journal/core/health/schema'
import type { Pet } from '@pet-journal/core/pets/schema'
import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { WithPet } from '@/components/pets/WithPet'
import { EmptyState, Loading, Screen } from '@/components/ui'
import { useJournalReady, useRecord } from '@/hooks/useRecords'

interface Props {
	/** Goes on showing the screen if the entry is deleted while it is open. */
	outlast?: boolean
	children: (entry: HealthEntry, pet: Pet) => ReactNode
}

/** For a screen about the entry that the route names: draws it, or says that it is gone. */
export function WithEntry({ outlast, children }: Props): ReactNode {
	const current = useRecord('entries', useLocalSearchParams<{ id: string }>().id)
	const ready = useJournalReady()
	const [lastSeen, setLastSeen] = useState(current)
	if (current && current !== lastSeen) setLastSeen(current)
	const entry = current ?? (outlast ? lastSeen : undefined)
	if (entry) return <WithPet id={entry.petId}>{(pet) => children(entry, pet)}</WithPet>
	return (
		<Screen title="Entry" back="/pets">
			{ready ? (
				<EmptyState emoji="🔍" title="This entry is not here" message="It may have been deleted." />
			) : (
				<Loading label="Fetching your journal" />
			)}
		</Screen>
	)
}
