// Runs a group of tests once in each of several device zones.
import { afterAll, beforeAll, describe, expect, vi } from 'vitest'

/** Each with its offset from UTC in January 2027, in hours. */
const ZONES = {
	'Pacific/Honolulu': -10,
	'America/Santiago': -3,
	UTC: 0,
	'Europe/Berlin': 1,
	'Pacific/Kiritimati': 14,
}

export function inZone(zone: string): void {
	beforeAll(() => void vi.stubEnv('TZ', zone))
	afterAll(() => void vi.unstubAllEnvs())
}

export function inEveryZone(tests: () => void): void {
	describe.each(Object.entries(ZONES))('in %s', (zone, hours) => {
		inZone(zone)
		beforeAll(() => expect(new Date('2027-01-15').getTimezoneOffset() + hours * 60).toBe(0))
		tests()
	})
}
