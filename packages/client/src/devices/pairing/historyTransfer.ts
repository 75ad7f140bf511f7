import type { z } from "zod";

import { encode } from "@ecmw/wire";

import type { Account } from "../../account.ts";
import type { SealedLine } from "./line.ts";

import {
    attachmentOf,
    fileKind,
    fileParts,
    partKey,
} from "../../conversations/attachments/records.ts";
import {
    type Message,
    messageKey,
    type MessageRef,
    messages,
    SYSTEM_SENDER,
    typeOf,
} from "../../conversations/index.ts";
import {
    type Transaction,
    upgrade,
    versionOf,
} from "../../core/database/index.ts";
import { pacer } from "../../core/tasks/index.ts";
import { historyTurn, savedTurn } from "./turns.ts";

const PAGE_MESSAGES = 500;
/** With one more message and padding, this stays under the limit of a pairing message. */
const PAGE_BYTES = 384 * 1024;

export interface Progress {
    copied: number;
    total: number;
}

interface Copy {
    message: Message;
    read: boolean;
}

interface Part extends MessageRef {
    index: number;
}

type Turn = z.output<typeof historyTurn>;

function partsOf(message: Message): Part[] {
    const { conversationId, id, senderKey } = message;
    const names = attachmentOf(message)?.blobNames ?? [];
    return names.map((_, index) => ({ conversationId, id, senderKey, index }));
}

/** Direct messages, each chat's newest first. One that has not left this device stays with it. */
async function* copiesOf({ history, self }: Account): AsyncGenerator<Copy> {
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
                if (message.state === "queued" || message.state === "failed")
                    continue;
                const isIncoming = ![self.chatKey, SYSTEM_SENDER].includes(
                    message.senderKey,
                );
                yield { message, read: !isIncoming || unread-- <= 0 };
            }
            before = page.at(-1);
        } while (before);
    }
}

async function takePage(copies: AsyncGenerator<Copy>): Promise<Copy[]> {
    const page: Copy[] = [];
    for (let bytes = 0; bytes < PAGE_BYTES && page.length < PAGE_MESSAGES;) {
        const next = await copies.next();
        if (next.done) break;
        page.push(next.value);
        bytes += encode(next.value).length;
    }
    return page;
}

/** Messages, and the parts of their files. */
export async function countHistory(account: Account): Promise<number> {
    let count = 0;
    for await (const { message } of copiesOf(account))
        count += 1 + partsOf(message).length;
    return count;
}

export async function sendHistory(
    account: Account,
    sealed: SealedLine,
    counted: number,
    onProgress: (progress: Progress) => void,
): Promise<void> {
    const version = versionOf(messages);
    let copied = 0;
    async function send(page: Copy[], part: Turn["part"]): Promise<void> {
        const progress = { copied, total: Math.max(counted, copied) };
        await sealed.send(historyTurn, { ...progress, version, page, part });
        await sealed.receive(savedTurn);
        onProgress(progress);
    }

    onProgress({ copied, total: counted });
    const copies = copiesOf(account);
    const parts: Part[] = [];
    for (let page; (page = await takePage(copies)).length > 0;) {
        copied += page.length;
        parts.push(...page.flatMap(({ message }) => partsOf(message)));
        await send(page, null);
    }
    // Oldest first: if the copy is cut short, the server still has the recent files.
    for (const part of parts.reverse()) {
        copied += 1;
        const held = await account.db.get(fileParts, partKey(part, part.index));
        if (held) await send([], { ...part, blob: held.blob });
    }
    await send([], null);
}

async function save(
    { clock, history }: Account,
    tx: Transaction,
    { page, part, version }: Turn,
): Promise<void> {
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
    // Its message may have been deleted, or have disappeared, since it was copied.
    if (
        part &&
        (await tx.get(messages, messageKey(part)))?.kind === fileKind.name
    )
        tx.put(fileParts, { key: partKey(part, part.index), blob: part.blob });
}

export async function receiveHistory(
    account: Account,
    sealed: SealedLine,
    onProgress: (progress: Progress) => void,
): Promise<void> {
    for (;;) {
        const turn = await sealed.receive(historyTurn);
        const { copied, page, part, total, version } = turn;
        if (version > versionOf(messages)) throw sealed.line.end("versions");
        if (page.length === 0 && !part) break;
        await account.db.transact((tx) => save(account, tx, turn));
        onProgress({ copied, total });
        await sealed.send(savedTurn, {});
    }
    // Everything is saved by now, so a lost last word changes nothing here.
    await sealed.send(savedTurn, {}).catch(() => undefined);
}
