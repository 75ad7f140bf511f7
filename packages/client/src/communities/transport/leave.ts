import { statements } from "@ecmw/crypto/communities";
import { isRefusal } from "@ecmw/wire";
import { deleteCommunity, leaveCommunity } from "@ecmw/wire/communities";

import type { AnonymousSocket } from "../../core/transport/index.ts";
import type { MemberCredentials } from "../formats/sealing.ts";

/** A member leaves, and the owner deletes. It can be repeated, and also succeeds if the community no longer exists. */
export async function leaveOrDelete(
    anonymous: AnonymousSocket,
    { id, keys, primitives }: Omit<MemberCredentials, "self">,
    { dropCard, isOwner }: { dropCard: boolean; isOwner: boolean },
): Promise<void> {
    const call = { params: { id }, member: keys.signing };
    try {
        if (isOwner) {
            const { secret } = keys.signing;
            const closure = statements.closure.sign(
                primitives,
                secret,
                id,
                null,
            );
            await anonymous.call(deleteCommunity, {
                ...call,
                body: { closure },
            });
        } else
            await anonymous.call(leaveCommunity, {
                ...call,
                body: { dropCard },
            });
    } catch (error) {
        const isGone =
            isRefusal(error, "no_community") ||
            isRefusal(error, "community_deleted");
        if (!isGone) throw error;
    }
}
