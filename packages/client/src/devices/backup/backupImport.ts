import { tryDecode } from "@ecmw/wire";

import type { History, Message } from "../../conversations/index.ts";
import type { Transaction } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { HistoryRecord } from "../historyRecords.ts";

import { profiles } from "../../contacts/index.ts";
import {
    attachmentOf,
    clearMarks,
    conversations,
    hasNeverLeft,
    messageKey,
    messages,
    RETRACTED_KIND,
    tombstone,
    typeOf,
    undelivered,
    uploads,
} from "../../conversations/index.ts";
import { NewerFormatError } from "../../core/errors.ts";
import { HistoryImporter, unqueued } from "../historyImport.ts";
import { fromVersioned, versioned } from "../historyRecords.ts";
import { type BackupPart, type PartOf, partSchema } from "./records.ts";

export const UNSENT_AT_BACKUP = "Not sent when the backup was made";

/** Only this account can have sealed a part, so one that does not parse is a later release's. */
export function parsePart(bytes: Uint8Array): BackupPart {
    const part = tryDecode(partSchema, bytes);
    if (!part) throw new NewerFormatError();
    return part;
}

/** Throws if merging the part would. */
export function checkPart(part: BackupPart): void {
    if (part.type !== "history") return;

    for (const record of part.records) {
        if (record.type === "message") {
            fromVersioned(messages, record.message);
            for (const change of record.changes ?? [])
                fromVersioned(undelivered, change);
        }
        if (record.type !== "conversation") continue;
        fromVersioned(conversations, record.conversation);
        if (record.profile) fromVersioned(profiles, record.profile);
    }
}

interface Deps {
    clock: Clock;
    history: History;
    /** Whether the person is still in this channel. */
    isInChannel: (conversationId: string) => boolean;
    ownKey: string;
}

/** Merges the parts of one backup into the history. It sends nothing. */
export class BackupImporter {
    added = 0;
    leftOut = 0;
    readonly #clearedUpTo: Partial<Record<string, number>>;
    readonly #deps: Deps;

    constructor(deps: Deps, { clearedUpTo }: PartOf<"manifest">) {
        this.#clearedUpTo = clearedUpTo;
        this.#deps = deps;
    }

    async merge(tx: Transaction, part: BackupPart): Promise<void> {
        if (part.type === "history") await this.#mergeHistory(tx, part);
        if (part.type !== "tombstones") return;
        await tx.load(messages, part.refs.map(messageKey));
        for (const ref of part.refs)
            if (
                this.#hasPlaceFor(ref.conversationId) &&
                !tx.loaded(messages, messageKey(ref))
            )
                tx.put(messages, tombstone(ref));
    }

    #hasPlaceFor(conversationId: string): boolean {
        return (
            typeOf(conversationId) === "direct" ||
            this.#deps.isInChannel(conversationId)
        );
    }

    async #mergeHistory(
        tx: Transaction,
        { records }: PartOf<"history">,
    ): Promise<void> {
        const { history } = this.#deps;
        const kept: HistoryRecord[] = [];
        const keptMessages: Message[] = [];
        for (const record of records) {
            if (record.type === "message") {
                const message = unqueued(
                    fromVersioned(messages, record.message),
                    UNSENT_AT_BACKUP,
                );
                if (!this.#hasPlaceFor(message.conversationId))
                    this.leftOut += 1;
                else if (!this.#wasClearedSince(tx, message)) {
                    kept.push({
                        ...record,
                        message: versioned(messages, message),
                    });
                    keptMessages.push(message);
                }
            } else if (
                record.type === "part" ||
                this.#hasPlaceFor(
                    fromVersioned(conversations, record.conversation).id,
                )
            )
                kept.push(record);
        }

        const isShown = (key: string): boolean =>
            tx.loaded(messages, key)?.deleted === false;
        await tx.load(messages, keptMessages.map(messageKey));
        const missing = new Set(
            keptMessages.map(messageKey).filter((key) => !isShown(key)),
        );
        const isNew = (key: string): boolean =>
            missing.has(key) && isShown(key);
        this.added += await new HistoryImporter({
            ...this.#deps,
            unsentReason: UNSENT_AT_BACKUP,
        }).merge(tx, kept);

        for (const message of keptMessages) {
            const key = messageKey(message);
            if (message.kind === RETRACTED_KIND && isShown(key))
                await history.retract(tx, message);
            // Retry has to upload the file before it sends the message.
            else if (
                isNew(key) &&
                hasNeverLeft(tx, message) &&
                attachmentOf(message)
            )
                tx.put(uploads, { ...message, failed: true, partsSent: 0 });
        }
    }

    /** A deletion that the backup already knew of spared whatever it holds, such as a message that came late. */
    #wasClearedSince(
        tx: Transaction,
        { clock, conversationId }: Message,
    ): boolean {
        const upTo = tx.peek(clearMarks, conversationId)?.upTo ?? -1;
        return (
            clock <= upTo && upTo > (this.#clearedUpTo[conversationId] ?? -1)
        );
    }
}
