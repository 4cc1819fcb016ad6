// Keeps each account's keys for the tab, or for the browser after "Keep me signed in".
import type { Credentials, Keychain } from './types'

const SIGNED_IN = 'pet-journal.signed-in'

const nameOf = (userId: string): string => `pet-journal.account.${userId}`

const read = (name: string): string | null =>
	sessionStorage.getItem(name) ?? localStorage.getItem(name)

function remove(name: string): void {
	sessionStorage.removeItem(name)
	localStorage.removeItem(name)
}

export const keychain: Keychain = {
	async current() {
		const userId = read(SIGNED_IN)
		return userId ? keychain.find(userId) : undefined
	},
	async find(userId) {
		const saved = read(nameOf(userId))
		return saved ? (JSON.parse(saved) as Credentials) : undefined
	},
	async signIn(credentials) {
		await keychain.suspend()
		await keychain.erase(credentials.userId)
		const storage = credentials.lasting ? localStorage : sessionStorage
		storage.setItem(nameOf(credentials.userId), JSON.stringify(credentials))
		storage.setItem(SIGNED_IN, credentials.userId)
	},
	suspend: async () => remove(SIGNED_IN),
	erase: async (userId) => remove(nameOf(userId)),
}
