import { type Href, router } from 'expo-router'
import type { ReactNode } from 'react'
import { EmptyState, Loading, Screen } from '@/components/ui'
import { useJournalReady } from '@/hooks/useRecords'

interface Props {
	/** Such as "Pet". */
	what: string
	why?: string
	/** The list that it would be in, and that list's name. */
	list: [href: Href, name: string]
	/** A refresh that may still bring it is under way. */
	checking?: boolean
}

/** In place of a screen whose record is still on its way, or is gone. */
export function NotHere({
	what,
	why = 'It may have been deleted.',
	list: [href, name],
	checking,
}: Props): ReactNode {
	const ready = useJournalReady()
	return (
		<Screen title={what} back={href}>
			{ready && !checking ? (
				<EmptyState
					emoji="🔍"
					title={`This ${what.toLowerCase()} is not here`}
					message={why}
					action={{ label: `Go to your ${name}`, onPress: () => router.dismissTo(href) }}
				/>
			) : (
				<Loading label="Fetching your journal" />
			)}
		</Screen>
	)
}
