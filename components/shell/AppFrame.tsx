import { DarkTheme, DefaultTheme, ThemeProvider as NavigatorColors } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { clearDrafts } from '@/components/ui/form/useDraft'
import { clearToast } from '@/components/ui/Toast'
import { useSession } from '@/contexts/AccountContext'
import { usePreferences } from '@/contexts/PreferencesContext'
import { PALETTES } from '@/styles'
import { PlatformRoot } from './PlatformRoot'

// The navigators paint this between two screens.
const NAVIGATOR_COLORS = {
	light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } },
	dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } },
}

/** Surrounds every screen. It keeps them clear of the status bar; each minds its own bottom edge. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
	const { scheme } = usePreferences()
	const { top, left, right } = useSafeAreaInsets()
	const { state } = useSession()
	const signedIn = state.status === 'signedIn'
	const leftForGood = state.status === 'signedOut' && !state.expired

	// A toast can name a pet and undo a change, so it goes with its account.
	useEffect(() => (signedIn ? clearToast : undefined), [signedIn])
	useEffect(() => {
		if (leftForGood) clearDrafts()
	}, [leftForGood])

	const backgroundColor = PALETTES[scheme].page
	return (
		<PlatformRoot>
			<StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
			<View
				style={{
					flex: 1,
					paddingTop: top,
					paddingLeft: left,
					paddingRight: right,
					backgroundColor,
				}}
			>
				<NavigatorColors value={NAVIGATOR_COLORS[scheme]}>{children}</NavigatorColors>
			</View>
		</PlatformRoot>
	)
}
