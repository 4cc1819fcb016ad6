// As on Hermes, `Date` stays in the zone of the launch while the system's zone changes.
import { addDays, localDateOf, localMoment, localTimeOf } from '@pet-journal/core/dates'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { weekAt } from '../trips/saved'
import { followZone } from './zone'

let systemZone
let timeZone

beforeEach(() => {
	vi.stubEnv('TZ', 'Europe/Stockholm')
	vi.setSystemTime('2027-01-03T20:00Z')
	systemZone = 'Europe/Stockholm'
	timeZone = followZone(() => systemZone)
})
afterEach(() => {
	vi.unstubAllEnvs()
	vi.useRealTimers()
})

const clock = (moment = new Date()) => `${localDateOf(moment)} ${localTimeOf(moment)}`

test('today, the time and a trip’s week follow a journey, and the way home', () => {
	expect([clock(), weekAt(Date.now())]).toEqual(['2027-01-03 21:00', '2026-12-28'])
	systemZone = 'Australia/Brisbane'
	vi.setSystemTime('2027-01-03T20:01Z')
	expect([clock(), weekAt(Date.now())]).toEqual(['2027-01-04 06:01', '2027-01-04'])
	systemZone = 'Europe/Stockholm'
	expect([timeZone(), clock()]).toEqual(['Europe/Stockholm', '2027-01-03 21:01'])
})

test('a zone that Intl does not know leaves the clock as it was', () => {
	systemZone = 'Mars/Olympus_Mons'
	expect([timeZone(), clock()]).toEqual(['Mars/Olympus_Mons', '2027-01-03 21:00'])
})

test.each(['America/New_York', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'])(
	'all year, skipped and repeated times too, it agrees with a Date that is in %s',
	(zone) => {
		const times = Array.from({ length: 365 }, (_, day) => addDays('2027-01-01', day)).flatMap(
			(date) => ['00:00', '01:45', '02:15', '03:00', '23:30'].map((time) => `${date} ${time}`),
		)
		systemZone = zone
		timeZone()
		const moments = times.map((time) => localMoment(...(time.split(' ') as [string, string])))
		const shown = moments.map(clock)
		vi.stubEnv('TZ', zone)
		expect(moments).toEqual(times.map((time) => new Date(time.replace(' ', 'T'))))
		const swedish = new Intl.DateTimeFormat('sv', { dateStyle: 'short', timeStyle: 'short' })
		expect(shown).toEqual(moments.map((moment) => swedish.format(moment)))
	},
)
