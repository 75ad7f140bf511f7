import type { Erasure } from "@ecmw/wire/communities";

import { deleteToken, releasedPostTag } from "@ecmw/crypto/communities";

import type { Message } from "../../conversations/index.ts";
import type { Act } from "../formats/act.ts";
import type { CommunityScope } from "../formats/sealing.ts";
import type { CommunityStore } from "../state/store.ts";
import type { ActRequest } from "../writes/requests.ts";

import { randomUuid } from "../../conversations/index.ts";

export type ErasedPost = Pick<Message, "edit" | "id" | "senderKey">;

/** An act as it is asked for. Its time is added when it is queued. */
export interface ActOrder {
    deed: Act["deed"];
    details?: Omit<Act["details"], "at">;
    erases?: Erasure;
}

export function actRequestOf(
    { primitives }: CommunityScope,
    { state }: CommunityStore,
    { details, ...order }: ActOrder,
    serverNow: number,
): ActRequest {
    return {
        ...order,
        type: "act",
        id: randomUuid(primitives),
        epoch: state?.epoch ?? 0,
        details: { ...details, at: Math.floor(serverNow) },
    };
}

/** What the server needs to erase one author's posts. */
export function erasureOf(
    { id, primitives }: CommunityScope,
    { isOwner }: CommunityStore,
    posts: ErasedPost[],
): Erasure {
    return {
        tokens: posts.map((post) => deleteToken(primitives, id, post.id)),
        tags: (isOwner ? posts : []).flatMap(({ edit, id: own, senderKey }) =>
            (edit ? [own, edit.id] : [own]).map((each) =>
                releasedPostTag(primitives, id, senderKey, each),
            ),
        ),
    };
}
