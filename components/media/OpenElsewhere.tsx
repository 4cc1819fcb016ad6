import type { ReactNode } from 'react'
import { EmptyState } from '@/components/ui'
import { KIND_WORDS } from './words'

export interface ViewerProps {
	uri: string
	title: string
}

/** Stands in for a PDF where the app cannot draw one itself. */
export function OpenElsewhere(props: { message: string; onOpen: () => void }): ReactNode {
	return (
		<EmptyState
			emoji={KIND_WORDS.document.emoji}
			title="PDF document"
			message={props.message}
			action={{ label: 'Open PDF', onPress: props.onOpen }}
		/>
	)
}
