import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import * as dates from './dates'
import { inEveryZone, inZone } from './testing/zones'

const anyDate = fc.integer({ min: 0, max: 15_000 }).map((n) => dates.addDays('2012-01-01', n))

inEveryZone(() => {
	test('a birth date reads as the same day', () => {
		const shown = dates.localMoment('2024-03-01')
		expect([shown.getMonth(), shown.getDate()]).toEqual([2, 1])
	})

	test.each([
		['2031-01-30', 1, 'month', '2031-02-28'],
		['2031-03-31', -1, 'month', '2031-02-28'],
		['2028-02-29', 1, 'year', '2029-02-28'],
		['2028-02-29', 4, 'year', '2032-02-29'],
		['2026-12-31', 12, 'week', '2027-03-25'],
		['2027-03-27', 2, 'day', '2027-03-29'],
	] as const)('%s and %i %s is %s', (date, count, unit, expected) => {
		expect(dates.addInterval(date, { count, unit })).toBe(expected)
	})

	test.each([
		['2027-01-31', '2027-02-28', 1, 'month'],
		['2027-01-05', '2030-01-05', 3, 'year'],
		['2027-01-05', '2027-03-30', 12, 'week'],
		['2027-01-05', '2027-01-15', 10, 'day'],
	])('from %s to %s is %i %s', (from, to, count, unit) => {
		expect(dates.intervalBetween(from, to)).toEqual({ count, unit })
	})

	test('a week is named by its Monday', () => {
		expect(['2026-12-28', '2026-12-31', '2027-01-03', '2027-01-04'].map(dates.mondayOf)).toEqual([
			'2026-12-28',
			'2026-12-28',
			'2026-12-28',
			'2027-01-04',
		])
	})

	test('dates survive arithmetic and the local clock', () => {
		fc.assert(
			fc.property(anyDate, fc.integer({ min: 1, max: 4000 }), (date, days) => {
				const later = dates.addDays(date, days)
				expect(dates.daysBetween(date, later)).toBe(days)
				expect(dates.addInterval(date, dates.intervalBetween(date, later))).toBe(later)
				expect(dates.localDateOf(dates.localMoment(date, '00:00'))).toBe(date)
				expect(dates.localTimeOf(dates.localMoment(date, '21:05'))).toBe('21:05')
			}),
			{ seed: 1, numRuns: 300 },
		)
	})

	test('the latest date on Earth turns at 10:00 UTC', () => {
		expect(dates.latestDateOnEarth(new Date('2027-01-10T09:59:59Z'))).toBe('2027-01-10')
		expect(dates.latestDateOnEarth(new Date('2027-01-10T10:00:00Z'))).toBe('2027-01-11')
	})
})

describe('where the clocks go forward', () => {
	inZone('Europe/Stockholm')
	test('a skipped time falls after the change', () => {
		expect(dates.localMoment('2027-03-28', '02:30').toISOString()).toBe('2027-03-28T01:30:00.000Z')
	})
})
