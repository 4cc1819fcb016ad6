// The printed page: its size, its styles and its tables.
import { PALETTES } from '@/styles'
import { type Content, Markup, markup } from './markup'

/** In points. */
export const PAPERS = {
	A4: { width: 595, height: 842 },
	Letter: { width: 612, height: 792 },
}
export type Paper = keyof typeof PAPERS
export const MARGIN_PT = 42

export const paperOf = (region: string | null): Paper =>
	['US', 'CA', 'MX', 'PH'].includes(region ?? '') ? 'Letter' : 'A4'

const { text, quiet, tint, tones } = PALETTES.light

const STYLES = new Markup(`
body { margin: 0; color: ${text}; font: 10pt/1.4 system-ui, -apple-system, Roboto, sans-serif; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 26pt; line-height: 1.15 }
h2 { margin: 20pt 0 6pt; font-size: 14pt; break-after: avoid }
p { margin: 2pt 0 }
header { display: flex; gap: 16pt; align-items: center; padding-bottom: 12pt; border-bottom: 2pt solid ${tones.brand.text} }
header img { width: 72pt; height: 72pt; border-radius: 50%; object-fit: cover }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
thead { display: table-header-group }
tr, figure { break-inside: avoid }
th, td { padding: 5pt 8pt 5pt 0; border-bottom: 1px solid ${tint}; text-align: left; vertical-align: top }
th { color: ${tones.brand.text}; font-size: 9pt; border-bottom-color: ${tones.brand.text} }
dl { display: grid; grid-template-columns: 90pt 1fr; gap: 4pt; margin: 14pt 0 0 }
dd { margin: 0; font-weight: 600 }
dt, .quiet { color: ${quiet} }
.notes { white-space: pre-wrap }
.overdue { color: ${tones.danger.text}; font-weight: 700 }
.records { break-before: page }
.records > h2:first-child { margin-top: 0 }
figure { display: inline-block; width: 31%; margin: 0 2% 10pt 0; vertical-align: top }
figure img { display: block; width: 100%; height: 120pt; object-fit: contain; object-position: left bottom }
.document { width: 98% }
.document img { height: auto; max-height: 600pt }
`)

export const page = (title: string, paper: Paper, body: Content): string =>
	markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${title}</title>
<style>@page { size: ${paper}; margin: ${MARGIN_PT}pt }${STYLES}</style>
</head><body>${body}</body></html>`.source

export interface Column<Row> {
	heading: string
	/** A share of the page, in percent. Columns without one split the rest. */
	width?: number
	cell(row: Row): Content
}

export function table<Row>(columns: Column<Row>[], rows: readonly Row[]): Markup {
	const headings = columns.map(
		({ heading, width }) =>
			markup`<th style="width: ${width ? `${width}%` : 'auto'}">${heading}</th>`,
	)
	const lines = rows.map(
		(row) => markup`<tr>${columns.map(({ cell }) => markup`<td>${cell(row)}</td>`)}</tr>`,
	)
	return markup`<table><thead><tr>${headings}</tr></thead><tbody>${lines}</tbody></table>`
}
