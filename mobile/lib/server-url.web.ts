/** The server that serves the web app is also its API. */
export const serverUrl = (): string => window.location.origin;
