import { type Href, router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '@/styles'
import { IconButton } from './Button'
import { Column, Inline } from './Layout'
import { Text } from './Text'

export interface HeaderProps {
	title: string
	subtitle?: string
	/** Shows the back button. It leads here when a link opened the screen and nothing is beneath. */
	back?: Href
	/** The screen's own control, usually an `IconButton`. */
	action?: ReactNode
	/** A picture beside the title. */
	leading?: ReactNode
}

export function goBack(fallback: Href): void {
	if (router.canGoBack()) router.back()
	else router.replace(fallback)
}

export function ScreenHeader({ title, subtitle, back, action, leading }: HeaderProps): ReactNode {
	return (
		<Column gap="lg" style={styles.header}>
			{back && (
				<Inline style={styles.bar}>
					<IconButton icon="back" label="Back" onPress={() => goBack(back)} />
					{action}
				</Inline>
			)}
			<Inline gap="lg">
				{leading}
				<Column gap="xs" grow>
					<Text variant={title.length > 24 ? 'section' : 'title'} heading={1}>
						{title}
					</Text>
					{subtitle ? <Text tone="quiet">{subtitle}</Text> : null}
				</Column>
				{!back && action}
			</Inline>
		</Column>
	)
}

const styles = StyleSheet.create({
	header: { marginBottom: space.xs },
	bar: { justifyContent: 'space-between' },
})
