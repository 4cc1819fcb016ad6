// Redraws an image with the phone's own codecs, which read HEIC too.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { chosenFile } from './pickers'
import type { Redraw } from './types'

export const redraw: Redraw = async (uri, side, format) => {
	const context = ImageManipulator.manipulate(uri)
	// Bitmaps are large, and would otherwise wait for the garbage collector.
	const held: { release(): void }[] = [context]
	try {
		let image = await context.renderAsync()
		held.push(image)
		if (Math.max(image.width, image.height) > side) {
			context.resize(image.width > image.height ? { width: side } : { height: side })
			image = await context.renderAsync()
			held.push(image)
		}
		const saved = await image.saveAsync({
			format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
			compress: 0.85,
		})
		const { read, discard } = chosenFile(saved.uri)
		return await read().finally(discard)
	} finally {
		for (const native of held) native.release()
	}
}
