import type { ReactNode } from 'react'
import { Banner, Screen } from '@/components/ui'
import { useSignal } from '@/hooks/useSignal'
import { limitMet } from '@/lib/plans'

export default function Upgrade(): ReactNode {
	const reason = useSignal(limitMet)?.message
	return (
		<Screen title="Upgrade" subtitle="More room with Pet Journal Plus" back="/profile">
			{reason && <Banner emoji="⭐" message={reason} />}
		</Screen>
	)
}
