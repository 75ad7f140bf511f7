import { Refusal } from "@ecmw/wire";

import { InputError, OfflineError } from "../core/errors.ts";
import { isTransient } from "../core/tasks/index.ts";

const TROUBLES = {
    dropped:
        "The server no longer counts you as a member. Join again with an invite.",
    lost: "The server was restored from a backup. This community works again once its owner has been online.",
    rolledBack:
        "The server shows an older or different history of this community than this device has seen. Nothing is sent until that is put right.",
    unreadable:
        "The server sent something for this community that could not be checked. If this lasts, update the app.",
};

/** The server's word cannot be used as it is. Like an outage, it is tried again later. */
export class Trouble extends Refusal {}

export function trouble(code: keyof typeof TROUBLES): Trouble {
    return new Trouble(503, code, TROUBLES[code]);
}

/** Whether trying again would only give the same reason. */
export function isFinal(error: unknown): error is InputError | Refusal {
    return (
        error instanceof InputError ||
        (error instanceof Refusal && !isTransient(error))
    );
}

/** For an attempt whose refusal changes nothing. */
export function ignoreFinal(error: unknown): undefined {
    if (!isFinal(error)) throw error;
    return undefined;
}

/** Without the server, what this device already knows has to do. */
export function withoutServer(error: unknown): false {
    if (error instanceof OfflineError || error instanceof Refusal) return false;
    throw error;
}
