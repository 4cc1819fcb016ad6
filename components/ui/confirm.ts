import { Alert } from 'react-native'

export interface Question {
	title: string
	message: string
	/** The verb on the button that goes ahead. */
	confirmLabel: string
	cancelLabel?: string
	danger?: boolean
}

/** Asks in the system's own dialog, and resolves to whether the user went ahead. */
export function confirm(question: Question): Promise<boolean> {
	const { title, message, confirmLabel, cancelLabel = 'Cancel', danger } = question
	return new Promise((resolve) =>
		Alert.alert(
			title,
			message,
			[
				{ text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
				{
					text: confirmLabel,
					style: danger ? 'destructive' : 'default',
					onPress: () => resolve(true),
				},
			],
			{ cancelable: true, onDismiss: () => resolve(false) },
		),
	)
}
