// Ancestors, matings and litters: between rows and records, and the routes that all three share.
import { randomUUID } from 'node:crypto'
import {
	ancestorSchema,
	litterSchema,
	matingSchema,
	type Ancestor,
	type Mating,
} from '@pet-journal/core/breeders/schema'
import type { SyncedRecords } from '@pet-journal/core/sync/changes'
import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import type { z } from 'zod'
import { build, param, params, statement, type Statement, type Values } from '../db/statement'
import type { Caller } from '../http/caller'
import { noAccess } from '../http/errors'
import { listPage, oldestFirst, pageQuery, pageSchema } from '../http/paging'
import { idParams, route, type Route } from '../http/route'
import { requirePlus } from '../plans/limits'
import { refuseIfDeleted } from '../sync/deleted-ids'
import { CALLER_ID, changedSince, syncedKind, type Kind } from '../sync/kind'
import { lockFamily } from './family'
import { ancestors, litters, matings } from './tables'

const TABLES = { ancestors, matings, litters }
type Name = keyof typeof TABLES
type Row<N extends Name> = (typeof TABLES)[N]['$inferSelect']

interface Mapping<N extends Name> {
	schema: z.ZodType<SyncedRecords[N]>
	toRecord(caller: Caller, row: Row<N>): SyncedRecords[N]
	toValues(caller: Caller, record: SyncedRecords[N]): Values
}

interface Records<N extends Name> extends Mapping<N> {
	synced: Kind
	insert(caller: Caller, record: SyncedRecords[N]): Promise<void>
	/** List, get, create, update and delete. Only create and update need Plus. */
	routes<New extends { id?: string }, Patch>(rules: {
		newSchema: z.ZodType<New>
		patchSchema: z.ZodType<Patch>
		create(caller: Caller, input: New & { id: string }): Promise<SyncedRecords[N]>
		patch(caller: Caller, before: SyncedRecords[N], patch: Patch): Promise<SyncedRecords[N]>
	}): Route[]
}

function recordsOf<N extends Name>(name: N, one: string, mapping: Mapping<N>): Records<N> {
	const { schema, toRecord, toValues } = mapping
	// The statements name only the columns that the three tables have in common.
	const table = TABLES[name] as typeof matings
	const columns = params(
		...Object.keys(getTableColumns(table)).filter((key) => key !== 'changedIn'),
	)
	const byId = eq(table.id, param('id'))
	const selectOne = statement(`${name}.get`, build.select().from(table).where(byId))
	const selectPage = statement(
		`${name}.list`,
		build
			.select()
			.from(table)
			.where(
				sql`(${table.createdAt}, ${table.id}) > (${param('createdAt')}::timestamptz, ${param('id')}::uuid)`,
			)
			.orderBy(table.createdAt, table.id)
			.limit(sql.placeholder('limit')),
	) as Statement<Row<N>>
	const insertOne = statement(
		`${name}.insert`,
		build
			.insert(table)
			.values(columns as never)
			.onConflictDoNothing()
			.returning({ id: table.id }),
	)
	const updateOne = statement(`${name}.update`, build.update(table).set(columns).where(byId))
	const deleteOne = statement(`${name}.delete`, build.delete(table).where(byId))

	async function find(caller: Caller, id: string): Promise<SyncedRecords[N] | undefined> {
		const [row] = await caller.tx.run(selectOne, { id })
		return row && toRecord(caller, row as Row<N>)
	}

	async function load(caller: Caller, id: string): Promise<SyncedRecords[N]> {
		const record = await find(caller, id)
		if (!record) throw noAccess()
		return record
	}

	async function insert(caller: Caller, record: SyncedRecords[N]): Promise<void> {
		const [added] = await caller.tx.run(insertOne, toValues(caller, record))
		if (!added) throw noAccess()
	}

	const url = `/${name}`
	return {
		...mapping,
		insert,
		synced: syncedKind(
			name,
			table,
			build.select().from(table).$dynamic(),
			and(eq(table.ownerId, CALLER_ID), changedSince(table)),
			(caller, row) => toRecord(caller, row as Row<N>),
		),
		routes: (rules) => [
			route({
				method: 'GET',
				url,
				summary: `The caller’s ${name}, oldest record first`,
				query: pageQuery,
				reply: pageSchema(schema),
				handle: (caller) => listPage(caller, selectPage, oldestFirst('createdAt'), toRecord),
			}),
			route({
				method: 'POST',
				url,
				summary: `Add ${one}`,
				body: rules.newSchema,
				reply: schema,
				status: 201,
				table,
				async handle(caller) {
					const { id = randomUUID() } = caller.body
					lockFamily(caller)
					const earlier = await find(caller, id)
					if (earlier) return earlier
					refuseIfDeleted(caller, name, id)
					await requirePlus(caller)
					const record = await rules.create(caller, { ...caller.body, id })
					await insert(caller, record)
					return record
				},
			}),
			route({
				method: 'GET',
				url: `${url}/:id`,
				summary: `Read ${one}`,
				params: idParams,
				reply: schema,
				handle: (caller) => load(caller, caller.params.id),
			}),
			route({
				method: 'PATCH',
				url: `${url}/:id`,
				summary: `Change ${one}`,
				params: idParams,
				body: rules.patchSchema,
				reply: schema,
				table,
				async handle(caller) {
					lockFamily(caller)
					const before = await load(caller, caller.params.id)
					await requirePlus(caller)
					const record = await rules.patch(caller, before, caller.body)
					caller.tx.defer(updateOne, toValues(caller, record))
					return record
				},
			}),
			route({
				method: 'DELETE',
				url: `${url}/:id`,
				summary: `Delete ${one}, and every link to it`,
				params: idParams,
				async handle(caller) {
					lockFamily(caller)
					await load(caller, caller.params.id)
					caller.tx.defer(deleteOne, caller.params)
				},
			}),
		],
	}
}

export const ancestorRecords = recordsOf('ancestors', 'an external ancestor', {
	schema: ancestorSchema,
	toRecord: ({ vault }, { sealed, changedIn: _, ...row }) => ({
		...row,
		...vault.open<Pick<Ancestor, 'name' | 'regNo'>>(`ancestors:${row.id}`, sealed),
	}),
	toValues: ({ vault }, { name, regNo, ...row }) => ({
		...row,
		sealed: vault.seal(`ancestors:${row.id}`, { name, regNo }),
	}),
})

export const matingRecords = recordsOf('matings', 'a mating', {
	schema: matingSchema,
	toRecord: ({ vault }, { sealed, ownerId, changedIn: _, ...row }) => ({
		...row,
		breederId: ownerId,
		...vault.open<Pick<Mating, 'notes'>>(`matings:${row.id}`, sealed),
	}),
	toValues: ({ vault }, { notes, breederId, ...row }) => ({
		...row,
		ownerId: breederId,
		sealed: vault.seal(`matings:${row.id}`, { notes }),
	}),
})

export const litterRecords = recordsOf('litters', 'a litter', {
	schema: litterSchema,
	toRecord: (_caller, { ownerId, changedIn: _, ...row }) => ({ ...row, breederId: ownerId }),
	toValues: (_caller, { breederId, ...row }) => ({ ...row, ownerId: breederId }),
})
