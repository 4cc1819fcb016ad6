import { typedNumber } from './rules'

test.each(['12', ' １２', '١٢', '१२'])('a number field reads %j', (typed) =>
	expect(typedNumber.parse(typed)).toBe(12),
)
