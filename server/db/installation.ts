// Checks at the start that the database, the key and the refresh cursors belong together.
import { sql } from 'drizzle-orm'
import type { Vault } from '../crypto/vault'
import { StartupError } from '../startup-error'
import type { Driver } from './driver'
import { build } from './statement'
import { installation } from './tables'
import { transact } from './transaction'

const HOME = sql<string>`(select system_identifier || '/' || 'installation'::regclass::oid from pg_control_system())`

/** Gives the epoch. */
export function checkInstallation(driver: Driver, vault: Vault): Promise<string> {
	const keyCheck = vault.hash('key-check', '')
	return transact(driver, async (tx) => {
		tx.lock('installation')
		await tx.query(
			build.insert(installation).values({ keyCheck, home: HOME }).onConflictDoNothing(),
		)
		const [found] = await tx.query(
			build
				.select({
					keyCheck: installation.keyCheck,
					moved: sql<boolean>`${installation.home} <> ${HOME}`,
				})
				.from(installation),
		)
		if (!found!.keyCheck.equals(keyCheck)) {
			throw new StartupError(
				'DATA_KEY is not the key that this database was encrypted with. Start with the original key; nothing was changed.',
			)
		}
		if (found!.moved) {
			await tx.query(sql`select start_new_epoch()`)
			await tx.query(build.update(installation).set({ home: HOME }))
		}
		const [current] = await tx.query(build.select({ epoch: installation.epoch }).from(installation))
		return current!.epoch
	})
}
