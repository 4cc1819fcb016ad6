import type { MediaItem } from '@pet-journal/core/media/schema'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { EmojiCircle, Inline, Tappable } from '@/components/ui'
import { radius, space } from '@/styles'
import { StoredImage } from './StoredImage'
import { UploadStatus } from './UploadStatus'
import { KIND_WORDS } from './words'

export const PHOTOS_IN_ROW = 3

/** One line of the grid of photos. */
export function PhotoRow({ items }: { items: MediaItem[] }): ReactNode {
	return (
		<Inline>
			{Array.from({ length: PHOTOS_IN_ROW }, (_, place) => (
				<View key={items[place]?.id ?? place} style={styles.place}>
					{items[place] && <PhotoTile item={items[place]} />}
				</View>
			))}
		</Inline>
	)
}

function PhotoTile({ item }: { item: MediaItem }): ReactNode {
	return (
		<>
			<Tappable aria-label={item.title} onPress={() => router.push(`/media/${item.id}`)}>
				<StoredImage file={{ key: item.storageKey }} style={styles.photo}>
					<EmojiCircle emoji={KIND_WORDS.photo.emoji} />
				</StoredImage>
			</Tappable>
			<UploadStatus fileKey={item.id} title={item.title} style={styles.status} />
		</>
	)
}

const styles = StyleSheet.create({
	place: { flex: 1 },
	photo: { aspectRatio: 1, borderRadius: radius.md },
	status: {
		position: 'absolute',
		left: space.md,
		right: space.md,
		bottom: 0,
		minHeight: space.huge,
		justifyContent: 'center',
	},
})
