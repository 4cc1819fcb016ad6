import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { suggestEnd } from './forgotten-stop'
import { pathLengthM } from './geo'
import { measureTrip } from './measure'
import { tripsOverlap } from './overlap'
import { toMillis } from './schema'
import { dogWalk, type Move, record, recordingOf, route, START } from './testing/walks'
import { cutTrip, trimFixes, trimTrip } from './trim'

const at = (seconds: number) => START + seconds * 1000
const WALK = { seconds: 800, speed: 1.25 }

describe('trimming', () => {
	const fixes = record(dogWalk(1), { accuracy: 5, drift: 2 })
	const trip = measureTrip(recordingOf(fixes))

	test('to the same times changes nothing', () => {
		expect(trimTrip(trip, {})).toEqual(trip)
	})

	test('a stored trip comes close to measuring the trimmed fixes', () => {
		fc.assert(
			fc.property(fc.nat(600), fc.integer({ min: 900, max: fixes.length - 1 }), (from, to) => {
				const range = { startedAt: at(from), endedAt: at(to) }
				const trimmed = trimTrip(trip, range)
				const measured = measureTrip({ ...range, path: trimFixes(fixes, range) })
				expect(Math.abs(trimmed.distanceM - measured.distanceM)).toBeLessThan(30)
				expect(trimmed.distanceM).toBe(Math.round(pathLengthM(trimmed.path)))
				expect(trimmed.durationS).toBe(to - from)
			}),
			{ seed: 4, numRuns: 30 },
		)
	})

	test.each([
		[{ endedAt: at(300) }, 375, 300],
		[{ endedAt: at(450) }, 500, 400],
		[{ endedAt: at(600) }, 625, 500],
		[{ startedAt: at(450) }, 375, 300],
		[{ startedAt: at(100), endedAt: at(700) }, 625, 500],
	])('around a pause from 400 s to 500 s: %o', (range, distanceM, durationS) => {
		const paused = record(route(WALK), { everyS: 10 })
			.map((fix) => ({ ...fix, resumed: fix.t === at(500) }))
			.filter(({ t }) => toMillis(t) <= at(400) || toMillis(t) >= at(500))
		expect(trimTrip(measureTrip(recordingOf(paused)), range)).toMatchObject({
			distanceM,
			durationS,
		})
	})

	test.each([
		[{ startedAt: at(-1) }, 'invalid', 'startedAt'],
		[{ endedAt: at(9999) }, 'invalid', 'endedAt'],
		[{ startedAt: at(500), endedAt: at(400) }, 'invalid', 'endedAt'],
		[{ endedAt: at(30) }, 'trip_too_short', undefined],
	])('refuses %o', (range, code, field) => {
		expect(() => trimTrip(trip, range)).toThrow(expect.objectContaining({ code, field }))
	})
})

describe.each([1, 5, 20])('forgot to stop, with fixes %i s apart', (everyS) => {
	const tripOf = (...moves: Move[]) =>
		measureTrip(recordingOf(record(route(...moves), { everyS, accuracy: 8, drift: 2 })))
	const stand = (seconds: number) => ({ seconds, speed: 0 })
	const drive = [
		{ seconds: 40, speed: 6 },
		stand(60),
		{ seconds: 200, speed: 14 },
		stand(80),
		{ seconds: 100, speed: 6 },
	]

	test.each([
		['a drive', 'drive', [stand(60), ...drive]],
		[
			'a drive, the way to the door and an evening',
			'drive',
			[...drive, { seconds: 60, speed: 1 }, stand(5000)],
		],
		['lunch and then a drive', 'drive', [stand(1800), ...drive]],
		['an hour at home', 'standstill', [stand(1800), { seconds: 25, speed: 1 }, stand(1800)]],
	])('offers the walk without %s', (_, reason, tail) => {
		const trip = tripOf(WALK, ...tail)
		const suggestion = suggestEnd(trip)!
		expect(suggestion.reason).toBe(reason)
		const trimmed = cutTrip(trip, suggestion)
		expect(Math.abs(trimmed.distanceM - 1000)).toBeLessThan(40)
		expect(Math.abs(trimmed.durationS - 800)).toBeLessThan(120)
		expect(trimmed.vehicle).toBe(false)
	})

	test.each([
		['a short wait at the end', [WALK, stand(300)]],
		['a long rest in the middle', [WALK, stand(3600), { seconds: 200, speed: 1.2 }]],
		['a drive to the walk', [...drive, WALK]],
		['nothing but a drive', drive],
		['play in a field', [WALK, stand(30), { seconds: 900, speed: 1.2, turn: 2.6 }]],
	])('offers nothing for %s', (_, moves) => {
		expect(suggestEnd(tripOf(...moves))).toBeNull()
	})
})

test.each([
	[50, 150, true],
	[20, 30, true],
	[100, 200, false],
])('a trip from %i s to %i s overlaps one from 0 to 100: %s', (from, to, overlaps) => {
	const first = { startedAt: '2027-01-04T09:00:00+01:00', endedAt: at(100) }
	const second = { startedAt: at(from), endedAt: at(to) }
	expect([tripsOverlap(first, second), tripsOverlap(second, first)]).toEqual([overlaps, overlaps])
})
