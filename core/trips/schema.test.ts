import { expect, test } from 'vitest'
import { MAX_TRIP_POINTS, newTripSchema, refuseFutureStart } from './schema'

const point = { lat: 50, lng: 10, t: '2027-01-04T08:05:00Z' }
const trip = {
	petIds: [],
	startedAt: '2027-01-04T08:00:00Z',
	endedAt: '2027-01-04T09:00:00Z',
	path: [point, point],
}
const withPoint = (change: object) => ({ path: [point, { ...point, ...change }] })

test.each<[string, object]>([
	['epoch milliseconds', withPoint({ t: Date.parse(point.t) + 0.25 })],
	['a time with an offset', withPoint({ t: '2027-01-04T09:05:00.123456+01:00' })],
	['unknown accuracy', withPoint({ accuracy: null })],
	['an invalid fix', withPoint({ accuracy: -1 })],
	['a fix from before the start', withPoint({ t: '2027-01-03T08:00:00Z' })],
	['exactly 24 hours', { endedAt: '2027-01-05T08:00:00Z' }],
	['exactly 50,000 points', { path: Array(MAX_TRIP_POINTS).fill(point) }],
	['a zone', { timeZone: 'Australia/Brisbane' }],
])('accepts %s', (_, change) => {
	expect(newTripSchema.safeParse({ ...trip, ...change }).error).toBeUndefined()
})

test.each<[string, string, object]>([
	['path.1.lat', 'Latitude must be', withPoint({ lat: 91 })],
	['path.1.lng', 'Longitude must be', withPoint({ lng: '10' })],
	['path.1.t', 'ISO 8601', withPoint({ t: 'noon' })],
	['path.1.t', 'ISO 8601', withPoint({ t: undefined })],
	['path.1.t', 'between the years', withPoint({ t: 1_799_049_900 })],
	['path.1.t', 'between the years', withPoint({ t: 1e300 })],
	['path', 'at most 50,000', { path: Array(MAX_TRIP_POINTS + 1).fill(point) }],
	['path', 'needs a path', { path: undefined }],
	['path', 'No point was recorded', { startedAt: '2027-01-04T08:30:00Z' }],
	['path', 'the same time', withPoint({ lat: 50.01 })],
	['startedAt', 'ISO 8601', { startedAt: '2027-02-30T08:00:00Z' }],
	['endedAt', 'before it starts', { endedAt: '2027-01-04T07:59:59Z' }],
	['endedAt', 'at most 24 hours', { endedAt: '2027-01-05T08:00:01Z' }],
	['timeZone', 'not a time zone', { timeZone: 'Mars/Olympus' }],
])('refuses a bad %s, saying "%s"', (field, words, change) => {
	const [issue] = newTripSchema.safeParse({ ...trip, ...change }).error!.issues
	expect([issue.path.join('.'), issue.message]).toEqual([field, expect.stringContaining(words)])
})

test('only a start more than a day ahead is in the future', () => {
	const now = new Date('2027-01-04T08:00:00Z')
	expect(() => refuseFutureStart('2027-01-05T08:00:00Z', now)).not.toThrow()
	expect(() => refuseFutureStart('2027-01-05T08:00:01Z', now)).toThrow('in the future')
})
