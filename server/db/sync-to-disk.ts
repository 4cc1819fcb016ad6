import { closeSync, fsyncSync, openSync } from 'node:fs'

/** Makes a file's bytes, or a folder's list of names, outlast a power cut. */
export function syncToDisk(path: string): void {
	// Windows syncs neither a folder nor a file that is open for reading.
	if (process.platform === 'win32') return
	const descriptor = openSync(path, 'r')
	try {
		fsyncSync(descriptor)
	} finally {
		closeSync(descriptor)
	}
}
