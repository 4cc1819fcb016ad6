// Streams a zip, and asks for its contents no faster than it is read.
import { Readable } from 'node:stream'
import { finished } from 'node:stream/promises'
import { ZipFile } from 'yazl'

export type ZipEntry = {
	path: string
	content: string | Buffer | AsyncIterable<string>
	/** False for what is compressed already. */
	compress?: boolean
}

/**
 * An entry's content is read to its end before the next entry is asked for. A failure destroys the
 * stream, so a zip with something missing never looks whole.
 */
export function zipOf(entries: AsyncIterable<ZipEntry>): Readable {
	const zip = new ZipFile()
	const output = zip.outputStream as Readable
	let source: Readable | undefined
	const fail = (error: Error): void => void output.destroy(error)
	zip.on('error', fail)
	output.on('close', () => source?.destroy())

	async function fill(): Promise<void> {
		for await (const { path, content, compress = true } of entries) {
			if (output.destroyed) return
			source = Readable.from(content, { objectMode: false })
			zip.addReadStream(source, path, { compress })
			await finished(source)
		}
		zip.end()
	}
	fill().catch(fail)
	return output
}
