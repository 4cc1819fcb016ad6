// In a browser, the print dialog is what makes a PDF. expo-print would print the app itself.
import type { Paper } from './page'

let frame: HTMLIFrameElement | undefined

export async function sharePdf(html: string, _title: string, _paper: Paper): Promise<void> {
	frame?.remove()
	const printed = (frame = document.createElement('iframe'))
	printed.sandbox.add('allow-same-origin', 'allow-modals')
	printed.ariaHidden = 'true'
	printed.tabIndex = -1
	printed.style.cssText = 'position: fixed; width: 0; height: 0; border: 0'
	printed.srcdoc = html
	await new Promise((loaded) => {
		printed.onload = loaded
		document.body.append(printed)
	})
	// Some browsers return from `print` at once, and still need the page.
	printed.contentWindow?.addEventListener('afterprint', () => setTimeout(() => printed.remove()))
	printed.contentWindow?.print()
}
