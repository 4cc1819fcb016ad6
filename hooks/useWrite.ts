import { useMemo } from 'react'
import { useAccount } from '@/contexts/AccountContext'
import { device } from '@/lib/device'
import type { Journal } from '@/lib/journal/journal'

/** A record gets its id on the device, so that it can be made offline. */
export const newId = (): string => device.newId()

/** `await write('addPet', {...})` resolves once it is stored, and rejects with a message to show. */
export function useWrite(): Journal['write'] {
	const { journal } = useAccount()
	return useMemo(() => journal.write.bind(journal), [journal])
}
