import { encode } from "@ecmw/wire";

import type { History, Message } from "../conversations/index.ts";
import type { Database } from "../core/database/index.ts";
import type { ExportCursor, HistoryRecord } from "./historyRecords.ts";

import { profiles } from "../contacts/index.ts";
import {
    attachmentOf,
    changesOn,
    conversations,
    fileParts,
    isReadable,
    messages,
    partKey,
    tombstone,
    undelivered,
} from "../conversations/index.ts";
import { versioned } from "./historyRecords.ts";

/** Few enough to be garbage before the collector would move them to its old generation. */
const MESSAGES_PER_READ = 100;
const RECORDS_PER_PAGE = 500;

export interface ExportPage {
    /** Where to go on from. Null on the last page. */
    next: ExportCursor | null;
    records: HistoryRecord[];
}

/** What goes into an export. A message's file goes with it. */
interface ExportSelection {
    conversation: (conversationId: string) => boolean;
    message: (message: Message) => boolean;
}

type Steps = AsyncGenerator<{ cursor: ExportCursor; record: HistoryRecord }>;

function partsIn(message: Message): number {
    return attachmentOf(message)?.blobNames.length ?? 0;
}

/** The message at the cursor, as far as paging needs it. It may have been deleted since. */
function edgeOf({ conversationId, last }: ExportCursor): Message | undefined {
    return last
        ? { ...tombstone({ conversationId, ...last }), clock: last.clock }
        : undefined;
}

function lastOf({ clock, id, senderKey }: Message): ExportCursor["last"] {
    return { clock, id, senderKey };
}

interface Deps {
    db: Database;
    history: History;
    ownKey: string;
}

/** Reads conversations, messages and files as a stream of records, for `HistoryImporter` to merge. */
export class HistoryExporter {
    readonly #deps: Deps;
    readonly #selection: ExportSelection;

    constructor(deps: Deps, selection: ExportSelection) {
        this.#deps = deps;
        this.#selection = selection;
    }

    /** Messages, and the parts of their files: what a cursor's `count` runs up to. */
    async count(): Promise<number> {
        let count = 0;
        for (const id of this.#conversationsFrom(""))
            for await (const message of this.#scan(id, "before"))
                count += 1 + partsIn(message);
        return count;
    }

    /** A page stays within `maxBytes`, unless one record alone is larger. There is always at least one page. */
    async *pages(
        maxBytes: number,
        from: ExportCursor | null = null,
    ): AsyncGenerator<ExportPage, void> {
        let page: ExportPage = { next: from, records: [] };
        let bytes = 0;
        for await (const { cursor, record } of this.#steps(from)) {
            const { length } =
                record.type === "part" ? record.blob : encode(record);
            const { length: held } = page.records;
            if (
                held === RECORDS_PER_PAGE ||
                (held > 0 && bytes + length > maxBytes)
            ) {
                yield page;
                page = { next: null, records: [] };
                bytes = 0;
            }
            page.next = cursor;
            page.records.push(record);
            bytes += length;
        }
        yield { ...page, next: null };
    }

    #conversationsFrom(first: string): string[] {
        return this.#deps.history
            .conversations()
            .map(({ id }) => id)
            .filter((id) => id >= first && this.#selection.conversation(id))
            .sort();
    }

    /** Oldest first: if the export is cut short, the server still has the recent files. */
    async *#files(start: ExportCursor): Steps {
        const { db, history } = this.#deps;
        const { conversationId } = start;
        let { count } = start;
        async function* partsOf(message: Message, first: number): Steps {
            const { id, senderKey } = message;
            for (let index = first; index < partsIn(message); index++) {
                count += 1;
                const held = await db.get(fileParts, partKey(message, index));
                if (!held) continue;
                const { blob } = held;
                yield {
                    cursor: {
                        ...start,
                        count,
                        index: index + 1,
                        last: lastOf(message),
                    },
                    record: {
                        type: "part",
                        conversationId,
                        id,
                        senderKey,
                        index,
                        blob,
                    },
                };
            }
        }
        const edge = edgeOf(start);
        const unfinished = edge && (await history.get(edge));
        if (unfinished) yield* partsOf(unfinished, start.index);
        for await (const message of this.#scan(conversationId, "after", edge))
            yield* partsOf(message, 0);
    }

    /** Newest first, so that a chat is of use early. */
    async *#messages(start: ExportCursor, isResumed: boolean): Steps {
        const { db, history, ownKey } = this.#deps;
        const { conversationId } = start;
        const conversation = history.conversation(conversationId);
        if (!conversation) return;
        let { count, index: unread } = start;
        if (!isResumed) {
            const profile = db.peek(profiles, conversationId);
            unread = conversation.unreadCount;
            yield {
                cursor: { ...start, index: unread },
                record: {
                    type: "conversation",
                    // The preview may be of a message that is not selected.
                    conversation: versioned(conversations, {
                        ...conversation,
                        last: null,
                    }),
                    profile: profile ? versioned(profiles, profile) : null,
                },
            };
        }
        for await (const message of this.#scan(
            conversationId,
            "before",
            edgeOf(start),
        )) {
            const read = unread === 0 || !isReadable(message, ownKey);
            if (!read) unread -= 1;
            const changes = changesOn(db, message).map((change) =>
                versioned(undelivered, change),
            );
            count += 1;
            yield {
                cursor: {
                    ...start,
                    count,
                    index: unread,
                    last: lastOf(message),
                },
                record: {
                    type: "message",
                    message: versioned(messages, message),
                    read,
                    ...(changes.length > 0 && { changes }),
                },
            };
        }
    }

    async *#scan(
        conversationId: string,
        side: "after" | "before",
        from?: Message,
    ): AsyncGenerator<Message> {
        const limit = MESSAGES_PER_READ;
        let edge = from;
        do {
            const page = await this.#deps.history.page(
                conversationId,
                side === "after"
                    ? { after: edge ?? { clock: -1 }, limit }
                    : { before: edge, limit },
            );
            yield* page.filter(this.#selection.message);
            edge = page[limit - 1];
        } while (edge);
    }

    /** Every conversation's messages, and then every conversation's files. */
    async *#steps(from: ExportCursor | null): Steps {
        let count = from?.count ?? 0;
        for (const stage of ["messages", "files"] as const) {
            if (stage === "messages" && from?.stage === "files") continue;
            const resumed = from?.stage === stage ? from : undefined;
            for (const id of this.#conversationsFrom(
                resumed?.conversationId ?? "",
            )) {
                const start =
                    resumed?.conversationId === id
                        ? resumed
                        : {
                              stage,
                              conversationId: id,
                              last: null,
                              index: 0,
                              count,
                          };
                const steps =
                    stage === "files"
                        ? this.#files(start)
                        : this.#messages(start, start === resumed);
                for await (const step of steps) {
                    count = step.cursor.count;
                    yield step;
                }
            }
        }
    }
}
