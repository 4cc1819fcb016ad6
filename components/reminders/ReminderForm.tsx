import { localMoment } from '@pet-journal/core/dates'
import type { Pet } from '@pet-journal/core/pets/schema'
import { ADVANCE_DAYS } from '@pet-journal/core/reminders/alerts'
import { isShortRepeat } from '@pet-journal/core/reminders/repeats'
import {
	DEFAULT_DUE_TIME,
	newReminderSchema,
	type Reminder,
	REPEATS,
} from '@pet-journal/core/reminders/schema'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import {
	Banner,
	Button,
	ChoiceField,
	DateField,
	FormError,
	goBack,
	Screen,
	TextField,
	useLeaveGuard,
	useSchemaForm,
} from '@/components/ui'
import { useMinute, useToday } from '@/hooks/useToday'
import { newId, useWrite } from '@/hooks/useWrite'
import { petOption, REPEAT_WORDS } from './words'

const { title, dueDate, dueTime, repeat, every } = newReminderSchema.shape

const typedEvery = z
	.string()
	.transform((typed) => Number(typed.normalize('NFKC')))
	.pipe(every.unwrap())

const formSchema = z.object({
	petId: z.string('Choose a pet.'),
	title,
	dueDate,
	dueTime: dueTime.unwrap(),
	repeat: repeat.unwrap(),
	every: typedEvery,
})

const timingSchema = formSchema.omit({ petId: true, title: true })

const REPEAT_OPTIONS = REPEATS.map((value) => ({ value, label: REPEAT_WORDS[value].label }))

function explainAlerts(timing: z.infer<typeof timingSchema>, now: number): string {
	if (isShortRepeat(timing))
		return 'You get an alert each time, even if the last is not ticked off.'
	const daysAhead = (+localMoment(timing.dueDate, timing.dueTime) - now) / 86_400_000
	if (daysAhead <= 0) return 'That time has passed, so this one raises no alert.'
	const alerts =
		daysAhead > ADVANCE_DAYS
			? `You get an alert ${ADVANCE_DAYS} days before, and another on the day.`
			: 'You get an alert on the day.'
	return timing.repeat === 'none' ? alerts : `${alerts} Ticking it off sets the next.`
}

interface Props {
	/** The pets to choose from. */
	pets: Pet[]
	petId?: string
	/** Given, the form edits it. */
	reminder?: Reminder
}

export function ReminderForm({ pets, petId, reminder }: Props): ReactNode {
	const write = useWrite()
	const today = useToday()
	const now = useMinute()
	const [opened] = useState(reminder)
	const only = pets.length === 1 ? pets[0] : undefined
	const { control, formState, setValue, submit } = useSchemaForm(formSchema, {
		petId: (only ?? pets.find(({ id }) => id === petId))?.id,
		title: opened?.title ?? '',
		dueDate: opened?.dueDate ?? today,
		dueTime: opened?.dueTime ?? DEFAULT_DUE_TIME,
		repeat: opened?.repeat ?? 'none',
		every: String(opened?.every ?? 1),
	})
	const typed = useWatch({ control })
	const timing = timingSchema.safeParse(typed).data
	const release = useLeaveGuard(formState.isDirty)
	const back = opened ? (`/reminders/${opened.id}` as const) : '/reminders'

	const save = (): Promise<void> => {
		// The field is hidden then, so an error in it could be neither seen nor put right.
		if (typed.repeat === 'none') setValue('every', '1')
		return submit(async (fields) => {
			if (opened) {
				const changed = Object.entries(fields).filter(
					([field, value]) => value !== opened[field as keyof Reminder],
				)
				const patch = Object.fromEntries(changed)
				if (changed.length > 0) await write('editReminder', { id: opened.id, patch })
			} else {
				await write('addReminder', { ...fields, id: newId() })
			}
			release()
			goBack(back)
		})
	}

	return (
		<Screen
			title={opened ? 'Edit reminder' : 'New reminder'}
			subtitle={only && `For ${only.name}`}
			back={back}
			footer={
				<>
					<FormError control={control} />
					<Button label="Save" busy={formState.isSubmitting} onPress={save} />
				</>
			}
		>
			{!only && (
				<ChoiceField control={control} name="petId" label="Pet" options={pets.map(petOption)} />
			)}
			<TextField
				control={control}
				name="title"
				label="Title"
				placeholder="Tablet, nail trim, insurance…"
				hint={opened?.sourceEntryId ? 'Changes here leave the health record as it is.' : undefined}
			/>
			<DateField control={control} name="dueDate" label="Date" />
			<DateField control={control} name="dueTime" label="Time" mode="time" />
			<ChoiceField control={control} name="repeat" label="Repeat" options={REPEAT_OPTIONS} />
			{typed.repeat && typed.repeat !== 'none' && (
				<TextField
					control={control}
					name="every"
					label="Every"
					keypad="digits"
					unit={REPEAT_WORDS[typed.repeat].units.slice(0, timing?.every === 1 ? -1 : undefined)}
					selectTextOnFocus
				/>
			)}
			{timing && <Banner emoji="🔔" message={explainAlerts(timing, now)} />}
		</Screen>
	)
}
