import { z } from 'zod'
import { id, instant } from '../fields'

export const PRODUCTS = ['plus.yearly', 'plus.monthly'] as const
export type Product = (typeof PRODUCTS)[number]

const STORES = ['apple', 'google'] as const
export type Store = (typeof STORES)[number]

/** `operator` is Plus that whoever runs the server has given. */
export const SOURCES = [...STORES, 'operator'] as const

/** The receipt of a purchase for which nothing was charged. */
export const TEST_RECEIPT = 'test'

export const entitlementSchema = z.object({
	id,
	userId: id,
	product: z.string(),
	source: z.enum(SOURCES),
	expiresAt: instant,
})
export type Entitlement = z.infer<typeof entitlementSchema>

export const purchaseSchema = z.object({
	id: id.optional(),
	product: z.enum(PRODUCTS, `The product must be ${PRODUCTS.join(' or ')}.`),
	source: z.enum(STORES, 'The source must be apple or google.'),
	receipt: z.string('Send the store’s receipt.'),
})
