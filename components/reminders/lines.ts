// The Reminders tab as one flat list, which is what a virtualised list draws.
import type { CalendarDate } from '@pet-journal/core/fields'
import { agendaOf } from '@pet-journal/core/reminders/agenda'
import type { Reminder } from '@pet-journal/core/reminders/schema'
import { URGENCY_WORDS } from './words'

export interface Line {
	reminder: Reminder
	/** Set on the first line of a group. */
	heading?: string
}

export const upcomingLines = (reminders: Reminder[], today: CalendarDate): Line[] =>
	agendaOf(reminders, today).flatMap((group) =>
		group.reminders.map((reminder, index) => ({
			reminder,
			heading: index === 0 ? URGENCY_WORDS[group.urgency].title : undefined,
		})),
	)

const doneOrder = ({ doneAt, dueDate }: Reminder): string => `${doneAt}${dueDate}`

/** The most recently done first. */
export const doneLines = (reminders: Reminder[]): Line[] =>
	reminders
		.filter(({ status }) => status === 'done')
		.sort((a, b) => (doneOrder(a) < doneOrder(b) ? 1 : -1))
		.map((reminder) => ({ reminder }))
