// Redraws an image on a canvas. Of the browsers, only Safari reads HEIC.
import type { Redraw } from './types'

export const redraw: Redraw = async (uri, side, format) => {
	const image = await createImageBitmap(await (await fetch(uri)).blob())
	const scale = Math.min(1, side / Math.max(image.width, image.height))
	const canvas = new OffscreenCanvas(
		Math.ceil(image.width * scale),
		Math.ceil(image.height * scale),
	)
	const context = canvas.getContext('2d')!
	context.imageSmoothingQuality = 'high'
	context.drawImage(image, 0, 0, canvas.width, canvas.height)
	image.close()
	const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: 0.85 })
	return new Uint8Array(await blob.arrayBuffer())
}
