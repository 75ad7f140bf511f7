import { z } from "zod";

import { type Primitives, toHex } from "@ecmw/crypto";
import { blobDeleteHash, blobDeleteToken } from "@ecmw/crypto/blobs";
import { bytesOf, countSchema, DAY, HOUR, SECOND } from "@ecmw/wire";
import { BLOB_DAYS, deleteBlobs } from "@ecmw/wire/blobs";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { AccountSocket, Http } from "../../core/transport/index.ts";
import type { History } from "../history.ts";
import type { Message } from "../records.ts";

import { defineCollection } from "../../core/database/index.ts";
import { extrasOf } from "../extras.ts";
import { attachmentOf } from "./attachment.ts";

/** Files that the server has yet to be told to delete. They hold no file's key. */
const fileDeletions = defineCollection({
    name: "fileDeletions",
    schema: z.object({
        blobNames: z.array(bytesOf(32)),
        expiresHour: countSchema.optional(),
    }),
    resident: true,
    key: ({ blobNames: [first], expiresHour }) =>
        `${first ? toHex(first) : ""} ${expiresHour ?? "now"}`,
});

/** For one of this account's messages. Does nothing if it has no file. */
export function queueFileDeletion(
    tx: Transaction,
    message: Pick<Message, "data">,
    expiresHour?: number,
): void {
    const blobNames = attachmentOf(message)?.blobNames;
    if (blobNames)
        tx.put(fileDeletions, {
            blobNames,
            ...(expiresHour && { expiresHour }),
        });
}

/**
 * Call it once a post has left, since its lifetime starts then, however long ago its file was uploaded.
 * A direct message's starts when it arrives, so no hour can be set for that.
 */
export function queueFileExpiry(
    tx: Transaction,
    post: Pick<Message, "data">,
    serverNow: number,
): void {
    const lifetime = (extrasOf(post).lifetime ?? 0) * SECOND;
    if (lifetime > 0 && lifetime < BLOB_DAYS * DAY)
        queueFileDeletion(tx, post, Math.ceil((serverNow + lifetime) / HOUR));
}

interface Deps {
    accountSecret: Uint8Array;
    db: Database;
    history: History;
    http: Http;
    ownKey: string;
    primitives: Primitives;
    socket: AccountSocket;
    tasks: Tasks;
}

/** Takes this account's files off the server when their messages are deleted for everyone, or disappear. */
export class FileDeleter {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { db, history, ownKey, socket, tasks } = deps;
        history.onDiscard((tx, message, { isForEveryone }) => {
            if (isForEveryone && message.senderKey === ownKey)
                queueFileDeletion(tx, message);
        });
        const job = tasks.job(() => this.#sendNext());
        db.watch(fileDeletions, job.wake);
        socket.on("ready", job.wake);
    }

    /** What the server keeps with a part, to know its token by. */
    hashFor(name: Uint8Array): Uint8Array {
        return blobDeleteHash(this.#deps.primitives, this.#tokenFor(name));
    }

    async #sendNext(): Promise<void> {
        const { db, http, socket } = this.#deps;
        const [next] = db.all(fileDeletions);
        if (!next || !socket.isReady) return;
        const { blobNames, ...when } = next;
        const parts = blobNames.map((name) => ({
            name,
            token: this.#tokenFor(name),
        }));
        await http.call(deleteBlobs, { body: { ...when, parts } });
        await db.transact((tx) => {
            const key = fileDeletions.key(next);
            // It is queued anew if a part reached the server meanwhile.
            if (tx.peek(fileDeletions, key) === next)
                tx.delete(fileDeletions, key);
        });
    }

    #tokenFor(name: Uint8Array): Uint8Array {
        const { accountSecret, primitives } = this.#deps;
        return blobDeleteToken(primitives, accountSecret, name);
    }
}
