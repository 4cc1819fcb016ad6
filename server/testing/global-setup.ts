// Once per vitest run: starts PostgreSQL, and prepares what servers start from.
import type { TestProject } from 'vitest/node'
import { runSql, startPostgres } from './postgres-server'
import { bundleForThisRun, makeEmbeddedImage } from './quick-start'

declare module 'vitest' {
	interface ProvidedContext {
		postgresUrl: string
		serverBundle: string
	}
}

export default async function setUp(project: TestProject) {
	project.provide('serverBundle', await bundleForThisRun())
	await makeEmbeddedImage()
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
