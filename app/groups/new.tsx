import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useEnsureName } from '@/components/account/NamePrompt'
import { GroupForm } from '@/components/groups/GroupForm'
import { NAME_REASON, WhatMembersSee } from '@/components/groups/WhatMembersSee'
import { Screen } from '@/components/ui'
import { useAccount } from '@/contexts/AccountContext'
import { newId } from '@/hooks/useWrite'
import { createGroup } from '@/lib/groups/requests'

export default function NewGroup(): ReactNode {
	const account = useAccount()
	const ensureName = useEnsureName()
	// One id for every try, so that a lost reply makes no second group.
	const [id] = useState(newId)
	return (
		<Screen title="New group" subtitle="You get a code to hand round" back="/groups">
			<GroupForm
				saveLabel="Create group"
				onSave={async ({ name = '', goalM }) => {
					if (!(await ensureName(NAME_REASON))) return
					await createGroup(account, { id, name, goalM })
					router.replace(`/groups/${id}`)
				}}
			/>
			<WhatMembersSee />
		</Screen>
	)
}
