import type { ReactNode } from 'react'
import { Row, RowGroup } from '@/components/ui'

/** Why a group asks for a name. */
export const NAME_REASON = 'The group sees this name on its board.'

export function WhatMembersSee(): ReactNode {
	return (
		<RowGroup>
			<Row
				emoji="👀"
				title="What members will see"
				detail="Your name, your distance each day and your number of trips, from this week on. Also how many trips look like a drive or overlap."
			/>
			<Row
				emoji="🔒"
				title="What they never see"
				detail="Your routes, your pets, your email address or your earlier weeks."
			/>
		</RowGroup>
	)
}
