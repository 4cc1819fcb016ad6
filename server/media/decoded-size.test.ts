import sharp from 'sharp'
import { expect, test } from 'vitest'
import { decodedBytes } from './decoded-size'
import { cleanImage } from './images'
import { imageOf } from './testing/uploads'

const progressive = (chromaSubsampling) =>
	imageOf(64, 64).withMetadata().jpeg({ progressive: true, chromaSubsampling }).toBuffer()
const frameOf = (jpeg) => jpeg.indexOf(Buffer.from([0xff, 0xc2, 0, 17]))
const perPixel = async (bytes) => decodedBytes(bytes, await sharp(bytes).metadata()) / 64 ** 2

test('an image that is decoded whole is counted by its real layout', async () => {
	const halved = await progressive('4:2:0')
	expect(await perPixel(await imageOf(64, 64).jpeg().toBuffer())).toBe(0)
	expect(await perPixel(halved)).toBe(3)
	expect(await perPixel(await progressive('4:4:4'))).toBe(6)
	expect(await perPixel(await imageOf(64, 64).png({ progressive: true }).toBuffer())).toBe(3)
	expect(await perPixel(await imageOf(64, 64).webp({ lossless: true }).toBuffer())).toBe(4)
	// Colour halved in width only.
	halved[frameOf(halved) + 11] = 0x21
	expect(await perPixel(halved)).toBe(4)
})

test('a 16-bit image, which is turned upright in 8 bits, keeps its colour', async () => {
	const wide = imageOf().toColourspace('rgb16').withMetadata({ orientation: 6, icc: 'p3' })
	const bytes = await wide.png().toBuffer()
	const { data, info } = await sharp((await cleanImage(bytes)).original)
		.raw()
		.toBuffer({ resolveWithObject: true })
	expect([info.width, info.height]).toEqual([40, 60])
	for (const [channel, teal] of [0, 128, 128].entries())
		expect(Math.abs(data[channel] - teal)).toBeLessThan(4)
})

test('one that would take too much memory is refused from its header, with its limit', async () => {
	const jpeg = await progressive('4:4:4')
	jpeg.writeUInt16BE(9_000, frameOf(jpeg) + 5)
	jpeg.writeUInt16BE(12_000, frameOf(jpeg) + 7)
	await expect(cleanImage(jpeg)).rejects.toMatchObject({
		code: 'too_large',
		message: expect.stringContaining('55 megapixels'),
	})
})
