// Hermes keeps the time zone that it started in, and React Native does not tell it of a change. So
// after a journey `Date` shows the old clock, and core's `local…` functions are given the new one.
import { engineOffsets, type Offsets, setLocalOffsets } from '@pet-journal/core/dates'

const MINUTE_MS = 60_000
const DAY_MS = 86_400_000
/** Asking the system is a native call, and one list may convert thousands of dates. */
const TRUSTED_MS = 1000

function offsetsIn(timeZone: string): Offsets {
	const clock = new Intl.DateTimeFormat('en-US', {
		timeZone,
		year: 'numeric',
		month: '2-digit',
		day: '2-digit',
		hour: '2-digit',
		minute: '2-digit',
		hour12: false,
	})
	const exactly: Offsets = (instant) => {
		const minute = Math.floor(instant / MINUTE_MS) * MINUTE_MS
		const digits = clock.format(minute).match(/\d+/g) ?? []
		const [month = NaN, day, year = NaN, hour = NaN, minutes] = digits.map(Number)
		// Midnight may be given as 24.
		return Date.UTC(year, month - 1, day, hour % 24, minutes) - minute
	}
	// Intl is slow, so it is asked once a day, except on a day when the clocks change.
	const byDay = new Map<number, number>()
	function atStartOf(day: number): number {
		const offset = byDay.get(day) ?? exactly(day * DAY_MS)
		byDay.set(day, offset)
		return offset
	}
	return (instant) => {
		const day = Math.floor(instant / DAY_MS)
		return atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : exactly(instant)
	}
}

/** Call it at launch. What it returns names the system's zone, and local dates then agree with it. */
export function followZone(systemZone: () => string): () => string {
	let zone = systemZone()
	let askedAt = Date.now()
	let offsets = engineOffsets

	function currentZone(): string {
		const latest = systemZone()
		askedAt = Date.now()
		if (latest === zone) return zone
		zone = latest
		try {
			offsets = offsetsIn(zone)
		} catch {
			// Intl may lack a name that the system uses. The old clock then lasts until a restart.
		}
		return zone
	}

	setLocalOffsets((instant) => {
		if (Math.abs(Date.now() - askedAt) > TRUSTED_MS) currentZone()
		return offsets(instant)
	})
	return currentZone
}
