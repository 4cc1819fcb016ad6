import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon, Tappable, Text } from '@/components/ui'
import { useDistance } from '@/hooks/useDistance'
import { makeStyles, usePalette } from '@/hooks/usePalette'
import { useLiveFigures, useRunningTrip } from '@/hooks/useRecorder'
import { formatStopwatch } from '@/lib/trips/figures'
import type { RunningTrip } from '@/lib/trips/recorder'
import { COLUMN, radius, space } from '@/styles'

const TITLES: Record<RunningTrip['phase'], string> = {
	recording: 'Trip in progress',
	paused: 'Trip paused',
	interrupted: 'Trip interrupted',
}

/** Sits above the tab bar for as long as a trip is unfinished, and leads back to it. */
export function RunningTripBar(): ReactNode {
	const trip = useRunningTrip()
	return trip ? <Bar trip={trip} /> : null
}

function Bar({ trip }: { trip: RunningTrip }): ReactNode {
	const styles = useStyles()
	const palette = usePalette()
	const distance = useDistance()
	const { distanceM, durationS } = useLiveFigures(trip)
	const recording = trip.phase === 'recording'
	const tone = recording ? 'onAction' : 'caution'
	const color = recording ? palette.onAction : palette.tones.caution.text
	return (
		<View style={styles.dock}>
			<Tappable
				onPress={() => router.push('/trips/live')}
				style={[styles.bar, !recording && styles.held]}
			>
				<View
					style={[styles.dot, { borderColor: color }, recording && { backgroundColor: color }]}
				/>
				<View style={styles.words}>
					<Text variant="label" tone={tone}>
						{TITLES[trip.phase]}
					</Text>
					{trip.phase === 'interrupted' && (
						<Text variant="caption" tone={tone}>
							Resume, save or discard
						</Text>
					)}
				</View>
				<Text variant="strong" tone={tone} style={styles.figures}>
					{distance(distanceM)} · {formatStopwatch(durationS)}
				</Text>
				<Icon name="next" size={16} color={color} />
			</Tappable>
		</View>
	)
}

const useStyles = makeStyles((palette) => ({
	dock: { alignItems: 'center', padding: space.sm, backgroundColor: palette.page },
	bar: {
		width: '100%',
		maxWidth: COLUMN,
		minHeight: 52,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.sm,
		paddingVertical: space.xs,
		paddingHorizontal: space.lg,
		borderRadius: radius.md,
		borderWidth: 1,
		borderColor: palette.action,
		backgroundColor: palette.action,
	},
	held: { borderColor: palette.tones.caution.edge, backgroundColor: palette.tones.caution.fill },
	dot: { width: 10, height: 10, borderRadius: radius.round, borderWidth: 2 },
	words: { flex: 1 },
	figures: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}))
