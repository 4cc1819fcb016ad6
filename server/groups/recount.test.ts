import { addDays } from '@pet-journal/core/dates'
import { withOwnTrips } from '@pet-journal/core/groups/board'
import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { describeApi, ok } from '../testing/harness'
import { walk } from '../trips/testing/walks'
import { gather } from './testing/groups'

const ZONES = [
	'UTC',
	'Europe/Stockholm',
	'America/New_York',
	'America/Santiago',
	'Australia/Lord_Howe',
	'Asia/Kathmandu',
	'Pacific/Kiritimati',
	'Pacific/Pago_Pago',
]
/** Five weeks from each hold the clock changes of the zones above, or New Year. */
const SEASONS = ['2025-03-03', '2025-03-24', '2025-09-01', '2025-10-06', '2025-12-15']
const WEEKS = 5
const STEP_MS = 80_000

const tripPlan = fc.record({
	walker: fc.nat(3),
	timeZone: fc.constantFrom(...ZONES),
	week: fc.nat(WEEKS - 1),
	// Half start close to a Monday's midnight in their zone, and many of those collide.
	minute: fc.oneof(
		fc.integer({ min: -25, max: 15 }),
		fc.nat(7 * 24 * 60),
		fc.nat(7 * 24 * 60).map((m) => -m),
		fc.integer({ min: -25, max: 15 }),
	),
	steps: fc.constantFrom(5, 10, 20),
	fate: fc.constantFrom('kept', 'kept', 'driven', 'deleted', 'start cut', 'end cut'),
})
const scenario = fc.record({
	season: fc.constantFrom(...SEASONS),
	joined: fc.array(fc.nat(2), { minLength: 1, maxLength: 4 }),
	plans: fc.array(tripPlan, { minLength: 15, maxLength: 30 }),
})

const wallClock = (ms, timeZone) => new Date(ms).toLocaleString('sv', { timeZone })
function midnight(date, timeZone) {
	const guess = Date.parse(date)
	return 2 * guess - Date.parse(`${wallClock(guess, timeZone).replace(' ', 'T')}Z`)
}

/** The board from first principles, sharing no code with the server's. */
function recount(members, trips, week) {
	const dates = [0, 1, 2, 3, 4, 5, 6].map((day) => addDays(week, day))
	const sum = (list) => list.reduce((total, trip) => total + trip.metres, 0)
	const dateOf = (trip) => wallClock(trip.start, trip.timeZone).slice(0, 10)
	const rows = members
		.filter(({ firstWeek }) => firstWeek <= week)
		.map(({ id, user }) => {
			const all = trips.filter((trip) => trip.userId === id)
			const counted = all.filter((trip) => dates.includes(dateOf(trip)))
			const overlaps = (a) => all.some((b) => a !== b && a.start < b.end && b.start < a.end)
			return {
				userId: id,
				name: user.name,
				distanceM: sum(counted),
				trips: counted.length,
				flagged: counted.filter((trip) => trip.driven || overlaps(trip)).length,
				days: dates.map((date) => sum(counted.filter((trip) => dateOf(trip) === date))),
			}
		})
	return rows
		.map((row) => ({
			...row,
			rank: 1 + rows.filter((other) => other.distanceM > row.distanceM).length,
		}))
		.sort((a, b) => a.rank - b.rank)
}

describeApi('boards', (api) => {
	async function upload(member, season, { timeZone, week, minute, steps, fate }) {
		const start = midnight(addDays(season, 7 * week), timeZone) + minute * 60_000
		const driven = fate === 'driven'
		const [stepM, speed] = driven ? [2000, 25] : [100, 1.25]
		const { id } = await ok(
			member.post('/trips', walk(start, steps * stepM, { stepM, speed, timeZone })),
		)
		return {
			id,
			member,
			userId: member.id,
			timeZone,
			fate,
			driven,
			start,
			end: start + steps * STEP_MS,
			metres: steps * stepM,
		}
	}

	async function meetFate(trip) {
		const [url, cutMs] = [`/trips/${trip.id}`, 3 * STEP_MS]
		if (trip.fate === 'deleted') await ok(trip.member.delete(url))
		if (!trip.fate.endsWith('cut')) return
		if (trip.fate === 'start cut') trip.start += cutMs
		else trip.end -= cutMs
		trip.metres -= 300
		await ok(
			trip.member.patch(url, { startedAt: new Date(trip.start), endedAt: new Date(trip.end) }),
		)
	}

	test('agree with a plain recount, on the server and on the phone', { timeout: 120_000 }, () =>
		fc.assert(
			fc.asyncProperty(scenario, async ({ season, joined, plans }) => {
				const members = await Promise.all(
					joined.map(async (week, number) => ({
						...(await api.signIn({ name: `M${number}` })),
						firstWeek: addDays(season, 7 * week),
					})),
				)
				const group = await gather(members)
				for (const { id, firstWeek } of members)
					await api.query(
						sql`update group_members set first_week = ${firstWeek} where user_id = ${id}`,
					)
				// All at once and long after the fact, so in no particular order.
				const uploaded = await Promise.all(
					plans.map((plan) => upload(members[plan.walker % members.length], season, plan)),
				)
				await Promise.all(uploaded.map(meetFate))
				const trips = uploaded.filter(({ fate }) => fate !== 'deleted')

				const [reader] = members
				const onPhone = (await reader.refresh()).changed.trips ?? []
				const wins = members.map(({ id }) => ({ userId: id, weeksWon: 0, wonLastWeek: false }))
				for (let number = -1; number < WEEKS; number++) {
					const week = addDays(season, 7 * number)
					const rows = recount(members, trips, week)
					const board = await ok(
						reader.get(`/groups/${group.id}/leaderboard?week=${addDays(week, 3)}`),
					)
					expect(board).toEqual({ week, rows })
					expect(withOwnTrips(board, reader.id, onPhone)).toEqual(board)
					expect(
						(await ok(reader.get(`/groups/${group.id}/history?week=${week}`))).members,
					).toMatchObject(wins)
					for (const member of wins) {
						const row = rows.find(({ userId }) => userId === member.userId)
						member.wonLastWeek = rows.length > 1 && row?.rank === 1 && row.distanceM > 0
						member.weeksWon += Number(member.wonLastWeek)
					}
				}
			}),
			{ seed: 4, numRuns: 12 },
		),
	)
})
