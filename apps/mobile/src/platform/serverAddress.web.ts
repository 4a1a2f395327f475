/** The backend serves the web build, so they share an origin. */
export const SERVER_URL: string = location.origin;
