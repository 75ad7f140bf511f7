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

export class OfflineError extends Error {
    override readonly name = "OfflineError";

    constructor() {
        super("You're offline.");
    }
}

/** Something that a person entered cannot be used. The message names the cause. */
export class InputError extends Error {
    override readonly name = "InputError";
}
