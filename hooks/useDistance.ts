import { usePreferences } from '@/contexts/PreferencesContext'
import { formatDistance } from '@/lib/trips/figures'

/** Returns the function that words metres in the reader's unit. */
export function useDistance(): (metres: number) => string {
	const { distanceUnit } = usePreferences()
	return (metres) => formatDistance(metres, distanceUnit)
}
