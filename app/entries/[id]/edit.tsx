import type { ReactNode } from 'react'
import { EntryForm } from '@/components/health/form/EntryForm'
import { WithEntry } from '@/components/health/WithEntry'

export default function EditEntry(): ReactNode {
	return <WithEntry outlast>{(entry, pet) => <EntryForm pet={pet} entry={entry} />}</WithEntry>
}
