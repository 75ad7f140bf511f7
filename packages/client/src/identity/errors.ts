export class StillListedError extends Error {
    override readonly name = "StillListedError";

    constructor(cause: unknown) {
        super(
            "This device could not be taken off your account's list, so nothing was erased.",
            { cause },
        );
    }
}
