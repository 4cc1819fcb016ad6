// Plus as a gift from whoever runs the server.
import { randomUUID } from 'node:crypto'
import { Refusal } from '@pet-journal/core/errors'
import { email } from '@pet-journal/core/fields'
import type { Entitlement } from '@pet-journal/core/plans/schema'
import { and, eq } from 'drizzle-orm'
import { findUser } from '../accounts/users'
import { build } from '../db/statement'
import { transact } from '../db/transaction'
import type { Services } from '../services'
import { entitlements } from './tables'

/** It replaces an earlier grant, so a time in the past takes one back. Purchases are left alone. */
export async function grantPlus(
	{ driver, vault }: Pick<Services, 'driver' | 'vault'>,
	address: string,
	until: Date,
): Promise<Entitlement> {
	const { data: subject, error } = email.safeParse(address)
	if (error) throw new Refusal('invalid', error.issues[0]!.message, 'email')
	return transact(driver, async (tx) => {
		const userId = await findUser(tx, vault, { provider: 'email', subject })
		if (!userId) throw new Refusal('not_found', `Nobody has signed in as ${subject} yet.`)
		const grant: Entitlement = {
			id: randomUUID(),
			userId,
			product: 'plus.grant',
			source: 'operator',
			expiresAt: until.toISOString(),
		}
		const earlier = and(eq(entitlements.userId, userId), eq(entitlements.source, 'operator'))
		await tx.query(build.delete(entitlements).where(earlier))
		await tx.query(build.insert(entitlements).values(grant))
		return grant
	})
}
