import type { ReactNode } from 'react'
import { EmptyState, Screen } from '@/components/ui'

export default function RemindersTab(): ReactNode {
	return (
		<Screen title="Reminders" subtitle="What is due, and when">
			<EmptyState
				emoji="🔔"
				title="Nothing is due"
				message="A health entry with a next due date makes a reminder."
			/>
		</Screen>
	)
}
