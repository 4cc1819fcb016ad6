import type { ReactNode } from 'react'
import { NotHere } from '@/components/shell/NotHere'

/** In place of a screen whose record is still on its way, or went with the other person's account. */
export function Missing({ what }: { what: 'Conversation' | 'Photo' | 'Reservation' }): ReactNode {
	return (
		<NotHere
			what={what}
			why="The other person may have deleted their account."
			list={['/messages', 'messages']}
		/>
	)
}
