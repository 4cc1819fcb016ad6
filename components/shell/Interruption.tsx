import type { ErrorBoundaryProps } from 'expo-router'
import { hide as hideSplash } from 'expo-splash-screen'
import { type ComponentProps, type ReactNode, useEffect } from 'react'
import { ScrollView, View } from 'react-native'
import { EmptyState } from '@/components/ui'
import { makeStyles } from '@/hooks/usePalette'
import { space } from '@/styles'

/** Fills the window when no screen can be shown. */
export function Interruption(props: ComponentProps<typeof EmptyState>): ReactNode {
	const styles = useStyles()
	return (
		<ScrollView role="main" contentContainerStyle={styles.page}>
			<View style={styles.column}>
				<EmptyState {...props} />
			</View>
		</ScrollView>
	)
}

export function Crashed({ retry }: ErrorBoundaryProps): ReactNode {
	useEffect(() => hideSplash(), [])
	return (
		<Interruption
			emoji="🩹"
			title="Something went wrong"
			message="This screen could not be shown. What you saved is still there."
			action={{ label: 'Try again', onPress: () => void retry() }}
		/>
	)
}

const useStyles = makeStyles((palette) => ({
	page: {
		flexGrow: 1,
		alignItems: 'center',
		justifyContent: 'center',
		padding: space.xl,
		backgroundColor: palette.page,
	},
	column: { width: '100%', maxWidth: 440 },
}))
