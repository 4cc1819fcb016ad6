// `npm start`: brings the web build up to date, then runs the server.
import { buildWeb } from './bundles'
import { NODE_ARGS, run, runScript } from './processes'

runScript(async () => {
	await buildWeb()
	// Left to raise this threshold itself, glibc keeps hundreds of megabytes after a few large images.
	const env = { MALLOC_MMAP_THRESHOLD_: process.env.MALLOC_MMAP_THRESHOLD_ ?? '131072' }
	await run(process.execPath, [...NODE_ARGS, 'server/main.ts'], { env })
})
