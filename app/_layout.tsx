import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { AppFrame } from '@/components/shell/AppFrame'
import { PreferencesProvider } from '@/contexts/PreferencesContext'

export default function App(): ReactNode {
	return (
		<PreferencesProvider>
			<AppFrame>
				<Stack screenOptions={{ headerShown: false }} />
			</AppFrame>
		</PreferencesProvider>
	)
}
