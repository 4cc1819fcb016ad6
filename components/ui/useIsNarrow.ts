import { useWindowDimensions } from 'react-native'

/** A small phone, or large text: a picture beside a control would leave the words no room. */
export function useIsNarrow(): boolean {
	const { width, fontScale } = useWindowDimensions()
	return width / fontScale < 360
}
