// Drops the fixes that the walker could not have reached at the pace that the others show.
import { apart, type Sample, speedBetween } from './space'
import { mediansWithin, windowsAround } from './windows'

/** An ordinary walk, in m/s. It is always believed, however slow the fixes around are. */
export const WALKING_SPEED = 1.3
/** A sprint. Movement this fast that goes on is a vehicle's, and is believed at once. */
export const SPRINT_SPEED = 7
/** A walker's speed varies by about this factor around their pace. */
const PACE_SLACK = 1.3
/** Movement counts as real once it has gone on for this long before a fix, and after it. */
export const CONFIRM_S = 10
/** A dash is believed when it covers this many times the fix's doubt in that time. */
const CLEAR_DOUBTS = 3
const PACE_WINDOW_S = 90
/**
 * The price of leaving out a second of fixes, in unexplained metres, times their doubt: good fixes
 * outweigh a run (3.2 m/s at 5 m), and poor ones not even a stroll (0.5 m/s at 30 m).
 */
const TRUST = 16
const LONGEST_SAY_S = 60
/** Fixes that stay somewhere else for longer than this are not wild: the walker is there. */
const LONGEST_SKIP_S = 180
const LONGEST_SKIP_FIXES = 1000
const LONGEST_DETACHED_END_S = 60
/** Leaving out an end shortens the trip, so it takes a jump that no accepted fix's error explains. */
const DETACHED_M = 100
/** So that a short run of wild fixes can be skipped even when fixes are minutes apart. */
const ALWAYS_SKIPPABLE = 3

/** The speed at each fix that holds before it, after it and across it. A spike or a jump has none. */
function confirmedSpeeds(samples: readonly Sample[]): number[] {
	const windows = windowsAround(samples, CONFIRM_S, 1)
	// Fixes near an end have too little on one side, so they borrow from the nearest that has enough.
	const middle = samples.length >> 1
	const first = Math.min(middle, windows[0]!.to)
	const last = Math.max(first, middle, windows[samples.length - 1]!.from)
	return samples.map((_, index) => {
		const i = Math.max(first, Math.min(last, index))
		const before = samples[windows[i]!.from]!
		const after = samples[windows[i]!.to]!
		return Math.min(
			speedBetween(before, samples[i]!),
			speedBetween(samples[i]!, after),
			speedBetween(before, after),
		)
	})
}

function believableSpeeds(samples: readonly Sample[]): number[] {
	const speeds = confirmedSpeeds(samples)
	const paces = mediansWithin(windowsAround(samples, PACE_WINDOW_S, 2), speeds)
	return speeds.map((speed, i) => {
		const beyondDoubt = speed > SPRINT_SPEED || speed * CONFIRM_S > CLEAR_DOUBTS * samples[i]!.doubt
		return PACE_SLACK * Math.max(WALKING_SPEED, paces[i]!, beyondDoubt ? speed : 0)
	})
}

/** Element `i` is the price of leaving out every fix before fix `i`. */
function runningSkipPrices(samples: readonly Sample[]): number[] {
	const prices = [0]
	samples.forEach(({ s, doubt }, i) => {
		// A fix speaks for the time around it, so a burst of them is no more evidence than one.
		const seconds = Math.min(
			LONGEST_SAY_S,
			((samples[i + 1]?.s ?? s) - (samples[i - 1]?.s ?? s)) / 2,
		)
		prices.push(prices[i]! + (seconds * TRUST) / doubt)
	})
	return prices
}

/**
 * Keeps the cheapest chain of fixes, where a chain pays for each fix that it leaves out and for each
 * metre beyond a believable speed. Needs at least three fixes.
 */
export function dropWildFixes<T extends Sample>(samples: readonly T[]): T[] {
	const count = samples.length
	const speeds = believableSpeeds(samples)
	const skipped = runningSkipPrices(samples)
	const secondsBetween = (a: number, b: number): number => samples[b]!.s - samples[a]!.s
	const jumpsAfter = (i: number): boolean => {
		const impossible = Math.max(SPRINT_SPEED, 3 * speeds[i]!, 3 * speeds[i + 1]!)
		return (
			apart(samples[i]!, samples[i + 1]!) >
			Math.max(DETACHED_M, impossible * secondsBetween(i, i + 1))
		)
	}
	const mayStartAt = (i: number): boolean =>
		i === 0 || (secondsBetween(0, i - 1) <= LONGEST_DETACHED_END_S && jumpsAfter(i - 1))
	const mayEndAt = (i: number): boolean =>
		i === count - 1 || (secondsBetween(i + 1, count - 1) <= LONGEST_DETACHED_END_S && jumpsAfter(i))

	const prices = new Float64Array(count)
	const previous = new Int32Array(count).fill(-1)
	let end = count - 1
	let cheapest = Infinity
	for (let to = 0; to < count; to++) {
		prices[to] = mayStartAt(to) ? skipped[to]! : Infinity
		// Ever longer strides keep the search short at any rate of fixes.
		for (let back = 1; back <= Math.min(to, LONGEST_SKIP_FIXES); back += 1 + (back >> 3)) {
			const from = to - back
			const seconds = secondsBetween(from, to)
			if (back > ALWAYS_SKIPPABLE + 1 && seconds > LONGEST_SKIP_S) break
			const excess =
				apart(samples[from]!, samples[to]!) - Math.max(speeds[from]!, speeds[to]!) * seconds
			const price = prices[from]! + (skipped[to]! - skipped[from + 1]!) + Math.max(0, excess)
			if (price >= prices[to]!) continue
			prices[to] = price
			previous[to] = from
		}
		const total = prices[to]! + (skipped[count]! - skipped[to + 1]!)
		if (total <= cheapest && mayEndAt(to)) [cheapest, end] = [total, to]
	}

	const chain: T[] = []
	for (let i = end; i >= 0; i = previous[i]!) chain.push(samples[i]!)
	return chain.reverse()
}
