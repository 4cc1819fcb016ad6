import fc from 'fast-check'
import { beforeEach, describe, expect, test } from 'vitest'
import { addDays, addMonths } from '../dates'
import { reminderIdOf } from '../reminders/ids'
import { deleteReminder, snoozeReminder } from '../reminders/reminders'
import { inEveryZone } from '../testing/zones'
import { keepForUndo, restoreEntry } from './entries'
import { giveDose, wasGiven } from './given'
import { previewEntry } from './preview'
import { newEntrySchema } from './schema'
import { idOf, Notebook, OWNER } from './testing/notebook'
import { pendingDoses, unansweredDoses } from './testing/oracle'

let book: Notebook
beforeEach(() => void (book = new Notebook()))

const dropReminder = (id = book.only.id) => book.run((all, by) => deleteReminder(all, by, id))
const snooze = (until: string, id = book.only.id) =>
	book.run((all, by) => snoozeReminder(all, by, id, until))

function removeAndUndo(id: string) {
	const kept = keepForUndo(
		book,
		book.entries.find((entry) => entry.id === id)!,
	)
	book.remove(id)
	book.run((all, by) => restoreEntry(all, by, kept))
}

describe('validation', () => {
	const fieldsAtFault = (input: object) =>
		newEntrySchema.safeParse({ date: '2027-01-04', ...input }).error?.issues.map((i) => i.path[0])

	test('each type has what it needs', () => {
		expect(fieldsAtFault({ type: 'vaccine', title: '  ' })).toEqual(['title'])
		expect(fieldsAtFault({ type: 'weight' })).toEqual(['weightKg'])
		expect(fieldsAtFault({ type: 'weight', weightKg: 0.035 })).toBeUndefined()
		expect(fieldsAtFault({ type: 'note', title: 'x', nextDue: '2027-01-04' })).toEqual(['nextDue'])
		book.add('2027-01-04', null, { type: 'weight', title: null, weightKg: 4.5 })
		expect(book.entries[0]!.title).toBe('Weight')
	})

	test('a patch is judged with the rest of its entry', () => {
		const id = book.add('2027-01-04', '2027-02-04')
		expect(() => book.edit(id, { date: '2027-02-04' })).toThrow(/Next due must be after/)
		expect(() => book.edit(id, { title: null })).toThrow('Title is required.')
	})

	inEveryZone(() => {
		test('at 08:00 on 11 January in Auckland, that day is accepted and the next is not', () => {
			book.writer = { ...OWNER, at: '2027-01-11T08:00:00+13:00' }
			book.add('2027-01-11', null)
			expect(() => book.add('2027-01-12', null)).toThrow('The date cannot be in the future.')
		})
	})
})

describe("an entry's reminder", () => {
	let id: string
	beforeEach(() => void (id = book.add('2027-01-04', '2028-01-04')))

	test('is made, renamed, moved and deleted with it', () => {
		expect(book.only).toMatchObject({ id: reminderIdOf(id), dueTime: '09:00', sourceEntryId: id })
		book.edit(id, { title: 'Lepto', nextDue: '2028-02-01' })
		expect(book.only).toMatchObject({ title: 'Lepto', dueDate: '2028-02-01' })
		book.edit(id, { nextDue: null })
		expect(book.reminders).toEqual([])
		book.edit(id, { nextDue: '2029-01-01' })
		expect(book.dueDates).toEqual(['2029-01-01'])
		book.remove(id)
		expect(book.reminders).toEqual([])
	})

	test.each([
		['ticked', () => book.tick('2027-06-01'), []],
		['deleted', () => dropReminder(), []],
		['moved', () => book.change(book.only.id, { dueDate: '2027-12-01' }), ['2027-12-01']],
	])('once %s, answers only to a new next due date', (_, act, dueDates) => {
		const entries = book.entries
		act()
		expect(book.entries).toEqual(entries)
		book.edit(id, { notes: 'Fine', nextDue: '2028-01-04' })
		book.edit(id, { title: 'Lepto', date: '2027-01-03', type: 'treatment' })
		book.remove(book.add('2028-01-04', null, { title: 'Lepto', type: 'treatment' }))
		removeAndUndo(id)
		expect(book.dueDates).toEqual(dueDates)
		book.edit(id, { nextDue: '2028-03-01' })
		expect(book.dueDates).toEqual(['2028-03-01'])
	})

	test('set to repeat, its copies follow the entry too', () => {
		book.change(book.only.id, { repeat: 'yearly' })
		book.tick('2028-01-04')
		book.edit(id, { nextDue: '2028-06-01' })
		expect(book.dueDates).toEqual(['2028-06-01'])
		book.remove(id)
		expect(book.reminders).toEqual([])
	})
})

describe('a series', () => {
	test.each([
		['vaccine', '2027-12-28', null, []],
		['vaccine', '2027-12-27', null, ['2028-01-04']],
		['vaccine', '2027-02-01', '2028-01-04', ['2028-01-04']],
		['vaccine', '2027-02-01', '2028-01-03', ['2028-01-03', '2028-01-04']],
		['vaccine', '2027-01-04', '2029-01-04', ['2028-01-04', '2029-01-04']],
		['treatment', '2027-06-01', '2028-06-01', ['2028-06-01']],
		['vetVisit', '2027-12-05', null, []],
		['vetVisit', '2027-12-04', '2028-12-04', ['2028-01-04', '2028-12-04']],
		['note', '2028-01-04', null, ['2028-01-04']],
	] as const)('a second %s on %s, next due %s, leaves %j', (type, date, nextDue, expected) => {
		const first = () => book.add('2027-01-04', '2028-01-04', { type, title: 'Lepto 4' })
		const second = () => book.add(date, nextDue, { type, title: 'LEPTO4' })
		for (const order of [
			[first, second],
			[second, first],
		]) {
			book = new Notebook()
			order.forEach((add) => add())
			expect(book.dueDates).toEqual(expected)
		}
	})

	test('a one-year vaccination leaves the three-year one', () => {
		book.add('2027-01-04', '2030-01-04', { title: 'Vaccination' })
		book.add('2028-01-04', '2029-01-04', { title: 'Vaccination' })
		expect(book.dueDates).toEqual(['2029-01-04', '2030-01-04'])
	})

	test('sixty monthly doses in any order leave the newest one pending', () => {
		const months = [...Array(60).keys()]
		fc.assert(
			fc.property(fc.shuffledSubarray(months, { minLength: 60 }), (order) => {
				book = new Notebook()
				for (const n of order) {
					book.add(addMonths('2022-01-15', n), addMonths('2022-02-15', n), { id: idOf(n) })
				}
				expect(book.only.sourceEntryId).toBe(idOf(59))
			}),
			{ seed: 1, numRuns: 10 },
		)
	})

	test('deleting or retitling the later dose reopens what it closed, where it stood', () => {
		book.add('2027-01-04', '2027-02-04')
		snooze('2027-03-20')
		const later = book.add('2027-02-05', '2027-03-05')
		expect(book.dueDates).toEqual(['2027-03-05'])
		book.edit(later, { title: 'Lepto' })
		expect(book.dueDates).toEqual(['2027-03-05', '2027-03-20'])
		book.edit(later, { title: 'rabies' })
		book.remove(later)
		expect(book.only).toMatchObject({ dueDate: '2027-03-20', doneAt: null, doneBy: null })
	})

	test('undoing a tick does not reopen what a later dose has answered', () => {
		const id = book.add('2027-01-04', '2027-02-04')
		book.tick('2027-02-04')
		book.add('2027-02-04', null)
		book.change(reminderIdOf(id), { status: 'pending' })
		expect(book.pending).toEqual([])
	})

	test('equal doses share one reminder, which outlives either as the user left it', () => {
		const [first, second] = [1, 2].map(() => book.add('2027-01-04', '2028-01-04'))
		expect(book.reminders).toHaveLength(1)
		snooze('2028-01-11')
		removeAndUndo(first!)
		expect(book.reminders).toMatchObject([{ dueDate: '2028-01-11', sourceEntryId: second }])
		book.edit(first!, { title: 'Lepto' })
		expect(book.pending.map(({ title }) => title).sort()).toEqual(['Lepto', 'Rabies'])
	})

	test('after any edits, exactly the unanswered doses are pending', () => {
		const step = fc.record({
			slot: fc.nat(5),
			act: fc.constantFrom('save', 'save', 'save', 'remove', 'undo'),
			type: fc.constantFrom('vaccine', 'vaccine', 'vaccine', 'vetVisit' as const),
			title: fc.constantFrom('Rabies', ' rabies', 'Lepto'),
			day: fc.constantFrom(0, 20, 25, 60),
			gap: fc.constantFrom(null, 30, 30, 70),
		})
		fc.assert(
			fc.property(fc.array(step, { minLength: 15, maxLength: 30 }), (steps) => {
				book = new Notebook()
				for (const { slot, act, type, title, day, gap } of steps) {
					const [id, date] = [idOf(slot), addDays('2027-01-01', day)]
					const nextDue = gap ? addDays(date, gap) : null
					if (!book.entries.some((e) => e.id === id)) book.add(date, nextDue, { id, type, title })
					else if (act === 'save') book.edit(id, { date, nextDue, type, title })
					else if (act === 'remove') book.remove(id)
					else removeAndUndo(id)
					expect(pendingDoses(book)).toEqual(unansweredDoses(book.entries))
				}
			}),
			{ seed: 1, numRuns: 300 },
		)
	})
})

describe('Given', () => {
	test('records the dose and sets the next alike; deleting the dose undoes it', () => {
		book.add('2027-01-04', '2027-01-05', { type: 'treatment', clinic: 'Elm Vets', batch: 'A1' })
		book.change(book.only.id, { dueTime: '21:00' })
		const { entries, reminders } = book
		const dose = book.give('2027-01-06')
		expect(book.entries[1]).toMatchObject({ date: '2027-01-06', clinic: 'Elm Vets', batch: null })
		expect(book.only).toMatchObject({ dueDate: '2027-01-07', dueTime: '21:00' })
		expect(book.reminders[0]).toMatchObject({ closedByEntryId: dose, doneByName: 'Ana' })
		book.remove(dose)
		expect(book).toMatchObject({ entries, reminders })
	})

	test('four-weekly stays four-weekly through February', () => {
		book.add('2027-01-04', '2027-02-01')
		book.give('2027-02-01')
		book.give('2027-03-01')
		expect(book.dueDates).toEqual(['2027-03-29'])
	})

	test.each([
		['give', 'give'],
		['give', 'tick'],
		['tick', 'give'],
	])('%s on one device and %s on another make one dose and one reminder', (...acts) => {
		book.add('2027-01-04', '2027-02-04')
		book.change(book.only.id, { repeat: 'monthly' })
		const seen = book.only
		for (const act of acts) {
			if (act === 'tick') book.tick('2027-02-06', '10:00', seen.id)
			else book.give('2027-02-06', book.entries.length > 1 ? book.reminders[0] : seen)
		}
		expect(book.entries).toHaveLength(2)
		expect(book.dueDates).toEqual(['2027-03-06'])
	})

	test.each([
		['2027-01-05', 1, 3, '2027-01-07'],
		['2027-02-04', 1, 2, '2027-03-04'],
		['2027-02-04', 28, 3, '2027-04-04'],
	])('given on %s, and by a stale phone %i days on, makes %i doses', (due, days, doses, next) => {
		book.add('2027-01-04', due)
		const stale = new Notebook()
		Object.assign(stale, { entries: book.entries, reminders: book.reminders })
		const [{ id: reminderId }, date] = [book.only, addDays(due, days)]
		book.give(due)
		const id = stale.give(date)
		book.run((all, by) => giveDose(all, by, reminderId, { id, date }))
		expect(book.entries).toHaveLength(doses)
		expect(book.dueDates).toEqual([next])
	})

	test.each([
		['2027-02-04', '2027-02-04'],
		['2027-02-04', '2027-03-01'],
		['2027-01-05', '2027-01-07'],
	])('a dose due %s and given %s is told from one that was typed in', (due, date) => {
		book.add('2027-01-04', due)
		const reminder = book.only
		book.give(date)
		const [source, dose] = book.entries
		expect(wasGiven(dose, reminder, source)).toBe(true)
		expect(wasGiven({ ...dose, id: idOf('typed') }, reminder, source)).toBe(false)
	})

	test('closes a visit however early, and works again once reopened', () => {
		book.add('2027-01-04', '2028-01-04', { type: 'vetVisit' })
		const visit = book.give('2027-06-01')
		book.edit(visit, { nextDue: null })
		expect(book.pending).toEqual([])
		book.edit(visit, { title: 'Limp' })
		book.give('2028-01-04')
		expect(book.dueDates).toEqual(['2029-01-04'])
	})

	test('refuses a second dose on one day, and a reminder with no dose behind it', () => {
		book.add('2027-01-04', '2027-01-05')
		expect(() => book.give('2027-01-04')).toThrow('Rabies is already recorded on 2027-01-04.')
		dropReminder()
		book.remind('2027-01-04')
		expect(() => book.give('2027-01-04')).toThrow(/Only a vaccine/)
	})
})

test('the form can say what saving will do', () => {
	const id = book.add('2027-01-04', '2028-01-04')
	const said = (date: string, nextDue: string | null, draftId = idOf('draft')) =>
		previewEntry(book, OWNER, { id: draftId, type: 'vaccine', title: 'Rabies', date, nextDue }).map(
			({ kind, reminder }) => `${kind} ${reminder.dueDate}`,
		)
	expect(said('2028-01-02', '2029-01-02')).toEqual(['make 2029-01-02', 'close 2028-01-04'])
	expect(said('2026-01-04', '2027-01-04')).toEqual(['covered 2027-01-04'])
	expect(said('2027-01-04', '2028-01-04')).toEqual(['share 2028-01-04'])
	expect(said('2027-01-04', '2028-02-01', id)).toEqual(['move 2028-02-01'])
	expect(said('2027-01-04', null, id)).toEqual(['remove 2028-01-04'])
	expect(said('2027-01-04', '2028-01-04', id)).toEqual([])
	expect(said('2027-01-04', '2020-01-01')).toEqual([])
})
