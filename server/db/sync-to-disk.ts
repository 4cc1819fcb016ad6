// Makes a file's bytes, or a folder's list of names, outlast a power cut.
import { closeSync, fsyncSync, openSync } from 'node:fs'

export function syncToDisk(path: string): void {
	const descriptor = openSync(path, 'r')
	try {
		fsyncSync(descriptor)
	} finally {
		closeSync(descriptor)
	}
}
