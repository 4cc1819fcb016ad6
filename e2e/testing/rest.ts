// A REST client for one account, to seed data and to see what reached the server.
import { TIME_ZONE } from './browser'

export type Rest = ReturnType<typeof restClient>

export function restClient(url: string, headers: Record<string, string> = {}) {
	/** Returns the response whatever its status. */
	const send = (method: string, path: string, body?: object) => {
		const isJson = body !== undefined && !(body instanceof FormData)
		return fetch(url + path, {
			method,
			headers: {
				'Time-Zone': TIME_ZONE,
				...(isJson && { 'Content-Type': 'application/json' }),
				...headers,
			},
			body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
		})
	}

	const json =
		(method: string) =>
		async <Reply = any>(path: string, body?: object): Promise<Reply> => {
			const response = await send(method, path, body)
			const text = await response.text()
			if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`)
			return JSON.parse(text || 'null')
		}

	return {
		send,
		get: json('GET'),
		post: json('POST'),
		put: json('PUT'),
		patch: json('PATCH'),
		delete: json('DELETE'),
	}
}

/** Makes `count` records, a few requests at a time, and returns them in order. */
export async function seedMany<Made>(count: number, make: (index: number) => Promise<Made>) {
	const made: Made[] = []
	let next = 0
	const lane = async () => {
		for (let index = next++; index < count; index = next++) made[index] = await make(index)
	}
	await Promise.all(Array.from({ length: 8 }, lane))
	return made
}
