import { type ReactElement, type ReactNode, useState } from 'react'
import {
	FlatList,
	type FlatListProps,
	RefreshControl,
	type RefreshControlProps,
	View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { makeStyles, usePalette } from '@/hooks/usePalette'
import { COLUMN, space } from '@/styles'
import { AboveKeyboard, Page, PageScroll } from './Page'
import { type HeaderProps, ScreenHeader } from './ScreenHeader'

interface Props extends HeaderProps {
	children?: ReactNode
	/** Pinned below the content and above the keyboard: the place for a form's Save. */
	footer?: ReactNode
	/** Turns on pull to refresh. The spinner stays until it settles. */
	onRefresh?: () => Promise<unknown>
	/** The children draw their own heading. */
	headless?: boolean
}

/** A scrolling screen. Its children are spaced evenly, so they need no margins. */
export function Screen({ children, footer, onRefresh, headless, ...header }: Props): ReactNode {
	const styles = useStyles()
	const { bottom } = useSafeAreaInsets()
	const [footerHeight, setFooterHeight] = useState(0)
	return (
		<Page title={header.title}>
			<PageScroll
				// Leaves room under the caret for the field's error.
				bottomOffset={(footer ? footerHeight : 0) + 48}
				keyboardShouldPersistTaps="handled"
				refreshControl={usePullToRefresh(onRefresh)}
				contentContainerStyle={[styles.content, !footer && { paddingBottom: bottom + space.huge }]}
			>
				{!headless && <ScreenHeader {...header} />}
				{children}
			</PageScroll>
			{footer && <Footer onHeight={setFooterHeight}>{footer}</Footer>}
		</Page>
	)
}

type ListProps<T> = Omit<Props, 'headless'> &
	Pick<FlatListProps<T>, 'data' | 'renderItem' | 'extraData' | 'onEndReached'> & {
		keyExtractor: (item: T) => string
		/** Shown in place of an empty list. */
		empty?: ReactElement | null
		/** Shown after the last item. */
		after?: ReactElement | null
	}

/** A screen whose list is virtualised. Its children go between the title and the list. */
export function ListScreen<T>(props: ListProps<T>): ReactNode {
	const { title, subtitle, back, action, leading, ...rest } = props
	const { children, footer, onRefresh, empty, after, ...list } = rest
	const styles = useStyles()
	const { bottom } = useSafeAreaInsets()
	return (
		<Page title={title}>
			<FlatList
				{...list}
				ListHeaderComponent={
					<View style={{ gap: space.lg, marginBottom: space.lg }}>
						<ScreenHeader {...{ title, subtitle, back, action, leading }} />
						{children}
					</View>
				}
				ListEmptyComponent={empty}
				ListFooterComponent={after}
				ListFooterComponentStyle={{ marginTop: space.lg }}
				windowSize={7}
				automaticallyAdjustKeyboardInsets
				keyboardShouldPersistTaps="handled"
				refreshControl={usePullToRefresh(onRefresh)}
				// A separator, since the list cannot measure a flex gap between the rows it leaves out.
				ItemSeparatorComponent={Gap}
				contentContainerStyle={[
					styles.content,
					{ gap: 0 },
					!footer && { paddingBottom: bottom + space.huge },
				]}
			/>
			{footer && <Footer>{footer}</Footer>}
		</Page>
	)
}

const Gap = (): ReactNode => <View style={{ height: space.md }} />

function Footer(props: { children: ReactNode; onHeight?: (height: number) => void }): ReactNode {
	const styles = useStyles()
	const { bottom } = useSafeAreaInsets()
	return (
		<AboveKeyboard offset={{ opened: bottom }} style={[styles.footer, { paddingBottom: bottom }]}>
			<View
				style={styles.footerColumn}
				onLayout={({ nativeEvent }) => props.onHeight?.(nativeEvent.layout.height)}
			>
				{props.children}
			</View>
		</AboveKeyboard>
	)
}

function usePullToRefresh(
	refresh: Props['onRefresh'],
): ReactElement<RefreshControlProps> | undefined {
	const [refreshing, setRefreshing] = useState(false)
	const { brand, card } = usePalette()
	if (!refresh) return undefined
	return (
		<RefreshControl
			refreshing={refreshing}
			tintColor={brand}
			colors={[brand]}
			progressBackgroundColor={card}
			onRefresh={() => {
				setRefreshing(true)
				void refresh().finally(() => setRefreshing(false))
			}}
		/>
	)
}

const column = { width: '100%', maxWidth: COLUMN, alignSelf: 'center' } as const

const useStyles = makeStyles((palette) => ({
	content: { ...column, flexGrow: 1, gap: space.lg, padding: space.xl },
	footer: { borderTopWidth: 1, borderTopColor: palette.tint, backgroundColor: palette.page },
	footerColumn: {
		...column,
		gap: space.sm,
		paddingVertical: space.md,
		paddingHorizontal: space.xl,
	},
}))
