import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { Missing } from '@/components/messages/Missing'
import { ReservationScreen } from '@/components/reservations/ReservationScreen'
import { useRecord } from '@/hooks/useRecords'

export default function ReservationRoute(): ReactNode {
	const reservation = useRecord('reservations', useLocalSearchParams<{ id: string }>().id)
	if (!reservation) return <Missing what="Reservation" />
	return <ReservationScreen key={reservation.id} reservation={reservation} />
}
