// `npm start`: brings the web build up to date, then runs the server.
import { buildWeb } from './bundles'
import { NODE_ARGS, run, runScript } from './processes'

runScript(async () => {
	await buildWeb()
	await run(process.execPath, [...NODE_ARGS, 'server/main.ts'])
})
