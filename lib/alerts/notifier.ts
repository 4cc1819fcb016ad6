// On a phone: the Notifier over the system's local notifications.
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import type { Notifier } from './types'

const CHANNEL = 'reminders'

// Without this, an alert that fires while the app is open is dropped.
Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: true,
		shouldSetBadge: false,
	}),
})

/** Android shows no prompt until a channel exists. Making it again keeps the user's settings. */
async function channel(): Promise<Notifications.NotificationChannel | null> {
	if (Platform.OS !== 'android') return null
	return Notifications.setNotificationChannelAsync(CHANNEL, {
		name: 'Reminders',
		importance: Notifications.AndroidImportance.HIGH,
	})
}

export const notifier: Notifier = {
	async schedule(id, when, title) {
		await channel()
		await Notifications.scheduleNotificationAsync({
			identifier: id,
			// iOS reports a date trigger back as a countdown, so the time is kept beside it.
			content: { title, body: 'Tap to open', sound: true, data: { at: when.getTime() } },
			trigger: {
				type: Notifications.SchedulableTriggerInputTypes.DATE,
				date: when,
				channelId: CHANNEL,
			},
		})
	},

	cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

	async permission() {
		const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync()
		if (status !== 'granted') return canAskAgain && !granted ? 'askable' : 'blocked'
		const muted = (await channel())?.importance === Notifications.AndroidImportance.NONE
		return muted ? 'blocked' : 'granted'
	},

	async requestPermission() {
		await channel()
		await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
	},

	async scheduled() {
		const requests = await Notifications.getAllScheduledNotificationsAsync()
		return requests.map(({ identifier, content }) => ({
			id: identifier,
			when: new Date(Number(content.data?.at)),
			title: content.title ?? '',
		}))
	},

	async shown() {
		const presented = await Notifications.getPresentedNotificationsAsync()
		// Android also lists what other code put there, such as a trip being recorded.
		return presented
			.filter(({ request }) => request.content.data?.at !== undefined)
			.map(({ request }) => request.identifier)
	},

	dismiss: (id) => Notifications.dismissNotificationAsync(id),

	onOpen(listener) {
		const take = (response: Notifications.NotificationResponse | null): void => {
			if (!response) return
			Notifications.clearLastNotificationResponse()
			listener(response.notification.request.identifier)
		}
		take(Notifications.getLastNotificationResponse())
		const subscription = Notifications.addNotificationResponseReceivedListener(take)
		return () => subscription.remove()
	},
}
