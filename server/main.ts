// The `pet-journal` command. Without arguments it runs the server.
import { runCommandLine } from './cli/command-line'

await runCommandLine(process.argv.slice(2))
