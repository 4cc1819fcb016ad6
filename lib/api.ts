// The HTTP client. A call returns a checked reply, or throws a Refusal or Unreachable.
import { errorReplySchema, Refusal } from '@pet-journal/core/errors'
import axios, { type AxiosRequestConfig } from 'axios'
import { z } from 'zod'
import { noticeLimit } from './plans'

const TIMEOUT_MS = 15_000

/** The server gave no answer of its own, so the same call may work later. */
export class Unreachable extends Error {
	constructor(cause: unknown) {
		super('Pet Journal can’t be reached. Check your connection and try again.', { cause })
	}
}

export type ApiRequest = Pick<
	AxiosRequestConfig,
	'data' | 'params' | 'timeout' | 'responseType' | 'onUploadProgress'
> & {
	method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
	url: string
	headers?: Record<string, string>
}

export type Api = <Reply>(request: ApiRequest, reply: z.ZodType<Reply>) => Promise<Reply>

/** For a reply that is not used. It still tells our server from a Wi-Fi sign-in page. */
export const anyReply = z.union([z.literal(''), z.object({})])

export function isRefusal(error: unknown, ...codes: Refusal['code'][]): error is Refusal {
	return error instanceof Refusal && codes.includes(error.code)
}

/** Whether sending the same thing again later could work. */
export function isPassing(error: unknown): boolean {
	return (
		error instanceof Unreachable ||
		isRefusal(error, 'signed_out', 'slow_down', 'server_error', 'unavailable')
	)
}

export function createApi(baseURL: string, timeZone: () => string): Api {
	const client = axios.create({ baseURL, timeout: TIMEOUT_MS, validateStatus: null })
	return async (request, reply) => {
		const response = await client
			.request<unknown>({ ...request, headers: { 'Time-Zone': timeZone(), ...request.headers } })
			.catch((cause: unknown) => {
				throw new Unreachable(cause)
			})
		if (response.status >= 400) throw noticeLimit(failureOf(response.data, request))
		const checked = reply.safeParse(response.data)
		if (!checked.success) throw new Unreachable(checked.error)
		return checked.data
	}
}

function failureOf(body: unknown, request: ApiRequest): Error {
	try {
		const json: unknown =
			request.responseType === 'arraybuffer'
				? JSON.parse(new TextDecoder().decode(body as ArrayBuffer))
				: body
		const { code, message, field } = errorReplySchema.parse(json).error
		return new Refusal(code, message, field)
	} catch (cause) {
		// A proxy's error page is not the server's word, so it must not cost the user a write.
		return new Unreachable(cause)
	}
}
