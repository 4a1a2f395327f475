/** A browser fetches it apart from the app. */
export const loadEncoder = (): Promise<typeof import('./drawing')> => import('./drawing');
