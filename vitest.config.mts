import { defineConfig } from 'vitest/config'

export default defineConfig({
	resolve: { alias: { '@': import.meta.dirname } },
	test: { include: ['{bench,core,lib,scripts,server}/**/*.test.ts'], exclude: ['**/*.phone.test.ts'] },
})
