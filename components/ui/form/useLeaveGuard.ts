import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'
import { confirm } from '../confirm'
import { useBrowserGuard } from './useBrowserGuard'

/**
 * Asks before a screen with unsaved changes is left, by button, gesture or the system's back.
 * Call what it returns once the changes are saved, just before navigating away.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
	const navigation = useNavigation()
	const released = useRef(false)

	async function mayLeave(): Promise<boolean> {
		released.current ||= await confirm({
			title: 'Discard your changes?',
			message: 'What you typed here has not been saved.',
			confirmLabel: 'Discard',
			cancelLabel: 'Keep editing',
			danger: true,
		})
		return released.current
	}

	usePreventRemove(unsaved, async ({ data }) => {
		if (await mayLeave()) navigation.dispatch(data.action)
	})
	useBrowserGuard(unsaved, mayLeave)

	return () => {
		released.current = true
	}
}
