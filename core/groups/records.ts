// A walker's own records, from the trips on their device. No group sees them.
import { addDays } from '../dates'
import type { CalendarDate } from '../fields'
import { type CountedTrip, dayOf } from './board'

/** Days in a row with a trip. Today does not break the streak until it is over. */
export function streakOfDays(trips: readonly CountedTrip[], today: CalendarDate): number {
	const active = new Set(trips.map(dayOf))
	const last = active.has(today) ? today : addDays(today, -1)
	let days = 0
	while (active.has(addDays(last, -days))) days += 1
	return days
}

export interface BestWeek {
	week: CalendarDate
	distanceM: number
}

/** Of equal weeks, the earlier holds the record. */
export function bestWeek(trips: readonly CountedTrip[]): BestWeek | undefined {
	const totals = new Map<CalendarDate, number>()
	for (const { week, distanceM } of trips) totals.set(week, (totals.get(week) ?? 0) + distanceM)
	return [...totals]
		.map(([week, distanceM]) => ({ week, distanceM }))
		.sort((a, b) => b.distanceM - a.distanceM || (a.week < b.week ? -1 : 1))[0]
}
