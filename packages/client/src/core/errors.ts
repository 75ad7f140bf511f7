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

/** Why the server gave no answer, as far as the phone can tell. */
export function describeOutage(hasNetwork: boolean): string {
    return hasNetwork ? "The server can't be reached." : "You're offline.";
}

export class OfflineError extends Error {
    override readonly name = "OfflineError";

    constructor(hasNetwork: boolean) {
        super(describeOutage(hasNetwork));
    }
}

/** Something that a person entered cannot be used. The message names the cause. */
export class InputError extends Error {
    override readonly name = "InputError";
}
