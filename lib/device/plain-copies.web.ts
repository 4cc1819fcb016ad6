// In a browser a decrypted copy is a Blob, which ends with the page.
import type { Device } from './types'

const lent = new Set<string>()

function remove(uri: string): void {
	URL.revokeObjectURL(uri)
	lent.delete(uri)
}

export const plainCopy: Device['plainCopy'] = ({ bytes, name, type }) => {
	const formPart = new File([bytes as BlobPart], name, { type })
	const uri = URL.createObjectURL(formPart)
	lent.add(uri)
	return { uri, formPart, remove: () => remove(uri) }
}

export const removePlainCopies = (): void => lent.forEach(remove)
