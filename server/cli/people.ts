// The commands that act on accounts: Plus, reports and public pages.
import { calendarDate } from '@pet-journal/core/fields'
import { suspendPage } from '../breeders/page'
import { grantPlus } from '../plans/grant'
import { readSettings } from '../settings'
import { StartupError } from '../startup-error'
import { UsageError } from './failures'
import { withData } from './storage'

export async function givePlus(email: string, lastDay: string): Promise<void> {
	if (!calendarDate.safeParse(lastDay).success)
		throw new UsageError('Give the last day of Plus as YYYY-MM-DD, before the year 2200.')
	const until = new Date(`${lastDay}T23:59:59.999Z`)
	await withData(readSettings(process.env), (data) => grantPlus(data, email, until))
	console.log(
		until > new Date()
			? `${email} has Plus through ${lastDay}.`
			: `${lastDay} is past, so ${email} has no granted Plus now.`,
	)
}

/** Takes the page's whole link as well as its slug. */
export async function setSuspended(page: string, suspended: boolean): Promise<void> {
	const slug = /([^/?#]*)\/?([?#].*)?$/.exec(page.trim().toLowerCase())![1]!
	const found = await withData(readSettings(process.env), ({ driver }) =>
		suspendPage(driver, slug, suspended),
	)
	if (!found) throw new StartupError(`No breeder’s page has the slug "${slug}".`)
	console.log(suspended ? `${slug} is unpublished.` : `${slug} may be published again.`)
}
