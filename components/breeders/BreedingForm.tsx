import type { Href } from 'expo-router'
import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Button, FormError, goBack, type SchemaForm, Screen, useLeaveGuard } from '@/components/ui'
import { PlusNotice } from './PlusNotice'

interface Props<Typed extends FieldValues, Saved> {
	title: string
	subtitle?: string
	back: Href
	form: SchemaForm<Typed, Saved>
	/** There are changes outside the form's fields. */
	unsaved?: boolean
	save(values: Saved): Promise<unknown>
	/** Where to go once it is saved, if not back. */
	onward?(): void
	children: ReactNode
}

/** The frame of each breeding form: Save, its errors, and the question before leaving. */
export function BreedingForm<Typed extends FieldValues, Saved>(
	props: Props<Typed, Saved>,
): ReactNode {
	const { form, unsaved, save, onward, children, ...header } = props
	const release = useLeaveGuard(form.formState.isDirty || !!unsaved)
	const submit = (): Promise<void> =>
		form.submit(async (values) => {
			await save(values)
			release()
			if (onward) onward()
			else goBack(header.back)
		})
	return (
		<Screen
			{...header}
			footer={
				<>
					<FormError control={form.control} />
					<Button label="Save" busy={form.formState.isSubmitting} onPress={submit} />
				</>
			}
		>
			<PlusNotice />
			{children}
		</Screen>
	)
}
