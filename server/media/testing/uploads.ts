// Makes files, and sends them as a client would.
import { randomBytes } from 'node:crypto'
import sharp from 'sharp'
import type { App } from '../../app'

// Not the harness's own types, which benchmarks cannot load.
type Post = (url: string, body: Buffer, headers: Record<string, string>) => Promise<any>
type Fields = Record<string, string | Buffer | undefined>

export const pdfOf = (size = 300): Buffer =>
	Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(size - 9)])

export const imageOf = (width = 60, height = 40) =>
	sharp({ create: { width, height, channels: 3, background: 'teal' }, limitInputPixels: false })

/** A small PDF document, unless `file` and `kind` say otherwise. */
export function formOf({ file = pdfOf(), ...fields }: Fields): FormData {
	const form = new FormData()
	for (const [name, value] of Object.entries({ kind: 'document', title: 'Scan', ...fields }))
		if (value !== undefined) form.append(name, String(value))
	form.append('file', new Blob([Buffer.from(file)]), 'file')
	return form
}

export async function encodedForm(fields: Fields) {
	const encoded = new Response(formOf(fields))
	const headers = { 'content-type': encoded.headers.get('content-type')! }
	return { body: Buffer.from(await encoded.arrayBuffer()), headers }
}

export async function upload(user: { post: Post }, fields: Fields, more = {}) {
	const { body, headers } = await encodedForm(fields)
	return user.post('/media', body, { ...headers, ...more })
}

export async function download(
	api: { app: App },
	user: { token: string },
	url: string,
): Promise<Buffer> {
	const headers = { authorization: `Bearer ${user.token}` }
	const reply = await api.app.http.inject({ url, headers })
	if (reply.statusCode !== 200) throw new Error(reply.body)
	return reply.rawPayload
}

export async function storedNamesOf(api: { app: App }): Promise<string[]> {
	const names = []
	for await (const name of api.app.services.files.list()) names.push(name)
	return names
}
