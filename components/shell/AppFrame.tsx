import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ToastHost } from '@/components/ui/Toast'
import { usePreferences } from '@/contexts/PreferencesContext'
import { PALETTES } from '@/styles'
import { PlatformRoot } from './PlatformRoot'

/** Surrounds every screen. It keeps them clear of the status bar; each minds its own bottom edge. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
	const { scheme } = usePreferences()
	const { top, left, right } = useSafeAreaInsets()
	return (
		<PlatformRoot>
			<StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
			<View
				style={{
					flex: 1,
					paddingTop: top,
					paddingLeft: left,
					paddingRight: right,
					backgroundColor: PALETTES[scheme].page,
				}}
			>
				{children}
			</View>
			<ToastHost />
		</PlatformRoot>
	)
}
