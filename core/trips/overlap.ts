// Whether two trips by one walker cover the same time.
import { type Moment, toMillis } from './schema'

type Span = { startedAt: Moment; endedAt: Moment }

/** A trip that starts at the instant another ends does not overlap it. */
export const tripsOverlap = (a: Span, b: Span): boolean =>
	toMillis(a.startedAt) < toMillis(b.endedAt) && toMillis(b.startedAt) < toMillis(a.endedAt)
