// Makes an upload that keeps failing wait ever longer, as each try may cost 20 MB of mobile data.

const FIRST_WAIT_MS = 30_000
const LONGEST_WAIT_MS = 3_600_000

/** Uploads are named by their writes' keys. */
export class Backoff {
	private readonly failures = new Map<string, number>()
	private readonly restingUntil = new Map<string, number>()

	/** Whether it rests. That lasts until `wake` finds its time up. */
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

	wake(now: number): void {
		for (const [key, until] of this.restingUntil) if (until <= now) this.restingUntil.delete(key)
	}

	wakeAll(): void {
		this.restingUntil.clear()
	}

	/** For failures that were not the uploads' own. */
	forget(): void {
		this.failures.clear()
		this.wakeAll()
	}
}
