// What screens see: the cached server state with the queued writes applied over it.
import { Refusal } from '@pet-journal/core/errors'
import { writeNamed } from '../writes'
import type { Kind } from './kinds'
import type { QueuedWrite } from './queue'
import { type Reader, Tables } from './tables'

type Applicable = Pick<QueuedWrite, 'name' | 'args' | 'context'>

export class View {
	readonly tables = new Tables()
	/** The records that may differ from the cache, so that a rebuild visits only those. */
	private stale = new Map<Kind, Set<string>>()

	readonly markStale = (kind: Kind, id: string): void => {
		this.stale.set(kind, (this.stale.get(kind) ?? new Set<string>()).add(id))
	}

	apply({ name, args, context }: Applicable): Pick<QueuedWrite, 'creates' | 'touches'> {
		const creates = new Set<string>()
		const touches = new Set<string>()
		const removes: string[] = []
		this.tables.onChange = (kind, id, before, after) => {
			this.markStale(kind, id)
			if (!before) creates.add(id)
			if (after) touches.add(id)
			else removes.push(id)
		}
		try {
			writeNamed(name).apply(this.tables, args, context)
		} finally {
			this.tables.onChange = undefined
		}
		// Children go before their parent, and a pet's thousands of them would swell the queue.
		return { creates: [...creates], touches: [...touches, ...removes.slice(-1)] }
	}

	rebuild(cached: Reader, queued: readonly QueuedWrite[]): void {
		for (const [kind, ids] of this.stale) {
			for (const id of ids) this.tables.set(kind, id, cached.get(kind, id))
		}
		this.stale = new Map()
		for (const write of queued) {
			try {
				if (!write.refusal) this.apply(write)
			} catch (error) {
				// It no longer fits what the server has, and the server's answer will say so.
				if (!(error instanceof Refusal)) throw error
			}
		}
	}
}
