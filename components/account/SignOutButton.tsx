import type { ReactNode } from 'react'
import { attempt, Button, confirm } from '@/components/ui'
import { useSession } from '@/contexts/AccountContext'
import { useQueue } from '@/hooks/useSync'
import { countOf } from '@/lib/format'

export function SignOutButton(): ReactNode {
	const { session } = useSession()
	const { waiting, refused } = useQueue()
	const unsent = waiting.length + refused.length

	async function signOut(): Promise<void> {
		const sure = await confirm(
			unsent > 0
				? {
						title: `Lose ${countOf(unsent, 'unsent change')}?`,
						message:
							'Signing out erases this device’s copy of your journal, including what has not reached the server.',
						confirmLabel: 'Sign out anyway',
						cancelLabel: 'Stay signed in',
						danger: true,
					}
				: {
						title: 'Sign out?',
						message:
							'Your journal stays in your account. This device’s copy is erased, and its alerts stop.',
						confirmLabel: 'Sign out',
					},
		)
		if (sure) await attempt(() => session.signOut())
	}

	return <Button kind="outline" label="Sign out" onPress={signOut} />
}
