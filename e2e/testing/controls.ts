import type { Page } from '@playwright/test'

/** The one visible button with exactly that name. */
export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true })
