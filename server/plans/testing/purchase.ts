export const TEST_PURCHASE = { product: 'plus.yearly', source: 'apple', receipt: 'test' }
