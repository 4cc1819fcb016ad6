import type { BoardRow } from '@pet-journal/core/groups/schema'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui'
import { useDistance } from '@/hooks/useDistance'
import { makeStyles } from '@/hooks/usePalette'
import { radius, space } from '@/styles'
import { Avatar } from './Avatar'
import { ordinal } from './words'

const STEP_HEIGHTS = [76, 56, 42]
/** The winner stands in the middle. */
const LEFT_TO_RIGHT = [1, 0, 2]

/** The three who went furthest. A step that nobody has earned yet stands empty. */
export function Podium({ rows, myId }: { rows: readonly BoardRow[]; myId?: string }): ReactNode {
	const styles = useStyles()
	const distance = useDistance()
	const places = LEFT_TO_RIGHT.filter((place) => place < rows.length)
	const top = rows.slice(0, 3).filter((row) => row.distanceM > 0)
	const spoken = top.map((row) => `${ordinal(row.rank)} ${row.name}`).join(', ')
	return (
		<View accessible role="img" aria-label={`Podium: ${spoken || 'empty'}`} style={styles.podium}>
			{places.map((place) => {
				const row = top[place]
				const rank = row?.rank ?? place + 1
				const won = !!row && rank === 1
				const mine = !!row && row.userId === myId
				return (
					<View key={place} style={styles.place}>
						{won && <Text style={styles.crown}>👑</Text>}
						{row ? (
							<>
								<Avatar name={row.name} size={won ? 60 : 48} mine={mine} />
								<Text variant="label" center numberOfLines={1} style={styles.name}>
									{mine ? 'You' : row.name}
								</Text>
								<Text variant="small" tone="quiet" center numberOfLines={1}>
									{distance(row.distanceM)}
									{row.flagged > 0 && ' 🚩'}
								</Text>
							</>
						) : (
							<View style={styles.vacant} />
						)}
						<View style={[styles.step, won && styles.won, { minHeight: STEP_HEIGHTS[rank - 1] }]}>
							<Text variant={rank === 1 ? 'figure' : 'section'} tone={won ? 'onAction' : undefined}>
								{rank}
							</Text>
						</View>
					</View>
				)
			})}
		</View>
	)
}

const useStyles = makeStyles((palette) => ({
	podium: {
		flexDirection: 'row',
		alignItems: 'flex-end',
		justifyContent: 'center',
		gap: space.xs,
		borderBottomWidth: 2,
		borderBottomColor: palette.tint,
	},
	place: { flex: 1, minWidth: 0, maxWidth: 132, alignItems: 'center' },
	crown: { fontSize: 22, lineHeight: 26 },
	name: { alignSelf: 'stretch', marginTop: space.xs },
	vacant: {
		width: 48,
		height: 48,
		borderRadius: radius.round,
		borderWidth: 1.5,
		borderStyle: 'dashed',
		borderColor: palette.outline,
	},
	step: {
		alignSelf: 'stretch',
		alignItems: 'center',
		justifyContent: 'center',
		marginTop: space.sm,
		borderTopLeftRadius: radius.md,
		borderTopRightRadius: radius.md,
		backgroundColor: palette.tint,
	},
	won: { backgroundColor: palette.action },
}))
