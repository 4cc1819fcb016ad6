import { type ReactNode, useEffect } from 'react'
import { ConfirmDialog } from '@/components/ui/ConfirmDialog'
import { ToastHost } from '@/components/ui/Toast'
import { usePreferences } from '@/contexts/PreferencesContext'
import { PALETTES } from '@/styles'

export function PlatformRoot({ children }: { children: ReactNode }): ReactNode {
	const { scheme } = usePreferences()

	// The browser's scroll bars and date pickers follow the app's choice too.
	useEffect(() => {
		document.documentElement.style.colorScheme = scheme
		document.body.style.backgroundColor = PALETTES[scheme].page
	}, [scheme])

	return (
		<>
			{children}
			<ToastHost />
			<ConfirmDialog />
		</>
	)
}
