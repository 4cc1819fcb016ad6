// Trips taken through the screens. The phone must have been opened with `location: 'granted'`.
import type { Page } from '@playwright/test'
import { replayFixes, straightWalk } from './gps'

export const tap = (page: Page, name: string | RegExp) =>
	page.getByRole('button', { name, exact: true }).click()

/** From any tab to the live screen, with the pets that the app suggests. */
export async function startTrip(page: Page) {
	await page.getByRole('tab', { name: 'Trips' }).click()
	await tap(page, 'Start trip')
	await tap(page, 'Start')
	await page.getByRole('button', { name: 'Pause' }).waitFor()
}

/** From the live screen to the saved trip's page. */
export async function stopTrip(page: Page) {
	await tap(page, 'Stop')
	await page.getByRole('button', { name: 'Delete trip' }).waitFor()
}

/** Records a walk of that length from any tab, and ends on the Trips tab. It works offline too. */
export async function walk(page: Page, metres: number) {
	await startTrip(page)
	await replayFixes(page, straightWalk(metres))
	await stopTrip(page)
	await tap(page, 'Back')
	await page.getByRole('button', { name: 'Start trip' }).waitFor()
}
