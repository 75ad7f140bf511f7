import type { Message } from "@ecmw/client/conversations";

import { type Phone, until } from "@ecmw/testkit";

import type { Stage } from "../stage/stage.ts";
import type { Wiretap } from "../stage/wiretap.ts";

export const UNLIKELY_EMOJI = ["🦩", "🪁", "🧭"].join("\u200d");

export interface Scene extends Stage {
    ana: Phone;
    ben: Phone;
    /** She deletes her account at the end. */
    cleo: Phone;
    mine: (blocks: number) => Promise<unknown>;
    /** Ana's second device. */
    tablet: Phone;
    /** A second server, which Ben chooses for his wallet. */
    walletServer: Wiretap;
}

/** The message as the reader has it. */
export function arrival(
    reader: Phone,
    sent: Message,
    conversationId = sent.senderKey,
): Promise<Message> {
    return until(() => reader.account.history.get({ ...sent, conversationId }));
}

/** Copies the disks while mail waits for the readers, since delivered mail leaves nothing to look at. */
export async function whileAway<Result>(
    { database, settle, witness }: Stage,
    readers: Phone[],
    write: () => Promise<Result>,
): Promise<Result> {
    for (const reader of readers) reader.setOnline(false);
    const result = await write();
    await mailWaits(database, readers);
    await witness();
    for (const reader of readers) reader.setOnline(true);
    await settle();
    return result;
}

export function mailWaits(
    { query }: Stage["database"],
    readers: Phone[],
): Promise<unknown> {
    return until(async () => {
        const waiting = await query<{ mailbox: Buffer }>(
            "select mailbox from envelopes",
        );
        return readers.every(({ account }) =>
            waiting.some(({ mailbox }) => mailbox.equals(account.self.mailbox)),
        );
    });
}
