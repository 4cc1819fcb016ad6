import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Has VoiceOver read an error as it appears. Elsewhere `aria-live` does, which iOS lacks. */
export function useSpokenAlert(message: string | undefined): void {
	useEffect(() => {
		if (message && Platform.OS === 'ios')
			AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
	}, [message])
}
