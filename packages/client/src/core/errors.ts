import { APP_TOO_OLD } from "@ecmw/wire";

export class LockedError extends Error {
    override readonly name = "LockedError";

    constructor() {
        super("The app is locked.");
    }
}

export class NewerFormatError extends Error {
    override readonly name = "NewerFormatError";

    constructor() {
        super(
            "A newer version of the app saved this data. Update the app. Nothing was changed.",
        );
    }
}

export class StorageFullError extends Error {
    override readonly name = "StorageFullError";

    constructor() {
        super("This phone's storage is full. Free some space and try again.");
    }
}

/** Why the server cannot be used, as far as the phone can tell. */
export function describeOutage(hasNetwork: boolean, isTooOld = false): string {
    if (isTooOld) return APP_TOO_OLD.message;
    return hasNetwork ? "The server can't be reached." : "You're offline.";
}

/** A server that refuses the app as too old counts as an outage, so that what is queued waits for the update. */
export class OfflineError extends Error {
    readonly isTooOld: boolean;
    override readonly name = "OfflineError";

    constructor(hasNetwork: boolean, isTooOld = false) {
        super(describeOutage(hasNetwork, isTooOld));
        this.isTooOld = isTooOld;
    }
}

/** Something that a person entered cannot be used. The message names the cause. */
export class InputError extends Error {
    override readonly name = "InputError";
}
