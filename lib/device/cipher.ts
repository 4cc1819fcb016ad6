// AES-256-GCM through the platform's own implementation.
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto'
import type { Cipher } from './types'

export async function newKey(): Promise<string> {
	return (await AESEncryptionKey.generate()).encoded('hex')
}

export async function cipherFor(hexKey: string): Promise<Cipher> {
	const key = await AESEncryptionKey.import(hexKey, 'hex')
	return {
		seal: async (plain) => (await aesEncryptAsync(plain, key)).combined(),
		async open(sealed) {
			const data = AESSealedData.fromCombined(sealed)
			// Older Androids ask for a buffer that is a tag too long, and expo-crypto returns all of it.
			const length = sealed.length - data.ivSize - data.tagSize
			return (await aesDecryptAsync(data, key)).subarray(0, length)
		},
	}
}
