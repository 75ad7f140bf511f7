import { POST_DAYS } from "@ecmw/wire/communities";

import type { History } from "../../conversations/index.ts";
import type { Transaction } from "../../core/database/index.ts";
import type { PostRange } from "./records.ts";

import {
    messageKey,
    messages,
    placeOfPost,
    SYSTEM_SENDER,
} from "../../conversations/index.ts";
import { conversationIdOf } from "../state/conversationIds.ts";
import { communityStates } from "../state/records.ts";

export const MISSING_POSTS = `Some posts from this time are no longer on the server, which keeps them for ${POST_DAYS} days.`;

/** Marks a gap in the history. The channels of the missing posts are unknown, so every channel gets the marker. */
export async function markMissingPosts(
    tx: Transaction,
    history: History,
    communityId: string,
    { floor, since: at }: Pick<PostRange, "floor" | "since">,
): Promise<void> {
    const clock = placeOfPost(floor.seq + 1) - 1;
    const place = { id: `missing-${at}`, clock, sentAt: at };
    for (const { id } of tx.peek(communityStates, communityId)?.channels ??
        []) {
        const conversationId = conversationIdOf(communityId, id);
        const ref = { ...place, conversationId, senderKey: SYSTEM_SENDER };
        if (!(await tx.get(messages, messageKey(ref))))
            history.addSystemMessage(tx, conversationId, MISSING_POSTS, place);
    }
}
