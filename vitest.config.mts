import { defineConfig } from 'vitest/config'

/** Tests that need a database. Only a run that includes one of them starts PostgreSQL. */
const WITH_DATABASE = ['server/**/*.test.ts', 'lib/**/*.api.test.ts']

export default defineConfig({
	resolve: { alias: { '@': import.meta.dirname } },
	test: {
		projects: [
			{
				extends: true,
				test: {
					name: 'unit',
					include: ['{bench,core,lib,scripts}/**/*.test.ts'],
					exclude: ['**/*.phone.test.ts', ...WITH_DATABASE],
				},
			},
			{
				extends: true,
				test: {
					name: 'api',
					include: WITH_DATABASE,
					globalSetup: 'server/testing/global-setup.ts',
					testTimeout: 60_000,
					hookTimeout: 120_000,
				},
			},
		],
	},
})
