// The checks behind lint.sh.
import { EXPO_ENV } from './bundles'
import { run, runScript } from './processes'

const CHECKS: [name: string, command: string, ...args: string[]][] = [
	// Without the generated route types, any string would pass as a link.
	['route types', 'expo', 'customize', 'tsconfig.json'],
	['types', 'tsc', '--noEmit'],
	['lint rules', 'eslint', '--max-warnings=0', '.'],
	['formatting', 'prettier', '--check', '--log-level=warn', '.'],
	['unused code', 'knip', '--no-progress'],
]

runScript(async () => {
	const failed: string[] = []
	for (const [name, command, ...args] of CHECKS) {
		console.log(`Checking ${name}…`)
		await run(command, args, { env: EXPO_ENV }).catch(() => failed.push(name))
	}
	if (failed.length > 0) throw new Error(`Failed: ${failed.join(', ')}.`)
})
