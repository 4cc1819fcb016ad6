import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { NoReminders } from '@/components/reminders/NoReminders'
import { ReminderForm } from '@/components/reminders/ReminderForm'
import { Screen } from '@/components/ui'
import { usePetsInCare } from '@/hooks/useReminders'

export default function NewReminder(): ReactNode {
	const { petId } = useLocalSearchParams<{ petId?: string }>()
	const pets = usePetsInCare().filter((pet) => !pet.readOnly)
	const [offered, setOffered] = useState(false)
	if (pets.length > 0 && !offered) setOffered(true)
	// A form that has opened stays, even if its last pet is archived elsewhere meanwhile.
	if (offered) return <ReminderForm pets={pets} petId={petId} />
	return (
		<Screen title="New reminder" back="/reminders">
			<NoReminders hasPets={false} />
		</Screen>
	)
}
