// The field types that every record and form is built from.
import { z } from 'zod'

export const id = z.uuid('That is not a valid id.').toLowerCase()

/** `YYYY-MM-DD`. It never passes through an instant, so it reads the same in every zone. */
export type CalendarDate = string

export const calendarDate = z.iso
	.date('Enter a real date, as YYYY-MM-DD.')
	.refine((date) => date >= '1900' && date < '2200', 'Enter a date between 1900 and 2199.')

export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time, as HH:MM.')

export const instant = z.iso
	.datetime({ offset: true, error: 'Enter a time in ISO 8601 form.' })
	.refine((time) => time >= '1900' && time < '2200', 'Enter a time between 1900 and 2199.')

const typed = (label: string, max: number): z.ZodString =>
	z
		.string({
			error: ({ input }) => (input == null ? `${label} is required.` : `${label} must be text.`),
		})
		.trim()
		// Counted in code points, so that an emoji is not two characters.
		.refine(
			(text) => text.length <= max || (text.length <= max * 2 && [...text].length <= max),
			`${label} can be at most ${max} characters.`,
		)
		// PostgreSQL cannot hold NUL, and half a surrogate pair does not survive UTF-8.
		.refine((text) => !/[\0\p{Cs}]/u.test(text), `${label} has a character that cannot be saved.`)

export const requiredText = (label: string, max: number): z.ZodString =>
	typed(label, max).min(1, `${label} is required.`)

/** Blank text is stored as null. */
export const optionalText = (label: string, max: number): z.ZodType<string | null, string | null> =>
	typed(label, max)
		.nullable()
		.overwrite((text) => text || null)

// Any script, but nothing that mail software could read as a name, a comment or a second address.
const ADDRESS = /^[^\s\p{C}@"<>(),;:\\[\]]{1,64}@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u

export const email = z
	.string('Enter an email address.')
	.normalize('NFKC')
	.trim()
	.toLowerCase()
	.max(254, 'That email address is too long.')
	.regex(ADDRESS, 'Enter an email address, like name@example.com.')
