import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '@/hooks/usePalette'
import { radius } from '@/styles'

/** `fraction` runs from 0 to 1; more than that shows as full. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
	const styles = useStyles()
	const percent = Math.floor(Math.min(1, Math.max(0, fraction || 0)) * 100)
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.track}
		>
			<View style={[styles.fill, { width: `${percent}%` }]} />
		</View>
	)
}

const useStyles = makeStyles((palette) => ({
	track: {
		height: 10,
		borderRadius: radius.round,
		overflow: 'hidden',
		backgroundColor: palette.tint,
	},
	fill: { flex: 1, borderRadius: radius.round, backgroundColor: palette.brand },
}))
