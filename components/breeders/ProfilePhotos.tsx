import { checkRoomForPhoto, MAX_PROFILE_PHOTOS } from '@pet-journal/core/breeders/profile'
import { type ReactNode, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { PickFileSheet } from '@/components/media/PickFileSheet'
import { Picture, StoredImage } from '@/components/media/StoredImage'
import { UploadStatus } from '@/components/media/UploadStatus'
import { Button, Field, Inline } from '@/components/ui'
import { useAccount } from '@/contexts/AccountContext'
import { useUpload } from '@/hooks/useMedia'
import { useWrite } from '@/hooks/useWrite'
import { dataUriOf } from '@/lib/media/stored'
import type { PickedFile } from '@/lib/media/types'
import { radius, space } from '@/styles'

/** A saved photo's key, or a file that is not saved yet. */
type Photo = string | PickedFile

interface PhotoDraft {
	photos: Photo[]
	changed: boolean
	add(file: PickedFile): void
	remove(photo: Photo): void
	save(): Promise<void>
}

/** Holds changes to the photos until Save, so that none is public before the breeder means it. */
export function usePhotoDraft(savedKeys: string[]): PhotoDraft {
	const { userId } = useAccount()
	const write = useWrite()
	const upload = useUpload()
	const [removed, setRemoved] = useState<string[]>([])
	const [added, setAdded] = useState<PickedFile[]>([])
	// Several files are picked between two renders, and each must be counted.
	const latest = useRef(added)
	const changeAdded = (files: PickedFile[]): void => setAdded((latest.current = files))
	const drop = (file: PickedFile): void =>
		changeAdded(latest.current.filter((other) => other !== file))
	const staying = savedKeys.filter((key) => !removed.includes(key))
	return {
		photos: [...staying, ...added],
		changed: added.length + removed.length > 0,
		add(file) {
			checkRoomForPhoto(staying.length + latest.current.length)
			changeAdded([...latest.current, file])
		},
		remove: (photo) => (typeof photo === 'string' ? setRemoved([...removed, photo]) : drop(photo)),
		async save() {
			for (const id of removed) await write('deleteMedia', { id })
			for (const file of added) {
				await upload({ profileId: userId, kind: 'photo' }, file)
				drop(file)
			}
		},
	}
}

export function ProfilePhotos({ draft }: { draft: PhotoDraft }): ReactNode {
	const { userId } = useAccount()
	const [picking, setPicking] = useState(false)
	return (
		<Field label="Photos" hint={`Up to ${MAX_PROFILE_PHOTOS}.`} optional>
			<Inline wrap gap="sm">
				{draft.photos.map((photo, index) => (
					<View key={typeof photo === 'string' ? photo : index} style={styles.place}>
						{typeof photo === 'string' ? (
							<>
								<StoredImage
									file={{ key: photo, under: ['breederProfiles', userId] }}
									style={styles.photo}
								/>
								<UploadStatus fileKey={photo} title={`photo ${index + 1}`} style={styles.status} />
							</>
						) : (
							<UnsavedPhoto file={photo} />
						)}
						<Button
							kind="quiet"
							compact
							label="Remove"
							spokenLabel={`Remove photo ${index + 1}`}
							onPress={() => draft.remove(photo)}
						/>
					</View>
				))}
			</Inline>
			{draft.photos.length < MAX_PROFILE_PHOTOS && (
				<Button kind="outline" compact label="Add photo" onPress={() => setPicking(true)} />
			)}
			<PickFileSheet
				many
				open={picking}
				kind="photo"
				onClose={() => setPicking(false)}
				onPicked={draft.add}
			/>
		</Field>
	)
}

function UnsavedPhoto({ file }: { file: PickedFile }): ReactNode {
	const uri = useMemo(() => dataUriOf(file.thumbnail ?? file.bytes), [file])
	return <Picture uri={uri} style={styles.photo} />
}

const styles = StyleSheet.create({
	place: { width: '31%' },
	photo: { aspectRatio: 1, borderRadius: radius.md },
	status: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
})
