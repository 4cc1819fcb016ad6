// Opens the one conversation between the caller and a breeder, or finds it.
import { randomUUID } from 'node:crypto'
import { Refusal } from '@pet-journal/core/errors'
import type { Conversation } from '@pet-journal/core/messages/schema'
import { eq, sql } from 'drizzle-orm'
import { build, param, params, privilegedStatement, statement } from '../db/statement'
import type { Caller } from '../http/caller'
import type { Kennel } from './kennels'
import { type ConversationText, loadConversation } from './queries'
import { conversations } from './tables'

const selectPair = statement(
	'conversations.of-pair',
	build
		.select({ id: conversations.id, breederId: conversations.breederId })
		.from(conversations)
		.where(sql`${param('breederId')} in (${conversations.breederId}, ${conversations.buyerId})`),
)

const insertConversation = privilegedStatement(
	'conversations.insert',
	build.insert(conversations).values(params('id', 'breederId', 'buyerId', 'sealed', 'lastAt')),
)

const renameKennel = privilegedStatement(
	'conversations.rename-kennel',
	build
		.update(conversations)
		.set(params('sealed'))
		.where(eq(conversations.id, param('id'))),
)

/** Only a published kennel can be written to, so nobody can reach just any user. */
export async function openConversation(
	caller: Caller,
	{ breederId, kennelName, slug }: Kennel,
	newId: string = randomUUID(),
): Promise<Conversation> {
	const { tx, vault, userId, now } = caller
	if (breederId === userId) throw new Refusal('not_allowed', 'This is your own page.')
	tx.lock(`pair:${[breederId, userId].sort().join()}`)
	const [earlier] = await tx.run(selectPair, { breederId })
	const id = earlier?.id ?? newId
	const sealed = vault.seal(`conversations:${id}`, { kennelName, slug } satisfies ConversationText)
	if (!earlier) {
		const lastAt = now.toISOString()
		tx.defer(insertConversation, { id, breederId, buyerId: userId, sealed, lastAt })
	} else if (earlier.breederId === breederId) {
		tx.defer(renameKennel, { id, sealed })
	}
	return loadConversation(caller, id)
}

export const linkReservation = privilegedStatement(
	'conversations.link-reservation',
	build
		.update(conversations)
		.set({
			reservationId: param('id'),
			lastAt: sql`greatest(${conversations.lastAt}, ${param('createdAt')})`,
		})
		.where(eq(conversations.id, param('conversationId'))),
)
