import { equalBytes } from "@ecmw/crypto";
import { statements } from "@ecmw/crypto/communities";
import { tryDecode } from "@ecmw/wire";
import {
    type Answer,
    type CommunitySnapshot,
    controlRecordSchema,
} from "@ecmw/wire/communities";

import type { MemberCredentials } from "../formats/sealing.ts";
import type { Membership } from "../state/records.ts";

import { ServerProblem } from "../transport/refusals.ts";

/** An answer to `watch` that says that the server does not serve this member. */
export type NonMemberAnswer = Exclude<Answer<"watch">, CommunitySnapshot>;

interface Known {
    /** The number of the newest record that this device has. */
    headSeq: number;
    ownerKey: null | Uint8Array;
}

/** Returns the change to the membership. A removal or a deletion counts only with the owner's signature, so it throws for any other. */
export function verifyMembershipEnd(
    { id, keys, primitives }: Omit<MemberCredentials, "self">,
    { headSeq, ownerKey }: Known,
    answer: NonMemberAnswer,
): Partial<Membership> {
    if (answer.state === "suspended") return { isSuspended: true };
    if (answer.state === "unknown") throw new ServerProblem("lost");
    if ((answer.state !== "deleted" && answer.state !== "removed") || !ownerKey)
        throw new ServerProblem("dropped");
    const owner = [primitives, ownerKey, id] as const;
    if (answer.state === "deleted") {
        if (!statements.closure.verify(...owner, null, answer.closure))
            throw new ServerProblem("unreadable");
        return answer;
    }
    const { body, signature } = answer.record;
    const { action, seq = 0 } = tryDecode(controlRecordSchema, body) ?? {};
    const isGenuine =
        action?.type === "rotate" &&
        action.banned.some((key) => equalBytes(key, keys.signing.publicKey)) &&
        seq > headSeq &&
        statements.record.verify(...owner, body, signature);
    if (!isGenuine) throw new ServerProblem("dropped");
    return { state: "removed" };
}
