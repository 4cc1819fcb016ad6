// What only the server can say: a public page, and the pedigree of someone else's pet.
import {
	type BreederPage,
	breederPageSchema,
	pedigreeSchema,
} from '@pet-journal/core/breeders/schema'
import { type Api, isPassing, isRefusal } from '../api'
import type { Account } from '../session'
import { DeviceFull } from '../vault'

export const pagePath = (slug: string): string => `/breeders/${encodeURIComponent(slug)}`

export const fetchPage = (api: Api, slug: string): Promise<BreederPage> =>
	api({ url: pagePath(slug) }, breederPageSchema)

/** Keeps it under the pet, so that it reads offline. Resolves to whether that worked. */
export async function fetchPedigree({ api, journal }: Account, petId: string): Promise<boolean> {
	try {
		const pedigree = await api({ url: `/pets/${petId}/pedigree` }, pedigreeSchema)
		if (journal.records.get('pets', petId)) await journal.keep('pedigrees', pedigree)
		return true
	} catch (error) {
		if (isRefusal(error, 'no_access')) await journal.drop(['pets', petId])
		else if (!isPassing(error) && !(error instanceof DeviceFull)) throw error
		return false
	}
}
