// A clean walk due north at 1 m a second, so that metres and seconds are the same number.
import { fixAt, START } from '@pet-journal/core/trips/testing/walks'

export { START }

/** A fix every ten seconds, from and to those seconds. `ahead` moves them that many metres on. */
export const stroll = (from: number, to: number, ahead = 0) =>
	Array.from({ length: (to - from) / 10 + 1 }, (_, step) => {
		const second = from + step * 10
		return fixAt(0, second + ahead, second, { accuracy: 5 })
	})

/** Leaves credentials on a device, as a sign-in does. */
export async function leaveSignedIn(device, userId = device.newId()) {
	const earlier = await device.keychain.find(userId)
	const keys = { deviceKey: 'unused', storeId: device.newId(), storeKey: await device.newKey() }
	await device.keychain.signIn(earlier ?? { userId, lasting: true, ...keys })
	return userId
}
