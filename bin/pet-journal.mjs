#!/bin/sh
':' //; MALLOC_MMAP_THRESHOLD_="${MALLOC_MMAP_THRESHOLD_:-131072}" exec node "$0" "$@"
// The shell runs only the line above, which Node takes for a comment. Left to raise that threshold
// itself, glibc keeps hundreds of megabytes after a few large images, and Node cannot set it later.

// An installed package holds the bundled server. A checkout runs the source.
import { existsSync } from 'node:fs'

const source = new URL('../server/main.ts', import.meta.url)
if (existsSync(source)) {
	await import('tsx')
	await import(source.href)
} else {
	await import(new URL('../dist/server.mjs', import.meta.url).href)
}
