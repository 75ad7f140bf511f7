import { z } from "zod";

import type { Primitives } from "@ecmw/crypto";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Files, OutgoingFile } from "../attachments/files.ts";
import type { Chats } from "../chats.ts";
import type { Message } from "../records.ts";

import { attachmentOf, withAttachment } from "../attachments/attachment.ts";
import { putFileParts } from "../attachments/records.ts";
import {
    countCharacters,
    MAX_BODY_CHARACTERS,
    randomUuid,
} from "../content.ts";
import {
    changeDraft,
    discardDraftFile,
    draftRecords,
} from "../draftRecords.ts";
import { type Target, targetSchema } from "../extras.ts";
import { defineKind } from "../kind.ts";

const draftKind = defineKind(
    "draft",
    z.object({ conversationId: z.string(), text: z.string() }),
);

/** A file that waits in the composer for its caption. */
export interface DraftFile extends OutgoingFile {
    title: string;
    /** Shown after the size. */
    note: string;
}

interface Deps {
    chats: Chats;
    db: Database;
    files: Files;
    ownKey: string;
    primitives: Primitives;
}

/** What a person has begun to send. Its text follows them to their other devices. */
export class Drafts {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        deps.chats.onControlMessage(
            draftKind,
            (tx, { conversationId, text }, { senderKey }) => {
                if (senderKey !== deps.ownKey) return;
                const here = tx.peek(draftRecords, conversationId);
                const isTyping =
                    here !== undefined && here.text !== here.shared;
                changeDraft(tx, conversationId, {
                    shared: text,
                    text: isTyping ? here.text : text,
                });
            },
        );
    }

    /** Replaces the draft's file. It is sealed now, so that Send has nothing left to wait for. */
    async attach(conversationId: string, picked: DraftFile): Promise<void> {
        const { db, files, ownKey, primitives } = this.#deps;
        const { attachment, blobs } = await files.seal(picked);
        const ref = { id: randomUuid(primitives), senderKey: ownKey };
        const file = {
            ...ref,
            data: withAttachment(null, attachment),
            note: picked.note,
            title: picked.title,
        };
        await db.transact((tx) => {
            discardDraftFile(tx, conversationId);
            changeDraft(tx, conversationId, { file });
            putFileParts(tx, { ...ref, conversationId }, blobs);
        });
    }

    detach(conversationId: string): Promise<void> {
        return this.#deps.db.transact((tx) =>
            discardDraftFile(tx, conversationId),
        );
    }

    /** The bytes of the draft's file, for a preview. */
    async readFile(conversationId: string): Promise<Uint8Array | undefined> {
        const { db, files } = this.#deps;
        const file = db.peek(draftRecords, conversationId)?.file;
        return file && (await files.read({ ...file, conversationId }));
    }

    /** Pass `share` only when the person leaves or sends, so that the server cannot watch them type. */
    save(
        conversationId: string,
        typed: string,
        { share = false } = {},
    ): Promise<void> {
        const text = typed.trim() === "" ? "" : typed;
        return this.#deps.db.transact(async (tx) => {
            if (text !== (tx.peek(draftRecords, conversationId)?.text ?? ""))
                changeDraft(tx, conversationId, { text });
            if (share) await this.#share(tx, conversationId, text);
        });
    }

    /** Sends the text with the draft's file and reply, and empties the draft in the same commit. */
    send(conversationId: string, body: string): Promise<Message> {
        const { chats, db, files } = this.#deps;
        return db.transact(async (tx) => {
            const { file, replyTo } =
                tx.peek(draftRecords, conversationId) ?? {};
            const attachment = file && attachmentOf(file);
            const message = attachment
                ? files.stage(tx, conversationId, attachment, {
                      body,
                      id: file.id,
                      replyTo,
                  })
                : await chats.sendIn(tx, conversationId, { body, replyTo });
            changeDraft(tx, conversationId, {
                file: undefined,
                replyTo: undefined,
                text: "",
            });
            await this.#share(tx, conversationId, "");
            return message;
        });
    }

    setReply(
        conversationId: string,
        target: Target | undefined,
    ): Promise<void> {
        return this.#deps.db.transact((tx) =>
            changeDraft(tx, conversationId, {
                replyTo: targetSchema.optional().parse(target),
            }),
        );
    }

    async #share(
        tx: Transaction,
        conversationId: string,
        text: string,
    ): Promise<void> {
        const { chats, ownKey } = this.#deps;
        const shared = tx.peek(draftRecords, conversationId)?.shared ?? "";
        if (text !== shared && countCharacters(text) <= MAX_BODY_CHARACTERS)
            await chats.sendControlMessage(tx, ownKey, draftKind, {
                conversationId,
                text,
            });
    }
}
