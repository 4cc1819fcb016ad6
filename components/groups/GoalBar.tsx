import { totalDistanceM } from '@pet-journal/core/groups/board'
import type { BoardRow } from '@pet-journal/core/groups/schema'
import type { ReactNode } from 'react'
import { Column, Inline, ProgressBar, Text } from '@/components/ui'
import { useDistance } from '@/hooks/useDistance'

export function GoalBar({ rows, goalM }: { rows: readonly BoardRow[]; goalM: number }): ReactNode {
	const distance = useDistance()
	const totalM = totalDistanceM(rows)
	return (
		<Column gap="sm">
			<Inline wrap gap="xs" style={{ justifyContent: 'space-between' }}>
				<Text variant="label">
					{totalM >= goalM ? '🎉 Goal reached' : `${distance(goalM - totalM)} to the goal`}
				</Text>
				<Text variant="small" tone="quiet">
					{distance(totalM)} of {distance(goalM)}
				</Text>
			</Inline>
			<ProgressBar label="The group’s weekly goal" fraction={totalM / goalM} />
		</Column>
	)
}
