// For replies that hold memory for as long as their reader takes.
import type { FastifyReply } from 'fastify'

const STALLED_AFTER_MS = 120_000

export function dropIfStalled({ raw }: FastifyReply): void {
	raw.setTimeout(STALLED_AFTER_MS, () => raw.destroy())
}

/** Resolves once all of the reply has left, or its reader has. */
export function untilGone({ raw, request }: FastifyReply): Promise<void> {
	const { socket } = request.raw
	return new Promise((resolve) => {
		function done(): void {
			socket.off('close', done)
			resolve()
		}
		// A reply that waits behind another on its connection never closes by itself.
		socket.on('close', done)
		raw.on('close', done)
	})
}
