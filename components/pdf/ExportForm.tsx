import { calendarDate } from '@pet-journal/core/fields'
import type { Pet } from '@pet-journal/core/pets/schema'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { z } from 'zod'
import {
	Banner,
	Button,
	Chip,
	DateField,
	Field,
	FormError,
	Inline,
	Screen,
	useSchemaForm,
} from '@/components/ui'
import { useExportPdf } from '@/hooks/useExportPdf'
import { SECTIONS, sectionTitle } from '@/lib/pdf/journal-html'

const choiceSchema = z
	.object({
		sections: z.array(z.enum(SECTIONS)),
		from: calendarDate.nullable(),
		to: calendarDate.nullable(),
	})
	.refine(({ from, to }) => !from || !to || from <= to, {
		path: ['to'],
		message: 'The last day cannot be before the first.',
	})

export function ExportForm({ pet }: { pet: Pet }): ReactNode {
	const exportPdf = useExportPdf(pet)
	const { control, submit, formState } = useSchemaForm(choiceSchema, {
		sections: SECTIONS.filter((section) => section !== 'trips' && section !== 'photo'),
		from: null,
		to: null,
	})
	const { value: chosen, onChange } = useController({ control, name: 'sections' }).field
	return (
		<Screen
			title="Export PDF"
			subtitle={`${pet.name}’s journal, for a vet or a kennel`}
			back={`/pets/${pet.id}`}
			footer={
				<>
					<FormError control={control} />
					<Button
						label="Create PDF"
						busy={formState.isSubmitting}
						onPress={() => submit(exportPdf)}
					/>
				</>
			}
		>
			<Banner
				emoji="📄"
				message="Page one always has the details, chip number, weight, and vaccine and treatment status."
			/>
			<Field label="Sections">
				<Inline wrap gap="sm">
					{SECTIONS.map((section) => {
						const selected = chosen.includes(section)
						return (
							<Chip
								key={section}
								label={sectionTitle(section)}
								selected={selected}
								onPress={() =>
									onChange(
										selected ? chosen.filter((each) => each !== section) : [...chosen, section],
									)
								}
							/>
						)
					})}
				</Inline>
			</Field>
			<DateField control={control} name="from" label="First day" optional />
			<DateField control={control} name="to" label="Last day" optional />
		</Screen>
	)
}
