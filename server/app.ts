// Puts the HTTP server together on an open database.
import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import swagger from '@fastify/swagger'
import { Refusal } from '@pet-journal/core/errors'
import { sql } from 'drizzle-orm'
import fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify'
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { Vault } from './crypto/vault'
import { checkInstallation } from './db/installation'
import { migrate } from './db/migrate'
import { statement } from './db/statement'
import { runAlone } from './db/transaction'
import { ROUTES } from './features'
import { describeForLog, sendError } from './http/errors'
import { acceptJson } from './http/json-body'
import { publicRoute } from './http/route'
import { serveWebApp } from './http/web-app'
import type { Services } from './services'

export type AppOptions = Omit<Services, 'vault' | 'epoch'> & {
	dataKey: Buffer
	/** The web build. Without it, only the API is served. */
	webDir?: string
	trustProxy?: string
	logger?: FastifyServerOptions['logger']
}

export type App = { http: FastifyInstance; services: Services }

const BODY_LIMIT = 100 * 1024

const ping = statement('ping', sql`select 1`)
const healthRoute = publicRoute({
	method: 'GET',
	url: '/health',
	summary: 'Answers 200 while the server can reach its database',
	reply: z.object({ status: z.literal('ok') }),
	async handle({ services }) {
		await runAlone(services.driver, ping)
		return { status: 'ok' as const }
	},
})

/** Closing `http` closes the database too. */
export async function createApp({
	dataKey,
	webDir,
	trustProxy,
	logger,
	...given
}: AppOptions): Promise<App> {
	const vault = new Vault(dataKey)
	await migrate(given.driver)
	const services = { ...given, vault, epoch: await checkInstallation(given.driver, vault) }

	const http = fastify({
		bodyLimit: BODY_LIMIT,
		trustProxy,
		logger: logger ?? { level: 'warn', serializers: { failure: describeForLog } },
		frameworkErrors: sendError,
		return503OnClosing: false,
	})
	http.addHook('onClose', () => services.driver.close())
	http.setValidatorCompiler(validatorCompiler)
	// Replies are typed by their schema, and checked against it in tests rather than on every request.
	http.setSerializerCompiler(() => (reply) => JSON.stringify(reply))
	http.setErrorHandler(sendError)
	http.setNotFoundHandler(() => {
		throw new Refusal('not_found', 'There is nothing at this address.')
	})
	acceptJson(http)
	await http.register(helmet, { contentSecurityPolicy: false })
	await http.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 })
	await http.register(swagger, {
		openapi: {
			openapi: '3.1.0',
			info: { title: 'Pet Journal', version: '1.0.0' },
			components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
		},
		transform: jsonSchemaTransform,
	})

	for (const route of [healthRoute, ...ROUTES]) http.route(route(services))
	http.get('/openapi.json', { schema: { hide: true } }, async () => http.swagger())
	if (webDir) await serveWebApp(http, webDir)
	return { http, services }
}
