// `npm run build:web`
import { buildWeb } from './bundles'
import { runScript } from './processes'

runScript(buildWeb)
