import type { ReactNode } from 'react'
import { useSheetShown } from './foreground'
import { Overlay } from './Overlay'
import { SheetContent, type SheetProps } from './SheetContent'

export function Sheet({ open, ...content }: SheetProps): ReactNode {
	if (!useSheetShown(open)) return null
	return (
		<Overlay docked label={content.title} onClose={content.onClose}>
			<SheetContent {...content} />
		</Overlay>
	)
}
