// Expo Router passes each link that opens the phone app through here.
import { routeOfLink } from '@/lib/links'

export const redirectSystemPath = ({ path }: { path: string }): string => routeOfLink(path)
