import { z } from "zod";

import type { Account } from "../account.ts";
import type { Transaction } from "../core/database/index.ts";
import type { Chats } from "./chats.ts";

import { defineCollection } from "../core/database/index.ts";
import { countCharacters, defineKind, MAX_BODY_CHARACTERS } from "./content.ts";
import { conversations } from "./records.ts";

const byConversation = z.object({ conversationId: z.string() });
const key = ({ conversationId }: { conversationId: string }): string =>
    conversationId;

export const mutes = defineCollection({
    name: "mutes",
    schema: byConversation,
    resident: true,
    key,
});

export const drafts = defineCollection({
    name: "drafts",
    schema: byConversation.extend({
        text: z.string(),
        /** What the person's other devices have. */
        shared: z.string(),
    }),
    resident: true,
    key,
});

const clearingSchema = byConversation.extend({ upTo: z.int() });

/** Deletions under way, so that one which a lock interrupts is finished later. */
const clearings = defineCollection({
    name: "clearings",
    schema: clearingSchema,
    resident: true,
    key,
});

const clearSignal = defineKind("clear", clearingSchema);
const draftSignal = defineKind(
    "draft",
    byConversation.extend({ text: z.string() }),
);

function keepDraft(
    tx: Transaction,
    conversationId: string,
    text: string,
    shared: string,
): void {
    if (text === "" && shared === "") tx.delete(drafts, conversationId);
    else tx.put(drafts, { conversationId, text, shared });
}

/** What a person decides about a conversation for themselves, on all of their devices. */
export class Preferences {
    readonly #account: Account;

    constructor(account: Account, chats: Chats) {
        this.#account = account;
        const { db, self, tasks } = account;
        chats.onControlMessage(
            draftSignal,
            (tx, { conversationId, text }, from) => {
                if (from.senderKey !== self.chatKey) return;
                const here = tx.peek(drafts, conversationId);
                const isTyping =
                    here !== undefined && here.text !== here.shared;
                keepDraft(
                    tx,
                    conversationId,
                    isTyping ? here.text : text,
                    text,
                );
            },
        );
        chats.onControlMessage(clearSignal, (tx, clearing, from) => {
            if (from.senderKey !== self.chatKey) return;
            tx.put(clearings, clearing);
            tx.delete(drafts, clearing.conversationId);
        });
        const job = tasks.job(() => this.#finishClearings());
        db.watch(clearings, job.wake);
        job.wake();
    }

    async deleteConversation(conversationId: string): Promise<void> {
        const { chats, db, self } = this.#account;
        await db.transact((tx) =>
            chats.sendControlMessage(tx, self.chatKey, clearSignal, {
                conversationId,
                upTo: tx.peek(conversations, conversationId)?.clock ?? 0,
            }),
        );
        await this.#finishClearings();
    }

    isMuted(conversationId: string): boolean {
        return this.#account.db.peek(mutes, conversationId) !== undefined;
    }

    /** `share` is for when the person leaves or sends, so that the server cannot watch them type. */
    saveDraft(
        conversationId: string,
        typed: string,
        { share = false } = {},
    ): Promise<void> {
        const { chats, db, self } = this.#account;
        const text = typed.trim() === "" ? "" : typed;
        return db.transact(async (tx) => {
            const before = tx.peek(drafts, conversationId);
            const shared = before?.shared ?? "";
            if (text !== (before?.text ?? ""))
                keepDraft(tx, conversationId, text, shared);
            if (
                share &&
                text !== shared &&
                countCharacters(text) <= MAX_BODY_CHARACTERS
            )
                await chats.sendControlMessage(tx, self.chatKey, draftSignal, {
                    conversationId,
                    text,
                });
        });
    }

    setMuted(conversationId: string, muted: boolean): Promise<void> {
        return this.#account.db.transact((tx) =>
            muted
                ? tx.put(mutes, { conversationId })
                : tx.delete(mutes, conversationId),
        );
    }

    async #finishClearings(): Promise<void> {
        const { db, history } = this.#account;
        for (const { conversationId, upTo } of db.all(clearings)) {
            await history.clear(conversationId, upTo);
            await db.transact((tx) => {
                if (tx.peek(clearings, conversationId)?.upTo === upTo)
                    tx.delete(clearings, conversationId);
            });
        }
    }
}
