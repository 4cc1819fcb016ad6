import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ForgottenStop } from '@/components/trips/ForgottenStop'
import { LiveTrip } from '@/components/trips/LiveTrip'
import { useTripEnding } from '@/components/trips/useTripEnding'
import { EmptyState, Loading, Screen } from '@/components/ui'
import { useRecorder, useRunningTrip } from '@/hooks/useRecorder'
import { useSignal } from '@/hooks/useSignal'

export default function RunningTripScreen(): ReactNode {
	const trip = useRunningTrip()
	const opened = useSignal(useRecorder().opened)
	const { ending, offer, stop, save, discard, withdrawOffer } = useTripEnding()

	if (trip && !ending) {
		return offer ? (
			<ForgottenStop {...offer} onSave={save} onCancel={withdrawOffer} />
		) : (
			<LiveTrip trip={trip} onStop={stop} onDiscard={discard} />
		)
	}
	return (
		<Screen title="Your trip" back={ending ? undefined : '/trips'}>
			{ending || !opened ? (
				<Loading label={ending ? 'Finishing your trip' : 'Looking for your trip'} />
			) : (
				<EmptyState
					emoji="👟"
					title="No trip is running"
					message="Finished trips are in your history."
					action={{ label: 'Go to your trips', onPress: () => router.dismissTo('/trips') }}
				/>
			)}
		</Screen>
	)
}
