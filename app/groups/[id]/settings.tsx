import type { ReactNode } from 'react'
import { SettingsScreen } from '@/components/groups/SettingsScreen'
import { WithGroup } from '@/components/groups/WithGroup'

export default function GroupSettings(): ReactNode {
	return <WithGroup>{(group) => <SettingsScreen key={group.id} group={group} />}</WithGroup>
}
