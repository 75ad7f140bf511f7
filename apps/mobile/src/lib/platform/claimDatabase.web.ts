/** Long enough for the previous page to release the lock after a reload. */
const HANDOVER_MS = 1000;

let claim: Promise<void> | undefined;

/** A browser lets one tab at a time open the database, so a second tab waits here for the first to close. */
export function claimDatabase(onWaiting: () => void): Promise<void> {
    return (claim ??= new Promise((claimed, refused) => {
        const timer = setTimeout(onWaiting, HANDOVER_MS);
        navigator.locks
            .request("ecmw.database", () => {
                clearTimeout(timer);
                claimed();
                // Never settles, so the lock is held until the tab closes.
                return new Promise(() => undefined);
            })
            .catch(refused);
    }));
}
