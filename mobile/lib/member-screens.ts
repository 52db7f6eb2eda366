/** A phone's bundle holds every screen. See the web's twin. */
export const loadMemberScreens = (): Promise<unknown> => Promise.resolve();
