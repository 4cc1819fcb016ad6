// Digits and codes as keyboards and clipboards give them.

// The zeros of Arabic, Persian, Devanagari, Bengali and Thai, whose keypads type their own digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50]

function westernDigit(digit: string): string {
	const code = digit.charCodeAt(0)
	const zero = ZEROS.find((first) => code >= first && code < first + 10)
	return zero ? String(code - zero) : digit
}

/** Pasted text often brings unseen marks of writing direction along, which go too. */
export const inWesternDigits = (typed: string): string =>
	typed
		.normalize('NFKC')
		.replace(/\p{Cf}/gu, '')
		.replace(/\p{Nd}/gu, westernDigit)

/** A chip number or a code, without the spaces and hyphens that group it. */
export const bareCode = (typed: string): string =>
	inWesternDigits(typed).replace(/[\s\p{Pd}]/gu, '')
