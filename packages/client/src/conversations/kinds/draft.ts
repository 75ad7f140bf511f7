import { z } from "zod";

import { concatBytes, type Primitives } from "@ecmw/crypto";
import { openFilePart } from "@ecmw/crypto/blobs";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Files, OutgoingFile, SealedFile } from "../attachments/files.ts";
import type { Chats } from "../chats.ts";
import type { Message } from "../records.ts";

import { attachmentOf, withAttachment } from "../attachments/attachment.ts";
import { fileParts } from "../attachments/records.ts";
import { countCharacters, MAX_BODY_CHARACTERS } from "../content.ts";
import { changeDraft, draftPartKeys, draftRecords } from "../draftRecords.ts";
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
        const { attachment, blobs } = await this.#deps.files.seal(picked);
        const file = {
            data: withAttachment(null, attachment),
            note: picked.note,
            title: picked.title,
        };
        const keys = draftPartKeys({ conversationId, file });
        await this.#deps.db.transact((tx) => {
            changeDraft(tx, conversationId, { file });
            for (const [index, blob] of blobs.entries())
                tx.put(fileParts, { blob, key: keys[index] ?? "" });
        });
    }

    detach(conversationId: string): Promise<void> {
        return this.#deps.db.transact((tx) =>
            changeDraft(tx, conversationId, { file: undefined }),
        );
    }

    /** The bytes of the draft's file, for a preview. */
    async readFile(conversationId: string): Promise<Uint8Array | undefined> {
        const { db, primitives } = this.#deps;
        const sealed = await db.transact((tx) =>
            sealedFileOf(tx, conversationId),
        );
        return (
            sealed &&
            concatBytes(
                ...sealed.blobs.flatMap(
                    (blob, index) =>
                        openFilePart(
                            primitives,
                            sealed.attachment.key,
                            index,
                            blob,
                        ) ?? [],
                ),
            )
        );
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
            const outgoing = {
                body,
                replyTo: tx.peek(draftRecords, conversationId)?.replyTo,
            };
            const sealed = await sealedFileOf(tx, conversationId);
            const message = sealed
                ? files.sendIn(tx, conversationId, sealed, outgoing)
                : await chats.sendIn(tx, conversationId, outgoing);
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

async function sealedFileOf(
    tx: Transaction,
    conversationId: string,
): Promise<SealedFile | undefined> {
    const draft = tx.peek(draftRecords, conversationId);
    const attachment = draft?.file && attachmentOf(draft.file);
    if (!attachment) return undefined;
    const blobs: Uint8Array[] = [];
    for (const key of draftPartKeys(draft)) {
        const part = await tx.get(fileParts, key);
        if (!part)
            throw new Error(
                "Part of the attachment is missing. Attach it again.",
            );
        blobs.push(part.blob);
    }
    return { attachment, blobs };
}
