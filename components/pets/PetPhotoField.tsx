import type { Pet } from '@pet-journal/core/pets/schema'
import { type ReactNode, useMemo, useState } from 'react'
import { PickFileSheet } from '@/components/media/PickFileSheet'
import { Picture } from '@/components/media/StoredImage'
import { Button, EmojiCircle, Inline } from '@/components/ui'
import { useRoomForMedia } from '@/hooks/useMedia'
import { dataUriOf } from '@/lib/media/stored'
import type { PickedFile } from '@/lib/media/types'
import { radius } from '@/styles'
import { PetAvatar } from './PetAvatar'

export type PhotoChange = PickedFile | 'removed' | undefined

interface Props {
	pet?: Pet
	change: PhotoChange
	onChange: (change: PhotoChange) => void
}

const SIZE = 80
const ROUND = { width: SIZE, height: SIZE, borderRadius: radius.round }

export function PetPhotoField({ pet, change, onChange }: Props): ReactNode {
	const [picking, setPicking] = useState(false)
	const hasRoom = useRoomForMedia(pet)
	const picked = change === 'removed' ? undefined : change
	const preview = useMemo(() => picked?.thumbnail && dataUriOf(picked.thumbnail), [picked])
	const kept = !change && pet?.photoKey ? pet : undefined
	const hasPhoto = !!(picked ?? kept)
	return (
		<Inline wrap>
			{kept ? (
				<PetAvatar pet={kept} size={SIZE} />
			) : (
				<Picture uri={preview} style={ROUND}>
					<EmojiCircle emoji="📷" size={SIZE} />
				</Picture>
			)}
			<Button
				compact
				kind="outline"
				label={hasPhoto ? 'Change photo' : 'Add photo'}
				onPress={() => setPicking(hasRoom())}
			/>
			{hasPhoto && (
				<Button
					compact
					kind="quiet"
					label="Remove"
					spokenLabel="Remove photo"
					onPress={() => onChange(pet?.photoKey ? 'removed' : undefined)}
				/>
			)}
			<PickFileSheet
				open={picking}
				kind="photo"
				onClose={() => setPicking(false)}
				onPicked={onChange}
			/>
		</Inline>
	)
}
