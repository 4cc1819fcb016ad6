// Brings a database up to date. Servers that start together take turns.
import { createHash } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import { StartupError } from '../startup-error'
import type { Driver } from './driver'
import { compile } from './statement'
import { callOf } from './transaction'

export const MIGRATIONS_DIR = join(import.meta.dirname, 'migrations')

type Migration = { name: string; checksum: string; text: string }

export const readMigrations = (folder = MIGRATIONS_DIR): Migration[] =>
	readdirSync(folder)
		.filter((name) => name.endsWith('.sql'))
		.sort()
		.map((name) => {
			const text = readFileSync(join(folder, name), 'utf8').replaceAll('\r\n', '\n')
			return { name, text, checksum: createHash('sha256').update(text).digest('hex') }
		})

export async function migrate(driver: Driver, migrations = readMigrations()): Promise<void> {
	const connection = await driver.connect()
	try {
		await connection.script(`
			begin;
			set local statement_timeout = 0;
			select pg_advisory_xact_lock(hashtextextended('migrations', 0));
			create table if not exists migrations (name text primary key, checksum text not null)`)
		const [rows] = await connection.send([
			callOf(compile(sql`select * from migrations order by name`)),
		])
		const applied = rows as Omit<Migration, 'text'>[]
		const unknown = applied.find(({ checksum }, index) => checksum !== migrations[index]?.checksum)
		if (unknown) {
			throw new StartupError(
				`This database was made by another version of Pet Journal: its migration ${unknown.name} is not the one here. Run that version, or start with an empty database.`,
			)
		}
		for (const { name, checksum, text } of migrations.slice(applied.length)) {
			await connection.script(text)
			await connection.send([
				callOf(compile(sql`insert into migrations values (${name}, ${checksum})`)),
			])
		}
		await connection.script('commit')
	} catch (error) {
		await connection.script('rollback').catch(() => {})
		throw error
	} finally {
		connection.release()
	}
}
