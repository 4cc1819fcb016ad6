// Stretches of time around each fix, found in one pass whatever the rate of fixes.
import type { Sample } from './space'

/** A median of this many values, spread over the window, is as good as one of all. */
const MEDIAN_OF = 15

type Window = { from: number; to: number }

/** For each fix, the nearest ones at least `seconds` and `fixes` before and after it, or the ends. */
export function windowsAround(
	samples: readonly Sample[],
	seconds: number,
	fixes: number,
): Window[] {
	let from = 0
	let to = 0
	return samples.map(({ s }, i) => {
		while (from + fixes < i && s - samples[from + 1]!.s >= seconds) from++
		while (to < samples.length - 1 && (to < i + fixes || samples[to]!.s - s < seconds)) to++
		return { from, to }
	})
}

export function mediansWithin(windows: readonly Window[], values: readonly number[]): number[] {
	const sorted = new Float64Array(MEDIAN_OF)
	return windows.map(({ from, to }) => {
		const stride = Math.ceil((to - from + 1) / MEDIAN_OF)
		let count = 0
		for (let i = from; i <= to; i += stride) {
			let slot = count++
			for (; slot > 0 && sorted[slot - 1]! > values[i]!; slot--) sorted[slot] = sorted[slot - 1]!
			sorted[slot] = values[i]!
		}
		return sorted[count >> 1]!
	})
}
