// What to put in place of a good value: some that no schema allows, and some at the edge of one.
const WRONG_TYPES = [undefined, null, true, 7, 'text', [], [[]], { toString: 1 }]
const UNSAVEABLE = ['', ' ', 'a\0b', '\ud83d', 'x'.repeat(5000)]
const NIL_ID = '00000000-0000-0000-0000-000000000000'

const BY_FORMAT = {
	date: ['0000-01-01', '1900-01-01', '2023-02-29', '2199-12-31', '9999-12-31'],
	'date-time': [
		'0000-01-01T00:00:00Z',
		'1900-01-01T00:00:00+23:59',
		'2016-12-31T23:59:60Z',
		`2024-01-01T00:00:00.${'9'.repeat(300)}Z`,
		'2199-12-31T23:59:59-23:59',
	],
}

const ODD_ZONES = [
	'Etc/GMT+12',
	'pacific/kiritimati',
	'SystemV/AST4',
	'IST',
	'+23:59',
	'Mars/Olympus',
]

const BAD_CURSORS = [
	'%',
	...[
		'\0',
		NIL_ID,
		...[...BY_FORMAT.date, ...BY_FORMAT['date-time'].slice(0, 3), '9'.repeat(30), 'a\0'].flatMap(
			(key) => [`${key} ${NIL_ID}`, `${key} 09:00 ${NIL_ID}`],
		),
	].map((key) => Buffer.from(key).toString('base64url')),
]

/** The plain schemas behind one that may be a union or nullable. */
export const choicesOf = (schema) => (schema.anyOf ?? schema.oneOf)?.flatMap(choicesOf) ?? [schema]
const isOfType = (schema, type) => [schema.type].flat().includes(type)

/** `ids` name real records, mostly of the wrong kind. */
function edgesOf(schema, good, ids) {
	if (schema.enum) return schema.enum
	if (schema.format === 'uuid') return [NIL_ID, ...ids]
	if (schema.format in BY_FORMAT) return BY_FORMAT[schema.format]
	if (isOfType(schema, 'string'))
		return [...UNSAVEABLE, `'"<b>%s\\\r\n\u202e🐾`, ...ids.slice(0, 1)]
	if (isOfType(schema, 'number') || isOfType(schema, 'integer'))
		return [schema.minimum, schema.maximum, -1, 0, 5e-324, 1.5, 2 ** 31, 1e308]
	if (!isOfType(schema, 'array')) return [false]
	const item = good?.[0] ?? schema.items.enum?.[0] ?? ids[0]
	return [[item, item], Array(2000).fill(item)]
}

/** Gives `[where, value]` for each way of spoiling one part of `good`. */
export function* spoil(schema, good, ids, where = '') {
	const choices = choicesOf(schema)
	const edges = choices.flatMap((choice) => edgesOf(choice, good, ids))
	if (/zone$/i.test(where)) edges.push(...ODD_ZONES)
	if (/(after|since)$/.test(where)) edges.push(...BAD_CURSORS)
	for (const value of new Set([...WRONG_TYPES, ...edges]))
		yield [`${where} = ${JSON.stringify(value)?.slice(0, 60)}`, value]

	for (const { properties = {}, items } of choices) {
		for (const [name, field] of Object.entries(properties)) {
			for (const [place, value] of spoil(field, good?.[name], ids, `${where}.${name}`))
				yield [place, { ...good, [name]: value }]
		}
		if (!items) continue
		for (const [place, value] of spoil(items, good?.at(-1), ids, `${where}[last]`))
			yield [place, [...(good ?? []).slice(0, -1), value]]
	}
}

/** Bodies that cannot be built as values. */
export const BAD_JSON = {
	'cut short': '{"name": "Lu',
	'deep arrays': '['.repeat(45_000) + ']'.repeat(45_000),
	'deep objects': `${'{"id":'.repeat(12_000)}1${'}'.repeat(12_000)}`,
	'a prototype': '{"__proto__": {"tier": "plus"}}',
	'not UTF-8': Buffer.from([0x7b, 0x22, 0xff, 0xfe, 0x22, 0x3a, 0x31, 0x7d]),
}

export const BAD_HEADERS = [
	...ODD_ZONES.slice(-3).map((zone) => ({ 'time-zone': zone })),
	{ 'idempotency-key': 'k'.repeat(256) },
	{ 'idempotency-key': 'nøkkel' },
	{ authorization: `Bearer ${'-'.repeat(36)}.${'a'.repeat(43)}.${'0'.repeat(32)}` },
	{ 'content-type': 'text/xml' },
	{ 'content-type': ';;=' },
	{ 'content-type': 'multipart/form-data' },
	{ 'content-length': '3' },
	{ host: '[', origin: 'null', range: 'bytes=9-1', 'x-forwarded-for': 'nobody' },
]

/** Ways to damage an encoded multipart form. */
export const BAD_FORMS = {
	'cut in its fields': (text) => text.slice(0, 80),
	'cut in its file': (text) => text.slice(0, -100),
	'without its end': (text) => text.slice(0, text.lastIndexOf('\r\n--')),
	'another boundary': (text) => text.replaceAll('--', '-+'),
	'no names': (text) => text.replaceAll(/; name="\w+"/g, ''),
	'a prototype': (text) => text.replace('name="title"', 'name="__proto__"'),
	'two files': (text) => text.replace('name="title"', 'name="title"; filename="a"'),
	'no file': (text) => text.replace(/; filename=.*\r\n.*/, ''),
	'a path as the file’s name': (text) => text.replace('filename="file"', 'filename="../../a"'),
	'a field that is not the JSON it claims': (text) =>
		text.replace('name="title"', 'name="title"\r\nContent-Type: application/json'),
	'an unknown charset': (text) =>
		text.replace('name="title"', 'name="title"\r\nContent-Type: text/plain; charset=x'),
	'a huge part header': (text) => text.replace('name="title"', `name="${'t'.repeat(200_000)}"`),
	'many fields': (text) => text.slice(0, text.indexOf('\r\n--') + 2).repeat(5000) + text,
}
