import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Banner } from '@/components/ui'
import { useTier } from '@/hooks/usePlan'

/** Says, before anything is typed in vain, why nothing can be saved. */
export function PlusNotice(): ReactNode {
	if (useTier() === 'plus') return null
	return (
		<Banner
			tone="caution"
			title="Breeder tools need Plus"
			message="You can read your records, but not add to them, and your public page is hidden."
			action={{ label: 'Upgrade', onPress: () => router.push('/upgrade') }}
		/>
	)
}
