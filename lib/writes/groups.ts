// Changing, leaving and deleting a group. Making one and joining one need the server's answer.
import type { GroupPatch } from '@pet-journal/core/groups/schema'
import { mustGet, typedValues, type Write } from './define'

export const editGroup: Write<{ id: string; patch: GroupPatch }> = {
	apply: (records, { id, patch }) =>
		records.put('groups', { ...mustGet(records, 'groups', id), ...patch }),
	request: ({ id, patch }) => ({ method: 'PATCH', url: `/groups/${id}`, data: patch }),
	summary: ({ id, patch }, records) => ({
		title: `Change ${mustGet(records, 'groups', id).name}`,
		typed: typedValues({ name: patch.name }),
	}),
	subject: ({ id }) => ['groups', id],
}

export const deleteGroup: Write<{ id: string }> = {
	apply: (records, { id }) => records.remove('groups', id),
	request: ({ id }) => ({ method: 'DELETE', url: `/groups/${id}` }),
	summary: ({ id }, records) => ({
		title: `Delete ${mustGet(records, 'groups', id).name}`,
		typed: [],
	}),
	subject: ({ id }) => ['groups', id],
}

/** With one's own id, this leaves the group. */
export const removeMember: Write<{ id: string; memberId: string }> = {
	apply(records, { id, memberId }, { userId }) {
		if (memberId === userId) return records.remove('groups', id)
		const group = mustGet(records, 'groups', id)
		const memberIds = group.memberIds.filter((other) => other !== memberId)
		records.put('groups', { ...group, memberIds })
	},
	request: ({ id, memberId }) => ({ method: 'DELETE', url: `/groups/${id}/members/${memberId}` }),
	summary: ({ id }, records) => ({
		title: `Change who is in ${mustGet(records, 'groups', id).name}`,
		typed: [],
	}),
	subject: ({ id }) => ['groups', id],
}
