import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '@/styles'
import { type Action, Button } from './Button'
import { Card } from './Card'
import { EmojiCircle } from './EmojiCircle'
import { Text } from './Text'

interface Props {
	emoji: string
	title: string
	message: string
	action?: Action
}

export function EmptyState({ emoji, title, message, action }: Props): ReactNode {
	return (
		<Card style={styles.card}>
			<EmojiCircle emoji={emoji} size={100} />
			<Text variant="section" heading={2} center style={styles.title}>
				{title}
			</Text>
			<Text tone="quiet" center>
				{message}
			</Text>
			{action && <Button {...action} style={styles.button} />}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { alignItems: 'center', gap: space.sm, paddingVertical: space.huge },
	title: { marginTop: space.md },
	button: { alignSelf: 'stretch', marginTop: space.lg },
})
