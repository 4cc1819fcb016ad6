import type { ReactNode } from 'react'
import { RefusedCard } from '@/components/sync/RefusedCard'
import { EmptyState, ListScreen } from '@/components/ui'
import { useQueue } from '@/hooks/useSync'

export default function NeedsAttention(): ReactNode {
	return (
		<ListScreen
			title="Needs attention"
			subtitle="Changes that could not be saved"
			back="/profile"
			data={useQueue().refused}
			keyExtractor={(write) => write.key}
			renderItem={({ item }) => <RefusedCard write={item} />}
			empty={
				<EmptyState
					emoji="✅"
					title="Nothing to put right"
					message="If a change is ever turned down, it waits here with the reason."
				/>
			}
		/>
	)
}
