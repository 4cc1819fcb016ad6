// The backend's address, fixed when the phone app is built.
import Constants from 'expo-constants'

export const API_URL: string = Constants.expoConfig?.extra?.apiUrl
