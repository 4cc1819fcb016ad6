// Groups between rows and records.
import { type Group, type GroupHistory, UNNAMED_MEMBER } from '@pet-journal/core/groups/schema'
import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import { build, param, params, statement } from '../db/statement'
import type { Caller } from '../http/caller'
import { noAccess } from '../http/errors'
import { changedSince, syncedKind } from '../sync/kind'
import { groupMembers, groups } from './tables'

type GroupRow = typeof groups.$inferSelect & Pick<Group, 'memberIds'>

export const toGroup = ({ vault }: Caller, row: GroupRow): Group => ({
	id: row.id,
	name: row.name,
	...vault.open<Pick<Group, 'code'>>(`groups:${row.id}`, row.sealed),
	memberIds: row.memberIds,
	ownerId: row.memberIds[0]!,
	goalM: row.goalM,
})

const withMembers = {
	...getTableColumns(groups),
	memberIds: sql<
		string[]
	>`array(select user_id::text from group_members where group_id = groups.id order by position)`,
}

const isMine = sql`${groups.id} = any(array(select group_id from my_groups))`

const selectGroup = statement(
	'groups.get',
	build
		.select(withMembers)
		.from(groups)
		.where(eq(groups.id, param('id'))),
)

export async function loadGroup(caller: Caller, id: string): Promise<Group> {
	const [row] = await caller.tx.run(selectGroup, { id })
	if (!row) throw noAccess()
	return toGroup(caller, row)
}

export const selectGroups = statement(
	'groups.list',
	build
		.select(withMembers)
		.from(groups)
		.where(
			and(
				isMine,
				sql`(${groups.createdAt}, ${groups.id}) > (${param('createdAt')}::timestamptz, ${param('id')}::uuid)`,
			),
		)
		.orderBy(groups.createdAt, groups.id)
		.limit(sql.placeholder('limit')),
)

const byId = eq(groups.id, param('id'))

export const updateGroup = statement(
	'groups.update',
	build.update(groups).set(params('name', 'goalM')).where(byId),
)

export const updateCode = statement(
	'groups.update-code',
	build.update(groups).set(params('codeHash', 'sealed')).where(byId),
)

export const deleteGroup = statement('groups.delete', build.delete(groups).where(byId))

export const deleteMember = statement(
	'groups.delete-member',
	build
		.delete(groupMembers)
		.where(and(eq(groupMembers.groupId, param('id')), eq(groupMembers.userId, param('userId')))),
)

export const selectBoard = statement(
	'groups.board',
	sql<{
		rows: string | null
	}>`select group_board(${param('id')}, ${param('week')}, ${UNNAMED_MEMBER}) as rows`,
)

export const selectHistory = statement(
	'groups.history',
	sql<{
		history: GroupHistory | null
	}>`select group_history(${param('id')}, ${param('week')}, ${UNNAMED_MEMBER}) as history`,
)

export const syncedGroups = syncedKind(
	'groups',
	groups,
	build.select(withMembers).from(groups).$dynamic(),
	and(isMine, changedSince(groups)),
	toGroup,
)
