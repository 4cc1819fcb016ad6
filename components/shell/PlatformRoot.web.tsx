import { type ReactNode, useEffect } from 'react'
import { ConfirmDialog } from '@/components/ui/ConfirmDialog'
import { sheetsShown } from '@/components/ui/foreground'
import { ToastHost } from '@/components/ui/Toast'
import { usePreferences } from '@/contexts/PreferencesContext'
import { useSignal } from '@/hooks/useSignal'
import { PALETTES } from '@/styles'

export function PlatformRoot({ children }: { children: ReactNode }): ReactNode {
	const { scheme } = usePreferences()
	const underSheet = useSignal(sheetsShown) > 0

	// The browser's scroll bars and date pickers follow the app's choice too.
	useEffect(() => {
		document.documentElement.style.colorScheme = scheme
		document.body.style.backgroundColor = PALETTES[scheme].page
	}, [scheme])

	return (
		<>
			{children}
			{!underSheet && <ToastHost />}
			<ConfirmDialog />
		</>
	)
}
