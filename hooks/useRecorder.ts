import { useEffect, useState, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useAccount } from '@/contexts/AccountContext'
import { recorderOf } from '@/lib/trips/app-recorder'
import type { Recorder, RunningTrip } from '@/lib/trips/recorder'
import type { TrackFigures } from '@/lib/trips/track'
import { useSignal } from './useSignal'

export const useRecorder = (): Recorder => recorderOf(useAccount())

/** Renders again at every fix. */
export const useRunningTrip = (): RunningTrip | undefined => useSignal(useRecorder().trip)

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
