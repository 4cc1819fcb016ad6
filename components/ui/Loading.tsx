import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { usePalette } from '@/hooks/usePalette'
import { space } from '@/styles'
import { Column } from './Layout'
import { Text } from './Text'

export function Loading({ label }: { label: string }): ReactNode {
	return (
		<Column style={{ padding: space.huge }}>
			<ActivityIndicator aria-hidden size="large" color={usePalette().brand} />
			<Text tone="quiet" center>
				{label}…
			</Text>
		</Column>
	)
}
