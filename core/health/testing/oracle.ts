// The series rule said the slow and obvious way, sharing no code with the real one.
import type { Reminder } from '../../reminders/schema'
import type { HealthEntry } from '../schema'

const seriesOf = ({ type, title }: HealthEntry) => `${type} ${title.trim().toLowerCase()}`
const days = (date: string) => Date.parse(date) / 86_400_000

/** Equal for doses that share a reminder. */
export const doseLabel = (dose: HealthEntry) => `${seriesOf(dose)} ${dose.date} ${dose.nextDue}`

export const isAnswered = (
	dose: HealthEntry,
	entries: readonly HealthEntry[],
	due = dose.nextDue!,
) =>
	entries.some(
		(other) =>
			seriesOf(other) === seriesOf(dose) &&
			other.date > dose.date &&
			(dose.type === 'vetVisit'
				? days(due) - days(other.date) <= 30
				: days(due) - days(other.date) <= 7 || (!!other.nextDue && other.nextDue >= due)),
	)

export const unansweredDoses = (entries: readonly HealthEntry[]) =>
	[
		...new Set(entries.filter((dose) => dose.nextDue && !isAnswered(dose, entries)).map(doseLabel)),
	].sort()

export const pendingDoses = (records: { entries: HealthEntry[]; reminders: Reminder[] }) =>
	records.reminders
		.filter(({ status, sourceEntryId }) => status === 'pending' && sourceEntryId)
		.map(({ sourceEntryId }) => doseLabel(records.entries.find(({ id }) => id === sourceEntryId)!))
		.sort()
