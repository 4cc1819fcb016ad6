// Draws the icons and the splash image in assets/ from the app's mark: `npm run icons`.
import sharp from 'sharp'
import { PAD, TOES } from '../components/shell/mark'
import { PALETTES } from '../styles/palette'

const { brand, action, onAction } = PALETTES.light

/** `share` is how much of the picture's width the paw takes; `corner` rounds a green ground. */
const PICTURES: Record<string, { size: number; share: number; corner?: number }> = {
	icon: { size: 1024, share: 0.64, corner: 0 },
	// Launchers crop to the middle 61%.
	'adaptive-icon': { size: 1024, share: 0.46 },
	'notification-icon': { size: 96, share: 0.96 },
	favicon: { size: 96, share: 0.76, corner: 22 },
	splash: { size: 512, share: 0.6, corner: 50 },
}

const paw = [
	...TOES.map(
		(toe) =>
			`<ellipse ${Object.entries(toe)
				.map(([key, value]) => `${key}="${value}"`)
				.join(' ')}/>`,
	),
	`<path d="${PAD}"/>`,
].join('')

for (const [name, { size, share, corner }] of Object.entries(PICTURES)) {
	const margin = 50 * (1 - share)
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
		<linearGradient id="green" x2="0" y2="1"><stop stop-color="${brand}"/><stop offset="1" stop-color="${action}"/></linearGradient>
		${corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="url(#green)"/>`}
		<g fill="${onAction}" transform="translate(${margin} ${margin}) scale(${share})">${paw}</g>
	</svg>`
	const picture = sharp(Buffer.from(svg))
	// The App Store refuses an icon with an alpha channel.
	if (corner === 0) picture.removeAlpha()
	await picture.png({ compressionLevel: 9 }).toFile(`assets/${name}.png`)
}
