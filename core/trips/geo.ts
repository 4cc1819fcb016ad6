// Distances on the globe.
export type Position = { lat: number; lng: number }

export const EARTH_RADIUS_M = 6_371_000
export const RADIANS = Math.PI / 180

export function haversineM(from: Position, to: Position): number {
	const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2)
	const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2)
	const squared =
		north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east
	return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, squared)))
}

/** The haversine sum, leaving out the gap before each `resumed` point. */
export function pathLengthM(path: readonly (Position & { resumed?: boolean | null })[]): number {
	let metres = 0
	for (let i = 1; i < path.length; i++)
		if (!path[i]!.resumed) metres += haversineM(path[i - 1]!, path[i]!)
	return metres
}
