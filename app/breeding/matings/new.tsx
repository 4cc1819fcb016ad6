import type { ReactNode } from 'react'
import { MatingForm } from '@/components/breeders/MatingForm'

export default function NewMating(): ReactNode {
	return <MatingForm />
}
