import { EventEmitter } from "eventemitter3";

import type { Primitives } from "@ecmw/crypto";

import { blobName, openFilePart, sealFilePart } from "@ecmw/crypto/blobs";
import { FILE_PART_BYTES, MAX_FILE_BYTES } from "@ecmw/wire/blobs";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { AccountSocket, Http } from "../../core/transport/index.ts";
import type { Chats } from "../chats.ts";
import type { History } from "../history.ts";
import type { FileDeleter } from "./fileDeleter.ts";

import { InputError } from "../../core/errors.ts";
import { pacer } from "../../core/tasks/index.ts";
import { type OutgoingMessage } from "../chats.ts";
import { fileKind } from "../kinds/file.ts";
import { type Message, messageKey, type MessageRef } from "../records.ts";
import {
    type Attachment,
    attachmentOf,
    partCount,
    safeFileName,
    withAttachment,
} from "./attachment.ts";
import { DAMAGED, downloadPart } from "./download.ts";
import {
    arrivalOf,
    forgetPrefetch,
    isPastKeeping,
    prefetches,
} from "./prefetchQueue.ts";
import {
    fileParts,
    partKey,
    putFileParts,
    saveFilePart,
    uploads,
} from "./records.ts";
import { type ReportProgress, Uploader } from "./uploader.ts";

export interface OutgoingFile {
    bytes: Uint8Array;
    name: string;
    photo?: Attachment["photo"];
}

/** A file that is ready to send. */
interface SealedFile {
    attachment: Attachment;
    blobs: Uint8Array[];
}

const MEGABYTE = 1024 * 1024;

/** Call it before reading a file, so that a huge one is refused at once. */
export function assertFileFits(size: number): void {
    if (size <= MAX_FILE_BYTES) return;
    const megabytes = Math.ceil((10 * size) / MEGABYTE) / 10;
    throw new InputError(
        `This file is ${megabytes} MB. The most you can send is ${MAX_FILE_BYTES / MEGABYTE} MB.`,
    );
}

interface Deps {
    chats: Chats;
    clock: Clock;
    db: Database;
    deleter: FileDeleter;
    history: History;
    http: Http;
    primitives: Primitives;
    socket: AccountSocket;
    tasks: Tasks;
}

/** Sends and fetches attachments. "progress" has a message's key and a fraction, or null when its transfer ends. */
export class Files extends EventEmitter<{ progress: ReportProgress }> {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        const { chats, clock, db, deleter, history, http, socket, tasks } =
            deps;
        new Uploader({
            chats,
            clock,
            db,
            deleter,
            history,
            http,
            report: (key, done) => this.emit("progress", key, done),
            socket,
            tasks,
        });
        history.onDiscard((tx, message) => {
            const attachment = attachmentOf(message);
            if (!attachment) return;
            tx.delete(uploads, messageKey(message));
            for (const index of attachment.blobNames.keys())
                tx.delete(fileParts, partKey(message, index));
        });
    }

    /** Whether this device lacks the file and the server has dropped it, as far as is known without asking. */
    async isDropped(message: Message): Promise<boolean> {
        const { clock, db } = this.#deps;
        const parts = attachmentOf(message)?.blobNames.length;
        const isOffServer =
            isPastKeeping(arrivalOf(message), clock.now()) ||
            (await db.get(prefetches, messageKey(message)))?.state ===
                "dropped";
        if (!parts || !isOffServer) return false;
        // Parts are saved in order, so a device that has the last has them all.
        return !(await db.get(fileParts, partKey(message, parts - 1)));
    }

    /** Returns the file, and downloads whichever parts this device lacks. */
    async read(
        message: MessageRef & Pick<Message, "data">,
    ): Promise<Uint8Array<ArrayBuffer>> {
        const { clock, db, primitives, tasks } = this.#deps;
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
        tasks.run(() => db.transact((tx) => forgetPrefetch(tx, message)));
        return file;
    }

    /** Encrypts a file under a key of its own. Nothing is saved. */
    async seal({ bytes, name, photo }: OutgoingFile): Promise<SealedFile> {
        assertFileFits(bytes.length);
        const { clock, primitives } = this.#deps;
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
        const attachment = {
            blobNames: names,
            key,
            name: safeFileName(name),
            photo,
            size: bytes.length,
        };
        return { attachment, blobs };
    }

    /** Attaches the file to a message of any kind. Resolves once both are saved and queued, online or not. */
    async send(
        conversationId: string,
        file: OutgoingFile,
        outgoing: Partial<OutgoingMessage> = {},
    ): Promise<Message> {
        const { attachment, blobs } = await this.seal(file);
        return this.#deps.db.transact((tx) => {
            const message = this.stage(
                tx,
                conversationId,
                attachment,
                outgoing,
            );
            putFileParts(tx, message, blobs);
            return message;
        });
    }

    /** Queues a message with a sealed file. The caller stores the file's parts. */
    stage(
        tx: Transaction,
        conversationId: string,
        attachment: Attachment,
        {
            body = "",
            data = null,
            kind = fileKind.name,
            ...rest
        }: Partial<OutgoingMessage>,
    ): Message {
        const message = this.#deps.chats.stage(tx, conversationId, {
            body: body.trim() || attachment.name,
            data: withAttachment(data, attachment),
            kind,
            ...rest,
        });
        tx.put(uploads, { ...message, failed: false, partsSent: 0 });
        return message;
    }

    async #download(
        message: MessageRef,
        index: number,
        name: Uint8Array,
    ): Promise<Uint8Array> {
        const { db } = this.#deps;
        const blob = await downloadPart(this.#deps, name);
        if (
            !(await db.transact((tx) => saveFilePart(tx, message, index, blob)))
        )
            throw new Error("That message is gone.");
        return blob;
    }
}
