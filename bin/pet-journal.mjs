#!/usr/bin/env node
// An installed package holds the bundled server. A checkout runs the source.
import { existsSync } from 'node:fs'

const source = new URL('../server/main.ts', import.meta.url)
if (existsSync(source)) {
	await import('tsx')
	await import(source.href)
} else {
	await import(new URL('../dist/server.mjs', import.meta.url).href)
}
