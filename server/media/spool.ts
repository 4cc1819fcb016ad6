// Holds an upload on the disk until its turn, so that slow or many senders cost no memory.
import { createCipheriv, createHash, randomBytes, randomUUID } from 'node:crypto'
import { open, unlink, type FileHandle } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { storeFailed } from './stored'

const CHUNK_BYTES = 1024 * 1024

const failed = (cause: unknown): never => {
	throw storeFailed(cause)
}

/** Its file has no name and its key is only in memory, so nothing of it outlives the process. */
export class Spool {
	size = 0
	readonly hash = createHash('sha256')
	readonly #key = randomBytes(32)
	readonly #cipher = this.#keystream()

	private constructor(private readonly file: FileHandle) {}

	static async open(): Promise<Spool> {
		const path = join(tmpdir(), `pet-journal-${randomUUID()}`)
		const file = await open(path, 'wx+', 0o600).catch(failed)
		await unlink(path)
		return new Spool(file)
	}

	async append(chunk: Buffer): Promise<void> {
		this.size += chunk.length
		this.hash.update(chunk)
		await this.file.appendFile(this.#cipher.update(chunk)).catch(failed)
	}

	async read(): Promise<Buffer> {
		const bytes = Buffer.allocUnsafe(this.size)
		const decipher = this.#keystream()
		const options = { start: 0, autoClose: false, highWaterMark: CHUNK_BYTES }
		let filled = 0
		for await (const chunk of this.file.createReadStream(options))
			filled += decipher.update(chunk).copy(bytes, filled)
		return bytes.subarray(0, filled)
	}

	close(): Promise<void> {
		return this.file.close()
	}

	#keystream(): ReturnType<typeof createCipheriv> {
		return createCipheriv('aes-256-ctr', this.#key, Buffer.alloc(16))
	}
}
