import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { FileView } from '@/components/media/FileView'
import { Missing } from '@/components/messages/Missing'
import { Page } from '@/components/ui/Page'
import { BackBar } from '@/components/ui/ScreenHeader'
import { useRecord } from '@/hooks/useRecords'

export default function MessagePhoto(): ReactNode {
	const message = useRecord('messages', useLocalSearchParams<{ id: string }>().id)
	if (!message?.photoKey) return <Missing what="Photo" />
	return (
		<Page title="Photo">
			<BackBar title="Photo" back={`/messages/${message.conversationId}`} ruled={false} />
			<FileView
				file={{ key: message.photoKey, under: ['messages', message.id] }}
				title="Photo"
				mime="image/jpeg"
			/>
		</Page>
	)
}
