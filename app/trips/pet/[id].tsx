import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { WithPet } from '@/components/pets/WithPet'
import { TripHistory } from '@/components/trips/TripHistory'
import { usePetTrips } from '@/hooks/useTrips'

export default function PetTripsScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>()
	const trips = usePetTrips(id)
	return (
		<WithPet id={id}>
			{(pet) => (
				<TripHistory
					title="Trips"
					subtitle={`With ${pet.name}`}
					back={`/pets/${id}`}
					trips={trips}
				/>
			)}
		</WithPet>
	)
}
