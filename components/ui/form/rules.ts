// What a form checks on top of a record's schema.
import { z } from 'zod'
import { localDate } from '@/lib/format'

/** For a date's `refine`. The rules in core/ allow for any zone, and a form knows its own. */
export const notInFuture = (date?: string | null): boolean => !date || date <= localDate(Date.now())

/** A number as it is typed, also in full-width digits. Pipe it into the record's rule. */
export const typedNumber = z.string().transform((typed) => Number(typed.normalize('NFKC')))
