// The native half of expo-secure-store, in memory.
type Options = { keychainService?: string }

export const items = new Map<string, string>()

const slot = (key: string, { keychainService = 'app' }: Options) => `${keychainService}/${key}`
const read = (key: string, options: Options) => items.get(slot(key, options)) ?? null
const write = (value: string, key: string, options: Options) =>
	void items.set(slot(key, options), value)

export const keychain = {
	AFTER_FIRST_UNLOCK: 0,
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
	WHEN_UNLOCKED: 5,
	WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
	getValueWithKeySync: read,
	setValueWithKeySync: write,
	getValueWithKeyAsync: async (key: string, options: Options) => read(key, options),
	setValueWithKeyAsync: async (value: string, key: string, options: Options) =>
		write(value, key, options),
	deleteValueWithKeyAsync: async (key: string, options: Options) =>
		void items.delete(slot(key, options)),
}
