import type { MessageRef } from "../../conversations/index.ts";
import type { Database, Transaction } from "../../core/database/index.ts";
import type { SignedPost } from "./verification.ts";

import {
    conversations,
    FIRST_PLACE,
    isPlace,
    messageKey,
    messages,
    moveMessage,
    moveReadMark,
    nextClock,
    PAGE_SIZE,
    placeOfPost,
    postAt,
    readMarks,
    SYSTEM_SENDER,
    timerKind,
    undelivered,
} from "../../conversations/index.ts";
import { type PostRange, unreadMentions } from "./records.ts";

export interface VerifiedPost extends MessageRef, SignedPost {
    /** For a disappearing post that did not come live: how long it has left. */
    timeLeft: number | undefined;
}

/** The log alone orders a channel, so the order is the same for every reader and no author has a say in it. */
export function placeOf({ seq }: VerifiedPost): number {
    return placeOfPost(seq);
}

/**
 * Moves a message that this device already has to its post's place. It may have been
 * written here, stored by release 0.1.0, or sent again after a server restore. Call it for the newest post first.
 */
export async function placeKnown(
    db: Database,
    tx: Transaction,
    post: VerifiedPost,
    kind: PostRange["kind"],
): Promise<void> {
    const { content, conversationId } = post;
    const place = placeOf(post);
    const isTimer =
        post.role !== "member" &&
        timerKind.read(content) !== null &&
        content.body === null;
    const ref = isTimer ? { ...post, senderKey: SYSTEM_SENDER } : post;
    const stored =
        isTimer || content.body !== null
            ? await tx.get(messages, messageKey(ref))
            : undefined;
    const known = stored?.deleted === false ? stored : undefined;

    // A mark of release 0.1.0 goes to the newest post that it covered.
    const mark = tx.peek(readMarks, conversationId);
    if (
        mark &&
        mark.clock < FIRST_PLACE &&
        (known ? known.clock <= mark.clock : content.clock === mark.clock)
    )
        moveReadMark(tx, mark, place);

    if (!known || known.clock === place) return;
    // Of two posts with one id, the later has the place, whichever is read first.
    if (isPlace(known.clock) && known.clock > place && kind !== "again") return;
    // Its channel's mentions are counted again as the log is read.
    const counted = tx.peek(unreadMentions, conversationId);
    if (kind === "again" && counted?.clocks.length)
        tx.put(unreadMentions, { ...counted, clocks: [] });
    await moveMessage(db, tx, known, place);
}

/**
 * Keeps this person's queued posts below a channel's posts that have just arrived, in the order that they were written.
 * A failed one is kept below those that were written before it.
 */
export async function keepUnsentLast(
    db: Database,
    tx: Transaction,
    { conversationId, senderKey }: Omit<MessageRef, "id">,
    posts: VerifiedPost[],
): Promise<void> {
    const newest = postAt(tx.peek(conversations, conversationId)?.clock ?? 0);
    const passed = tx
        .all(undelivered)
        .filter(
            (each) => each.conversationId === conversationId && !each.change,
        )
        .filter(({ clock }) => clock < placeOfPost(newest))
        .sort((a, b) => a.clock - b.clock);
    // A longer queue would be moved again after each batch. It gets its places as it is sent.
    if (passed.length > PAGE_SIZE) return;
    const earliest = Math.min(...posts.map(({ content }) => content.sentAt));
    for (const { id, state } of passed) {
        const key = messageKey({ conversationId, id, senderKey });
        const message = await tx.get(messages, key);
        if (!message || message.deleted) continue;
        if (state === "queued" || earliest <= message.sentAt)
            await moveMessage(
                db,
                tx,
                message,
                nextClock(tx, conversationId, 0),
            );
    }
}
