import { type Conversation, reportSchema } from '@pet-journal/core/messages/schema'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import {
	attempt,
	Button,
	FormError,
	IconButton,
	Row,
	Sheet,
	Text,
	TextField,
	toast,
	useFormDraft,
	useSchemaForm,
} from '@/components/ui'
import { useWrite } from '@/hooks/useWrite'

/** Block, unblock and report. */
export function ThreadMenu({ conversation }: { conversation: Conversation }): ReactNode {
	const { id: conversationId, title, blocked } = conversation
	const write = useWrite()
	const [open, setOpen] = useState(false)
	const [reporting, setReporting] = useState(false)
	const form = useSchemaForm(reportSchema, { reason: '' })
	const { control, formState, reset, submit } = form
	useFormDraft(`Report ${conversationId}`, form)

	function show(): void {
		setReporting(false)
		setOpen(true)
	}

	function toggleBlock(): void {
		setOpen(false)
		void attempt(() => write('setBlocked', { conversationId, blocked: !blocked }))
	}

	const report = (): Promise<void> =>
		submit(async ({ reason }) => {
			await write('reportConversation', { conversationId, reason })
			reset()
			setOpen(false)
			toast('Thank you for your report.')
		})

	return (
		<>
			<IconButton icon="more" label="Block or report" onPress={show} />
			<Sheet
				open={open}
				title={reporting ? `Report ${title}` : title}
				onClose={() => setOpen(false)}
			>
				{reporting ? (
					<>
						<Text tone="quiet">
							Whoever runs this service will see your report and the last 20 messages here. {title}{' '}
							is not told.
						</Text>
						<TextField control={control} name="reason" label="What happened?" optional multiline />
						<FormError control={control} />
						<Button label="Send report" busy={formState.isSubmitting} onPress={report} />
					</>
				) : (
					<View>
						<Row
							emoji="🚫"
							title={blocked ? 'Unblock' : 'Block'}
							detail={`${blocked ? 'Allow' : 'Stop'} messages and new reservations`}
							onPress={toggleBlock}
						/>
						<Row
							danger
							emoji="🚩"
							title="Report"
							detail="Abuse, spam or a scam"
							onPress={() => setReporting(true)}
						/>
					</View>
				)}
			</Sheet>
		</>
	)
}
