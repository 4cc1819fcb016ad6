// Digits and codes as keyboards and clipboards give them.

const DIGIT = /\p{Nd}/u
const known = new Map<string, string>()

/** Unicode puts each script's digits in a row from its zero, and some rows follow each other. */
function westernDigit(digit: string): string {
	if (known.has(digit)) return known.get(digit)!
	const code = digit.codePointAt(0)!
	let first = code
	while (DIGIT.test(String.fromCodePoint(first - 1))) first--
	const western = String((code - first) % 10)
	known.set(digit, western)
	return western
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
