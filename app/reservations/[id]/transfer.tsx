import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { Missing } from '@/components/messages/Missing'
import { WithPet } from '@/components/pets/WithPet'
import { TransferScreen } from '@/components/reservations/TransferScreen'
import { useRecord } from '@/hooks/useRecords'

export default function TransferRoute(): ReactNode {
	const reservation = useRecord('reservations', useLocalSearchParams<{ id: string }>().id)
	if (!reservation) return <Missing what="Reservation" />
	return (
		<WithPet id={reservation.petId}>
			{(pet) => <TransferScreen reservation={reservation} pet={pet} />}
		</WithPet>
	)
}
