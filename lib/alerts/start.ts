// Imported by the entry module, so that alerts are kept whether or not a screen is up.
import { AppState } from 'react-native'
import { alerts } from './app-alerts'
import { refreshWhileClosed } from './background'

alerts.follow()
// On leaving as well as on return: Android stops timers in the background.
AppState.addEventListener('change', () => void alerts.check())
refreshWhileClosed()
