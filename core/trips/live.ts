// The figures shown while a trip runs. Each fix costs the same, however long the trip has been.
import { haversineM, type Position } from './geo'
import { type Fix, type Moment, toMillis } from './schema'
import { isAccurate, type Point, toPoint } from './track'

export type Signal = 'searching' | 'weak' | 'fair' | 'good'

export type LiveFigures = {
	/** An estimate. `measureTrip` gives the figure that is stored. */
	distanceM: number
	/** Over the last minute or so; null while standing. */
	paceSPerKm: number | null
	signal: Signal
	/** For drawing: at most 500 points, and the same array until it changes. */
	path: readonly (Position & { resumed?: boolean })[]
}

export type LiveTrip = {
	/** Give each batch in time order. A repeated, late or pre-start fix is ignored. */
	add: (fix: Fix) => void
	read: (now: Moment) => LiveFigures
}

export function createLiveTrip(startedAt: Moment): LiveTrip {
	let latest: Point | null = null
	let anchor: Point | null = null
	let distanceM = 0
	let speed = 0
	let path: Point[] = []
	return {
		add(fix) {
			const point = toPoint(fix)
			if (point.t < toMillis(startedAt) || (latest && point.t <= latest.t)) return
			latest = point
			if (point.resumed) anchor = null
			if (!isAccurate(point)) return
			if (anchor) {
				const step = haversineM(anchor, point)
				if (step < Math.max(10, point.accuracy ?? 0)) return
				distanceM += step
				speed = (step * 1000) / (point.t - anchor.t)
			}
			if (path.length >= 500) path = path.filter(({ resumed }, i) => resumed || i % 2 === 0)
			path = [...path, { ...point, resumed: !anchor && path.length > 0 }]
			anchor = point
		},
		read(now) {
			const isFresh = (point: Point | null): point is Point =>
				point !== null && toMillis(now) - point.t < 45_000
			const signal = !isFresh(latest)
				? 'searching'
				: !isAccurate(latest)
					? 'weak'
					: (latest.accuracy ?? 0) > 20
						? 'fair'
						: 'good'
			return {
				distanceM: Math.round(distanceM),
				paceSPerKm: isFresh(anchor) && speed > 0 ? 1000 / speed : null,
				signal,
				path,
			}
		},
	}
}
