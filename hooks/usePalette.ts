import { StyleSheet } from 'react-native'
import { usePreferences } from '@/contexts/PreferencesContext'
import { type Palette, PALETTES, type Scheme } from '@/styles'

export const usePalette = (): Palette => PALETTES[usePreferences().scheme]

/** Makes a hook that returns a StyleSheet in the current scheme, built once for each. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
	build: (palette: Palette) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
	const sheets: Partial<Record<Scheme, T>> = {}
	return function useStyles(): T {
		const { scheme } = usePreferences()
		return (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])))
	}
}
