import { mayChange } from '@pet-journal/core/health/records'
import type { HealthEntry } from '@pet-journal/core/health/schema'
import type { Pet } from '@pet-journal/core/pets/schema'
import { Redirect } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { EntryForm } from '@/components/health/form/EntryForm'
import { WithEntry } from '@/components/health/WithEntry'
import { useAccount } from '@/contexts/AccountContext'

export default function EditEntry(): ReactNode {
	return <WithEntry outlast>{(entry, pet) => <IfAllowed pet={pet} entry={entry} />}</WithEntry>
}

/** Judged on opening. If the right is lost meanwhile, Save says why and the typing is not lost. */
function IfAllowed({ pet, entry }: { pet: Pet; entry: HealthEntry }): ReactNode {
	const [allowed] = useState(mayChange(pet, useAccount().userId, entry))
	return allowed ? (
		<EntryForm pet={pet} entry={entry} />
	) : (
		<Redirect href={`/entries/${entry.id}`} />
	)
}
