import { base64 } from "@scure/base";
import { EventEmitter } from "eventemitter3";

import { concatBytes, equalBytes, toHex } from "@ecmw/crypto";
import { blobName, openFilePart, sealFilePart } from "@ecmw/crypto/blobs";
import { DAY, MINUTE } from "@ecmw/wire";
import { FILE_PART_BYTES, getBlob, MAX_FILE_BYTES } from "@ecmw/wire/blobs";

import type { Account } from "../../account.ts";
import type { Transaction } from "../../core/database/index.ts";
import type { Draft } from "../chats.ts";

import { InputError } from "../../core/errors.ts";
import { pacer } from "../../core/tasks/index.ts";
import { type Message, messageKey, messages } from "../records.ts";
import {
    type Attachment,
    attachmentOf,
    fileKind,
    fileParts,
    partCount,
    partKey,
    safeFileName,
    uploads,
} from "./records.ts";
import { type ReportProgress, Uploader } from "./uploader.ts";

export interface OutgoingFile {
    bytes: Uint8Array;
    name: string;
    photo?: Attachment["photo"];
}

const MEGABYTE = 1024 * 1024;
const DAMAGED = "This file arrived damaged. Ask for it again.";

/** Call it before reading a file, so that a huge one is refused at once. */
export function assertFileFits(size: number): void {
    if (size <= MAX_FILE_BYTES) return;
    const megabytes = Math.ceil((10 * size) / MEGABYTE) / 10;
    throw new InputError(
        `This file is ${megabytes} MB. The most you can send is ${MAX_FILE_BYTES / MEGABYTE} MB.`,
    );
}

/** Photos and files. "progress" gives a message's key and a fraction, or null when its transfer ends. */
export class Files extends EventEmitter<{ progress: ReportProgress }> {
    readonly #account: Account;

    constructor(account: Account) {
        super();
        this.#account = account;
        new Uploader(account, (key, done) => this.emit("progress", key, done));
        account.history.onDiscard((tx, message) => {
            const attachment = attachmentOf(message);
            if (!attachment) return;
            tx.delete(uploads, messageKey(message));
            for (const index of attachment.blobNames.keys())
                tx.delete(fileParts, partKey(message, index));
        });
    }

    /** Gives the file, and downloads whichever parts this device lacks. */
    async read(message: Message): Promise<Uint8Array<ArrayBuffer>> {
        const { clock, db, primitives } = this.#account;
        const attachment = attachmentOf(message);
        if (!attachment) throw new Error(DAMAGED);
        const { blobNames, key, size } = attachment;
        const yieldToUi = pacer(clock);
        const file = new Uint8Array(size);
        let downloading = false;
        try {
            for (const [index, name] of blobNames.entries()) {
                const held = await db.get(fileParts, partKey(message, index));
                downloading ||= !held;
                if (downloading)
                    this.emit(
                        "progress",
                        messageKey(message),
                        index / blobNames.length,
                    );
                const blob =
                    held?.blob ?? (await this.#download(message, index, name));
                const part = openFilePart(primitives, key, index, blob);
                const start = index * FILE_PART_BYTES;
                if (part?.length !== Math.min(FILE_PART_BYTES, size - start))
                    throw new Error(DAMAGED);
                file.set(part, start);
                await yieldToUi();
            }
        } finally {
            if (downloading) this.emit("progress", messageKey(message), null);
        }
        return file;
    }

    /** Returns false if the message has no upload to finish. */
    resumeUpload(tx: Transaction, message: Message): boolean {
        const upload = tx.peek(uploads, messageKey(message));
        if (!upload) return false;
        // Parts from another day would leave the server sooner than the rest.
        const isStale = this.#account.clock.now() - upload.sentAt > DAY;
        const partsSent = isStale ? 0 : upload.partsSent;
        tx.put(uploads, { ...upload, failed: false, partsSent });
        return true;
    }

    /** Resolves once the file is saved and its message is queued, online or not. */
    async send(
        conversationId: string,
        { bytes, name: givenName, photo }: OutgoingFile,
        { body = "", replyTo }: Partial<Pick<Draft, "body" | "replyTo">> = {},
    ): Promise<Message> {
        assertFileFits(bytes.length);
        const { chats, clock, db, primitives } = this.#account;
        const yieldToUi = pacer(clock);
        const key = primitives.randomBytes(32);
        const blobs: Uint8Array[] = [];
        const names: Uint8Array[] = [];
        for (let index = 0; index < partCount(bytes.length); index += 1) {
            const start = index * FILE_PART_BYTES;
            const part = bytes.subarray(start, start + FILE_PART_BYTES);
            const blob = sealFilePart(primitives, key, index, part);
            blobs.push(blob);
            names.push(blobName(primitives, blob));
            await yieldToUi();
        }
        const name = safeFileName(givenName);
        const fields = fileKind.write({
            name,
            size: bytes.length,
            key: toHex(key),
            blobs: base64.encode(concatBytes(...names)),
            photo,
        });
        return db.transact((tx) => {
            const draft = { ...fields, body: body.trim() || name, replyTo };
            const message = chats.stage(tx, conversationId, draft);
            for (const [index, blob] of blobs.entries())
                tx.put(fileParts, { key: partKey(message, index), blob });
            tx.put(uploads, { ...message, failed: false, partsSent: 0 });
            return message;
        });
    }

    async #download(
        message: Message,
        index: number,
        name: Uint8Array,
    ): Promise<Uint8Array> {
        const { db, http, primitives } = this.#account;
        const { ciphertext: blob } = await http.call(getBlob, {
            params: { name: toHex(name) },
            timeoutMs: 2 * MINUTE,
        });
        if (!equalBytes(blobName(primitives, blob), name))
            throw new Error(DAMAGED);
        await db.transact(async (tx) => {
            const current = await tx.get(messages, messageKey(message));
            if (current?.kind !== fileKind.name)
                throw new Error("That message is gone.");
            tx.put(fileParts, { key: partKey(message, index), blob });
        });
        return blob;
    }
}
