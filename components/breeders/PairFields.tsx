// What the mating and litter forms share.
import type { ReactNode } from 'react'
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form'
import { useRecord } from '@/hooks/useRecords'
import { localDate } from '@/lib/format'
import { ParentPicker } from './ParentPicker'

/** For a date's `refine`. The rules in core/ allow for any zone, and a form knows its own. */
export const NOT_IN_FUTURE = [
	(date?: string | null): boolean => !date || date <= localDate(Date.now()),
	'This date cannot be in the future.',
] as const

export function PairFields<Typed extends FieldValues, Saved>(props: {
	control: Control<Typed, unknown, Saved>
	ownDam?: boolean
}): ReactNode {
	const { control, ownDam } = props
	const dam = useRecord('pets', useWatch({ control, name: 'damId' as FieldPath<Typed> }))
	return (
		<>
			<ParentPicker control={control} field="damId" petsOnly={ownDam} />
			<ParentPicker control={control} field="sireId" species={dam?.species} />
		</>
	)
}
