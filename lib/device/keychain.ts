// Keeps each account's device key and store key in the phone's secure storage.
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'
import type { Credentials, Keychain } from './types'

// The default level cannot be read while the phone is locked, which is when walks are recorded.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }
// Not in secure storage, which on iOS outlives a reinstall: a new install must start signed out.
const SIGNED_IN = 'signed-in'

const nameOf = (userId: string): string => `account.${userId}`

export const keychain: Keychain = {
	async current() {
		const userId = await AsyncStorage.getItem(SIGNED_IN)
		return userId ? keychain.find(userId) : undefined
	},
	async find(userId) {
		const saved = await SecureStore.getItemAsync(nameOf(userId), OPTIONS)
		return saved ? (JSON.parse(saved) as Credentials) : undefined
	},
	async signIn(credentials) {
		await SecureStore.setItemAsync(nameOf(credentials.userId), JSON.stringify(credentials), OPTIONS)
		await AsyncStorage.setItem(SIGNED_IN, credentials.userId)
	},
	suspend: () => AsyncStorage.removeItem(SIGNED_IN),
	erase: (userId) => SecureStore.deleteItemAsync(nameOf(userId), OPTIONS),
}
