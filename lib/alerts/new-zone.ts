// Hermes keeps the time zone that it started in, and React Native does not tell it of a change. So
// after a journey, and until the app restarts, `Date` shows the old clock. Intl can be given the new.
import { localDateOf, localMoment, localTimeOf } from '@pet-journal/core/dates'
import type { Alert } from '@pet-journal/core/reminders/alerts'

const MINUTE_MS = 60_000

/** What `alertsAfter` would give if `Date` were in that zone. */
export function inZone(timeZone: string, now: Date, alertsAfter: (now: Date) => Alert[]): Alert[] {
	const clock = new Intl.DateTimeFormat('en-US', {
		timeZone,
		year: 'numeric',
		month: '2-digit',
		day: '2-digit',
		hour: '2-digit',
		minute: '2-digit',
		hour12: false,
	})
	/** What the zone's clock shows at an instant, as if that were UTC. Midnight may be given as 24. */
	const wallAt = (instant: number): number => {
		const digits = clock.format(instant).match(/\d+/g) ?? []
		const [month = NaN, day, year = NaN, hour = NaN, minute] = digits.map(Number)
		return Date.UTC(year, month - 1, day, hour % 24, minute) + (instant % MINUTE_MS)
	}
	const wallNow = new Date(wallAt(now.getTime())).toISOString()

	return alertsAfter(localMoment(wallNow.slice(0, 10), wallNow.slice(11, 16)))
		.map((alert) => {
			const wall = Date.parse(`${localDateOf(alert.when)}T${localTimeOf(alert.when)}:00Z`)
			// Twice, since the first guess may fall on the other side of a clock change.
			const guess = wall - (wallAt(wall) - wall)
			return { ...alert, when: new Date(wall - (wallAt(guess) - guess)) }
		})
		.filter(({ when }) => when > now)
}
