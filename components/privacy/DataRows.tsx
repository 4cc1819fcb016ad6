import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Row, RowGroup } from '@/components/ui'

export function DataRows(): ReactNode {
	return (
		<RowGroup>
			<Row emoji="📦" title="Export my data" onPress={() => router.push('/account/export')} />
			<Row
				emoji="🗑️"
				title="Delete account"
				danger
				onPress={() => router.push('/account/delete')}
			/>
		</RowGroup>
	)
}
