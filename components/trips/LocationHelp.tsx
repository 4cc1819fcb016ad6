import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { attempt, Button, Column, EmojiCircle, Text } from '@/components/ui'
import { locationSource } from '@/lib/trips/location'
import type { LocationProblem } from '@/lib/trips/location-source'

export const PROBLEM_WORDS: Record<LocationProblem, { title: string; why: string; how: string }> = {
	denied: {
		title: 'Location is not allowed',
		why: 'Pet Journal needs your location to measure a trip. It is used only while you record, and only you see the route.',
		how: Platform.select({
			ios: 'In Settings, set Location to “While Using the App”.',
			android: 'In Settings, open Permissions, then Location, and allow it while using the app.',
			default:
				'Open this site’s settings from the icon beside the address, and allow Location. It must be on for the browser too.',
		}),
	},
	approximate: {
		title: 'Precise location is off',
		why: 'Pet Journal gets only your approximate location. That can be off by kilometres, so it cannot measure a walk.',
		how: Platform.select({
			ios: 'In Settings, open Location and turn on “Precise Location”.',
			default: 'In Settings, open Permissions, then Location, and turn on “Use precise location”.',
		}),
	},
	switchedOff: {
		title: 'Location is switched off',
		why: 'Location is off for the whole phone, so no app can measure a trip.',
		how: Platform.select({
			ios: 'In Settings, go to Privacy & Security and turn on Location Services.',
			default: 'In Settings, turn on “Use location”.',
		}),
	},
}

interface Props {
	problem: LocationProblem
	onRetry: () => void
}

/** Why no trip can be recorded, and the way to put it right. */
export function LocationHelp({ problem, onRetry }: Props): ReactNode {
	const { why, how } = PROBLEM_WORDS[problem]
	const { openSettings } = locationSource
	return (
		<Column gap="lg">
			<Column style={{ alignItems: 'center' }}>
				<EmojiCircle emoji="📍" size={72} />
				<Text center>{why}</Text>
				<Text variant="small" tone="quiet" center>
					{how}
				</Text>
			</Column>
			<Column gap="sm">
				{openSettings && (
					<Button label="Open settings" onPress={() => attempt(() => openSettings(problem))} />
				)}
				<Button kind={openSettings ? 'outline' : 'primary'} label="Try again" onPress={onRetry} />
			</Column>
		</Column>
	)
}
