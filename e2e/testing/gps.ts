// Plays GPS fixes to the page. Playwright's own setGeolocation drops positions sent in quick
// succession and stamps them with the real time, so it cannot replay a walk.
import type { BrowserContext, Page } from '@playwright/test'
import { toMillis, type Fix } from '@pet-journal/core/trips/schema'

const METRES_PER_DEGREE = 111_195

/** Fixes this close in time arrive together, as they do on a phone. */
const BATCH_MS = 15_000

// Permission stays with Chromium: without it, calls go to the real service, which refuses them.
// This is a string because compilers add helpers to functions, which the page would lack.
const RECEIVER = `{
	const real = Geolocation.prototype
	const service = navigator.geolocation
	const watchers = new Map()
	let lastId = 0
	let latest
	const ifGranted = async (granted, success, failure) => {
		const { state } = await navigator.permissions.query({ name: 'geolocation' })
		if (state === 'granted') granted()
		else real.getCurrentPosition.call(service, success, failure)
	}
	const noSignal = { code: 2, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 }
	service.getCurrentPosition = (success, failure) =>
		void ifGranted(() => (latest ? success(latest) : failure?.(noSignal)), success, failure)
	service.watchPosition = (success, failure) => {
		const id = ++lastId
		watchers.set(id, null)
		ifGranted(() => watchers.has(id) && watchers.set(id, success), success, failure)
		return id
	}
	service.clearWatch = (id) => void watchers.delete(id)
	window.testGps = {
		isWatched: () => [...watchers.values()].some(Boolean),
		send(fixes) {
			for (const { lat, lng, t, accuracy = null } of fixes) {
				const unknown = { altitude: null, altitudeAccuracy: null, heading: null, speed: null }
				latest = { timestamp: t, coords: { latitude: lat, longitude: lng, accuracy, ...unknown } }
				for (const watcher of watchers.values()) watcher?.(latest)
			}
		},
	}
}`

export const installGps = (context: BrowserContext) => context.addInitScript(RECEIVER)

/** A steady walk due north, with a fix every ten metres. */
export function straightWalk(metres: number, { metresPerSecond = 1.4, lat = 59.3, lng = 18 } = {}) {
	const steps = Math.ceil(metres / 10)
	return Array.from({ length: steps + 1 }, (_, step): Fix => {
		const walked = (metres * step) / steps
		const t = Math.round((walked / metresPerSecond) * 1000)
		return { lat: lat + walked / METRES_PER_DEGREE, lng, t, accuracy: 5 }
	})
}

/**
 * Waits until the app is watching the position, then plays the fixes as fast as it takes them.
 * They keep their spacing in time but start at the page's present, and its clock moves with them.
 */
export async function replayFixes(page: Page, fixes: Fix[]) {
	await page.waitForFunction(() => (window as any).testGps.isWatched())
	let clock = await page.evaluate(() => Date.now())
	const shift = clock - toMillis(fixes[0]?.t ?? 0)
	const waiting = fixes.map((fix) => ({ ...fix, t: toMillis(fix.t) + shift }))

	while (waiting[0]) {
		const until = waiting[0].t + BATCH_MS
		const end = waiting.findIndex(({ t }) => t > until)
		const batch = waiting.splice(0, end === -1 ? waiting.length : end)
		clock = Math.max(clock, ...batch.map(({ t }) => t))
		await page.clock.setSystemTime(clock)
		await page.evaluate((due) => (window as any).testGps.send(due), batch)
	}
}
