// A trip's path as GPX 1.1.
import type { PathPoint } from '@pet-journal/core/trips/schema'
import escape from 'escape-html'

/** XML cannot hold these at all, escaped or not. */
const UNWRITABLE = /[\p{Cc}\uFFFE\uFFFF]/gu

/** GPX takes no exponent, which is how JavaScript writes a very small number. */
const degrees = (value: number): string => value.toFixed(7)

export function toGpx(name: string, path: PathPoint[]): string {
	const points = path.map(
		({ lat, lng, t, resumed }, index) =>
			(resumed && index > 0 ? '</trkseg>\n<trkseg>\n' : '') +
			`<trkpt lat="${degrees(lat)}" lon="${degrees(lng)}"><time>${t}</time></trkpt>\n`,
	)
	return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Pet Journal" xmlns="http://www.topografix.com/GPX/1/1">
<trk>
<name>${escape(name.replace(UNWRITABLE, ' '))}</name>
<trkseg>
${points.join('')}</trkseg>
</trk>
</gpx>
`
}
