// A new owner with one pet, and short ways to fill and read its journal.
import { ok, type TestApi } from '../../testing/harness'

export async function journalOf(api: TestApi) {
	const user = await api.signIn({ name: 'Ann' })
	const pet = await user.addPet()
	const reminders = async (query = '') =>
		(await ok(user.get(`/reminders?petId=${pet.id}${query}`))).items
	return {
		user,
		pet,
		reminders,
		entries: async () => (await ok(user.get(`/pets/${pet.id}/entries`))).items,
		dueDates: async () => (await reminders('&status=pending')).map(({ dueDate }) => dueDate),
		add: (date: string, nextDue: string | null, fields = {}, author = user) =>
			ok(
				author.post(`/pets/${pet.id}/entries`, {
					type: 'vaccine',
					title: 'Rabies',
					date,
					nextDue,
					...fields,
				}),
			),
		remind: (dueDate: string, fields = {}, author = user) =>
			ok(author.post('/reminders', { petId: pet.id, title: 'Pill', dueDate, ...fields })),
		async join(role: 'editor' | 'viewer') {
			const member = await api.signIn({ name: 'Ben' })
			return { member, share: await api.share(pet.id, member, role) }
		},
	}
}
