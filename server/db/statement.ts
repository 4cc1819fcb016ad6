// Turns a Drizzle query into a statement that the runner can send: built once, run many times.
import { is, Param, Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import { PgDialect } from 'drizzle-orm/pg-core'
import { drizzle } from 'drizzle-orm/pg-proxy'

export const CASING = 'snake_case'
const dialect = new PgDialect({ casing: CASING })

/** Drizzle's query builder. It only builds: `tx.run` and `tx.query` do the running. */
export const build = drizzle(
	() => Promise.reject(new Error('Pass this query to tx.query() instead of awaiting it.')),
	{ casing: CASING },
)

export type Values = Record<string, unknown>

export type Statement<Row = unknown> = {
	/** Empty for a query that is parsed anew each time. */
	name: string
	text: string
	bind: (values: Values) => unknown[]
	/** The keys of a result row. Without them, column names are turned to camelCase. */
	keys?: string[]
	/** Runs as the tables' owner, past every policy. */
	privileged?: boolean
	/** Made from the database's description of the first result. */
	readRow?: (cells: (string | null)[]) => Row
}

/** A Drizzle query, or sql<Row>`…` for what the builder cannot say. */
export type RowOf<Query> =
	Query extends SQL<infer Row> ? Row : Awaited<Query> extends (infer Row)[] ? Row : never

/** A value that is given when the statement is run. */
export const param = <Value = never>(name: string): SQL<Value> => sql`${sql.placeholder(name)}`

/** `{ a: param('a'), … }`, for `.values()` and `.set()`. */
export const params = <Name extends string>(...names: Name[]): Record<Name, SQL<never>> =>
	Object.fromEntries(names.map((name) => [name, param(name)])) as Record<Name, SQL<never>>

function selectedKeys(query: SQLWrapper): string[] | undefined {
	const { _, config } = query as {
		_?: { selectedFields?: object }
		config?: { returningFields?: object }
	}
	const fields = config?.returningFields ?? _?.selectedFields
	return fields && Object.keys(fields)
}

export function compile<Query extends SQLWrapper>(
	query: Query,
	name = '',
): Statement<RowOf<Query>> {
	const { sql: text, params: slots } = dialect.sqlToQuery(query.getSQL())
	const readers = slots.map((slot): ((values: Values) => unknown) => {
		const inner = is(slot, Param) ? slot.value : slot
		if (!is(inner, Placeholder)) return () => slot
		return (values) => {
			if (!(inner.name in values)) throw new Error(`"${name}" needs a value for ${inner.name}.`)
			return values[inner.name]
		}
	})
	return {
		name,
		text,
		keys: selectedKeys(query),
		bind: (values) => readers.map((read) => read(values)),
	}
}

const takenNames = new Set<string>()

/** Declare these at the top level of a module. Selections are flat: no nested objects. */
export function statement<Query extends SQLWrapper>(
	name: string,
	query: Query,
): Statement<RowOf<Query>> {
	if (takenNames.has(name)) throw new Error(`Two statements are named "${name}".`)
	takenNames.add(name)
	return compile(query, name)
}

/** For the few steps that must see past the caller's policies, such as finding a group by its code. */
export const privilegedStatement = <Query extends SQLWrapper>(
	name: string,
	query: Query,
): Statement<RowOf<Query>> => ({
	...statement(name, query),
	privileged: true,
})
