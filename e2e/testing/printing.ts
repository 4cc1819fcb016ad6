// Stands where the print dialog would open, and has Chromium make the PDF that it would.
import type { Page } from '@playwright/test'

/** Resolves to the page that the app next asks the browser to print. */
export const nextPrinted = (page: Page): Promise<string> =>
	page.evaluate(`new Promise((resolve) => {
		const onLoad = ({ target }) => {
			if (target.tagName === 'IFRAME') target.contentWindow.print = () => resolve(target.srcdoc)
		}
		document.addEventListener('load', onLoad, true)
	})`)

export async function renderPdf(beside: Page, html: string): Promise<Buffer> {
	const paper = await beside.context().newPage()
	await paper.setContent(html)
	return paper.pdf({ preferCSSPageSize: true }).finally(() => paper.close())
}
