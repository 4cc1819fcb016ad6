import type { Pet } from '@pet-journal/core/pets/schema'
import type { ReactNode } from 'react'
import { EmojiCircle } from '@/components/ui'
import { SPECIES_WORDS } from './words'

export function PetAvatar({ pet, size }: { pet: Pet; size?: number }): ReactNode {
	return <EmojiCircle emoji={SPECIES_WORDS[pet.species].emoji} size={size} />
}
