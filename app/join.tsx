import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { JoinScreen } from '@/components/groups/JoinScreen'

/** Where a group's link leads, with its code in the fragment, and "Join with a code", without one. */
export default function JoinRoute(): ReactNode {
	const { '#': code } = useLocalSearchParams<{ '#'?: string }>()
	return <JoinScreen key={code} linkCode={code} />
}
