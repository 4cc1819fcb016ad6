// Turns a page into a PDF and opens the system's share sheet with it.
import { File } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { plainCopy } from '../device/plain-copies'
import { MARGIN_PT, type Paper, PAPERS } from './page'

const type = 'application/pdf'

export async function sharePdf(html: string, title: string, paper: Paper): Promise<void> {
	// iOS takes its margins from here, and Android from the page's styles.
	const margins = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT }
	const printed = new File((await printToFileAsync({ html, margins, ...PAPERS[paper] })).uri)
	const bytes = await printed.bytes().finally(() => printed.delete())
	// Kept until the next launch or sign-out: the receiving app may read it after the sheet closes.
	const { uri } = plainCopy({
		bytes,
		name: `${title.replace(/[^\p{L}\p{M}\p{N} –-]/gu, '').trim()}.pdf`,
		type,
	})
	await shareAsync(uri, { mimeType: type, UTI: 'com.adobe.pdf', dialogTitle: title })
}
