import { expect, onTestFinished, test, vi } from 'vitest'
import { momentOf, wallClockAt } from './calendar'

test('a zone spelt in many letter cases costs one formatter', () => {
	const clock = { date: '2027-03-30', time: '09:00' }
	const moment = momentOf(clock, 'Europe/Stockholm')
	expect(moment.toISOString()).toBe('2027-03-30T07:00:00.000Z')
	const made = vi.spyOn(Intl, 'DateTimeFormat')
	onTestFinished(() => made.mockRestore())
	expect(momentOf(clock, 'EUROPE/Stockholm')).toEqual(moment)
	expect(wallClockAt(moment, 'europe/STOCKHOLM')).toEqual(clock)
	expect(made).not.toHaveBeenCalled()
})
