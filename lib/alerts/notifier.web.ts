// In a browser: the local Notifier, which also uses the browser's notifications while its tab is
// hidden. Only those need permission.
import { LocalNotifier } from './local-notifier'
import type { Permission } from './types'

const CHECK_EVERY_MS = 1000
const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'blocked' } as const

class BrowserNotifier extends LocalNotifier {
	override async permission(): Promise<Permission> {
		// Safari on a phone has none, so there is nothing to turn on.
		return 'Notification' in window ? PERMISSIONS[Notification.permission] : 'granted'
	}

	override async requestPermission(): Promise<void> {
		await Notification.requestPermission()
	}
}

export const notifier = new BrowserNotifier()

setInterval(() => {
	const fired = notifier.fire(new Date())
	if (!document.hidden || window.Notification?.permission !== 'granted') return
	try {
		for (const { id, title } of fired) {
			new Notification(title, { tag: id }).onclick = () => {
				window.focus()
				notifier.open(id)
			}
		}
	} catch {
		// Chrome on Android allows them only from a service worker. The banner waits in the tab.
	}
}, CHECK_EVERY_MS)
