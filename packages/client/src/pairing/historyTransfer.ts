import { encode } from "@ecmw/wire";

import type { Account } from "../account.ts";
import type { SealedLine } from "./line.ts";

import { upgrade, versionOf } from "../database/index.ts";
import {
    type Message,
    messageKey,
    messages,
    SYSTEM_SENDER,
    typeOf,
} from "../history/index.ts";
import { pacer } from "../tasks/index.ts";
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

export async function countHistory(account: Account): Promise<number> {
    const copies = copiesOf(account);
    let count = 0;
    while (!(await copies.next()).done) count += 1;
    return count;
}

export async function sendHistory(
    account: Account,
    sealed: SealedLine,
    counted: number,
    onProgress: (progress: Progress) => void,
): Promise<void> {
    const copies = copiesOf(account);
    const version = versionOf(messages);
    let page: Copy[];
    let copied = 0;
    do {
        onProgress({ copied, total: Math.max(counted, copied) });
        page = await takePage(copies);
        copied += page.length;
        await sealed.send(historyTurn, {
            total: Math.max(counted, copied),
            version,
            page,
        });
        await sealed.receive(savedTurn);
    } while (page.length > 0);
}

export async function receiveHistory(
    { clock, db, history }: Account,
    sealed: SealedLine,
    onProgress: (progress: Progress) => void,
): Promise<void> {
    for (let copied = 0; ;) {
        const { page, total, version } = await sealed.receive(historyTurn);
        if (version > versionOf(messages)) throw sealed.line.end("versions");
        if (page.length === 0) break;
        const copies = page.map(({ message, read }) => ({
            message: upgrade(messages, version, message),
            read,
        }));
        await db.transact(async (tx) => {
            const breathe = pacer(clock);
            await tx.load(
                messages,
                copies.map(({ message }) => messageKey(message)),
            );
            for (const { message, read } of copies) {
                await history.add(tx, message, { read });
                await breathe();
            }
        });
        copied += copies.length;
        onProgress({ copied, total });
        await sealed.send(savedTurn, {});
    }
    // Everything is saved by now, so a lost last word changes nothing here.
    await sealed.send(savedTurn, {}).catch(() => undefined);
}
