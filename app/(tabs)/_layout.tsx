import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { AboveTabBar, type Tab, TabBar } from '@/components/shell/TabBar'
import { RunningTripBar } from '@/components/trips/RunningTripBar'
import { useUnreadCount } from '@/hooks/useMessages'
import { useOverdueCount } from '@/hooks/useReminders'

export default function MainTabs(): ReactNode {
	const overdue = { count: useOverdueCount(), meaning: 'overdue' }
	const unread = { count: useUnreadCount(), meaning: 'unread' }
	const tabs: Tab[] = [
		{ name: 'pets', label: 'Pets', emoji: '🐶' },
		{ name: 'trips', label: 'Trips', emoji: '👟' },
		{ name: 'reminders', label: 'Reminders', emoji: '🔔', badge: overdue },
		{ name: 'messages', label: 'Messages', emoji: '💬', badge: unread },
		{ name: 'profile', label: 'Profile', emoji: '🙂' },
	]
	return (
		<Tabs
			screenOptions={{ headerShown: false }}
			screenLayout={({ children }) => <AboveTabBar>{children}</AboveTabBar>}
			tabBar={(bar) => (
				<TabBar {...bar} tabs={tabs}>
					<RunningTripBar />
				</TabBar>
			)}
		>
			{tabs.map(({ name }) => (
				<Tabs.Screen key={name} name={name} />
			))}
		</Tabs>
	)
}
