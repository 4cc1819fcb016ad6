import { expect, test } from 'vitest'
import { countJestReport, countPlaywrightReport, settle } from './tally'

test('skipped and flaky tests count as failed', () => {
	const jest = { numTotalTests: 5, numPassedTests: 4, numPendingTests: 1, numFailedTests: 0 }
	expect(countJestReport(JSON.stringify(jest))).toEqual({ passed: 4, failed: 1 })
	const stats = { expected: 7, unexpected: 1, flaky: 2, skipped: 3 }
	expect(countPlaywrightReport(JSON.stringify({ stats }))).toEqual({ passed: 7, failed: 6 })
})

test.each([
	['passed', { passed: 3, failed: 0 }, true, 0],
	['crashed after its tests passed', { passed: 3, failed: 0 }, false, 1],
	['ran nothing', { passed: 0, failed: 0 }, true, 1],
	['reported its own failures', { passed: 3, failed: 2 }, false, 2],
])('failures of a step that %s', (_, tally, succeeded, failed) => {
	expect(settle(tally, succeeded)).toEqual({ passed: tally.passed, failed })
})
