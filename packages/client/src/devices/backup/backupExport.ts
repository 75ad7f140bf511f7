import type { History, Message } from "../../conversations/index.ts";
import type { Database } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { BackupPart } from "./records.ts";

import {
    clearMarks,
    extrasOf,
    messageKey,
    messages,
    RETRACTED_KIND,
    tombstonesOf,
    typeOf,
} from "../../conversations/index.ts";
import { HistoryExporter } from "../historyExport.ts";

/** About 100 messages. An import holds a part's records until they are committed, and more would outlive the young generation. */
const PART_BYTES = 48 * 1024;
const TOMBSTONES_PER_PART = 500;

interface Deps {
    clock: Clock;
    db: Database;
    history: History;
    ownKey: string;
}

function isLasting(message: Message): boolean {
    return message.expiresAt === undefined && !extrasOf(message).lifetime;
}

/** With these, an older backup that is imported afterwards brings back nothing that was deleted in between. */
async function* tombstonesIn(
    db: Database,
    scope: string,
): AsyncGenerator<BackupPart> {
    let last: Message | undefined;
    do {
        const page = await db.list(messages, {
            from: last && { key: messageKey(last), position: last.clock },
            limit: TOMBSTONES_PER_PART,
            scope,
        });
        const refs = page
            .filter(({ awaited, kind }) => !awaited || kind === RETRACTED_KIND)
            .map(({ conversationId, id, senderKey }) => ({
                conversationId,
                id,
                senderKey,
            }));
        if (refs.length > 0) yield { type: "tombstones", refs };
        last = page[TOMBSTONES_PER_PART - 1];
    } while (last);
}

/** The parts of a new backup, each with the share of the work that is done. */
export async function* exportParts(
    deps: Deps,
): AsyncGenerator<{ fraction: number; isLast: boolean; part: BackupPart }> {
    const { clock, db, history } = deps;
    const start = { fraction: 0, isLast: false };
    const ids = history.conversations().map(({ id }) => id);
    const manifest: BackupPart = {
        type: "manifest",
        madeAt: clock.now(),
        channels: ids.filter((id) => typeOf(id) === "channel"),
        clearedUpTo: Object.fromEntries(
            db.all(clearMarks).map((mark) => [mark.conversationId, mark.upTo]),
        ),
    };
    yield { ...start, part: manifest };
    for (const scope of new Set(ids.map(tombstonesOf)))
        for await (const part of tombstonesIn(db, scope))
            yield { ...start, part };

    const exporter = new HistoryExporter(deps, {
        conversation: () => true,
        message: isLasting,
    });
    const total = await exporter.count();
    for await (const { next, records } of exporter.pages(PART_BYTES))
        yield {
            fraction: next ? next.count / Math.max(next.count, total, 1) : 1,
            isLast: next === null,
            part: { type: "history", records },
        };
}
