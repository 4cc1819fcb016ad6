// `npm run db:generate` rewrites the newest migration. With `-- --append` it starts another.
import { writeFileSync } from 'node:fs'
import { relative } from 'node:path'
import { parseArgs } from 'node:util'
import { draftMigration, migrationPaths } from './draft-migration'
import { MIGRATIONS_DIR, readMigrations } from './migrate'

const { values } = parseArgs({ options: { append: { type: 'boolean' } } })
const count = readMigrations().length
const index = values.append ? count : Math.max(count - 1, 0)
const draft = await draftMigration(MIGRATIONS_DIR, index)
const paths = migrationPaths(MIGRATIONS_DIR, index)
writeFileSync(paths.sql, draft.sql)
writeFileSync(paths.snapshot, draft.snapshot)
process.stdout.write(`Wrote ${relative('.', paths.sql)}\n`)
