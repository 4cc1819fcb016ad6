import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, renderHook, waitFor } from '@testing-library/react-native'
import { PreferencesProvider, usePreferences } from './PreferencesContext'

let mockRegion = 'US'
jest.mock('expo-localization', () => ({ useLocales: () => [{ regionCode: mockRegion }] }))

async function launchIn(region) {
	mockRegion = region
	const { result } = renderHook(usePreferences, { wrapper: PreferencesProvider })
	await waitFor(() => expect(result.current).toBeTruthy())
	return result
}

test.each([
	['US', 'lb', 'mi'],
	['GB', 'kg', 'mi'],
	['SE', 'kg', 'km'],
	[null, 'kg', 'km'],
])('in region %s the units are %s and %s', async (region, weightUnit, distanceUnit) => {
	expect((await launchIn(region)).current).toMatchObject({ weightUnit, distanceUnit })
})

test('a choice survives a restart, while the rest still follows the region', async () => {
	const first = await launchIn('SE')
	await act(() => first.current.choose({ weightUnit: 'kg' }))
	await act(() => first.current.choose({ appearance: 'dark' }))
	expect((await launchIn('US')).current).toMatchObject({
		weightUnit: 'kg',
		distanceUnit: 'mi',
		scheme: 'dark',
	})
})

test('damaged preferences do not keep the app from opening', async () => {
	await AsyncStorage.setItem('preferences', '{"appear')
	expect((await launchIn('SE')).current.appearance).toBe('system')
})
