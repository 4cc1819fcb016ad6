// The backend serves the web app, so its address is the page's own.
export const API_URL: string = location.origin
