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
} from "@ecmw/wire/identity";
import { MAIL_DAYS } from "@ecmw/wire/relay";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Self } from "./self.ts";

import { defineCollection } from "../core/database/index.ts";
import { pacer } from "../core/tasks/index.ts";

const REPLACE_AFTER = 7 * DAY;
/** A handshake that names a replaced prekey may still be waiting in an outbox or on the server. */
export const KEEP_RETIRED_PREKEYS = (MAIL_DAYS + 7) * DAY;
/** Strangers can use up sets as fast as they like. A handshake that names a dropped prekey is made again. */
export const MAX_RETIRED_PREKEYS = 1000;

const storedSchema = z.object({
    id: z.string(),
    use: z.enum(["one-time", "signed"]),
    exchangeSecret: bytesOf(32),
    kemSeed: bytesOf(64),
    createdAt: z.number(),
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
}

/** The secret halves of the keys with which others start a session while this device is offline. */
export class Prekeys {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Whether the set is old, or more than half used as far as this device knows. */
    get areDue(): boolean {
        const current = this.#current();
        const now = this.#deps.clock.now();
        return (
            current.length <= ONE_TIME_PREKEYS / 2 ||
            current.some(
                ({ createdAt }) => Math.abs(now - createdAt) > REPLACE_AFTER,
            )
        );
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

    find(
        tx: Transaction,
        id: string,
        use: PrekeyUse,
    ): PrekeySecret | undefined {
        const found = tx.peek(prekeySecrets, id);
        return found?.use === use ? found : undefined;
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
            const newestFirst = tx
                .all(prekeySecrets)
                .sort((a, b) => b.createdAt - a.createdAt);
            for (const [index, old] of newestFirst.entries()) {
                if (old.retiredAt === null)
                    tx.put(prekeySecrets, { ...old, retiredAt: now });
                else if (
                    index >= MAX_RETIRED_PREKEYS ||
                    now - old.retiredAt > KEEP_RETIRED_PREKEYS
                )
                    tx.delete(prekeySecrets, old.id);
            }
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
