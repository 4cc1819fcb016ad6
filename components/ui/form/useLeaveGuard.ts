import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useRef } from 'react'
import { Platform } from 'react-native'
import { confirm } from '../confirm'

/**
 * Asks before a screen with unsaved changes is left, by button, gesture or the system's back.
 * Call what it returns once the changes are saved, just before navigating away.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
	const navigation = useNavigation()
	const released = useRef(false)

	usePreventRemove(unsaved, async ({ data }) => {
		const leave =
			released.current ||
			(await confirm({
				title: 'Discard your changes?',
				message: 'What you typed here has not been saved.',
				confirmLabel: 'Discard',
				cancelLabel: 'Keep editing',
				danger: true,
			}))
		if (leave) navigation.dispatch(data.action)
	})

	useEffect(() => {
		if (Platform.OS !== 'web' || !unsaved) return
		const warn = (event: Event): void => event.preventDefault()
		window.addEventListener('beforeunload', warn)
		return () => window.removeEventListener('beforeunload', warn)
	}, [unsaved])

	return () => {
		released.current = true
	}
}
