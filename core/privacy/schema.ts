// What the phone and the server agree on about exporting and deleting an account.
import { z } from 'zod'
import type { CalendarDate } from '../fields'

export const CONFIRMATION = 'DELETE'

const HOW_TO_CONFIRM = `Type ${CONFIRMATION} to confirm.`

export const deletionSchema = z.object({
	confirm: z
		.string(HOW_TO_CONFIRM)
		.overwrite((typed) => typed.normalize('NFKC').replace(/\s/g, '').toUpperCase())
		.refine((word): boolean => word === CONFIRMATION, HOW_TO_CONFIRM),
})

export const ZIP_TYPE = 'application/zip'

export const exportNameOn = (date: CalendarDate): string => `pet-journal-${date}.zip`
