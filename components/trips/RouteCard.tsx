import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui'
import { makeStyles } from '@/hooks/usePalette'
import { radius, space } from '@/styles'
import { RouteMap } from './RouteMap'
import type { RouteProps } from './RouteSketch'

/** Takes the height that its screen has left. `note` is shown while there is nothing to draw. */
export function RouteCard({ note, ...route }: RouteProps & { note?: string }): ReactNode {
	const styles = useStyles()
	if ((route.whole ?? route.path).length === 0) {
		return (
			<View style={[styles.frame, styles.blank]}>
				<Text variant="small" tone="quiet" center>
					{note}
				</Text>
			</View>
		)
	}
	return (
		<View accessible role="img" aria-label="Map of the route" style={styles.frame}>
			<RouteMap {...route} />
		</View>
	)
}

const useStyles = makeStyles((palette) => ({
	frame: {
		flexGrow: 1,
		minHeight: 200,
		maxHeight: 560,
		overflow: 'hidden',
		borderRadius: radius.lg,
		borderWidth: 1,
		borderColor: palette.tint,
		backgroundColor: palette.wash,
	},
	blank: { justifyContent: 'center', padding: space.huge },
}))
