import fc from 'fast-check'
import { expect, test } from 'vitest'
import { entryPatchSchema } from './schema'
import { inUnit, parseWeight } from './weight'

test.each([
	['4,5', 4.5],
	['4.5', 4.5],
	[' 4.5 ', 4.5],
	['4.5 KG', 4.5],
	['４．５', 4.5],
	['٤٫٥', 4.5],
	[',5', 0.5],
	['4.', 4],
	['1,250', 1.25],
	['1 250', 1250],
	['1,250.5', 1250.5],
	['1.250,5', 1250.5],
	['0.035', 0.035],
	['35g', 0.035],
	['10 lbs', 4.535924],
])('%j is read as %d kg', (typed, kg) => {
	expect(parseWeight(typed, 'kg')).toBe(kg)
})

test.each(['', ' ', '.', 'kg', 'heavy', '-4', '4,5,6', '4 5', '1e3', '4 stone'])(
	'%j is no weight',
	(typed) => expect(parseWeight(typed, 'kg')).toBeUndefined(),
)

test('the digits of every script that Intl knows are read', () => {
	for (const numberingSystem of Intl.supportedValuesOf('numberingSystem')) {
		const typed = new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(
			1234567890,
		)
		if (/^\p{Nd}+$/u.test(typed)) expect(parseWeight(typed, 'kg'), numberingSystem).toBe(1234567890)
	}
})

test.each(['1,250', '１，２５０', '١,٢٥٠'])(
	'a request cannot send %j, which reads two ways',
	(weightKg) => {
		expect(entryPatchSchema.safeParse({ weightKg }).error.message).toContain('two ways')
	},
)

test('151 lb and a budgerigar come back as they were typed', () => {
	expect(inUnit(parseWeight('151', 'lb'), 'lb')).toBe(151)
	expect(inUnit(parseWeight('0.035', 'kg'), 'kg')).toBe(0.035)
})

test('any weight of two decimals comes back as typed, in either unit', () => {
	const unit = fc.constantFrom('kg', 'lb')
	fc.assert(
		fc.property(fc.integer({ min: 1, max: 200_000 }), unit, (hundredths, unit) => {
			const typed = (hundredths / 100).toFixed(2).replace('.', ',')
			expect(inUnit(parseWeight(typed, unit), unit)).toBe(hundredths / 100)
		}),
		{ seed: 1 },
	)
})
