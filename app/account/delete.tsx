import { CONFIRMATION, deletionSchema } from '@pet-journal/core/privacy/schema'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { WhatDeletionDoes } from '@/components/privacy/WhatDeletionDoes'
import { Button, FormError, Screen, TextField, useSchemaForm } from '@/components/ui'
import { useSession } from '@/contexts/AccountContext'
import { useMe } from '@/hooks/useRecords'

export default function DeleteAccount(): ReactNode {
	const { session } = useSession()
	const me = useMe()
	const { control, formState, submit } = useSchemaForm(deletionSchema, { confirm: '' })
	return (
		<Screen
			title="Delete account"
			subtitle={me?.email || me?.name}
			back="/profile"
			footer={
				<>
					<FormError control={control} />
					<Button
						kind="danger"
						label="Delete my account"
						busy={formState.isSubmitting}
						onPress={() => submit(() => session.deleteAccount())}
					/>
				</>
			}
		>
			<WhatDeletionDoes />
			<TextField
				control={control}
				name="confirm"
				label={`Type ${CONFIRMATION}`}
				hint="This cannot be undone, and it needs a connection."
				keypad="code"
			/>
			<Button
				kind="quiet"
				label="Export my data first"
				onPress={() => router.push('/account/export')}
			/>
		</Screen>
	)
}
