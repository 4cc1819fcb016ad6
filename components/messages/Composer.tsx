import { type NewMessage, newMessageSchema } from '@pet-journal/core/messages/schema'
import { type ReactNode, useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { useEnsureName } from '@/components/account/NamePrompt'
import { PickFileSheet } from '@/components/media/PickFileSheet'
import { Column, IconButton, Inline, Input, messageOf, Text, useLeaveGuard } from '@/components/ui'
import { useUpload } from '@/hooks/useMedia'
import { newId, useWrite } from '@/hooks/useWrite'
import type { PickedFile } from '@/lib/media/types'

// A phone's field grows with its text by itself. A browser's has to be asked to.
const GROWING = {
	minHeight: 0,
	maxHeight: 140,
	...(Platform.OS === 'web' && { fieldSizing: 'content' }),
}

interface Props {
	/** Gives the conversation's id, and opens the conversation if this is its first message. */
	conversation: () => string | Promise<string>
	onSent: () => void
}

export function Composer({ conversation, onSent }: Props): ReactNode {
	const write = useWrite()
	const upload = useUpload()
	const ensureName = useEnsureName()
	const [text, setText] = useState('')
	const [problem, setProblem] = useState<string>()
	const [busy, setBusy] = useState(false)
	const [picking, setPicking] = useState(false)
	const typed = !!text.trim()
	useLeaveGuard(typed)

	const named = (): Promise<boolean> => ensureName('The person you write to sees this name.')

	async function send(conversationId: string, content: NewMessage): Promise<void> {
		await write('sendMessage', { ...content, id: newId(), conversationId })
		onSent()
	}

	async function sendText(): Promise<void> {
		const { data, error } = newMessageSchema.safeParse({ text })
		setProblem(error?.issues[0]?.message)
		if (!data || !(await named())) return
		setBusy(true)
		try {
			await send(await conversation(), data)
			// What was typed in the meantime stays.
			setText((now) => (now.startsWith(text) ? now.slice(text.length) : now))
		} catch (failure) {
			setProblem(messageOf(failure))
		}
		setBusy(false)
	}

	async function sendPhoto(file: PickedFile): Promise<void> {
		const conversationId = await conversation()
		await send(conversationId, { photoKey: await upload({ conversationId, kind: 'photo' }, file) })
	}

	async function pick(): Promise<void> {
		Keyboard.dismiss()
		setPicking(await named())
	}

	return (
		<Column gap="sm">
			{problem && (
				<Text role="alert" variant="label" tone="danger">
					{problem}
				</Text>
			)}
			<Inline gap="sm" style={{ alignItems: 'flex-end' }}>
				<IconButton icon="photo" kind="quiet" label="Send a photo" onPress={pick} />
				<Column grow>
					<Input
						multiline
						aria-label="Message"
						placeholder="Message"
						value={text}
						onChangeText={setText}
						invalid={!!problem}
						style={GROWING}
					/>
				</Column>
				<IconButton
					icon="send"
					kind="primary"
					label="Send"
					disabled={!typed || busy}
					onPress={sendText}
				/>
			</Inline>
			<PickFileSheet
				many
				open={picking}
				kind="photo"
				onClose={() => setPicking(false)}
				onPicked={sendPhoto}
			/>
		</Column>
	)
}
