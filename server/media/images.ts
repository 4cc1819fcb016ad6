// Re-encodes an image upright and without its metadata, and makes its thumbnail.
import { Refusal } from '@pet-journal/core/errors'
import {
	damagedImage,
	MAX_PIXELS,
	THUMBNAIL_SIDE,
	tooManyPixels,
} from '@pet-journal/core/media/rules'
import type { MediaPart } from '@pet-journal/core/media/schema'
import pLimit from 'p-limit'
import type { Metadata, Sharp } from 'sharp'

/** Android refuses to draw a larger bitmap, so a larger image is scaled down to this. */
const KEPT_PIXELS = 25_000_000
/** A progressive JPEG or an interlaced PNG is decoded whole, at up to this many bytes. */
const MAX_DECODED_BYTES = MAX_PIXELS * 6
const TIMEOUT = { seconds: 90 }

/** Images above a phone's usual 12 megapixels take turns. */
const LARGE_PIXELS = 13_000_000
const largeInTurn = pLimit(1)

function decodedBytes({ width, height, channels, format, depth, isProgressive }: Metadata): number {
	const sampleBytes = format === 'jpeg' || depth === 'ushort' ? 2 : 1
	return isProgressive ? width * height * channels * sampleBytes : 0
}

function encode(image: Sharp, { format, isPalette }: Metadata): Promise<Buffer> {
	// Optimised coding would hold the whole image a second time, to save a few percent.
	if (format === 'jpeg') image.jpeg({ quality: 90, optimiseCoding: false })
	else if (format === 'webp') image.webp({ quality: 90, effort: 2 })
	else image.png(isPalette ? { palette: true, effort: 1 } : { adaptiveFiltering: true })
	return image.timeout(TIMEOUT).toBuffer()
}

/** `bytes` must be known to be JPEG, PNG or WebP: sharp would also open SVG and others. */
export async function cleanImage(bytes: Buffer): Promise<Record<MediaPart, Buffer>> {
	// Loaded on first use, since it adds to every start and to an idle server's memory.
	const { default: sharp } = await import('sharp')
	sharp.cache(false)
	try {
		const found = await sharp(bytes, { limitInputPixels: false }).metadata()
		const pixels = found.width * found.height
		if (pixels > MAX_PIXELS || decodedBytes(found) > MAX_DECODED_BYTES) throw tooManyPixels()

		// Many cameras write JPEGs that raise warnings, which is sharp's default for failing.
		const image = sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: 'error' }).autoOrient()
		const width = Math.ceil(found.autoOrient.width * Math.sqrt(KEPT_PIXELS / pixels))
		if (pixels > KEPT_PIXELS) image.resize({ width })
		const original = await (pixels > LARGE_PIXELS
			? largeInTurn(encode, image, found)
			: encode(image, found))
		const thumbnail = await sharp(original)
			.resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
			.flatten({ background: 'white' })
			.jpeg()
			.toBuffer()
		return { original, thumbnail }
	} catch (error) {
		if (error instanceof Refusal) throw error
		if (/timeout/.test(String(error)))
			throw new Refusal('unavailable', 'The server is too busy to take that image. Try again.')
		throw damagedImage()
	}
}
