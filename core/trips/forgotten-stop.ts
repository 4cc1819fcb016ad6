// "Forgot to stop?": finds where the walk ended when the recording ran on in a car or at home.
import { findDrives } from './drives'
import { haversineM, pathLengthM } from './geo'
import { isLongEnough } from './measure'
import { toInstant, toMillis } from './schema'
import { type Point, toPoint, unpausedMs } from './track'
import { cutTrip, type StoredTrip } from './trim'

export type SuggestedEnd = { endedAt: string; reason: 'drive' | 'standstill' }

/** Longer than a chat or a queue. */
const STANDSTILL_MS = 10 * 60_000
/** A house, and the error of a fix taken indoors. */
const STANDSTILL_RADIUS_M = 60
/** From the parked car to the door. */
const AFTER_DRIVE_M = 300
/** Fast stretches closer than this are one drive, with traffic lights and slow streets between. */
const TRAFFIC_MS = 5 * 60_000
/** 14 km/h: above this, the car is already rolling. */
const ROLLING_SPEED = 4

/** The index of the point where the walker reached the place that the path ends in. */
function arrival(path: readonly Point[]): number {
	const last = path[path.length - 1]!
	let index = path.length - 1
	while (index > 0 && haversineM(path[index - 1]!, last) <= STANDSTILL_RADIUS_M) index--
	// The last steps to the door lie inside the circle, and belong to the walk.
	while (
		index < path.length - 1 &&
		haversineM(path[index + 1]!, last) < haversineM(path[index]!, last) &&
		path[index + 1]!.t - path[index]!.t < 60_000 &&
		haversineM(path[index]!, last) > 15
	)
		index++
	return index
}

/** The index of the point where the drive that ends the path set off. */
function departure(path: readonly Point[]): number | null {
	const drives = findDrives(path)
	let drive = drives.pop()
	if (
		!drive ||
		pathLengthM(path.slice(drive.to, Math.max(drive.to, arrival(path)) + 1)) > AFTER_DRIVE_M
	)
		return null
	while (
		drives.length > 0 &&
		path[drive.from]!.t - path[drives[drives.length - 1]!.to]!.t <= TRAFFIC_MS
	)
		drive = drives.pop()!
	const isRolling = (i: number): boolean =>
		!path[i + 1]!.resumed &&
		haversineM(path[i]!, path[i + 1]!) * 1000 > ROLLING_SPEED * (path[i + 1]!.t - path[i]!.t)
	let index = drive.from
	while (index < drive.to && !isRolling(index)) index++
	while (index > 0 && isRolling(index - 1)) index--
	return index
}

/**
 * Takes a measured or a stored trip. Null when its end looks like walking, or when what would be left
 * is too short to save.
 */
export function suggestEnd(trip: StoredTrip): SuggestedEnd | null {
	const path = trip.path.map(toPoint)
	if (path.length === 0) return null
	const setOff = departure(path)
	const walk = setOff === null ? path : path.slice(0, setOff + 1)
	const walkEnd = setOff === null ? toMillis(trip.endedAt) : path[setOff]!.t
	const arrived = walk[arrival(walk)]!.t
	const stoodStill = unpausedMs(walk, arrived, walkEnd) >= STANDSTILL_MS
	if (setOff === null && !stoodStill) return null
	const endedAt = toInstant(stoodStill ? arrived : walkEnd)
	if (!isLongEnough(cutTrip(trip, { endedAt }))) return null
	return { endedAt, reason: setOff === null ? 'standstill' : 'drive' }
}
