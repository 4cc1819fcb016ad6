// Browser tests never run against a stale web build.
import { buildWeb } from '../../scripts/bundles'
import { requirePackages } from '../../scripts/programs'

export default async function setUp() {
	requirePackages(['chromium'])
	await buildWeb()
}
