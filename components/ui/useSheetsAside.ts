// A sheet is drawn above every screen, so it would hide one that opens unasked.
import { useFocusEffect } from 'expo-router'
import { useSignal } from '@/hooks/useSignal'
import { Signal } from '@/lib/signal'

const aside = new Signal(false)

function stepAside(): () => void {
	aside.set(true)
	return () => aside.set(false)
}

/** Open sheets step aside while the calling screen shows, and come back afterwards. */
export const useSheetsAside = (): void => useFocusEffect(stepAside)

export const useSheetShown = (open: boolean): boolean => !useSignal(aside) && open
