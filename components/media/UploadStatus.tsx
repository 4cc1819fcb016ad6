import type { ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { Pill, ProgressBar, Tappable } from '@/components/ui'
import { useAccount } from '@/contexts/AccountContext'
import { useUploadState } from '@/hooks/useMedia'

interface Props {
	fileKey: string
	title: string
	style?: StyleProp<ViewStyle>
}

/** Progress, or the retry badge. Nothing once the server has the file. */
export function UploadStatus({ fileKey, title, style }: Props): ReactNode {
	const { sync } = useAccount()
	const state = useUploadState(fileKey)
	if (state === undefined) return null
	return (
		<View style={style}>
			{typeof state === 'number' ? (
				<ProgressBar label={`Uploading ${title}`} fraction={state} />
			) : (
				<Tappable aria-label={`Retry uploading ${title}`} onPress={() => void sync.retry()}>
					{state === 'failed' ? <Pill tone="danger" label="↻ Retry" /> : <Pill label="Waiting" />}
				</Tappable>
			)}
		</View>
	)
}
