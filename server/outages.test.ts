import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { SMTPServer } from 'smtp-server'
import { expect, onTestFinished, test } from 'vitest'
import { openPostgres } from './db/postgres'
import { smtpMailer } from './mail/mailer'
import { createPostgresDatabase, DATABASES, ok, outcome, TestApi } from './testing/harness'
import { freePort } from './testing/postgres-server'

async function start(options) {
	const api = await new TestApi(DATABASES.at(-1)).start({ log: { write() {} }, ...options })
	onTestFinished(api.stop)
	return api
}

test('codes go out by SMTP, and a dead mail server is a 503 that passes', async () => {
	const port = await freePort()
	const api = await start({
		standIn: false,
		mailer: smtpMailer(`smtp://127.0.0.1:${port}`, 'no-reply@example.com'),
	})
	const request = (email) => api.signedOut.post('/auth/email/request', { email })
	// More often than one address may be mailed: what was never sent does not count.
	for (let time = 0; time < 11; time++)
		expect(await outcome(request('ann@example.com'))).toBe('503 unavailable')

	const received = []
	const smtp = new SMTPServer({
		disabledCommands: ['AUTH', 'STARTTLS'],
		disableReverseLookup: true,
		onRcptTo: ({ address }, _session, done) =>
			done(address.startsWith('nobody') ? new Error('No such user') : null),
		async onData(stream, { envelope }, done) {
			received.push({
				to: envelope.rcptTo.map(({ address }) => address),
				text: (await stream.toArray()).join(''),
			})
			done()
		},
	})
	await once(smtp.listen(port, '127.0.0.1'), 'listening')
	onTestFinished(() => new Promise((resolve) => smtp.close(resolve)))

	expect(await outcome(request('nobody@example.com'))).toBe('400 invalid')
	await ok(request('ann@example.com'))
	expect(received.map(({ to }) => to)).toEqual([['ann@example.com']])
	const [, code] = /Enter (\d{6})/.exec(received[0].text)
	await ok(api.signedOut.post('/auth/email/verify', { email: 'ann@example.com', code }))
})

test.runIf(DATABASES.includes('postgres'))(
	'a lost PostgreSQL connection is a 503 that passes',
	async () => {
		const url = new URL(await createPostgresDatabase())
		const realPort = Number(url.port)
		let isDown = false
		const relay = createServer((client) => {
			const server = connect(realPort, '127.0.0.1')
			const cut = () => [client, server].forEach((socket) => socket.destroy())
			for (const socket of [client, server]) socket.on('error', cut).on('close', cut)
			client.on('data', (bytes) => (isDown ? cut() : server.write(bytes)))
			server.pipe(client)
		}).listen(0, '127.0.0.1')
		await once(relay, 'listening')
		onTestFinished(() => void relay.close())
		url.port = String(relay.address().port)
		const api = await start({ driver: openPostgres(url.href) })
		const ann = await api.signIn()
		const save = () =>
			ann.post('/pets', { name: 'Luna', species: 'dog' }, { 'idempotency-key': 'one' })

		isDown = true
		// More requests than the pool has connections, so one that leaked would show.
		for (let time = 0; time < 6; time++) {
			for (const reply of [save(), ann.get('/pets'), api.signedOut.get('/health')]) {
				expect(await outcome(reply)).toBe('503 unavailable')
			}
		}
		isDown = false
		const pet = await ok(save())
		expect((await ok(ann.get('/pets'))).items).toEqual([pet])
	},
)
