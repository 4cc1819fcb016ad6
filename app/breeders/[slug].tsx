import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { PublicPage } from '@/components/breeders/PublicPage'

export default function Breeder(): ReactNode {
	return <PublicPage slug={useLocalSearchParams<{ slug: string }>().slug} />
}
