import type { ReactNode } from 'react'
import { Column } from '../Layout'
import { Text } from '../Text'

export interface Labelled {
	label: string
	/** Shown under the field until an error takes its place. */
	hint?: string
	optional?: boolean
}

interface Props extends Labelled {
	error?: string
	children: ReactNode
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, optional, error, children }: Props): ReactNode {
	return (
		<Column gap="xs">
			<Text variant="label">
				{label}
				{optional && (
					<Text variant="small" tone="quiet" style={{ fontWeight: '400' }}>
						{' (optional)'}
					</Text>
				)}
			</Text>
			{children}
			{error ? (
				<Text variant="small" tone="danger" role="alert" aria-live="polite">
					{error}
				</Text>
			) : hint ? (
				<Text variant="small" tone="quiet">
					{hint}
				</Text>
			) : null}
		</Column>
	)
}
