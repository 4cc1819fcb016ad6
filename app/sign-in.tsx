import { type Href, router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useEffect, useState } from 'react'
import { CodeStep } from '@/components/account/CodeStep'
import { EmailStep } from '@/components/account/EmailStep'
import { useSession } from '@/contexts/AccountContext'

// Anyone can write a link, so it may only lead to a path inside the app.
const OWN_PATH = /^\/(?!sign-in)[a-z]/

export default function SignIn(): ReactNode {
	const { next } = useLocalSearchParams<{ next?: string }>()
	const signedIn = useSession().state.status === 'signedIn'
	const [attempt, setAttempt] = useState({ email: '', lasting: false, codeSent: false })

	useEffect(() => {
		if (signedIn)
			router.dismissTo(typeof next === 'string' && OWN_PATH.test(next) ? (next as Href) : '/pets')
	}, [signedIn, next])

	return attempt.codeSent ? (
		<CodeStep {...attempt} onChangeEmail={() => setAttempt({ ...attempt, codeSent: false })} />
	) : (
		<EmailStep {...attempt} onSent={(chosen) => setAttempt({ ...chosen, codeSent: true })} />
	)
}
