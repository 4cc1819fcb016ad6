// Reads the Time-Zone header.
import { Refusal } from '@pet-journal/core/errors'
import { isTimeZone } from '@pet-journal/core/fields'

export function readTimeZone(header: string | string[] | undefined): string {
	if (!header) return 'UTC'
	if (typeof header === 'string' && isTimeZone(header)) return header
	throw new Refusal('invalid', 'Time-Zone must name a zone, such as Europe/Stockholm.', 'Time-Zone')
}
