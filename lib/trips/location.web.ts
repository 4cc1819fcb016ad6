// The browser's location service. expo-location's web watcher drops errors and can cancel itself.
import type { FixListener, LocationProblem, LocationSource } from './location-source'

const FIRST_FIX_MS = 3000

let listener: FixListener | undefined
let watch: number | undefined
let screenLock: Promise<WakeLockSentinel | undefined> | undefined

// A browser gives a hidden page no fixes, so the screen is kept on. Hiding the page ends the lock.
function keepScreenOn(): void {
	if (watch === undefined || document.hidden) return
	screenLock = navigator.wakeLock?.request().catch(() => undefined)
}

function problemOf(error: GeolocationPositionError): LocationProblem | undefined {
	if (error.code === error.PERMISSION_DENIED) return 'denied'
	// A timeout is no obstacle: the trip starts, and shows that it is searching.
	return error.code === error.POSITION_UNAVAILABLE ? 'switchedOff' : undefined
}

export const locationSource: LocationSource = {
	request: () =>
		new Promise((answer) =>
			navigator.geolocation.getCurrentPosition(
				() => answer(undefined),
				(error) => answer(problemOf(error)),
				{ maximumAge: 60_000, timeout: FIRST_FIX_MS },
			),
		),
	listen(next) {
		listener = next
		document.addEventListener('visibilitychange', keepScreenOn)
	},
	async start() {
		if (watch !== undefined) return
		watch = navigator.geolocation.watchPosition(
			({ coords: { latitude: lat, longitude: lng, accuracy }, timestamp: t }) =>
				void listener?.([{ lat, lng, t, accuracy }], false),
			null,
			{ enableHighAccuracy: true },
		)
		keepScreenOn()
	},
	async stop() {
		if (watch !== undefined) navigator.geolocation.clearWatch(watch)
		watch = undefined
		await (await screenLock)?.release()
	},
}
