// A queue for each sender, so that one's burst costs little memory and holds up nobody else.
import pLimit, { type Limit } from 'p-limit'

type InTurn = <Result>(sender: string, work: () => Promise<Result>) => Promise<Result>

export function turnsForEach(atOnce: number): InTurn {
	const queues = new Map<string, { inTurn: Limit; length: number }>()
	return async (sender, work) => {
		const queue = queues.get(sender) ?? { inTurn: pLimit(atOnce), length: 0 }
		queues.set(sender, queue)
		queue.length++
		try {
			return await queue.inTurn(work)
		} finally {
			if (--queue.length === 0) queues.delete(sender)
		}
	}
}
