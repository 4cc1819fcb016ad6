import type { ReactNode } from 'react'
import { BoardScreen } from '@/components/groups/BoardScreen'
import { WithGroup } from '@/components/groups/WithGroup'

export default function GroupBoard(): ReactNode {
	return <WithGroup>{(group) => <BoardScreen key={group.id} group={group} />}</WithGroup>
}
