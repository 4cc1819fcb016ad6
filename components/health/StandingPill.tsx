import type { Standing } from '@pet-journal/core/health/status'
import type { ReactNode } from 'react'
import { Pill } from '@/components/ui'
import { STANDING_WORDS } from '@/lib/health-words'
import type { Tone } from '@/styles'

const TONES: Record<Standing, Tone> = {
	overdue: 'danger',
	dueSoon: 'caution',
	upToDate: 'good',
	tickedOff: 'neutral',
	noNextDose: 'neutral',
}

export function StandingPill({ standing }: { standing: Standing }): ReactNode {
	return <Pill label={STANDING_WORDS[standing]} tone={TONES[standing]} />
}
