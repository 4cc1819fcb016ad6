// Decrypted copies, for the parts of the system that can only be handed a file.
import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import type { Device } from './types'

const OWN_FOLDER = 'plain-copies'
/** The camera, the pickers, the converter and the printer leave what they make in these. */
const FOLDERS = [OWN_FOLDER, 'Camera', 'ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Print']

function remove(folder: Directory): void {
	if (folder.exists) folder.delete()
}

export const plainCopy: Device['plainCopy'] = ({ bytes, name, type }) => {
	const folder = new Directory(Paths.cache, OWN_FOLDER, randomUUID())
	const file = new File(folder, name)
	try {
		folder.create({ intermediates: true })
		file.write(bytes)
	} catch (error) {
		remove(folder)
		throw error
	}
	// React Native's FormData takes a file in this shape, and its networking reads it from the disk.
	const formPart = { uri: file.uri, name, type } as unknown as Blob
	return { uri: file.uri, formPart, remove: () => remove(folder) }
}

/** For sign-out, and for whatever was left when the app was killed. */
export function removePlainCopies(): void {
	for (const name of FOLDERS) remove(new Directory(Paths.cache, name))
}
