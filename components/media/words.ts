// How photos and documents are named on screen.
import { EXTENSIONS } from '@pet-journal/core/media/rules'
import type { MediaItem } from '@pet-journal/core/media/schema'
import { formatDate, formatNumber, localDate } from '@/lib/format'

export const KIND_WORDS = {
	document: {
		title: 'Documents',
		emoji: '📄',
		path: 'documents',
		invitation: 'Keep the passport, insurance papers and lab results here.',
	},
	photo: {
		title: 'Photos',
		emoji: '📷',
		path: 'photos',
		invitation: 'Keep the good days, and anything that a vet should see.',
	},
} as const

function formatSize(bytes: number): string {
	const kilobytes = Math.ceil(bytes / 1024)
	return kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber(kilobytes / 1024, 1)} MB`
}

export const describeFile = ({ mime, sizeBytes, createdAt }: MediaItem): string =>
	[EXTENSIONS[mime].toUpperCase(), formatSize(sizeBytes), formatDate(localDate(createdAt))].join(
		' · ',
	)
