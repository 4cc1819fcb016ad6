import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { InviteScreen } from '@/components/sharing/InviteScreen'

/** Where an invite's link leads, with its token, and where the inbox leads, without one. */
export default function InviteRoute(): ReactNode {
	const { id, token } = useLocalSearchParams<{ id: string; token?: string }>()
	return <InviteScreen key={id} id={id} token={token} />
}
