import { BottomSheetModal, BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { Alert, BackHandler, Keyboard, StyleSheet } from 'react-native'
import { PlatformRoot } from '@/components/shell/PlatformRoot'
import { Button, confirm, Input, Sheet, toast } from '.'

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }))
beforeEach(() => useIsFocused.mockReturnValue(true))
jest.useFakeTimers()

function Example({ onClose }) {
	const [open, setOpen] = useState(false)
	return (
		<PlatformRoot>
			<Button label="Rename" onPress={() => setOpen(true)} />
			<Sheet
				open={open}
				title="New name"
				onClose={() => {
					onClose()
					setOpen(false)
				}}
			>
				<Input aria-label="Name" />
			</Sheet>
		</PlatformRoot>
	)
}

async function openSheet() {
	const onClose = jest.fn()
	render(<Example onClose={onClose} />)
	expect(screen.queryByText('New name')).toBeNull()
	fireEvent.press(screen.getByRole('button', { name: 'Rename' }))
	await screen.findByText('New name')
	return onClose
}

test('a field in a sheet is the kind that lifts the sheet above the keyboard', async () => {
	await openSheet()
	expect(screen.UNSAFE_getByType(BottomSheetTextInput.type).props['aria-label']).toBe('Name')
})

test('the screen’s keyboard goes, so that it does not cover the sheet', async () => {
	const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear()
	await openSheet()
	expect(dismiss).toHaveBeenCalledTimes(1)
})

test('a toast is drawn over an open sheet', async () => {
	await openSheet()
	act(() => toast('Link copied'))
	const backToFront = screen.getAllByText(/New name|Link copied/)
	expect(backToFront.map(({ props }) => props.children)).toEqual(['New name', 'Link copied'])
})

test('it steps aside for a screen that opens over its own, and is not closed by that', async () => {
	const onClose = await openSheet()
	const listen = jest.spyOn(BackHandler, 'addEventListener').mockClear()
	const sheet = screen.UNSAFE_getByType(BottomSheetModal.type)
	const toastIsHigh = () =>
		'top' in StyleSheet.flatten(screen.UNSAFE_getByProps({ role: 'status' }).props.style)
	expect(toastIsHigh()).toBe(true)

	useIsFocused.mockReturnValue(false)
	screen.rerender(<Example onClose={onClose} />)
	act(() => sheet.props.onDismiss())
	expect(toastIsHigh()).toBe(false)
	expect(listen).not.toHaveBeenCalled()

	useIsFocused.mockReturnValue(true)
	screen.rerender(<Example onClose={onClose} />)
	expect(toastIsHigh()).toBe(true)
	expect(onClose).not.toHaveBeenCalled()
})

test('Close is reported once, not again when the sheet has slid away', async () => {
	const onClose = await openSheet()
	fireEvent.press(screen.getByRole('button', { name: 'Close' }))
	act(() => screen.UNSAFE_getByType(BottomSheetModal.type).props.onDismiss())
	expect(onClose).toHaveBeenCalledTimes(1)
})

test('swiping it away is reported', async () => {
	const onClose = await openSheet()
	act(() => screen.UNSAFE_getByType(BottomSheetModal.type).props.onDismiss())
	expect(onClose).toHaveBeenCalledTimes(1)
})

test('the system’s back closes the sheet and not the screen', async () => {
	const listen = jest.spyOn(BackHandler, 'addEventListener')
	const onClose = await openSheet()
	act(() => expect(listen.mock.lastCall[1]()).toBe(true))
	expect(onClose).toHaveBeenCalledTimes(1)
})

test('a question is the system’s alert, and only its second button says yes', async () => {
	const alert = jest.spyOn(Alert, 'alert')
	const answer = (respond) => {
		const asked = confirm({ title: 'Delete?', message: '', confirmLabel: 'Delete', danger: true })
		respond(alert.mock.lastCall[2], alert.mock.lastCall[3])
		return asked
	}
	expect(await answer(([cancel]) => cancel.onPress())).toBe(false)
	expect(await answer((_, { onDismiss }) => onDismiss())).toBe(false)
	expect(await answer(([, go]) => go.onPress())).toBe(true)
})
