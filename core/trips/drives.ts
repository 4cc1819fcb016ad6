// Finds the stretches of a path that were too fast for anyone on foot.
import { haversineM } from './geo'
import { type Point, splitAtPauses } from './track'

/** 29 km/h, in m/s. Nobody who is out with a pet runs that fast for a minute. */
const VEHICLE_SPEED = 8
const SUSTAINED_MS = 60_000
const SUSTAINED_M = (VEHICLE_SPEED * SUSTAINED_MS) / 1000

/** Indexes into the path. */
export type Stretch = { from: number; to: number }

/**
 * Speed is taken as the crow flies, so scattered fixes do not add up to a drive. A stretch counts
 * when it gets as far as a minute at vehicle speed would, at that speed or more.
 */
export function findDrives(path: readonly Point[]): Stretch[] {
	const drives: Stretch[] = []
	let offset = 0
	for (const leg of splitAtPauses(path)) {
		let from = 0
		for (let to = 1; to < leg.length; to++) {
			while (leg[to]!.t - leg[from + 1]!.t >= SUSTAINED_MS) from++
			const metres = haversineM(leg[from]!, leg[to]!)
			const seconds = (leg[to]!.t - leg[from]!.t) / 1000
			if (metres < Math.max(SUSTAINED_M, VEHICLE_SPEED * seconds)) continue
			const last = drives[drives.length - 1]
			if (last && last.to >= offset + from) last.to = offset + to
			else drives.push({ from: offset + from, to: offset + to })
		}
		offset += leg.length
	}
	return drives
}
