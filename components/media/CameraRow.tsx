import { CameraView, useCameraPermissions } from 'expo-camera'
import { openSettings } from 'expo-linking'
import { type ReactNode, useRef, useState } from 'react'
import { Modal, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Banner, Button, Column, Row } from '@/components/ui'
import { makeStyles } from '@/hooks/usePalette'
import { chosenFile } from '@/lib/media/pickers'
import type { ChosenFile } from '@/lib/media/types'
import { space } from '@/styles'

interface Props {
	onTaken: (file: ChosenFile) => void
}

/** "Take a photo", and the viewfinder that it opens. */
export function CameraRow({ onTaken }: Props): ReactNode {
	const [, askPermission] = useCameraPermissions({ get: false })
	const [state, setState] = useState<'closed' | 'open' | 'denied'>('closed')
	const open = async (): Promise<void> =>
		setState((await askPermission()).granted ? 'open' : 'denied')
	const close = (): void => setState('closed')
	return (
		<>
			<Row emoji="📷" title="Take a photo" onPress={open} />
			{state === 'denied' && (
				<Banner
					tone="caution"
					message="Pet Journal is not allowed to use the camera."
					action={{ label: 'Open settings', onPress: () => void openSettings() }}
				/>
			)}
			{state === 'open' && <Viewfinder onTaken={onTaken} onClose={close} />}
		</>
	)
}

function Viewfinder({ onTaken, onClose }: Props & { onClose: () => void }): ReactNode {
	const styles = useStyles()
	const { top, bottom } = useSafeAreaInsets()
	const camera = useRef<CameraView>(null)
	const [state, setState] = useState<'starting' | 'ready' | 'taking' | 'failed'>('starting')

	async function take(): Promise<void> {
		setState('taking')
		const picture = await camera.current?.takePictureAsync({ quality: 0.9 }).catch(() => undefined)
		if (!picture) return setState('failed')
		onClose()
		onTaken(chosenFile(picture.uri))
	}

	return (
		<Modal
			animationType="slide"
			statusBarTranslucent
			navigationBarTranslucent
			onRequestClose={onClose}
		>
			<View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
				<CameraView
					ref={camera}
					style={styles.camera}
					// The app is held to portrait, but a phone turned sideways should take a wide photo.
					responsiveOrientationWhenOrientationLocked
					onCameraReady={() => setState('ready')}
					onMountError={() => setState('failed')}
				/>
				<Column gap="sm" style={styles.controls}>
					{state === 'failed' && (
						<Banner
							tone="danger"
							message="The camera did not work. Try again, or choose a photo."
						/>
					)}
					<Button
						label="Take photo"
						disabled={state === 'starting'}
						busy={state === 'taking'}
						onPress={take}
					/>
					<Button label="Cancel" kind="quiet" onPress={onClose} />
				</Column>
			</View>
		</Modal>
	)
}

const useStyles = makeStyles((palette) => ({
	page: { flex: 1, backgroundColor: palette.page },
	camera: { flex: 1 },
	controls: { padding: space.xl },
}))
