import { DAY } from "@ecmw/wire";
import { MAIL_DAYS } from "@ecmw/wire/relay";

import type {
    Arrival,
    Content,
    History,
    Message,
} from "../conversations/index.ts";
import type { Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Self } from "../identity/index.ts";

import { contactRecords } from "../contacts/index.ts";
import { advanceClock, noteLate } from "../conversations/index.ts";
import { deviceLists } from "../identity/index.ts";
import {
    type BlockedMail,
    blockedMail,
    type BlockSpan,
    blockSpans,
    type Held,
} from "./blockRecords.ts";
import { weightOf } from "./payload.ts";

const KEPT_SPANS = 16;
/** For each of the two lists. What does not fit has no receipt, so its sender offers it again after an unblock. */
export const HELD_BYTES = 128 * 1024;

interface Deps {
    clock: Clock;
    history: History;
    /** Whether this device is online and has read its mailbox. */
    isCaughtUp: () => boolean;
    isRequestKind: (name: string) => boolean;
    save: (tx: Transaction, arrival: Arrival) => Promise<unknown>;
    /** The sender's clock is nearer to this than to a phone that is set wrong. */
    serverNow: () => number;
    self: Pick<Self, "chatKey" | "createdAt">;
}

/**
 * Decides what is dropped of someone who is or was blocked. Devices read their mail at different times, so a
 * message is judged by its place in the conversation. Where two devices judged it differently, it is kept.
 */
export class Blocks {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Whether to save it now. If not, it may be held. */
    async admits(tx: Transaction, arrival: Arrival): Promise<boolean> {
        const { content, senderKey } = arrival;
        const spans = tx.peek(blockSpans, senderKey)?.spans ?? [];
        if (this.#isDropped(content, spans)) return false;
        if (!tx.peek(contactRecords, senderKey)?.blocked) return true;
        const mail = await mailOf(tx, senderKey);
        const open = spans.find(isOpen);
        // A sender chooses the clock, so it is believed only of mail that this device was behind with.
        if (
            open &&
            open.after > (mail.settled ?? -1) &&
            content.clock > (mail.settled ?? -1) &&
            content.clock <=
                Math.max(open.after, this.#isControl(content) ? open.at : 0)
        )
            return true;
        this.#hold(tx, mail, content);
        // Another of our devices may show it, and must spare it if it came after a deletion here.
        if (content.body !== null) await noteLate(tx, arrival);
        return false;
    }

    /** Brings someone's spans in step with their block and with what this device has kept, and acts on what is held. */
    async review(tx: Transaction, chatKey: string): Promise<void> {
        const isBlocked = tx.peek(contactRecords, chatKey)?.blocked ?? false;
        const mail = await mailOf(tx, chatKey);
        const spans = await this.#updateSpans(tx, mail, isBlocked);
        const open = spans.find(isOpen);
        const isKept = ({ clock }: Content): boolean =>
            !open || (clock > (mail.settled ?? -1) && clock <= open.after);
        const due = [
            ...mail.disputed.filter(({ content }) => isKept(content)),
            ...(open ? [] : mail.controls),
        ];
        for (const { content } of due)
            if (!this.#isDropped(content, spans))
                await this.#deps.save(tx, {
                    content,
                    conversationId: chatKey,
                    senderKey: chatKey,
                });
        if (!open) {
            if (await tx.get(blockedMail, chatKey))
                tx.delete(blockedMail, chatKey);
            return;
        }
        const oldest = this.#deps.clock.now() - MAIL_DAYS * DAY;
        const disputed = mail.disputed.filter(
            (held) => held.heldAt > oldest && !due.includes(held),
        );
        const settled = Math.max(open.after, mail.settled ?? 0);
        if (settled !== mail.settled || disputed.length < mail.disputed.length)
            tx.put(blockedMail, { ...mail, disputed, settled });
    }

    /** Call it only once the mail that was waiting has been read. */
    async reviewAll(tx: Transaction): Promise<void> {
        const chatKeys = tx
            .all(contactRecords)
            .filter(
                ({ blocked, publicKey }) =>
                    blocked || tx.peek(blockSpans, publicKey),
            )
            .map(({ publicKey }) => publicKey);
        await tx.load(blockedMail, chatKeys);
        for (const chatKey of chatKeys) await this.review(tx, chatKey);
    }

    /** A device that was offline, or not yet there, has not seen all that was dropped, and so goes by the time. */
    #endOf({ at }: BlockSpan, { newest }: BlockedMail): number {
        const { isCaughtUp, self, serverNow } = this.#deps;
        const joinedAt = self.createdAt > at ? self.createdAt : 0;
        const unseenUpTo = isCaughtUp() ? joinedAt : serverNow();
        return Math.max(newest, Math.floor(unseenUpTo));
    }

    #hold(tx: Transaction, mail: BlockedMail, content: Content): void {
        const { clock, self } = this.#deps;
        // What we write after an unblock then moves their clock past the span.
        const place = advanceClock(tx, mail.chatKey, content.clock);
        const hasOtherDevices =
            (tx.peek(deviceLists, self.chatKey)?.devices.length ?? 0) > 1;
        const list = this.#isControl(content) ? "controls" : "disputed";
        const isNew = mail[list].every((one) => one.content.id !== content.id);
        const held = [...mail[list], { content, heldAt: clock.now() }];
        const isHeld = isNew && (list === "controls" || hasOtherDevices);
        tx.put(blockedMail, {
            ...mail,
            // A dispute is about the first messages after a block, and the last control messages are those that count.
            ...(isHeld && {
                [list]:
                    list === "disputed"
                        ? firstThatFit(held)
                        : firstThatFit(held.reverse()).reverse(),
            }),
            newest: Math.max(mail.newest, place),
        });
    }

    /** A request has no bubble, but a block drops it as it does a message. */
    #isControl({ body, kind }: Content): boolean {
        return body === null && !this.#deps.isRequestKind(kind);
    }

    /** Whether it is a message from a block that has ended. */
    #isDropped(content: Content, spans: BlockSpan[]): boolean {
        const { clock } = content;
        return (
            !this.#isControl(content) &&
            spans.some(
                ({ after, upTo }) =>
                    upTo !== null && clock > after && clock <= upTo,
            )
        );
    }

    /** The clock of the last of their messages in the span that this device shows, or else the span's start. */
    async #lastKeptIn(chatKey: string, span: BlockSpan): Promise<number> {
        const { history } = this.#deps;
        const isFound = ({ clock, senderKey }: Message): boolean =>
            senderKey === chatKey || clock <= span.after;
        let page = await history.page(chatKey, {
            before: span.upTo === null ? undefined : { clock: span.upTo + 1 },
        });
        while (page.length > 0 && !page.some(isFound))
            page = await history.page(chatKey, { before: page.at(-1) });
        return Math.max(span.after, page.find(isFound)?.clock ?? 0);
    }

    async #updateSpans(
        tx: Transaction,
        mail: BlockedMail,
        isBlocked: boolean,
    ): Promise<BlockSpan[]> {
        const { chatKey } = mail;
        const before = tx.peek(blockSpans, chatKey)?.spans ?? [];
        const begun = {
            at: this.#deps.clock.now(),
            after: before.at(-1)?.upTo ?? 0,
            upTo: null,
        };
        const all =
            isBlocked && !before.some(isOpen) ? [...before, begun] : before;
        const spans: BlockSpan[] = [];
        for (const span of all.slice(-KEPT_SPANS)) {
            const after = await this.#lastKeptIn(chatKey, span);
            const upTo =
                span.upTo ??
                (isBlocked ? null : Math.max(after, this.#endOf(span, mail)));
            const isSame = after === span.after && upTo === span.upTo;
            spans.push(isSame ? span : { ...span, after, upTo });
        }
        if (spans.some((span) => !before.includes(span)))
            tx.put(blockSpans, { chatKey, spans });
        return spans;
    }
}

function firstThatFit(held: Held): Held {
    let bytes = 0;
    return held.filter(
        ({ content }) => (bytes += weightOf(content)) <= HELD_BYTES,
    );
}

function isOpen({ upTo }: BlockSpan): boolean {
    return upTo === null;
}

async function mailOf(tx: Transaction, chatKey: string): Promise<BlockedMail> {
    return (
        (await tx.get(blockedMail, chatKey)) ?? {
            chatKey,
            controls: [],
            disputed: [],
            newest: 0,
            settled: null,
        }
    );
}
