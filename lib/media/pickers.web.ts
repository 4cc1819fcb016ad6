// The browser's file dialog, which on a phone also offers its library and its camera.
import type { Choose, ChosenFile } from './types'

function chosenFile(file: File): ChosenFile {
	const uri = URL.createObjectURL(file)
	return {
		name: file.name,
		uri,
		size: file.size,
		read: async () => new Uint8Array(await file.arrayBuffer()),
		discard: () => URL.revokeObjectURL(uri),
	}
}

export const choose: Choose = (source, { types, many }) =>
	new Promise((resolve) => {
		const input = document.createElement('input')
		const accept = source === 'library' ? 'image/*' : types.join()
		Object.assign(input, { type: 'file', accept, multiple: many, hidden: true })
		for (const ending of ['change', 'cancel']) {
			input.addEventListener(ending, () => {
				resolve(Array.from(input.files ?? [], chosenFile))
				input.remove()
			})
		}
		// Safari reports no change from an input that is outside the page.
		document.body.append(input)
		input.click()
	})
