// Trips for API tests and benchmarks: straight, steady walks whose length is known.
import { addDays, mondayOf } from '@pet-journal/core/dates'

const METRES_PER_DEGREE = 111_195.08

/** Unlike any figure in a reply, so that a leak of them can be searched for. */
export const HOME = { lat: 47.654321, lng: 8.765432 }

/** Two weeks ago: in the past for every zone, whatever today is. */
export const PAST_WEEK = addDays(mondayOf(new Date().toISOString().slice(0, 10)), -14)

/** The body of `POST /trips`, with a fix every `stepM`. */
export function walk(
	start: string | number,
	metres = 1000,
	{ stepM = 100, speed = 1.25, ...fields }: any = {},
) {
	const from = new Date(start).getTime()
	const path = Array.from({ length: metres / stepM + 1 }, (_, step) => ({
		lat: HOME.lat + (step * stepM) / METRES_PER_DEGREE,
		lng: HOME.lng,
		t: new Date(from + Math.round(((step * stepM) / speed) * 1000)).toISOString(),
	}))
	return { petIds: [], startedAt: path[0]!.t, endedAt: path.at(-1)!.t, path, ...fields }
}
