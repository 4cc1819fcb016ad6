// Generated walks with a known length, and a receiver that records them with errors.
import type { Recording } from '../measure'
import type { Fix } from '../schema'

export const START = Date.UTC(2027, 0, 4, 8)
const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180

/** Metres east and north of the start. A route has one for each second. */
export type Spot = [east: number, north: number]
type Random = () => number

export function seeded(seed: number): Random {
	let state = Math.imul(seed + 1, 2_654_435_761) >>> 0
	return () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32
}

const gaussian = (random: Random): number =>
	Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random())

export const fixAt = (
	east: number,
	north: number,
	seconds: number,
	more: Partial<Fix> = {},
): Fix => ({
	lat: 50 + north / METRES_PER_DEGREE,
	lng: 10 + east / METRES_PER_DEGREE / Math.cos((50 * Math.PI) / 180),
	t: START + seconds * 1000,
	...more,
})

export const recordingOf = (path: Fix[]): Recording => ({
	startedAt: START,
	endedAt: path.at(-1)!.t,
	path,
})

/** `heading` is in degrees from north, and `turn` in degrees a second. */
export type Move = { seconds: number; speed: number; heading?: number; turn?: number }

export function route(...moves: Move[]): Spot[] {
	const spots: Spot[] = [[0, 0]]
	let degrees = 0
	for (const { seconds, speed, heading, turn = 0 } of moves) {
		degrees = heading ?? degrees
		for (let second = 0; second < seconds; second++) {
			const [east, north] = spots.at(-1)!
			const radians = ((degrees += turn) * Math.PI) / 180
			spots.push([east + speed * Math.sin(radians), north + speed * Math.cos(radians)])
		}
	}
	return spots
}

/** Half an hour or so of bends, corners, sniffing stops and tugs to one side. */
export function dogWalk(seed: number, speed = 1.2): Spot[] {
	const random = seeded(seed)
	const between = (low: number, high: number): number => low + (high - low) * random()
	const moves: Move[] = []
	for (let stretch = 0; stretch < 30; stretch++) {
		moves.push({
			seconds: between(15, 70),
			speed: speed * between(0.7, 1.3),
			turn: between(-1.5, 1.5),
		})
		if (random() < 0.6) moves.push({ seconds: between(5, 50), speed: 0 })
		if (random() < 0.5) moves.push({ seconds: 3, speed: speed / 2, turn: between(-45, 45) })
	}
	return route(...moves)
}

export type Receiver = {
	everyS?: number
	accuracy?: number
	/** Standard deviation, in metres, of an error that wanders over about a minute. */
	drift?: number
	/** Standard deviation, in metres, of an error that is new with each fix. */
	scatter?: number
	seed?: number
}

export function record(
	spots: Spot[],
	{ everyS = 1, accuracy, drift = 0, scatter = 0, seed = 1 }: Receiver = {},
): Fix[] {
	const random = seeded(seed)
	const errorSource = (): (() => number) => {
		let wander = drift * gaussian(random)
		let smoothed = wander
		return () => {
			wander += -wander / 60 + drift * Math.sqrt(2 / 60) * gaussian(random)
			smoothed += (wander - smoothed) / 5
			return smoothed + scatter * gaussian(random)
		}
	}
	const [eastError, northError] = [errorSource(), errorSource()]
	return spots
		.map(([east, north], second) =>
			fixAt(east + eastError(), north + northError(), second, { accuracy }),
		)
		.filter((_, second) => second % everyS === 0)
}
