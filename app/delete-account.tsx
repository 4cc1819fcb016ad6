// The public page that a store listing links to. It works without the app installed.
import { CONFIRMATION } from '@pet-journal/core/privacy/schema'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { WhatDeletionDoes } from '@/components/privacy/WhatDeletionDoes'
import { Button, Screen, Text } from '@/components/ui'
import { useSession } from '@/contexts/AccountContext'

const next = '/account/delete'

export default function AboutDeletion(): ReactNode {
	const signedIn = useSession().state.status === 'signedIn'
	return (
		<Screen
			title="Delete your account"
			subtitle="How to leave Pet Journal"
			footer={
				<Button
					label={signedIn ? 'Continue' : 'Sign in to continue'}
					onPress={() => router.push(signedIn ? next : { pathname: '/sign-in', params: { next } })}
				/>
			}
		>
			<Text>
				Sign in here with your account’s email address, then type {CONFIRMATION} to confirm. In the
				app, it is under Profile. You can export your data first.
			</Text>
			<WhatDeletionDoes />
		</Screen>
	)
}
