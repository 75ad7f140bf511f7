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
