import type { ReactNode } from 'react'
import {
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from 'react-native'
import { TARGET } from '@/styles'

interface Props extends Omit<PressableProps, 'style'> {
	style?: StyleProp<ViewStyle>
}

/** The base of every control: a role, a thumb-sized target and a pressed state. */
export function Tappable({ style, ...rest }: Props): ReactNode {
	return (
		<Pressable
			role="button"
			style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
			{...rest}
		/>
	)
}

const styles = StyleSheet.create({
	target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
	pressed: { opacity: 0.65 },
})
