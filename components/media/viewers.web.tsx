// A browser shows a PDF, and zooms an image, in a tab of its own.
import type { ReactNode } from 'react'
import { Image } from 'react-native'
import { Button, Column } from '@/components/ui'
import { OpenElsewhere, type ViewerProps } from './OpenElsewhere'

export const PdfView = ({ uri }: ViewerProps): ReactNode => (
	<OpenElsewhere message="It opens in a new tab." onOpen={() => window.open(uri)} />
)

export const ZoomableImage = ({ uri, title }: ViewerProps): ReactNode => (
	<Column grow>
		<Image aria-label={title} source={{ uri }} resizeMode="contain" style={{ flex: 1 }} />
		<Button kind="quiet" compact label="Open full size" onPress={() => window.open(uri)} />
	</Column>
)
