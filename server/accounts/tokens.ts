// A bearer token is `userId.random.signature`. The signature turns a forgery away before its body
// is read, and lets a route use the id while the database is still checking the session.
import { randomBytes, timingSafeEqual } from 'node:crypto'
import type { Vault } from '../crypto/vault'

export type Bearer = { userId: string; tokenHash: Buffer }

export const randomSecret = (): string => randomBytes(32).toString('base64url')

/** One keyed hash serves twice: half is the signature, and the other half is what is stored. */
function digest(vault: Vault, claim: string): { signature: string; tokenHash: Buffer } {
	const hash = vault.hash('token', claim)
	return { signature: hash.toString('hex', 0, 16), tokenHash: hash.subarray(16) }
}

export function mintToken(vault: Vault, userId: string): { token: string; tokenHash: Buffer } {
	const claim = `${userId}.${randomSecret()}`
	const { signature, tokenHash } = digest(vault, claim)
	return { token: `${claim}.${signature}`, tokenHash }
}

export function readBearer(vault: Vault, authorization = ''): Bearer | undefined {
	const match = /^bearer +(([\w-]{36})\.[\w-]{43})\.(\w{32})$/i.exec(authorization)
	if (!match) return undefined
	const { signature, tokenHash } = digest(vault, match[1]!)
	const genuine = timingSafeEqual(Buffer.from(signature), Buffer.from(match[3]!))
	return genuine ? { userId: match[2]!, tokenHash } : undefined
}

/** `sessionId.signature`. Nothing is stored for it. */
export const signOutKeyOf = (vault: Vault, sessionId: string): string =>
	`${sessionId}.${vault.hash('sign-out', sessionId).toString('hex', 0, 16)}`

/** The id of the session that a genuine key ends. */
export function readSignOutKey(vault: Vault, key: string): string | undefined {
	const sessionId = /^([\w-]{36})\.\w{32}$/.exec(key)?.[1]
	const genuine =
		sessionId && timingSafeEqual(Buffer.from(signOutKeyOf(vault, sessionId)), Buffer.from(key))
	return genuine ? sessionId : undefined
}
