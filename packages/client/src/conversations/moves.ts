import type { Database, Transaction } from "../core/database/index.ts";

import { newestLeft } from "./pages.ts";
import { FIRST_PLACE } from "./places.ts";
import {
    compareMessages,
    conversations,
    type Message,
    messages,
    previewOf,
    type ReadMark,
    readMarks,
} from "./records.ts";
import { addToIndex, removeFromIndex } from "./searchIndex.ts";
import { undelivered, undeliveredKey } from "./undelivered.ts";

/** Gives a stored message another clock, in the history, the search index and its conversation's preview. */
export async function moveMessage(
    db: Database,
    tx: Transaction,
    before: Message,
    clock: number,
): Promise<void> {
    await removeFromIndex(tx, before);
    const after = addToIndex(tx, { ...before, clock });
    tx.put(messages, after);
    const waiting = tx.peek(undelivered, undeliveredKey(after));
    if (waiting?.change === null) tx.put(undelivered, { ...waiting, clock });

    const conversation = tx.peek(conversations, after.conversationId);
    if (!conversation) return;
    let { last } = conversation;
    if (!last || compareMessages(after, last) > 0) last = previewOf(after);
    else if (last.id === after.id)
        last = await newestLeft(db, tx, conversation.id);
    tx.put(conversations, {
        ...conversation,
        clock: Math.max(conversation.clock, clock),
        last,
    });
}

/** Moves a read mark either way, such that it outranks the copies on the person's other devices. */
export function moveReadMark(
    tx: Transaction,
    { rewound = 0, ...mark }: ReadMark,
    clock: number,
): void {
    if (clock < mark.clock) rewound += mark.clock - clock + 1;
    else if (mark.clock < FIRST_PLACE && clock >= FIRST_PLACE) rewound = 0;
    tx.put(readMarks, { ...mark, clock, ...(rewound > 0 && { rewound }) });
}
