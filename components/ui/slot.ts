// One value that any code may set and one component shows: the toast, or a question.
import { useSyncExternalStore } from 'react'

interface Slot<T> {
	get: () => T | undefined
	set: (value: T | undefined) => void
	useValue: () => T | undefined
}

export function createSlot<T>(): Slot<T> {
	let current: T | undefined
	const listeners = new Set<() => void>()
	const get = (): T | undefined => current
	const subscribe = (listener: () => void): (() => void) => {
		listeners.add(listener)
		return () => listeners.delete(listener)
	}
	return {
		get,
		set(value) {
			current = value
			listeners.forEach((listener) => listener())
		},
		useValue: () => useSyncExternalStore(subscribe, get),
	}
}
