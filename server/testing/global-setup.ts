// Once per vitest run: starts PostgreSQL, and makes the image that in-memory databases start from.
import { existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { PGlite } from '@electric-sql/pglite'
import type { TestProject } from 'vitest/node'
import { runSql, startPostgres } from './postgres-server'

declare module 'vitest' {
	interface ProvidedContext {
		postgresUrl: string
		embeddedImage: string
	}
}

async function makeEmbeddedImage() {
	const version = createRequire(import.meta.url)('../package.json').dependencies[
		'@electric-sql/pglite'
	]
	const folder = join(import.meta.dirname, '../../.cache')
	const path = join(folder, `pglite-${version}.tar`)
	if (!existsSync(path)) {
		const pglite = await PGlite.create()
		const image = await pglite.dumpDataDir('none')
		await pglite.close()
		mkdirSync(folder, { recursive: true })
		writeFileSync(`${path}.${process.pid}`, Buffer.from(await image.arrayBuffer()))
		renameSync(`${path}.${process.pid}`, path)
	}
	return path
}

export default async function setUp(project: TestProject) {
	if (process.env.TEST_DB !== 'postgres')
		project.provide('embeddedImage', await makeEmbeddedImage())
	if (process.env.TEST_DB === 'embedded') return
	const postgres = await startPostgres()
	// The server runs as an ordinary owner, as it would for an operator, and not as a superuser.
	await runSql(
		postgres.url,
		'create role pet_journal_user nologin; create role journal login createrole in role pet_journal_user',
	)
	project.provide('postgresUrl', postgres.url)
	return postgres.stop
}
