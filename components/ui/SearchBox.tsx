import type { ReactNode } from 'react'
import { IconButton } from './Button'
import { Input } from './form/Input'
import { Icon } from './Icon'

interface Props {
	/** Also the placeholder. */
	label: string
	value: string
	onChange: (text: string) => void
}

export function SearchBox({ label, value, onChange }: Props): ReactNode {
	return (
		<Input
			role="searchbox"
			aria-label={label}
			placeholder={label}
			value={value}
			onChangeText={onChange}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			leading={<Icon name="search" />}
			trailing={
				value !== '' && (
					<IconButton icon="close" kind="quiet" label="Clear search" onPress={() => onChange('')} />
				)
			}
		/>
	)
}
