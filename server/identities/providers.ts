// Where Apple and Google publish their keys, and which apps' tokens this server takes.
import type { KeyObject } from 'node:crypto'
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose'
import type { Settings } from '../settings'

export const APPLE = 'https://appleid.apple.com'
const GOOGLE_KEYS = 'https://www.googleapis.com/oauth2/v3/certs'

type Verifier = { clientIds: string[]; keys: JWTVerifyGetKey }

export type AppleProvider = Verifier & {
	/** Where codes are exchanged and grants revoked. */
	origin: string
	teamId: string
	keyId: string
	privateKey: KeyObject
}

export type Providers = { apple?: AppleProvider; google?: Verifier }

/** Nothing is fetched until someone signs in. Tests give the addresses of a local server. */
export function providersFrom(
	settings: Settings,
	{ apple, googleKeys } = { apple: APPLE, googleKeys: GOOGLE_KEYS },
): Providers {
	const verifier = (clientIds: string[], url: string): Verifier | undefined =>
		clientIds.length > 0 ? { clientIds, keys: createRemoteJWKSet(new URL(url)) } : undefined
	const ofApple = verifier(settings.APPLE_CLIENT_IDS, `${apple}/auth/keys`)
	return {
		// The settings are refused unless these three come with the client ids.
		apple: ofApple && {
			...ofApple,
			origin: apple,
			teamId: settings.APPLE_TEAM_ID!,
			keyId: settings.APPLE_KEY_ID!,
			privateKey: settings.APPLE_PRIVATE_KEY!,
		},
		google: verifier(settings.GOOGLE_CLIENT_IDS, googleKeys),
	}
}
