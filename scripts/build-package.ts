// Builds what the npm package holds: the web app, and the server as a bundle with its libraries.
import { buildWeb, DIST } from './bundles'
import { runScript } from './processes'
import { bundleServer } from './server-bundle'

runScript(async () => {
	await buildWeb()
	// Directly in dist/, where the server's path to `../dist/web` holds.
	await bundleServer(DIST)
})
