import { isImage } from '@pet-journal/core/media/rules'
import type { MediaItem } from '@pet-journal/core/media/schema'
import type { Pet } from '@pet-journal/core/pets/schema'
import { useLocales } from 'expo-localization'
import { useAccount } from '@/contexts/AccountContext'
import { usePreferences } from '@/contexts/PreferencesContext'
import { imageForPrint } from '@/lib/media/prepare'
import { bytesOnDevice, dataUriOf } from '@/lib/media/stored'
import { journalHtml, type PdfChoice, type PdfSources, pdfTitle } from '@/lib/pdf/journal-html'
import { paperOf } from '@/lib/pdf/page'
import { sharePdf } from '@/lib/pdf/share-pdf'
import { useToday } from './useToday'

/** Builds the PDF from what this device holds, so it works offline. */
export function useExportPdf(pet: Pet): (choice: PdfChoice) => Promise<void> {
	const account = useAccount()
	const { weightUnit, distanceUnit } = usePreferences()
	const paper = paperOf(useLocales()[0].regionCode)
	const today = useToday()

	async function copyOf(item: MediaItem): ReturnType<PdfSources['copyOf']> {
		const file = { key: item.storageKey }
		if (!isImage(item)) return (await bytesOnDevice(account, file, 'original')) && {}
		// A document must be legible; for a photo, the thumbnail keeps the file small.
		const picture = item.kind === 'document' && (await imageForPrint(account, item))
		if (picture) return { picture }
		const thumbnail = await bytesOnDevice(account, file, 'thumbnail')
		return thumbnail && { picture: dataUriOf(thumbnail) }
	}

	return async (choice) => {
		const { journal } = account
		await journal.load()
		const sources = {
			pet,
			records: journal.records,
			today,
			paper,
			weightUnit,
			distanceUnit,
			copyOf,
		}
		await sharePdf(await journalHtml(choice, sources), pdfTitle(pet), paper)
	}
}
