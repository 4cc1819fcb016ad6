// Turns the test runners' JSON reports into totals. Whatever did not pass has failed, so a skipped
// test cannot go unnoticed.
export interface Tally {
	passed: number
	failed: number
}

/** Vitest writes Jest's format. */
export function countJestReport(json: string): Tally {
	const report = JSON.parse(json) as { numTotalTests: number; numPassedTests: number }
	return { passed: report.numPassedTests, failed: report.numTotalTests - report.numPassedTests }
}

export function countPlaywrightReport(json: string): Tally {
	const { stats } = JSON.parse(json) as {
		stats: Record<'expected' | 'unexpected' | 'flaky' | 'skipped', number>
	}
	return { passed: stats.expected, failed: stats.unexpected + stats.flaky + stats.skipped }
}

/** A step that crashed or ran nothing has one failure, even when its report names none. */
export function settle({ passed, failed }: Tally, succeeded: boolean): Tally {
	return { passed, failed: succeeded && passed > 0 ? failed : Math.max(1, failed) }
}
