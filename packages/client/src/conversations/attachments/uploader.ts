import { MINUTE, Refusal } from "@ecmw/wire";
import { putBlob } from "@ecmw/wire/blobs";

import type { Database } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { AccountSocket, Http } from "../../core/transport/index.ts";
import type { Chats } from "../chats.ts";
import type { History } from "../history.ts";

import { InputError } from "../../core/errors.ts";
import { isTransient } from "../../core/tasks/index.ts";
import { messageKey, messages, RETRACTED_KIND } from "../records.ts";
import { attachmentOf } from "./attachment.ts";
import { type FileDeleter, queueFileDeletion } from "./fileDeleter.ts";
import { fileParts, partKey, type Upload, uploads } from "./records.ts";

const RETRIES = 3;
const RETRY_FOR = 2 * MINUTE;

export type ReportProgress = (key: string, fraction: null | number) => void;

interface Deps {
    chats: Chats;
    clock: Clock;
    db: Database;
    deleter: FileDeleter;
    history: History;
    http: Http;
    report: ReportProgress;
    socket: AccountSocket;
    tasks: Tasks;
}

/** Sends files part by part, oldest first, and goes on from where it stopped after a restart. */
export class Uploader {
    readonly #deps: Deps;
    /** Failures in a row while online. Time offline does not count. */
    #failures: null | { count: number; since: number } = null;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { db, socket, tasks } = deps;
        const job = tasks.job(async () => {
            const next = db.all(uploads).find(({ failed }) => !failed);
            if (next && socket.isReady) await this.#step(next);
        });
        db.watch(uploads, job.wake);
        socket.on("ready", job.wake);
        socket.on("close", () => (this.#failures = null));
    }

    async #advance(upload: Upload): Promise<void> {
        const { chats, db, deleter, history, http } = this.#deps;
        const key = messageKey(upload);
        const message = await history.get(upload);
        const names = (message && attachmentOf(message))?.blobNames ?? [];
        const name = names[upload.partsSent];
        const part = await db.get(fileParts, partKey(upload, upload.partsSent));
        if (name && part) {
            this.#deps.report(key, upload.partsSent / names.length);
            await http.call(putBlob, {
                attempts: 1,
                body: {
                    ciphertext: part.blob,
                    deleteHash: deleter.hashFor(name),
                },
                timeoutMs: 2 * MINUTE,
            });
        }
        await db.transact(async (tx) => {
            const current = await tx.get(messages, key);
            // This part may have reached the server after the file's deletion.
            if (message && current?.kind === RETRACTED_KIND)
                queueFileDeletion(tx, message);
            // It was deleted meanwhile.
            if (!current || !tx.peek(uploads, key)) return;
            if (part) {
                tx.put(uploads, {
                    ...upload,
                    partsSent: upload.partsSent + 1,
                });
                return;
            }
            tx.delete(uploads, key);
            await chats.enqueue(tx, current);
        });
        if (!part) this.#deps.report(key, null);
    }

    #fail(upload: Upload, failure: string): Promise<void> {
        const { db, history } = this.#deps;
        this.#deps.report(messageKey(upload), null);
        return db.transact(async (tx) => {
            if (!tx.peek(uploads, messageKey(upload))) return;
            tx.put(uploads, { ...upload, failed: true });
            await history.setState(tx, upload, "failed", failure);
        });
    }

    #hasTriedEnough(): boolean {
        if (!this.#deps.socket.isReady) return false;
        const now = this.#deps.clock.monotonic();
        const failures = (this.#failures ??= { count: 0, since: now });
        return ++failures.count > RETRIES && now - failures.since >= RETRY_FOR;
    }

    async #step(upload: Upload): Promise<void> {
        try {
            await this.#advance(upload);
        } catch (error) {
            if (isTransient(error) && this.#hasTriedEnough())
                await this.#fail(upload, "The upload did not get through");
            else if (isTransient(error)) throw error;
            else if (error instanceof Refusal || error instanceof InputError)
                await this.#fail(upload, error.message);
            else throw error;
        }
        this.#failures = null;
    }
}
