import fc from 'fast-check'
import { expect, test } from 'vitest'
import { fileNameOf } from './rules'

test.each([
	['Passport.PDF', 'application/pdf', 'Passport.pdf'],
	['IMG_0042.HEIC', 'image/jpeg', 'IMG_0042.jpg'],
	['../../Мурка & ポチ 🐾', 'image/png', 'Мурка & ポチ 🐾.png'],
	['page.html', 'image/webp', 'page.html.webp'],
	['scan [1]^2.pdf', 'application/pdf', 'scan (1) 2.pdf'],
	['..', 'application/pdf', 'File.pdf'],
])('%s, really %s, is saved as %s', (title, mime, name) => {
	expect(fileNameOf({ title, mime })).toBe(name)
})

test('any title gives one name that a file system takes', () => {
	fc.assert(
		fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (title) => {
			const name = fileNameOf({ title, mime: 'image/webp' })
			expect(name).toMatch(/^[^./\\\p{C}][^/\\\p{C}]*\.webp$/u)
			expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255)
		}),
		{ seed: 5 },
	)
})
