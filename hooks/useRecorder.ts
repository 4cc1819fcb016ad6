import { useCallback, useEffect, useState, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useAccount } from '@/contexts/AccountContext'
import { recorderOf } from '@/lib/trips/app-recorder'
import type { Recorder, RunningTrip } from '@/lib/trips/recorder'
import type { TrackFigures } from '@/lib/trips/track'

export const useRecorder = (): Recorder => recorderOf(useAccount())

/** Renders again at every fix, except behind a locked screen, where that only costs battery. */
export function useRunningTrip(): RunningTrip | undefined {
	const { trip } = useRecorder()
	const whileSeen = useCallback(
		(render: () => void) => {
			const stop = trip.subscribe(() => AppState.currentState !== 'background' && render())
			const listener = AppState.addEventListener('change', render)
			return () => {
				stop()
				listener.remove()
			}
		},
		[trip],
	)
	return useSyncExternalStore(whileSeen, trip.get)
}

export function useIsOnTrip(): boolean {
	const { trip } = useRecorder()
	return useSyncExternalStore(trip.subscribe, () => !!trip.get())
}

/** Ticks once a second while the app is on screen. */
export function useLiveFigures(trip: RunningTrip): TrackFigures {
	const [, setTick] = useState(0)
	useEffect(() => {
		const tick = (): void => {
			if (AppState.currentState !== 'background') setTick(Date.now())
		}
		const timer = setInterval(tick, 1000)
		return () => clearInterval(timer)
	}, [])
	return trip.read()
}
