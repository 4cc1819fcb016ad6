import { expect, test } from 'vitest'
import { Refusal } from '../errors'
import { limitRefusal, plusWouldHelp, tierAt } from './limits'

test('Plus lasts until the instant of its expiry, in whatever zone that is written', () => {
	const end = '2031-03-01T12:00:00+02:00'
	expect(tierAt(end, '2031-03-01T09:59:59.999Z')).toBe('plus')
	expect(tierAt(end, '2031-03-01T10:00:00Z')).toBe('free')
	expect(tierAt(null, 0)).toBe('free')
})

test.each([
	['pets', 2, '2 pets'],
	['media', 50, '50 photos and documents'],
	['shares', 1, '1 share per pet'],
])('the free plan holds %s to %i', (limit, most, words) => {
	expect(limitRefusal(limit, { tier: 'free', used: most - 1 })).toBeUndefined()
	expect(limitRefusal(limit, { tier: 'plus', used: most * 100 })).toBeUndefined()
	for (const used of [most, most + 5]) {
		expect(limitRefusal(limit, { tier: 'free', used })).toMatchObject({
			code: 'upgrade_required',
			message: expect.stringContaining(words),
		})
	}
})

test('Plus is offered only to the one whose plan is full', () => {
	const full = { tier: 'free', used: 50 }
	expect(plusWouldHelp(limitRefusal('media', full))).toBe(true)
	expect(plusWouldHelp(limitRefusal('media', { ...full, byEditor: true }))).toBe(false)
	expect(plusWouldHelp(new Refusal('not_allowed', 'No.'))).toBe(false)
})
