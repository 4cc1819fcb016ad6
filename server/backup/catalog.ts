// Asks the database what it holds, so that a new table is backed up without being listed anywhere.
import { sql } from 'drizzle-orm'
import type { Connection } from '../db/driver'
import { queryOn } from '../db/transaction'

/** Backup and restore take as long as they take, and fail where a policy would hide a row. */
export const UNHINDERED = `
	set local statement_timeout = 0;
	set local idle_in_transaction_session_timeout = 0;
	set local row_security = off`

/** Every name is quoted where SQL needs it to be. */
export type Table = { name: string; type: string; columns: string[] }

const OURS = sql`(select oid from pg_namespace where nspname = current_schema())`

/** Without `migrations`, which a restore fills by running them. */
export const listTables = (connection: Connection): Promise<Table[]> =>
	queryOn(
		connection,
		sql<Table>`
			select quote_ident(relname) as name, format('%I.%I', current_schema(), relname) as type,
				array(select quote_ident(attname) from pg_attribute
					where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns
			from pg_class
			where relnamespace = ${OURS} and relkind = 'r' and relname <> 'migrations'
				and oid not in (select objid from pg_depend where deptype = 'e')
			order by relname`,
	)

export const listSequences = (
	connection: Connection,
): Promise<{ sequence: string; value: string }[]> =>
	queryOn(
		connection,
		sql<{ sequence: string; value: string }>`
			select quote_ident(sequencename) as sequence, last_value::text as value from pg_sequences
			where schemaname = current_schema() and last_value is not null`,
	)

/**
 * Commands that take away every foreign key and trigger, and that bring each back. In between,
 * rows load in any order and set nothing off. Unlike replica mode, this needs no superuser.
 */
export const listGuards = (connection: Connection): Promise<{ lift: string; renew: string }[]> =>
	queryOn(
		connection,
		sql<{ lift: string; renew: string }>`
			select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
				format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as renew
			from pg_constraint where contype = 'f' and connamespace = ${OURS}
			union all
			select format('alter table %s disable trigger %I', tgrelid::regclass, tgname),
				format('alter table %s enable trigger %I', tgrelid::regclass, tgname)
			from pg_trigger join pg_class on pg_class.oid = tgrelid
			where not tgisinternal and tgenabled = 'O' and relnamespace = ${OURS}`,
	)
