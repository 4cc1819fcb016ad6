import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePalette } from '@/hooks/usePalette'
import { radius, space, type Tone } from '@/styles'
import { Text } from './Text'

/** A status in a word. Put it in an `Inline` to keep it from stretching. */
export function Pill({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
	const { fill, edge } = usePalette().tones[tone]
	return (
		<View style={[styles.pill, { backgroundColor: fill, borderColor: edge }]}>
			<Text variant="caption" tone={tone} center>
				{label}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	pill: {
		maxWidth: '100%',
		paddingVertical: 3,
		paddingHorizontal: space.sm + 2,
		borderRadius: radius.md,
		borderWidth: 1,
	},
})
