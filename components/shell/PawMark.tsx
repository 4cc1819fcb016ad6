import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg'
import { usePalette } from '@/hooks/usePalette'
import { PAD, TOES } from './mark'

export function PawMark({ size }: { size: number }): ReactNode {
	const { brand, tint, onAction } = usePalette()
	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox="-50 -50 200 200">
				<Circle cx={50} cy={50} r={100} fill={tint} />
				<Circle cx={50} cy={50} r={80} fill={brand} />
				<G fill={onAction}>
					{TOES.map((toe) => (
						<Ellipse key={toe.cx} {...toe} />
					))}
					<Path d={PAD} />
				</G>
			</Svg>
		</View>
	)
}
