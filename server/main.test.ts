import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test, vi } from 'vitest'
import { readSettings } from './settings'

function launch(entry, settings) {
	const child = spawn(process.execPath, ['--import', 'tsx', join(import.meta.dirname, entry)], {
		env: { PORT: '0', ...settings },
	})
	onTestFinished(() => void child.kill('SIGKILL'))
	let output = ''
	for (const stream of [child.stdout, child.stderr]) stream.on('data', (bytes) => (output += bytes))
	const printed = (pattern) =>
		vi.waitFor(() => pattern.exec(output)?.[1] ?? Promise.reject(new Error(output)), {
			timeout: 90_000,
		})
	const closed = once(child, 'close')
	return {
		printed,
		ended: async (signal?) => (signal && child.kill(signal), { status: (await closed)[0], output }),
		async call(path, body?, token?) {
			const reply = await fetch((await printed(/running at (\S+)/)) + path, {
				method: body ? 'POST' : 'GET',
				body: JSON.stringify(body),
				headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
			})
			return reply.status === 204 ? undefined : reply.json()
		},
	}
}

const email = 'ann@example.com'

test(
	'the server keeps what it acknowledged through a kill, and guards its folder',
	{ timeout: 240_000 },
	async () => {
		const DATA_DIR = mkdtempSync(join(tmpdir(), 'pet-journal-main-'))
		onTestFinished(() => rmSync(DATA_DIR, { recursive: true }))
		const first = launch('main.ts', { DATA_DIR })
		await first.call('/auth/email/request', { email })
		expect((await first.call('/auth/email/verify', { email, code: '000000' })).error.code).toBe(
			'wrong_code',
		)
		const code = await first.printed(/Sign-in code for ann@example.com: (\d{6})/)
		const { token } = await first.call('/auth/email/verify', { email, code })
		expect(await launch('main.ts', { DATA_DIR }).ended()).toEqual({
			status: 1,
			output: expect.stringContaining('Another Pet Journal server'),
		})
		const pet = await first.call('/pets', { name: 'Luna', species: 'dog' }, token)
		const { cursor } = await first.call('/changes', undefined, token)
		await first.ended('SIGKILL')

		const second = launch('main.ts', { DATA_DIR })
		expect((await second.call('/pets', undefined, token)).items).toEqual([pet])
		expect((await second.call(`/changes?since=${cursor}`, undefined, token)).reset).toBe(false)
		expect((await second.ended('SIGTERM')).status).toBe(0)

		expect(await launch('main.ts', { DATA_DIR, DATA_KEY: 'k'.repeat(32) }).ended()).toEqual({
			status: 1,
			output: expect.stringMatching(/^Pet Journal cannot start\. .*DATA_KEY.*\n$/),
		})
	},
)

test('the stand-in stays on loopback and takes 000000', { timeout: 120_000 }, async () => {
	const standIn = launch('stand-in.ts', { HOST: 'localhost' })
	expect(await standIn.printed(/running at http:..([^:]+):/)).toBe('127.0.0.1')
	expect((await standIn.call('/auth/email/verify', { email, code: '000000' })).user.email).toBe(
		email,
	)
})

test('settings have safe defaults, and unsafe ones are refused by name', () => {
	expect(readSettings({ PORT: '' })).toMatchObject({ PORT: 4000, HOST: '127.0.0.1' })
	expect(() => readSettings({ PORT: 'eighty' })).toThrow('PORT must be a number')
	expect(() => readSettings({ DATA_KEY: 'secret' })).toThrow('DATA_KEY must be at least 32')
	expect(() => readSettings({ PUBLIC_URL: 'http://example.com' })).toThrow(
		'PUBLIC_URL must be an https',
	)
	expect(() => readSettings({ PUBLIC_URL: 'https://example.com' })).toThrow(
		'DATABASE_URL, SMTP_URL, DATA_KEY',
	)
})
