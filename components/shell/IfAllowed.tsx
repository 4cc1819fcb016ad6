import { type Href, Redirect } from 'expo-router'
import { type ReactNode, useState } from 'react'

interface Props {
	allowed: boolean
	otherwise: Href
	children: ReactNode
}

/** Judged on opening a form. If the right is lost meanwhile, Save says why and the typing stays. */
export function IfAllowed({ allowed, otherwise, children }: Props): ReactNode {
	const [wasAllowed] = useState(allowed)
	return wasAllowed ? children : <Redirect href={otherwise} />
}
