import { isRefusal, Refusal, SERVER_FULL } from "@ecmw/wire";
import {
    communityRefusal,
    type CommunityRefusalCode,
} from "@ecmw/wire/communities";

import { InputError, OfflineError } from "../../core/errors.ts";
import { isTransient } from "../../core/tasks/index.ts";

const PROBLEMS = {
    dropped: [
        403,
        "The server no longer counts you as a member. Join again with an invite.",
    ],
    lost: [
        503,
        "The server was restored from a backup. This community works again once its owner has been online.",
    ],
    outdated: [
        426,
        "Update the app. The owner has used something that this version does not know.",
    ],
    rolledBack: [
        503,
        "The server shows an older or different history of this community than this device has seen. Nothing is sent until that is put right.",
    ],
    suspended: [403, communityRefusal("suspended").message],
    unreadable: [
        503,
        "The server sent something for this community that could not be checked. If this lasts, update the app.",
    ],
} as const;

/** A lost race, and a restored server that waits for the owner. Both pass, although their status is 409. */
const PASSING_CODES: CommunityRefusalCode[] = [
    "community_moved",
    "needs_repair",
    "roster_differs",
];

/** This device's own verdict that it cannot use what the server said. The status says whether that may pass. */
export class ServerProblem extends Refusal {
    constructor(code: keyof typeof PROBLEMS) {
        const [status, message] = PROBLEMS[code];
        super(status, code, message);
    }
}

/** Whether the request itself was turned down. An outage, a rate limit and a fault are not rejections. */
export function isRejection(error: unknown): error is InputError | Refusal {
    return (
        error instanceof InputError ||
        // A large post that waited for room would hold up the small ones and the removals behind it.
        isRefusal(error, SERVER_FULL) ||
        (error instanceof Refusal && !isTransient(error))
    );
}

/** Whether trying again would only give the same rejection. */
export function isFinal(error: unknown): error is InputError | Refusal {
    return (
        isRejection(error) &&
        !PASSING_CODES.some((code) => isRefusal(error, code))
    );
}

/** A `catch` handler for a request that is worth trying, but that the caller can do without. */
export function ignoreRejection(error: unknown): undefined {
    if (!isRejection(error)) throw error;
    return undefined;
}

/** A `catch` handler for a caller that falls back on what this device has stored. */
export function falseIfUnavailable(error: unknown): false {
    if (error instanceof OfflineError || error instanceof Refusal) return false;
    throw error;
}
