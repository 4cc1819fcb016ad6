import type { EntryType } from '@pet-journal/core/health/schema'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui'

interface Props {
	petId: string
	label?: string
	type?: EntryType
	/** The id of an entry whose title and clinic the form starts with. */
	like?: string
	kind?: 'outline'
}

export function AddEntryButton({ label = 'Add health entry', kind, ...params }: Props): ReactNode {
	return (
		<Button
			label={label}
			kind={kind}
			onPress={() => router.push({ pathname: '/entries/new', params })}
		/>
	)
}
