// What only the server can say about a group: its boards, its code, and who may join.
import type { CalendarDate } from '@pet-journal/core/fields'
import {
	boardSchema,
	type Group,
	groupHistorySchema,
	groupSchema,
	type Invitation,
	invitationSchema,
	type NewGroup,
} from '@pet-journal/core/groups/schema'
import { isPassing, isRefusal } from '../api'
import type { Records } from '../journal/kinds'
import type { Account } from '../session'
import { DeviceFull } from '../vault'
import { boardId, type GroupRecords } from './kept'

const askFor = ({ sync }: Account, url: string, data: object): Promise<Group> =>
	sync.askFor('groups', { method: 'POST', url, data }, groupSchema)

export const createGroup = (account: Account, group: NewGroup): Promise<Group> =>
	askFor(account, '/groups', group)

export const joinGroup = (account: Account, code: string): Promise<Group> =>
	askFor(account, '/groups/join', { code })

export const replaceCode = (account: Account, groupId: string): Promise<Group> =>
	askFor(account, `/groups/${groupId}/code`, {})

export const readInvitation = ({ api }: Account, code: string): Promise<Invitation> =>
	api({ method: 'POST', url: '/groups/invitation', data: { code } }, invitationSchema)

/** Resolves to whether the device now has fresh news. A member who was removed loses the group. */
async function keepFetched<K extends keyof GroupRecords>(
	{ journal }: Account,
	kind: K,
	{ id, groupId }: { id: string; groupId: string },
	fetching: Promise<Omit<GroupRecords[K], 'id' | 'groupId' | 'at'>>,
): Promise<boolean> {
	try {
		const record = { ...(await fetching), id, groupId, at: new Date().toISOString() }
		if (journal.records.get('groups', groupId)) await journal.keep(kind, record as Records[K])
		return true
	} catch (error) {
		if (isRefusal(error, 'no_access')) await journal.drop(['groups', groupId])
		else if (!isPassing(error) && !(error instanceof DeviceFull)) throw error
		return false
	}
}

export const fetchBoard = (
	account: Account,
	groupId: string,
	week: CalendarDate,
	thisWeek: CalendarDate,
): Promise<boolean> =>
	keepFetched(
		account,
		'boards',
		{ id: boardId(groupId, week, thisWeek), groupId },
		account.api({ url: `/groups/${groupId}/leaderboard`, params: { week } }, boardSchema),
	)

export const fetchHistory = (
	account: Account,
	groupId: string,
	week: CalendarDate,
): Promise<boolean> =>
	keepFetched(
		account,
		'groupHistories',
		{ id: groupId, groupId },
		account.api({ url: `/groups/${groupId}/history`, params: { week } }, groupHistorySchema),
	)
