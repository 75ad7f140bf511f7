import type { Database, Transaction } from "../core/database/index.ts";

import {
    compareMessages,
    type Conversation,
    type Message,
    messageKey,
    messages,
    previewOf,
} from "./records.ts";

export const PAGE_SIZE = 50;

/** A place in a conversation: a message, or just a clock. */
type Place = Message | { clock: number; id?: undefined };

export interface PageOptions {
    /** Lists the messages that follow this one, in place of the newest. */
    after?: Place | undefined;
    before?: Place | undefined;
    limit?: number;
}

export function pageOf(
    db: Database,
    conversationId: string,
    { after, before, limit = PAGE_SIZE }: PageOptions = {},
): Promise<Message[]> {
    const edge = after ?? before;
    return db.list(messages, {
        from: edge && {
            ...(edge.id !== undefined && { key: messageKey(edge) }),
            position: edge.clock,
        },
        limit,
        order: after ? "asc" : "desc",
        scope: conversationId,
    });
}

/** The newest message that is not deleted. A page has only committed rows, so this also looks at the transaction's writes. */
export async function newestLeft(
    db: Database,
    tx: Transaction,
    conversationId: string,
): Promise<Conversation["last"]> {
    const isLeft = (message: Message | undefined): message is Message =>
        message?.conversationId === conversationId && !message.deleted;
    const left = [...tx.keys(messages)]
        .map((key) => tx.loaded(messages, key))
        .filter(isLeft);
    let page = await pageOf(db, conversationId, { limit: 2 });
    while (page.length > 0) {
        await tx.load(messages, page.map(messageKey));
        const stored = page
            .map((listed) => tx.loaded(messages, messageKey(listed)))
            .find(isLeft);
        if (stored) left.push(stored);
        page = stored
            ? []
            : await pageOf(db, conversationId, { before: page.at(-1) });
    }
    const newest = left.sort(compareMessages).at(-1);
    return newest ? previewOf(newest) : null;
}
