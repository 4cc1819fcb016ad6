import { mayChange } from '@pet-journal/core/health/records'
import type { ReactNode } from 'react'
import { EntryForm } from '@/components/health/form/EntryForm'
import { WithEntry } from '@/components/health/WithEntry'
import { IfAllowed } from '@/components/shell/IfAllowed'
import { useAccount } from '@/contexts/AccountContext'

export default function EditEntry(): ReactNode {
	const { userId } = useAccount()
	return (
		<WithEntry>
			{(entry, pet) => (
				<IfAllowed allowed={mayChange(pet, userId, entry)} otherwise={`/entries/${entry.id}`}>
					<EntryForm pet={pet} entry={entry} />
				</IfAllowed>
			)}
		</WithEntry>
	)
}
