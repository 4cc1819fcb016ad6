// The native half of expo-notifications, with each system's limits: iOS keeps 64 and rejects a past
// date; Android drops a past date, throws on a calendar trigger and shows no prompt without a channel.
import { Platform } from 'react-native'

const IOS = Platform.OS === 'ios'
const RESPONSE = 'onDidReceiveNotificationResponse'
const listeners = new Map()

const fresh = () => ({
	pending: new Map(),
	presented: new Map(),
	channels: new Map(),
	granted: false,
	/** What the user will answer, and how many more times the system will ask. */
	allows: true,
	promptsLeft: IOS ? 1 : 2,
	lastResponse: null,
	/** Alerts lost to the cap or to a missing channel. */
	lost: 0,
})

export const system = {
	...fresh(),
	reset: () => Object.assign(system, fresh()),
	/** Delivers an alert and has the user tap it. */
	tap(request) {
		system.lastResponse = { actionIdentifier: 'default', notification: { request } }
		listeners.get(RESPONSE)?.forEach((listener) => listener(system.lastResponse))
	},
	/** Asks the app how to show an alert that fires while it is open. */
	fireInForeground: (request) =>
		new Promise((answer) => {
			native.handleNotificationAsync = async (_id, behaviour) => answer(behaviour)
			const event = { id: request.identifier, notification: { request } }
			listeners.get('onHandleNotification')?.forEach((listener) => listener(event))
		}),
}

/** As each system hands a request back: iOS loses the date, and Android turns the data into text. */
function reported({ identifier, content, trigger }) {
	const { data, ...rest } = content
	const seconds = (trigger.timestamp - Date.now()) / 1000
	return IOS
		? { identifier, content, trigger: { type: 'timeInterval', seconds } }
		: { identifier, content: { ...rest, dataString: JSON.stringify(data) }, trigger }
}

export const native = {
	__expo_module_name__: 'Notifications',
	addListener(event, listener) {
		listeners.set(event, (listeners.get(event) ?? new Set()).add(listener))
		return { remove: () => listeners.get(event).delete(listener) }
	},
	emit() {},
	handleNotificationAsync: async (_id, _behaviour) => {},

	async scheduleNotificationAsync(identifier, content, trigger) {
		if (trigger?.type !== 'date') throw new Error('Only a date trigger works on both systems.')
		if (IOS && !system.granted) throw new Error('Source is not authorized.')
		if (trigger.timestamp <= Date.now()) {
			if (IOS) throw new Error('The time interval must be greater than 0.')
		} else if (!IOS && !system.channels.has(trigger.channelId)) system.lost++
		else if (IOS && system.pending.size >= 64 && !system.pending.has(identifier)) system.lost++
		else system.pending.set(identifier, { identifier, content, trigger })
		return identifier
	},
	cancelScheduledNotificationAsync: async (id) => void system.pending.delete(id),
	getAllScheduledNotificationsAsync: async () => [...system.pending.values()].map(reported),
	getPresentedNotificationsAsync: async () =>
		[...system.presented.values()].map((request) => ({ request: reported(request) })),
	dismissNotificationAsync: async (id) => void system.presented.delete(id),

	async setNotificationChannelAsync(id, channel) {
		if (!system.channels.has(id)) system.channels.set(id, { ...channel, id })
		return system.channels.get(id)
	},
	async getPermissionsAsync() {
		const { granted, promptsLeft } = system
		const status = granted ? 'granted' : IOS && promptsLeft ? 'undetermined' : 'denied'
		return { granted, status, canAskAgain: granted || promptsLeft > 0 }
	},
	async requestPermissionsAsync() {
		if (!system.granted && system.promptsLeft > 0 && (IOS || system.channels.size > 0)) {
			system.promptsLeft--
			system.granted = system.allows
		}
		return native.getPermissionsAsync()
	},

	getLastNotificationResponse: () => system.lastResponse,
	clearLastNotificationResponse: () => void (system.lastResponse = null),
}
