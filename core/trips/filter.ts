// Chooses which fixes of one unpaused stretch make the path.
import { haversineM } from './geo'
import type { Point } from './track'

export function filterLeg(leg: readonly Point[]): Point[] {
	const isSpike = (point: Point, i: number): boolean => {
		const [a, b] =
			i === 0
				? [leg[1], leg[2]]
				: i === leg.length - 1
					? [leg[i - 1], leg[i - 2]]
					: [leg[i - 1], leg[i + 1]]
		if (!a || !b) return false
		return Math.min(haversineM(a, point), haversineM(b, point)) > 100 + 5 * haversineM(a, b)
	}
	const kept: Point[] = []
	leg
		.filter((point, i) => !isSpike(point, i))
		.forEach((point, i, all) => {
			const last = kept[kept.length - 1]
			const step = Math.max(10, 1.5 * (point.accuracy ?? 0))
			if (!last || i === all.length - 1 || haversineM(last, point) >= step) kept.push(point)
		})
	return kept
}
