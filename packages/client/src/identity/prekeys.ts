import { z } from "zod";

import type { Primitives } from "@ecmw/crypto";

import {
    createPrekey,
    type Prekey,
    type PrekeySecret,
    type PrekeyUse,
} from "@ecmw/crypto/session";
import { bytesOf, DAY } from "@ecmw/wire";
import {
    type DeviceStatus,
    ONE_TIME_PREKEYS,
    type PrekeyUpload,
    RESERVED_PREKEYS,
} from "@ecmw/wire/identity";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Self } from "./self.ts";

import { defineCollection } from "../core/database/index.ts";
import { pacer } from "../core/tasks/index.ts";

const REPLACE_AFTER = DAY;
/** Fewer than strangers must leave, or they could cause a refill and so see when the device is online. */
const REFILL_BELOW = RESERVED_PREKEYS / 2;
/** A sender gives up an unsent handshake at this age. */
export const HANDSHAKE_LIFETIME = DAY;
/** After this, every handshake that names a replaced prekey is in the mailbox or has been given up. */
const KEEP_RETIRED = 2 * HANDSHAKE_LIFETIME;
/** A contact can use up sets as fast as they like. A handshake that names a dropped prekey is made again. */
export const MAX_RETIRED_PREKEYS = 1000;

const storedSchema = z.object({
    id: z.string(),
    use: z.enum(["one-time", "signed"]),
    exchangeSecret: bytesOf(32),
    kemSeed: bytesOf(64),
    /** The same for all keys of a set. */
    createdAt: z.number(),
    /** When the server acknowledged a later set, by its clock. Null while it may be serving this one. */
    retiredAt: z.number().nullable(),
});
type StoredPrekey = z.infer<typeof storedSchema>;

export const prekeySecrets = defineCollection({
    name: "prekeys",
    schema: storedSchema,
    resident: true,
    key: ({ id }) => id,
});

interface Deps {
    clock: Clock;
    db: Database;
    device: Pick<Self["device"], "id" | "signing">;
    primitives: Primitives;
    serverNow: () => number;
}

/** The secret halves of the keys with which others start a session while this device is offline. */
export class Prekeys {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Whether a mailbox read that began now would give `deleteRetired` something to do. */
    get hasExpired(): boolean {
        const { db, serverNow } = this.#deps;
        const now = serverNow();
        return db
            .all(prekeySecrets)
            .some(
                ({ retiredAt }) =>
                    retiredAt !== null &&
                    Math.abs(now - retiredAt) >= KEEP_RETIRED,
            );
    }

    /** The server has taken this set, and serves no other from now on. */
    acknowledge({ oneTime, signed }: PrekeyUpload): Promise<void> {
        const { db, serverNow } = this.#deps;
        const now = serverNow();
        const served = new Set([signed, ...oneTime].map(({ id }) => id));
        return db.transact((tx) => {
            const newestFirst = tx
                .all(prekeySecrets)
                .filter(({ id }) => !served.has(id))
                .sort((a, b) => (b.retiredAt ?? now) - (a.retiredAt ?? now));
            for (const [index, old] of newestFirst.entries()) {
                if (old.retiredAt === null)
                    tx.put(prekeySecrets, { ...old, retiredAt: now });
                else if (index >= MAX_RETIRED_PREKEYS)
                    tx.delete(prekeySecrets, old.id);
            }
        });
    }

    /** False if the server was restored from a backup: it then offers keys that were used or replaced, or no one-time keys at all. */
    agreeWith({ oneTimePrekeyIds, signedPrekeyId }: DeviceStatus): boolean {
        const current = new Set<null | string>(
            this.#current().map(({ id }) => id),
        );
        return (
            oneTimePrekeyIds.length > 0 &&
            [signedPrekeyId, ...oneTimePrekeyIds].every((id) => current.has(id))
        );
    }

    /** Whether the set is old, or nearly used up by this device's count or by the server's. */
    areDue(status: DeviceStatus | null): boolean {
        const current = this.#current();
        const unused =
            status?.oneTimePrekeyIds ??
            current.filter(({ use }) => use === "one-time");
        const now = this.#deps.clock.now();
        return (
            unused.length < REFILL_BELOW ||
            current.some(
                ({ createdAt }) => Math.abs(now - createdAt) >= REPLACE_AFTER,
            )
        );
    }

    /** For when all the mail that the server had at this time, by its clock, has been processed. */
    deleteRetired(tx: Transaction, readAt: number): void {
        for (const old of tx.all(prekeySecrets)) {
            if (old.retiredAt === null) continue;
            if (readAt - old.retiredAt >= KEEP_RETIRED)
                tx.delete(prekeySecrets, old.id);
            // A date from a clock that was fast would keep the secret until then.
            else if (old.retiredAt > readAt)
                tx.put(prekeySecrets, { ...old, retiredAt: readAt });
        }
    }

    find(
        tx: Transaction,
        id: string,
        use: PrekeyUse,
    ): PrekeySecret | undefined {
        const found = tx.peek(prekeySecrets, id);
        return found?.use === use ? found : undefined;
    }

    /** A restored server has been handing out an earlier set, whose wait therefore starts again. */
    reinstate({ signedPrekeyId }: DeviceStatus): Promise<void> {
        return this.#deps.db.transact((tx) => {
            const all = tx.all(prekeySecrets);
            const signed = all.find(({ id }) => id === signedPrekeyId);
            for (const old of all)
                if (old.createdAt === signed?.createdAt)
                    tx.put(prekeySecrets, { ...old, retiredAt: null });
        });
    }

    /** Makes a new set and saves its secrets, before anyone can learn the public halves. */
    async renew(): Promise<PrekeyUpload> {
        const { clock, db, device, primitives } = this.#deps;
        const now = clock.now();
        const yieldToUi = pacer(clock);
        const made: StoredPrekey[] = [];
        const make = async (use: PrekeyUse): Promise<Prekey> => {
            await yieldToUi();
            const { prekey, secret } = createPrekey(
                primitives,
                device.signing.secret,
                use,
            );
            made.push({ ...secret, createdAt: now, retiredAt: null, use });
            return prekey;
        };
        const upload: PrekeyUpload = {
            deviceId: device.id,
            signed: await make("signed"),
            oneTime: [],
        };
        while (upload.oneTime.length < ONE_TIME_PREKEYS)
            upload.oneTime.push(await make("one-time"));
        await db.transact((tx) => {
            for (const prekey of made) tx.put(prekeySecrets, prekey);
        });
        return upload;
    }

    spend(tx: Transaction, id: string): void {
        tx.delete(prekeySecrets, id);
    }

    #current(): StoredPrekey[] {
        return this.#deps.db
            .all(prekeySecrets)
            .filter(({ retiredAt }) => retiredAt === null);
    }
}
