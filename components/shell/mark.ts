// The app's mark, a paw with a heart for its pad, in a 100 × 100 box. The icons are drawn from it too.

export const TOES = [
	{ cx: 17, cy: 44, rx: 9, ry: 12, transform: 'rotate(-24 17 44)' },
	{ cx: 37.5, cy: 23, rx: 10, ry: 14, transform: 'rotate(-9 37.5 23)' },
	{ cx: 62.5, cy: 23, rx: 10, ry: 14, transform: 'rotate(9 62.5 23)' },
	{ cx: 83, cy: 44, rx: 9, ry: 12, transform: 'rotate(24 83 44)' },
]

export const PAD =
	'M50 55C47 50 43 48 39 48C31 48 26 54 26 62C26 74 38 83 47 89.5Q50 91.5 53 89.5C62 83 74 74 74 62C74 54 69 48 61 48C57 48 53 50 50 55Z'
