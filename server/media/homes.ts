// What a media item can belong to, and who may add one there.
import { Refusal } from '@pet-journal/core/errors'
import type { MediaHome, NewMedia } from '@pet-journal/core/media/schema'
import { admitProfilePhoto } from '../breeders/profile'
import type { Caller } from '../http/caller'
import { admitMessagePhoto } from '../messages/photos'
import { requirePet } from '../pets/access'
import { holdLimit } from '../plans/limits'
import { countOwnersMedia } from './queries'

/**
 * Throws unless the caller may add `item` to the home with this id. It runs twice for an upload, and
 * gives the user whose files the item counts among, unless that is the caller.
 */
type Admit = (caller: Caller, id: string, item: NewMedia) => Promise<string | void>

/** By the upload's form field, which is also the name of the column in `media`. */
const HOMES: Record<keyof MediaHome, Admit> = {
	async petId(caller, petId) {
		const { ownerId } = await requirePet(caller, petId, 'write')
		await holdLimit(caller, 'media', ownerId, countOwnersMedia)
		return ownerId
	},
	profileId: admitProfilePhoto,
	conversationId: admitMessagePhoto,
}

const FIELDS = Object.keys(HOMES) as (keyof MediaHome)[]

/** The one home that an upload names, and the check that goes with it. */
export function homeOf(item: NewMedia): {
	home: MediaHome
	admit(caller: Caller): ReturnType<Admit>
} {
	const [field, another] = FIELDS.filter((name) => item[name])
	if (!field || another)
		throw new Refusal('invalid', `Send exactly one of ${FIELDS.join(', ')}.`, another ?? 'petId')
	const id = item[field]!
	return { home: { [field]: id }, admit: (caller) => HOMES[field](caller, id, item) }
}
