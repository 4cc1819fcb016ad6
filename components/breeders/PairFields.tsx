// What the mating and litter forms share.
import type { ReactNode } from 'react'
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form'
import { useRecord } from '@/hooks/useRecords'
import { ParentPicker } from './ParentPicker'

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
