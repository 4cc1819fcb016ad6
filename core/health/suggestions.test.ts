import { expect, test } from 'vitest'
import { clinicsOf, completions, intervalOffers, titlesFor } from './suggestions'
import { idOf, Notebook } from './testing/notebook'

const petOf = (species, birthDate = null) => ({ id: idOf('pet'), species, birthDate })
const advice = (pet, type, title, date = '2030-06-01', own = []) =>
	intervalOffers(pet, { type, title, date }, own)
		.filter(({ reason }) => reason)
		.map(({ interval, reason }) => `${interval.count} ${interval.unit} ${reason}`)

test.each([
	['dog', ['Core vaccine', 'Rabies', 'Leptospirosis', 'Kennel cough']],
	['cat', ['Core vaccine', 'Rabies', 'FeLV']],
	['rabbit', ['Myxomatosis and RHD']],
	['horse', ['Tetanus', 'Influenza']],
	['bird', []],
])('the vaccines offered for a %s', (species, titles) => {
	expect(titlesFor(petOf(species), 'vaccine', [])).toEqual(titles)
})

test.each([
	['dog', 'vaccine', 'rabies', ['1 year usual']],
	['horse', 'vaccine', 'Influenza', ['6 month usual']],
	['cat', 'treatment', 'Flea and tick', ['1 month usual']],
	['dog', 'treatment', 'Heartworm', ['1 month usual']],
	['cat', 'treatment', 'Worming', ['3 month usual']],
	['horse', 'treatment', 'Worming', []],
	['bird', 'vetVisit', 'Annual check', ['1 year usual']],
	['dog', 'treatment', 'Prednisolone', []],
])('the interval for a %s’s %s %s', (species, type, title, expected) => {
	expect(advice(petOf(species), type, title)).toEqual(expected)
})

test('core doses are three weeks apart until 16 weeks of age', () => {
	const puppy = petOf('dog', '2030-01-01')
	expect(advice(puppy, 'vaccine', 'Core vaccine', '2030-04-22')).toEqual(['3 week usual'])
	expect(advice(puppy, 'vaccine', 'Core vaccine', '2030-04-23')).toEqual(['1 year usual'])
	expect(advice(puppy, 'vaccine', 'Rabies', '2030-04-01')).toEqual(['1 year usual'])
})

test('the pet’s own last interval comes first', () => {
	const book = new Notebook()
	book.add('2027-05-01', '2030-05-01')
	book.add('2026-05-01', '2027-05-01')
	expect(advice(petOf('dog'), 'vaccine', 'RABIES', '2030-05-01', book.entries)).toEqual([
		'3 year lastTime',
		'1 year usual',
	])
})

test('titles and clinics complete in the household’s own spelling', () => {
	const book = new Notebook()
	book.add('2029-01-01', null, { title: 'kennelcough', clinic: 'Åby vets' })
	book.add('2030-01-01', null, { title: 'DHPP', clinic: 'Åby Vets' })
	const household = [...book.entries, { ...book.entries[0], petId: idOf('cat'), title: 'RCP' }]
	const titles = titlesFor(petOf('dog'), 'vaccine', household)
	expect(titles).toEqual(['DHPP', 'kennelcough', 'Core vaccine', 'Rabies', 'Leptospirosis', 'RCP'])
	expect(completions(titles, 'Kennel C', 5)).toEqual(['kennelcough'])
	expect(completions(titles, 'DHPP', 5)).toEqual([])
	expect(completions(clinicsOf(household), 'aby', 5)).toEqual(['Åby Vets'])
})
