// The browser that tests and benchmarks share: Chromium the size of a phone, kept off the network.
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test'
import { findChromium } from '../../scripts/programs'

const DAY_MS = 86_400_000

const UNWANTED_FEATURES = [
	// Each new window would start two renderers for its address bar, at a second of processor time.
	...['WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup', 'WebUIOmniboxPopup'],
	// And one more to keep in reserve.
	'SpareRendererForSitePerProcess',
	// Chromium reads only the last such list, so these are repeated from Playwright's own.
	...['AimEnabled', 'AvoidCorsURLLoaderRestartOnRedirect', 'AvoidUnnecessaryBeforeUnloadCheckSync'],
	...['DestroyProfileOnBrowserClose', 'LensOverlay', 'MediaRouter', 'NetworkTimeServiceQuerying'],
	...['OptimizationHints', 'PaintHolding', 'PreconnectToSearch'],
]

export const launchOptions = (...extra: string[]): LaunchOptions => ({
	executablePath: findChromium(),
	args: [
		'--disable-background-networking',
		'--disable-component-update',
		`--disable-features=${UNWANTED_FEATURES}`,
		'--disable-gpu',
		'--disable-quic',
		'--disable-sync',
		'--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
		...extra,
	],
})

/**
 * A zone in which it is now just past noon, so that no test meets midnight or the turn of a week.
 * The sign in these names is the reverse of the offset.
 */
const hoursBehindUtc = new Date().getUTCHours() - 12
export const TIME_ZONE = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`

/** The calendar date that many days from today, on the test phones. */
export const dateIn = (days: number) =>
	new Date(Date.now() + days * DAY_MS).toLocaleDateString('sv', { timeZone: TIME_ZONE })

export const PHONE: BrowserContextOptions = {
	viewport: { width: 390, height: 844 },
	hasTouch: true,
	isMobile: true,
	// English, with kilograms and kilometres.
	locale: 'en-IE',
	timezoneId: TIME_ZONE,
	reducedMotion: 'reduce',
}
