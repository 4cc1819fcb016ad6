import { defineConfig } from 'vitest/config'

export default defineConfig({
	resolve: { alias: { '@': import.meta.dirname } },
	test: { include: ['{core,server,lib}/**/*.test.ts'], exclude: ['**/*.phone.test.ts'] },
})
