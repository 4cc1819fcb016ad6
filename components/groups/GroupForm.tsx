import { type Group, type GroupPatch, newGroupSchema } from '@pet-journal/core/groups/schema'
import type { ReactNode } from 'react'
import { z } from 'zod'
import { Button, FormError, TextField, useSchemaForm } from '@/components/ui'
import { usePreferences } from '@/contexts/PreferencesContext'
import { METRES } from '@/lib/trips/figures'

const formSchema = z.object({
	name: newGroupSchema.shape.name,
	goal: z
		.string()
		.overwrite((typed) => typed.normalize('NFKC').replace(/\s/g, ''))
		.regex(/^(0*[1-9]\d{0,4})?$/, 'Enter a whole number from 1 to 50,000, or leave it empty.')
		.refine((typed) => !(Number(typed) > 50_000), 'A goal can be at most 50,000.'),
})

interface Props {
	group?: Group
	saveLabel: string
	/** Gets only the fields that differ from `group`. */
	onSave: (changes: GroupPatch) => Promise<void>
}

export function GroupForm({ group, saveLabel, onSave }: Props): ReactNode {
	const { distanceUnit } = usePreferences()
	const unitM = METRES[distanceUnit]
	const shownGoal = group?.goalM ? String(Math.max(1, Math.round(group.goalM / unitM))) : ''
	const { control, formState, submit } = useSchemaForm(formSchema, {
		name: group?.name ?? '',
		goal: shownGoal,
	})
	const save = (): Promise<void> =>
		submit(({ name, goal }) =>
			onSave({
				...(name !== group?.name && { name }),
				...(goal !== shownGoal && { goalM: goal ? Math.round(Number(goal) * unitM) : null }),
			}),
		)
	return (
		<>
			<TextField
				control={control}
				name="name"
				label="Group name"
				keypad="name"
				autoFocus={!group}
			/>
			<TextField
				control={control}
				name="goal"
				label="Weekly goal"
				hint="How far everyone will go together."
				optional
				keypad="digits"
				unit={distanceUnit}
			/>
			<FormError control={control} />
			<Button label={saveLabel} busy={formState.isSubmitting} onPress={save} />
		</>
	)
}
