import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'
import { confirm } from '../confirm'
import { useBrowserGuard } from './useBrowserGuard'

const QUESTION = {
	title: 'Discard your changes?',
	message: 'What you typed here has not been saved.',
	confirmLabel: 'Discard',
	cancelLabel: 'Keep editing',
	danger: true,
}

/**
 * Asks before a screen with unsaved changes is left, by button, gesture or the system's back.
 * `dropDraft` comes from `useDraft`, which covers the ways out that cannot wait for an answer.
 * Call what it returns once the changes are saved, just before navigating away.
 */
export function useLeaveGuard(unsaved: boolean, dropDraft: () => void): () => void {
	const navigation = useNavigation()
	const released = useRef(false)

	function release(): void {
		released.current = true
		dropDraft()
	}

	async function mayLeave(): Promise<boolean> {
		if (!released.current && (await confirm(QUESTION))) release()
		return released.current
	}

	usePreventRemove(unsaved, async ({ data }) => {
		if (await mayLeave()) navigation.dispatch(data.action)
	})
	useBrowserGuard(unsaved, mayLeave)

	return release
}
