// Browser tests never run against a stale web build.
import { bundleForThisRun, makeEmbeddedImage } from '@pet-journal/server/testing/quick-start'
import { buildWeb } from '../../scripts/bundles'
import { requirePackages } from '../../scripts/programs'

export default async function setUp() {
	requirePackages(['chromium'])
	await buildWeb()
	await makeEmbeddedImage()
	process.env.SERVER_BUNDLE = await bundleForThisRun()
}
