import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { EmptyState, Screen } from '@/components/ui'

export default function UnknownLink(): ReactNode {
	return (
		<Screen title="Page not found" back="/pets">
			<EmptyState
				emoji="🧭"
				title="This link leads nowhere"
				message="It may be incomplete, or what it pointed to may be gone."
				action={{ label: 'Go to your pets', onPress: () => router.dismissTo('/pets') }}
			/>
		</Screen>
	)
}
