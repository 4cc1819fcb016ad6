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
		open: async (sealed) => aesDecryptAsync(AESSealedData.fromCombined(sealed), key),
	}
}
