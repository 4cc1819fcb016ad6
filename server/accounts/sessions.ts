// A session is a signed-in device. Its key gets new tokens, and is not replaced when it does:
// a phone that never received the reply would be left holding a dead key.
import { randomUUID } from 'node:crypto'
import type { SignedIn } from '@pet-journal/core/accounts/schema'
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm'
import type { Vault } from '../crypto/vault'
import { build, param, params, privilegedStatement, statement } from '../db/statement'
import type { Tx } from '../db/transaction'
import { signedOut } from '../http/errors'
import { sessions, tokens } from './tables'
import { mintToken, randomSecret, signOutKeyOf } from './tokens'
import { loadUser } from './users'

const SESSION_END = sql`now() + interval '1 year'`
const TOKEN_END = sql`now() + interval '7 days'`
/** Browser tabs share a device key, and each has a token of its own. */
const TOKENS_PER_SESSION = 20

const insertSession = statement(
	'sessions.insert',
	build
		.insert(sessions)
		.values({ ...params('id', 'userId', 'deviceKeyHash'), expiresAt: SESSION_END }),
)

const extendSession = statement(
	'sessions.extend',
	build
		.update(sessions)
		.set({ expiresAt: SESSION_END })
		.where(
			and(eq(sessions.deviceKeyHash, param('deviceKeyHash')), gt(sessions.expiresAt, sql`now()`)),
		)
		.returning({ id: sessions.id, userId: sessions.userId }),
)

const insertToken = statement(
	'tokens.insert',
	build.insert(tokens).values({ ...params('hash', 'sessionId'), expiresAt: TOKEN_END }),
)

const dropOldTokens = statement(
	'tokens.drop-old',
	build.delete(tokens).where(
		inArray(
			tokens.hash,
			build
				.select({ hash: tokens.hash })
				.from(tokens)
				.where(eq(tokens.sessionId, param('sessionId')))
				.orderBy(desc(tokens.expiresAt))
				.offset(TOKENS_PER_SESSION - 1),
		),
	),
)

export const endSession = privilegedStatement(
	'sessions.end',
	build.delete(sessions).where(
		inArray(
			sessions.id,
			build
				.select({ id: tokens.sessionId })
				.from(tokens)
				.where(eq(tokens.hash, param('tokenHash'))),
		),
	),
)

export const deleteSession = statement(
	'sessions.delete',
	build.delete(sessions).where(eq(sessions.id, param('id'))),
)

async function issueToken(
	tx: Tx,
	vault: Vault,
	{ id, userId }: { id: string; userId: string },
	deviceKey: string,
): Promise<SignedIn> {
	const { token, tokenHash } = mintToken(vault, userId)
	tx.defer(insertToken, { hash: tokenHash, sessionId: id })
	const user = await loadUser({ tx, vault, userId })
	return { token, deviceKey, signOutKey: signOutKeyOf(vault, id), user }
}

export function startSession(tx: Tx, vault: Vault, userId: string): Promise<SignedIn> {
	const session = { id: randomUUID(), userId }
	const deviceKey = randomSecret()
	tx.defer(insertSession, { ...session, deviceKeyHash: vault.hash('device-key', deviceKey) })
	return issueToken(tx, vault, session, deviceKey)
}

export async function renewSession(tx: Tx, vault: Vault, deviceKey: string): Promise<SignedIn> {
	const [session] = await tx.run(extendSession, {
		deviceKeyHash: vault.hash('device-key', deviceKey),
	})
	if (!session) throw signedOut()
	tx.defer(dropOldTokens, { sessionId: session.id })
	return issueToken(tx, vault, session, deviceKey)
}
