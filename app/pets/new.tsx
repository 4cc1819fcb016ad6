import type { ReactNode } from 'react'
import { PetForm } from '@/components/pets/PetForm'

export default function NewPet(): ReactNode {
	return <PetForm />
}
