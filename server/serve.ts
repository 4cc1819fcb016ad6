// Starts listening, prints the address, and shuts down cleanly on a signal.
import type { AddressInfo } from 'node:net'
import { createApp, type AppOptions } from './app'
import { DatabaseAway } from './db/driver'
import { StartupError } from './startup-error'

const SHUTDOWN_GRACE_MS = 10_000

function explain(error: unknown): string | undefined {
	if (error instanceof StartupError) return error.message
	if (error instanceof DatabaseAway)
		return `The database in DATABASE_URL cannot be reached: ${error.message}`
	const { syscall, message } = error as NodeJS.ErrnoException
	if (syscall === 'listen' || syscall === 'getaddrinfo') return `${message}. Check PORT and HOST.`
	// Such as a DATA_DIR that cannot be written.
	return syscall && message
}

export async function serve(
	prepare: () => Promise<AppOptions & { host: string; port: number }>,
): Promise<void> {
	try {
		const { host, port, ...options } = await prepare()
		const { http } = await createApp(options)
		await http.listen({ host, port })

		let stopping = false
		const stop = (): void => {
			if (stopping) return
			stopping = true
			setTimeout(() => http.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref()
			void http.close().then(() => process.exit(0))
		}
		process.on('SIGINT', stop).on('SIGTERM', stop)

		const bound = http.server.address() as AddressInfo
		const address = `http://${host.includes(':') ? `[${host}]` : host}:${bound.port}`
		process.stdout.write(
			`Pet Journal ${options.standIn ? 'stand-in ' : ''}is running at ${address}\n`,
		)
	} catch (error) {
		const reason = explain(error)
		if (!reason) throw error
		process.stderr.write(`Pet Journal cannot start. ${reason}\n`)
		process.exit(1)
	}
}
