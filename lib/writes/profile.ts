// Changing one's own name or breeder mode.
import type { UserPatch } from '@pet-journal/core/accounts/schema'
import { mustGet, typedValues, type Write } from './define'

export const editProfile: Write<UserPatch> = {
	apply: (records, patch, { userId }) =>
		records.put('users', { ...mustGet(records, 'users', userId), ...patch }),
	request: (patch) => ({ method: 'PATCH', url: '/me', data: patch }),
	summary: (patch) => ({ title: 'Change your profile', typed: typedValues(patch) }),
}
