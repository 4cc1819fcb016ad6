// `npm run phone`: the backend on this computer's local network address, and Expo's development
// server with that address as the app's API.
import { isIPv6 } from 'node:net'
import { networkInterfaces } from 'node:os'
import { buildWeb } from './bundles'
import { NODE_ARGS, run, runScript } from './processes'

const PRIVATE_ADDRESS = /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun)/

function localNetworkAddress(): string {
	const found = Object.entries(networkInterfaces())
		.filter(([name]) => !VIRTUAL_INTERFACE.test(name))
		.flatMap(([, addresses]) => addresses ?? [])
		.find(({ address }) => PRIVATE_ADDRESS.test(address))
	if (found) return found.address
	throw new Error("No local network found. Join the phone's Wi-Fi, or set HOST to an address here.")
}

runScript(async () => {
	const HOST = process.env.HOST || localNetworkAddress()
	const PORT = process.env.PORT || '4000'
	if (['0.0.0.0', '::'].includes(HOST) || PORT === '0') {
		throw new Error('The phone is given HOST and PORT, so they must name one address and port.')
	}
	const API_URL = `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${PORT}`

	// Invite links and public pages open in the web build.
	await buildWeb()
	console.log(`The phone will use ${API_URL}. Sign-in codes are printed here.`)
	const stop = new AbortController()
	await Promise.race([
		run(process.execPath, [...NODE_ARGS, 'server/main.ts'], {
			env: { HOST, PORT },
			label: 'server',
			signal: stop.signal,
		}),
		run('expo', ['start', '--dev-client', ...process.argv.slice(2)], {
			env: { API_URL, APP_VARIANT: 'development' },
			signal: stop.signal,
		}),
	]).finally(() => stop.abort())
})
