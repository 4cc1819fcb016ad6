// Reads an export with another library than the one that wrote it.
import { buffer } from 'node:stream/consumers'
import { promisify } from 'node:util'
import yauzl from 'yauzl'

/** Each file's bytes by its path. A path that is unsafe or there twice is an error. */
export async function unzip(bytes: Buffer): Promise<Map<string, Buffer>> {
	const zip: any = await promisify(yauzl.fromBuffer)(bytes, { strictFileNames: true })
	const entries = []
	await new Promise((done, fail) =>
		zip
			.on('entry', (entry) => entries.push(entry))
			.on('end', done)
			.on('error', fail),
	)
	const files = new Map()
	for (const entry of entries) {
		if (files.has(entry.fileName)) throw new Error(`${entry.fileName} is there twice.`)
		files.set(entry.fileName, await buffer(await promisify(zip.openReadStream).call(zip, entry)))
	}
	return files
}
