import type { ReactNode } from 'react'
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { useThumbnail } from '@/hooks/useMedia'
import { makeStyles } from '@/hooks/usePalette'
import type { FileRef } from '@/lib/media/stored'

interface Props {
	/** Gives it a size and its corners. */
	style: StyleProp<ViewStyle>
	/** Shown until the image is there. */
	children?: ReactNode
}

/** A stored image's thumbnail, offline too once seen. Screen readers skip it. */
export function StoredImage({ file, ...frame }: Props & { file: FileRef }): ReactNode {
	return <Picture uri={useThumbnail(file)} {...frame} />
}

export function Picture({ uri, style, children }: Props & { uri?: string }): ReactNode {
	const styles = useStyles()
	return (
		<View aria-hidden style={[styles.frame, style]}>
			{uri ? <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} /> : children}
		</View>
	)
}

const useStyles = makeStyles((palette) => ({
	frame: {
		alignItems: 'center',
		justifyContent: 'center',
		overflow: 'hidden',
		backgroundColor: palette.tint,
	},
}))
