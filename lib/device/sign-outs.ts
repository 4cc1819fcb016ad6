// The sign-out keys that the server has yet to hear of. They open nothing, so they are not secret.
import AsyncStorage from '@react-native-async-storage/async-storage'
import type { SignOuts } from './types'

const PREFIX = 'signing-out.'

export const signOuts: SignOuts = {
	all: async () =>
		(await AsyncStorage.getAllKeys())
			.filter((name) => name.startsWith(PREFIX))
			.map((name) => name.slice(PREFIX.length)),
	add: (key) => AsyncStorage.setItem(PREFIX + key, ''),
	remove: (key) => AsyncStorage.removeItem(PREFIX + key),
}
