import type { ReactNode } from 'react'
import { EntryDetail } from '@/components/health/EntryDetail'
import { WithEntry } from '@/components/health/WithEntry'

export default function Entry(): ReactNode {
	return <WithEntry>{(entry, pet) => <EntryDetail pet={pet} entry={entry} />}</WithEntry>
}
