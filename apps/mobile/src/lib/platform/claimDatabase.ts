/** Resolves once no other copy of the app has the database open. A phone runs only one. */
export const claimDatabase: (onWaiting: () => void) => Promise<void> = () =>
    Promise.resolve();
