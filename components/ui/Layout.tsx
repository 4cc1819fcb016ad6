import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { space } from '@/styles'

interface Props extends ViewProps {
	gap?: keyof typeof space
	/** Takes the room that its row has left. */
	grow?: boolean
}

export function Column({ gap = 'md', grow, style, ...rest }: Props): ReactNode {
	return <View style={[{ gap: space[gap] }, grow && { flex: 1 }, style]} {...rest} />
}

/** Children side by side, centred on one line, or wrapping onto more. */
export function Inline({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
	return (
		<Column
			style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
			{...rest}
		/>
	)
}
