import type { z } from "zod";

import { base64 } from "@scure/base";

import {
    equalBytes,
    fromHex,
    labelled,
    openBox,
    orNull,
    sealBox,
    toHex,
} from "@ecmw/crypto";
import { encode, mutex, tryDecode } from "@ecmw/wire";

import type { Storage } from "../database/index.ts";
import type { Platform } from "../platform.ts";

import {
    type DoorbellKeys,
    doorbellKeysSchema,
    type Heard,
    heardSchema,
    nothingHeard,
} from "./records.ts";

const ENTRY = "doorbell";
const RECORDS = ["doorbell keys", "doorbell heard"] as const;
type RecordName = (typeof RECORDS)[number];

type StorePlatform = Pick<Platform, "backgroundKeystore" | "primitives">;
type Meta = Pick<Storage, "deleteMeta" | "readMeta" | "writeMeta">;

/** The doorbell's two records. They lie beside the database's rows, sealed under a key of their own in the background keystore. */
export class DoorbellStore {
    /** Change it in place, and then call `saveHeard`. */
    heard: Heard = nothingHeard();
    /** Null while notifications are off. */
    keys: DoorbellKeys | null = null;
    #key: null | Uint8Array = null;
    readonly #meta: Meta;
    readonly #mutex = mutex();
    readonly #platform: StorePlatform;
    /** What is on disk, so that nothing is written twice. */
    readonly #written = new Map<RecordName, Uint8Array>();

    constructor(platform: StorePlatform, meta: Meta) {
        this.#meta = meta;
        this.#platform = platform;
    }

    clear(): Promise<void> {
        return this.#mutex(() => this.#clear());
    }

    /** An entry that opens nothing is deleted, so erasing the database takes it along. */
    load(): Promise<void> {
        return this.#mutex(async () => {
            this.#forget();
            const entry = await this.#platform.backgroundKeystore.get(ENTRY);
            if (entry === null) return;
            this.#key = orNull(() => fromHex(entry));
            this.keys = await this.#read("doorbell keys", doorbellKeysSchema);
            if (!this.keys) return this.#clear();
            this.heard =
                (await this.#read("doorbell heard", heardSchema)) ?? this.heard;
        });
    }

    saveHeard(): Promise<void> {
        return this.#mutex(() => this.#write("doorbell heard", this.heard));
    }

    /** They take effect in memory even if the write fails. */
    saveKeys(keys: DoorbellKeys): Promise<void> {
        return this.#mutex(async () => {
            const { backgroundKeystore, primitives } = this.#platform;
            this.keys = keys;
            if (!this.#key) {
                const key = primitives.randomBytes(32);
                await backgroundKeystore.set(ENTRY, toHex(key));
                this.#key = key;
            }
            await this.#write("doorbell keys", keys);
        });
    }

    async #clear(): Promise<void> {
        const { backgroundKeystore } = this.#platform;
        this.#forget();
        if ((await backgroundKeystore.get(ENTRY)) === null) return;
        await this.#meta.deleteMeta([...RECORDS]);
        await backgroundKeystore.delete(ENTRY);
    }

    #forget(): void {
        this.heard = nothingHeard();
        this.keys = this.#key = null;
        this.#written.clear();
    }

    async #read<Value>(
        name: RecordName,
        schema: z.ZodType<Value>,
    ): Promise<null | Value> {
        const [key, text] = [this.#key, await this.#meta.readMeta(name)];
        if (!key || text === undefined) return null;
        const bytes = orNull(() =>
            openBox(
                this.#platform.primitives,
                key,
                base64.decode(text),
                labelled(name),
            ),
        );
        if (bytes) this.#written.set(name, bytes);
        return bytes && tryDecode(schema, bytes);
    }

    async #write(name: RecordName, value: DoorbellKeys | Heard): Promise<void> {
        if (!this.#key) return;
        const [bytes, before] = [encode(value), this.#written.get(name)];
        if (before && equalBytes(bytes, before)) return;
        const box = sealBox(
            this.#platform.primitives,
            this.#key,
            bytes,
            labelled(name),
        );
        await this.#meta.writeMeta(name, base64.encode(box));
        this.#written.set(name, bytes);
    }
}
