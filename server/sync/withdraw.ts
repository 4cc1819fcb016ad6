// Lets a device take back a write that got no reply, and that it will not send again.
import { Refusal } from '@pet-journal/core/errors'
import { route } from '../http/route'

const NO_KEY = 'Send the Idempotency-Key of the write to withdraw.'

export const withdrawRoute = route({
	method: 'POST',
	url: '/withdraw',
	summary: 'Use up an Idempotency-Key, so that a write still on its way with it is not applied',
	// Every keyed write uses its key up, so there is nothing more to do.
	async handle({ request }) {
		if (!request.headers['idempotency-key']) throw new Refusal('invalid', NO_KEY, 'Idempotency-Key')
	},
})
