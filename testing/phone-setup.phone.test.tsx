import { createDecipheriv } from 'node:crypto'
import BottomSheet from '@gorhom/bottom-sheet'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { render, screen } from '@testing-library/react-native'
import * as Crypto from 'expo-crypto'
import { File, Paths } from 'expo-file-system'
import * as SecureStore from 'expo-secure-store'
import { Platform, Text } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

test('sealed data is standard AES-GCM, and another key cannot open it', async () => {
	const key = await Crypto.AESEncryptionKey.generate()
	const sealed = await Crypto.aesEncryptAsync(new TextEncoder().encode('Мурка'), key)
	const reader = createDecipheriv('aes-256-gcm', await key.bytes(), await sealed.iv())
	reader.setAuthTag(await sealed.tag())
	expect(reader.update(await sealed.ciphertext(), undefined, 'utf8') + reader.final()).toBe('Мурка')

	const stored = Crypto.AESSealedData.fromCombined(await sealed.combined('base64'))
	const sameKey = await Crypto.AESEncryptionKey.import(await key.encoded('hex'), 'hex')
	expect(new TextDecoder().decode(await Crypto.aesDecryptAsync(stored, sameKey))).toBe('Мурка')
	const otherKey = await Crypto.AESEncryptionKey.generate()
	await expect(Crypto.aesDecryptAsync(stored, otherKey)).rejects.toThrow()
})

test('each platform gets the code that was compiled for it', () => {
	expect(process.env.EXPO_OS).toBe(Platform.OS)
})

test('ids are random and digests are real', async () => {
	expect(Crypto.randomUUID()).not.toBe(Crypto.randomUUID())
	expect(await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, 'abc')).toMatch(
		/^ba7816bf/,
	)
})

test.each(['first', 'second'])('the %s test finds empty stores that keep values', async (value) => {
	const file = new File(Paths.document, 'note.txt')
	const readAll = async () => [
		await AsyncStorage.getItem('key'),
		await SecureStore.getItemAsync('key'),
		file.exists ? await file.text() : null,
	]
	expect(await readAll()).toEqual([null, null, null])
	await AsyncStorage.setItem('key', value)
	await SecureStore.setItemAsync('key', value)
	file.write(value)
	expect(await readAll()).toEqual([value, value, value])
})

test('keyboard, safe area and animated components render', () => {
	render(
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<KeyboardProvider>
					<KeyboardAwareScrollView>
						<BottomSheet>
							<Text>Inside</Text>
						</BottomSheet>
					</KeyboardAwareScrollView>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>,
	)
	expect(screen.getByText('Inside')).toBeOnTheScreen()
})
