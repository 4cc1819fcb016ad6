import type { Trip } from '@pet-journal/core/trips/schema'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NotHere } from '@/components/shell/NotHere'
import { useAccount } from '@/contexts/AccountContext'
import { useRecord } from '@/hooks/useRecords'

/** For a screen about the user's own trip that the route names. */
export function WithTrip({ children }: { children: (trip: Trip) => ReactNode }): ReactNode {
	const trip = useRecord('trips', useLocalSearchParams<{ id: string }>().id)
	const { userId } = useAccount()
	if (trip?.userId === userId) return children(trip)
	return (
		<NotHere
			what="Trip"
			why="It may have been deleted. Only the walker can open a trip."
			list={['/trips', 'trips']}
		/>
	)
}
