import type { z } from "zod";

import { encode } from "@ecmw/wire";

import type { History } from "../../conversations/index.ts";
import type { Database, Transaction } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { SealedChannel } from "./channel.ts";

import {
    attachmentOf,
    fileParts,
    isFromOthers,
    type Message,
    messageKey,
    type MessageRef,
    messages,
    partKey,
    saveFilePart,
    typeOf,
} from "../../conversations/index.ts";
import { upgrade, versionOf } from "../../core/database/index.ts";
import { pacer } from "../../core/tasks/index.ts";
import { historyTurn, savedTurn } from "./turns.ts";

const PAGE_MESSAGES = 500;
/** With one more message and padding, this stays under the limit of a pairing message. */
const PAGE_BYTES = 384 * 1024;

export interface TransferProgress {
    copied: number;
    total: number;
}

interface CopiedMessage {
    message: Message;
    read: boolean;
}

interface FilePart extends MessageRef {
    index: number;
}

type HistoryTurn = z.output<typeof historyTurn>;

function partsOf(message: Message): FilePart[] {
    const { conversationId, id, senderKey } = message;
    const names = attachmentOf(message)?.blobNames ?? [];
    return names.map((_, index) => ({ conversationId, id, senderKey, index }));
}

async function takePage(
    copies: AsyncGenerator<CopiedMessage>,
): Promise<CopiedMessage[]> {
    const page: CopiedMessage[] = [];
    for (let bytes = 0; bytes < PAGE_BYTES && page.length < PAGE_MESSAGES;) {
        const next = await copies.next();
        if (next.done) break;
        page.push(next.value);
        bytes += encode(next.value).length;
    }
    return page;
}

interface Deps {
    clock: Clock;
    db: Database;
    history: History;
    ownKey: string;
}

/** Copies direct chats and their files to a newly paired device. */
export class HistoryTransfer {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Messages, and the parts of their files. */
    async count(): Promise<number> {
        let count = 0;
        for await (const { message } of this.#copies())
            count += 1 + partsOf(message).length;
        return count;
    }

    async receive(
        sealed: SealedChannel,
        onProgress: (progress: TransferProgress) => void,
    ): Promise<void> {
        for (;;) {
            const turn = await sealed.receive(historyTurn);
            const { copied, page, part, total, version } = turn;
            if (version > versionOf(messages))
                throw sealed.channel.end("versions");
            if (page.length === 0 && !part) break;
            await this.#deps.db.transact((tx) => this.#save(tx, turn));
            onProgress({ copied, total });
            await sealed.send(savedTurn, {});
        }
        // Everything is saved by now, so it does not matter here if this last turn is lost.
        await sealed.send(savedTurn, {}).catch(() => undefined);
    }

    async send(
        sealed: SealedChannel,
        counted: number,
        onProgress: (progress: TransferProgress) => void,
    ): Promise<void> {
        const version = versionOf(messages);
        let copied = 0;
        async function sendTurn(
            page: CopiedMessage[],
            part: HistoryTurn["part"],
        ): Promise<void> {
            const progress = { copied, total: Math.max(counted, copied) };
            await sealed.send(historyTurn, {
                ...progress,
                version,
                page,
                part,
            });
            await sealed.receive(savedTurn);
            onProgress(progress);
        }

        onProgress({ copied, total: counted });
        const copies = this.#copies();
        const parts: FilePart[] = [];
        for (let page; (page = await takePage(copies)).length > 0;) {
            copied += page.length;
            parts.push(...page.flatMap(({ message }) => partsOf(message)));
            await sendTurn(page, null);
        }
        // Oldest first: if the copy is cut short, the server still has the recent files.
        for (const part of parts.reverse()) {
            copied += 1;
            const held = await this.#deps.db.get(
                fileParts,
                partKey(part, part.index),
            );
            if (held) await sendTurn([], { ...part, blob: held.blob });
        }
        await sendTurn([], null);
    }

    /** Direct messages, each chat's newest first. One that has not left this device stays with it. */
    async *#copies(): AsyncGenerator<CopiedMessage> {
        const { history, ownKey } = this.#deps;
        const chats = history
            .conversations()
            .filter(({ id }) => typeOf(id) === "direct");
        for (const { id } of chats) {
            let unread = history.conversation(id)?.unreadCount ?? 0;
            let before: Message | undefined;
            do {
                const page = await history.page(id, {
                    before,
                    limit: PAGE_MESSAGES,
                });
                for (const message of page) {
                    if (
                        message.state === "queued" ||
                        message.state === "failed"
                    )
                        continue;
                    const isIncoming = isFromOthers(message, ownKey);
                    yield { message, read: !isIncoming || unread-- <= 0 };
                }
                before = page.at(-1);
            } while (before);
        }
    }

    async #save(
        tx: Transaction,
        { page, part, version }: HistoryTurn,
    ): Promise<void> {
        const { clock, history } = this.#deps;
        const yieldToUi = pacer(clock);
        const copies = page.map(({ message, read }) => ({
            message: upgrade(messages, version, message),
            read,
        }));
        await tx.load(
            messages,
            copies.map(({ message }) => messageKey(message)),
        );
        for (const { message, read } of copies) {
            await history.add(tx, message, { read });
            await yieldToUi();
        }
        if (part) await saveFilePart(tx, part, part.index, part.blob);
    }
}
