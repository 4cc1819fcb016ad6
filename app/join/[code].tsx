import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { JoinScreen } from '@/components/groups/JoinScreen'

/** Where an invite link leads. */
export default function InviteLink(): ReactNode {
	const { code } = useLocalSearchParams<{ code: string }>()
	return <JoinScreen key={code} linkCode={code} />
}
