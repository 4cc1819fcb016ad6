import type { Trip } from '@pet-journal/core/trips/schema'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EmptyState, Loading, Screen } from '@/components/ui'
import { useAccount } from '@/contexts/AccountContext'
import { useJournalReady, useRecord } from '@/hooks/useRecords'

export const TO_TRIPS = {
	label: 'Go to your trips',
	onPress: (): void => router.dismissTo('/trips'),
}

/** For a screen about the user's own trip that the route names. */
export function WithTrip({ children }: { children: (trip: Trip) => ReactNode }): ReactNode {
	const trip = useRecord('trips', useLocalSearchParams<{ id: string }>().id)
	const { userId } = useAccount()
	const ready = useJournalReady()
	if (trip?.userId === userId) return children(trip)
	return (
		<Screen title="Trip" back="/trips">
			{ready ? (
				<EmptyState
					emoji="🔍"
					title="This trip is not here"
					message="It may have been deleted. Only the walker can open a trip."
					action={TO_TRIPS}
				/>
			) : (
				<Loading label="Fetching your trips" />
			)}
		</Screen>
	)
}
