// Proves that the harness does what the other tests rely on.
import { expect, test } from './testing'
import { dateIn } from './testing/browser'
import { replayFixes, straightWalk } from './testing/gps'
import { expectAccessible, photograph } from './testing/looks'

test('a person sees what was seeded, also without the server', async ({ newPerson }) => {
	const { page, open, loseServer } = await newPerson({
		seed: (api) => api.post('/pets', { name: 'Bruno', species: 'dog', birthDate: dateIn(-800) }),
	})
	await expect(page.getByText('Bruno')).toBeVisible()
	await expectAccessible(page)
	await photograph(page, 'pets')

	await loseServer()
	await open('/pets')
	await expect(page.getByText('Offline – changes will sync')).toBeVisible()
	await expect(page.getByText('Bruno')).toBeVisible()
})

test('an account outlives a killed server', async ({ server, newAccount }) => {
	const { api } = await newAccount()
	const pet = await api.post('/pets', { name: 'Bruno', species: 'dog' })
	await api.post(`/pets/${pet.id}/shares`, { inviteeEmail: 'vet@example.com', role: 'viewer' })
	await server.crashAndRestart()
	expect(await api.get(`/pets/${pet.id}`)).toEqual(pet)
})

test('replayed fixes all arrive, and the clock moves with them', async ({ newPhone }) => {
	const { page, open } = await newPhone({ location: 'granted' })
	await open()
	await page.evaluate('seen = []; navigator.geolocation.watchPosition((fix) => seen.push(fix))')
	await replayFixes(page, straightWalk(700, { metresPerSecond: 2 }))

	const seen = await page.evaluate<GeolocationPosition[]>('seen')
	const times = seen.map(({ timestamp }) => timestamp - seen[0].timestamp)
	expect(times).toEqual(Array.from({ length: 71 }, (_, step) => step * 5000))
	expect(await page.evaluate(() => Date.now())).toBeGreaterThanOrEqual(seen[70].timestamp)
})

test('denied location is refused by the browser', async ({ newPhone }) => {
	const { page, open } = await newPhone({ location: 'denied' })
	await open()
	const code = await page.evaluate(
		'new Promise((done) => navigator.geolocation.watchPosition(done, (error) => done(error.code)))',
	)
	expect(code).toBe(1)
})

test('the accessibility check sees a fault that only dark mode has', async ({ newPhone }) => {
	const { page } = await newPhone()
	await page.setContent(`<html lang="en"><title>Faint</title>
		<style>@media (prefers-color-scheme: dark) { p { color: #eee } }</style><p>Bruno</p>`)
	await expect(expectAccessible(page)).rejects.toThrow('dark, color-contrast')
})
