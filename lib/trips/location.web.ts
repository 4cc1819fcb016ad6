// The browser's location service. expo-location's web watcher drops errors and can cancel itself.
import type { FixListener, LocationSource } from './location-source'

const FIRST_FIX_MS = 500

let listener: FixListener | undefined
let watch: number | undefined
let screenLock: Promise<WakeLockSentinel | undefined> | undefined

// A browser gives a hidden page no fixes, so the screen is kept on. Hiding the page ends the lock.
function keepScreenOn(): void {
	if (watch === undefined || document.hidden) return
	screenLock = navigator.wakeLock?.request().catch(() => undefined)
}

export const locationSource: LocationSource = {
	request: () =>
		new Promise((answer) =>
			navigator.geolocation.getCurrentPosition(
				() => answer(undefined),
				// A browser cannot tell a weak signal from none, so the trip starts and shows "Searching".
				(error) => answer(error.code === error.PERMISSION_DENIED ? 'denied' : undefined),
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
