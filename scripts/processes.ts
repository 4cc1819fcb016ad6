// Runs other programs from the project's root, and passes signals on to them.
import { spawn } from 'node:child_process'
import path from 'node:path'
import { createInterface } from 'node:readline'

export const ROOT = path.resolve(__dirname, '..')

/** Node's arguments that end a child when this process does. */
export const END_WITH_PARENT = ['--import', './scripts/end-with-parent.mjs']

/** Node's arguments for running one of the project's TypeScript programs as a child. */
export const NODE_ARGS = ['--import', 'tsx', ...END_WITH_PARENT]

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const

interface RunOptions {
	/** Added to this process's environment. */
	env?: Record<string, string | undefined>
	/** Marks each line of output, for programs that run side by side. */
	label?: string
	/** Ends the program. */
	signal?: AbortSignal
}

/** Resolves when the program succeeds, and rejects when it fails. */
export function run(command: string, args: string[], options: RunOptions = {}): Promise<void> {
	const { env, label, signal } = options
	const PATH = [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter)
	const child = spawn(command, args, {
		cwd: ROOT,
		env: { ...process.env, PATH, ...env },
		stdio: label ? ['ignore', 'pipe', 'pipe'] : 'inherit',
		signal,
	})
	for (const input of [child.stdout, child.stderr]) {
		if (input) createInterface({ input }).on('line', (line) => console.log(`[${label}] ${line}`))
	}

	const passOn = (received: NodeJS.Signals): void => {
		child.once('exit', () => process.exit(1)).kill(received)
	}
	for (const name of SIGNALS) process.on(name, passOn)

	return new Promise<void>((resolve, reject) => {
		child.on('error', reject).on('close', (code, killedBy) => {
			if (code === 0) resolve()
			else
				reject(new Error(`${path.basename(command)} ended with ${killedBy ?? `status ${code}`}.`))
		})
	}).finally(() => {
		for (const name of SIGNALS) process.off(name, passOn)
	})
}

/** Runs a script's main function, and reports its failure in one line. */
export function runScript(main: () => Promise<unknown>): void {
	main().catch((error: unknown) => {
		console.error(error instanceof Error ? error.message : error)
		process.exit(1)
	})
}
