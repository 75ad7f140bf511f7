import { statements } from "@ecmw/crypto/communities";
import {
    type Answer,
    type Ask,
    communityRefusal,
    RINGS_PER_ANSWER,
} from "@ecmw/wire/communities";

import type { Connection } from "../socket/connection.ts";
import type { CommunityServices } from "./services.ts";
import type { CommunityRow, Db } from "./tables.ts";

import { primitives } from "../primitives.ts";
import { findCommunity, requireMember } from "./rows.ts";

async function communityOfMember(
    db: Db,
    id: string,
    key: Uint8Array,
): Promise<CommunityRow> {
    const community = await findCommunity(db, id);
    if (!community || community.closure) throw communityRefusal("not_member");
    await requireMember(db, community, key);
    return community;
}

/** Subscribes a locked app's socket to a community's ring tags, and returns those that it has missed. It can ask nothing else. */
export async function listen(
    { db, watchers }: CommunityServices,
    id: string,
    connection: Connection,
    { after, certificate, key, listenKey, origin, signature }: Ask<"listen">,
): Promise<Answer<"listen">> {
    const challenge = connection.challengeFor(origin);
    if (
        !statements.listen.verify(
            primitives,
            listenKey,
            id,
            challenge,
            signature,
        ) ||
        !statements.listenKey.verify(
            primitives,
            key,
            id,
            listenKey,
            certificate,
        )
    )
        throw communityRefusal("unproven_member");
    await communityOfMember(db, id, key);
    watchers.add(id, connection, { isListener: true, isMember: false, key });
    // A post or a removal may have come before the subscription began.
    const { epoch, post_seq: last } = await communityOfMember(
        db,
        id,
        key,
    ).catch((error: unknown) => {
        watchers.remove(id, connection);
        throw error;
    });
    const rings = await db
        .selectFrom("community_posts")
        .select(["channel", "ring", "seq", "tag"])
        .where("community", "=", id)
        .where("seq", ">", Math.max(after ?? last, last - RINGS_PER_ANSWER))
        .where("seq", "<=", last)
        .where("ring", "is not", null)
        .$narrowType<{ ring: Uint8Array }>()
        .orderBy("seq")
        .execute();
    return { epoch, last, rings };
}
