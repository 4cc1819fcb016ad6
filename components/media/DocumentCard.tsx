import { isImage } from '@pet-journal/core/media/rules'
import type { MediaItem } from '@pet-journal/core/media/schema'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card, Column, EmojiCircle, Tappable, Text } from '@/components/ui'
import { radius, space } from '@/styles'
import { StoredImage } from './StoredImage'
import { UploadStatus } from './UploadStatus'
import { describeFile, KIND_WORDS } from './words'

export function DocumentCard({ item }: { item: MediaItem }): ReactNode {
	const icon = <EmojiCircle emoji={KIND_WORDS.document.emoji} />
	return (
		<Card style={styles.card}>
			<Tappable style={styles.file} onPress={() => router.push(`/media/${item.id}`)}>
				{isImage(item) ? (
					<StoredImage file={{ key: item.storageKey }} style={styles.thumbnail}>
						{icon}
					</StoredImage>
				) : (
					icon
				)}
				<Column gap="xs" grow>
					<Text variant="strong" numberOfLines={2}>
						{item.title}
					</Text>
					<Text variant="small" tone="quiet">
						{describeFile(item)}
					</Text>
				</Column>
			</Tappable>
			<UploadStatus fileKey={item.id} title={item.title} style={styles.status} />
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { flexDirection: 'row', alignItems: 'center', padding: space.lg },
	file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
	thumbnail: { width: 48, height: 48, borderRadius: radius.md },
	status: { minWidth: 64 },
})
