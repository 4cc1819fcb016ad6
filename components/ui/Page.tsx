// The ground of a screen, and the parts of it that move with the keyboard.
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePalette } from '@/hooks/usePalette'

export {
	KeyboardAwareScrollView as PageScroll,
	KeyboardStickyView as AboveKeyboard,
} from 'react-native-keyboard-controller'

export interface PageProps {
	/** Names the browser's tab. */
	title: string
	children: ReactNode
}

export function Page({ children }: PageProps): ReactNode {
	return <View style={{ flex: 1, backgroundColor: usePalette().page }}>{children}</View>
}
