// The native halves of expo-crypto. As on a phone, a string given as binary input is base64, and
// sealed data is nonce, ciphertext and tag in a row.
import { createHash, randomBytes, randomFillSync, randomUUID } from 'node:crypto'
import { gcm } from '@noble/ciphers/aes.js'
import type { BinaryInput } from 'expo-crypto'

type Encoding = 'bytes' | 'base64' | 'hex'

const NONCE_BYTES = 12
const TAG_BYTES = 16

const decode = (input: BinaryInput, encoding: 'base64' | 'hex' = 'base64') =>
	new Uint8Array(typeof input === 'string' ? Buffer.from(input, encoding) : input)
const encode = (bytes: Uint8Array, encoding: Encoding = 'bytes') =>
	encoding === 'bytes' ? bytes.slice() : Buffer.from(bytes).toString(encoding)
const hash = (algorithm: string, data: string | Uint8Array) =>
	createHash(algorithm.replace('-', '')).update(data).digest()

export const crypto = {
	randomUUID,
	getRandomValues: (array: Uint8Array) => randomFillSync(array),
	digest: (algorithm: string, output: Uint8Array, data: Uint8Array) =>
		output.set(hash(algorithm, data)),
	digestStringAsync: async (algorithm: string, text: string, options: { encoding: Encoding }) =>
		encode(hash(algorithm, text), options.encoding),
}

class EncryptionKey {
	constructor(readonly secret: Uint8Array) {
		if (![128, 192, 256].includes(this.size)) throw new Error(`Invalid key size: ${this.size}`)
	}
	static async generate(size = 256) {
		return new EncryptionKey(decode(randomBytes(size / 8)))
	}
	static async import(input: BinaryInput, encoding?: 'base64' | 'hex') {
		return new EncryptionKey(decode(input, encoding))
	}
	get size() {
		return this.secret.length * 8
	}
	async bytes() {
		return encode(this.secret)
	}
	async encoded(encoding: Encoding) {
		return encode(this.secret, encoding)
	}
}

class SealedData {
	readonly tagSize = TAG_BYTES
	constructor(
		readonly whole: Uint8Array,
		readonly ivSize: number,
	) {}
	static fromCombined(combined: BinaryInput, config?: { ivLength: number }) {
		return new SealedData(decode(combined), config?.ivLength ?? NONCE_BYTES)
	}
	static fromParts(iv: BinaryInput, ciphertext: BinaryInput, tag?: BinaryInput | number) {
		const parts = tag && typeof tag !== 'number' ? [iv, ciphertext, tag] : [iv, ciphertext]
		const whole = Buffer.concat(parts.map((part) => decode(part)))
		return new SealedData(decode(whole), decode(iv).length)
	}
	get combinedSize() {
		return this.whole.length
	}
	async combined(encoding?: Encoding) {
		return encode(this.whole, encoding)
	}
	async iv(encoding?: Encoding) {
		return encode(this.whole.subarray(0, this.ivSize), encoding)
	}
	async tag(encoding?: Encoding) {
		return encode(this.whole.subarray(-TAG_BYTES), encoding)
	}
	async ciphertext({ includeTag, encoding }: { includeTag?: boolean; encoding?: Encoding } = {}) {
		return encode(this.whole.subarray(this.ivSize, includeTag ? undefined : -TAG_BYTES), encoding)
	}
}

const cipher = (key: EncryptionKey, nonce: Uint8Array, additionalData?: BinaryInput) =>
	gcm(key.secret, nonce, additionalData ? decode(additionalData) : undefined)

export const aes = {
	EncryptionKey,
	SealedData,
	async encryptAsync(
		plaintext: BinaryInput,
		key: EncryptionKey,
		options: { nonce?: number | BinaryInput; additionalData?: BinaryInput } = {},
	) {
		const { nonce = NONCE_BYTES, additionalData } = options
		const iv = decode(typeof nonce === 'number' ? randomBytes(nonce) : nonce)
		return SealedData.fromParts(iv, cipher(key, iv, additionalData).encrypt(decode(plaintext)))
	},
	async decryptAsync(
		{ whole, ivSize }: SealedData,
		key: EncryptionKey,
		{ output, additionalData }: { output?: Encoding; additionalData?: BinaryInput } = {},
	) {
		const iv = whole.subarray(0, ivSize)
		return encode(cipher(key, iv, additionalData).decrypt(whole.subarray(ivSize)), output)
	},
}
