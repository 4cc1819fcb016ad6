// Makes an upload that keeps failing wait ever longer, as each try may cost 20 MB of mobile data.

const FIRST_WAIT_MS = 30_000
const LONGEST_WAIT_MS = 3_600_000

/** Uploads are named by their writes' keys. */
export class Backoff {
	private readonly failures = new Map<string, number>()
	private readonly restingUntil = new Map<string, number>()
	private inOutage = false

	/** Whether it rests. That lasts until `afterRefresh` finds its time up. */
	has(key: string): boolean {
		return this.restingUntil.has(key)
	}

	fail(key: string, now: number): void {
		const earlier = this.failures.get(key) ?? 0
		this.failures.set(key, earlier + 1)
		// One lost reply should not keep a walk off the board.
		if (earlier === 0) return
		const wait = Math.min(FIRST_WAIT_MS * 2 ** (earlier - 1), LONGEST_WAIT_MS)
		this.restingUntil.set(key, now + wait)
	}

	/** Uploads wake only while the server answers, and failures during an outage were not their own. */
	afterRefresh(answered: boolean, now: number): void {
		if (answered && this.inOutage) {
			this.failures.clear()
			this.wakeAll()
		} else if (answered) {
			for (const [key, until] of this.restingUntil) if (until <= now) this.restingUntil.delete(key)
		}
		this.inOutage = !answered
	}

	wakeAll(): void {
		this.restingUntil.clear()
	}
}
