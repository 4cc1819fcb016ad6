// Reads the Time-Zone header.
import { Refusal } from '@pet-journal/core/errors'

/** Asking Intl costs more than a whole request, so zones that passed are remembered. */
const knownZones = new Set(['utc'])

export function isTimeZone(name: string): boolean {
	if (knownZones.has(name.toLowerCase())) return true
	try {
		new Intl.DateTimeFormat('en', { timeZone: name })
	} catch {
		return false
	}
	knownZones.add(name.toLowerCase())
	return true
}

export function readTimeZone(header: string | string[] | undefined): string {
	if (!header) return 'UTC'
	if (typeof header === 'string' && isTimeZone(header)) return header
	throw new Refusal('invalid', 'Time-Zone must name a zone, such as Europe/Stockholm.', 'Time-Zone')
}
