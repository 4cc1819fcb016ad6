import { mayChange } from '@pet-journal/core/health/records'
import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { ReminderForm } from '@/components/reminders/ReminderForm'
import { WithReminder } from '@/components/reminders/WithReminder'
import { useAccount } from '@/contexts/AccountContext'
import { useRecord } from '@/hooks/useRecords'

export default function EditReminder(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>()
	const { userId } = useAccount()
	return (
		<WithReminder reminder={useRecord('reminders', id)}>
			{(reminder, pet) =>
				mayChange(pet, userId, reminder) ? (
					<ReminderForm pets={[pet]} reminder={reminder} />
				) : (
					<Redirect href={`/reminders/${id}`} />
				)
			}
		</WithReminder>
	)
}
