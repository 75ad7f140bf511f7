import type { RingTag } from "@ecmw/crypto/session";

import { fromHex, type Primitives, toHex } from "@ecmw/crypto";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Sessions } from "./sessions.ts";

import { profiles } from "../contacts/index.ts";
import { deviceLists } from "../identity/index.ts";
import {
    awaitsFirstReceipt,
    contentOf,
    deliveryTo,
    type DeviceDelivery,
    isUnsealed,
    type OutboxItem,
    outboxItems,
    outboxKey,
} from "./outboxItem.ts";

export interface OutboxWriterDeps {
    clock: Clock;
    db: Database;
    deviceId: string;
    ownKey: string;
    primitives: Primitives;
    sessions: Sessions;
}

/** None until the recipient's profile has brought their ring key. */
function ringTagOf(tx: Transaction, item: OutboxItem): RingTag | undefined {
    const key = tx.peek(profiles, item.to)?.ringKey;
    if (key === undefined) return undefined;
    const reason = contentOf(item)?.body === null ? "invite" : "message";
    return { key: fromHex(key), reason };
}

/** Addresses, seals and saves the outbox's items. */
export class OutboxWriter {
    readonly #deps: OutboxWriterDeps;
    #lastStamp: number;

    constructor(deps: OutboxWriterDeps) {
        this.#deps = deps;
        const stamps = deps.db
            .all(outboxItems)
            .flatMap(({ parcels, postedAt }) => [
                postedAt,
                ...(parcels ?? []).map(({ ackedAt }) => ackedAt ?? 0),
            ]);
        this.#lastStamp = stamps.reduce(
            (latest, stamp) => Math.max(latest, stamp),
            0,
        );
    }

    /** An account's devices, without this one. Undefined while there is none to write to yet. */
    devicesOf(tx: Transaction, chatKey: string): string[] | undefined {
        const { deviceId, ownKey } = this.#deps;
        const ids = tx.peek(deviceLists, chatKey)?.devices.map(({ id }) => id);
        if (chatKey === ownKey) return ids?.filter((id) => id !== deviceId);
        return ids?.length ? ids : undefined;
    }

    envelopeId(): string {
        return toHex(this.#deps.primitives.randomBytes(8));
    }

    /** Throws away the item's unacknowledged envelope of this session, and seals it on another if there is one. */
    reseal(tx: Transaction, item: OutboxItem, sessionId: string): void {
        const affected = item.parcels?.find(
            ({ envelope }) => envelope?.sessionId === sessionId,
        );
        if (!item.parcels || !affected) return;
        this.sealAndSave(tx, {
            ...item,
            parcels: item.parcels.map((delivery) =>
                delivery === affected
                    ? { ...delivery, envelope: null }
                    : delivery,
            ),
        });
    }

    /** An item with no delivery left is dropped, unless nobody has got it. */
    save(tx: Transaction, item: OutboxItem): void {
        if (item.parcels?.length !== 0 || awaitsFirstReceipt(item))
            tx.put(outboxItems, item);
        else if (tx.peek(outboxItems, outboxKey(item)))
            tx.delete(outboxItems, outboxKey(item));
    }

    sealAndSave(tx: Transaction, item: OutboxItem): void {
        const parcels =
            item.parcels ??
            this.devicesOf(tx, item.to)?.map(deliveryTo) ??
            null;
        const seal = (delivery: DeviceDelivery): DeviceDelivery => {
            if (!isUnsealed(delivery)) return delivery;
            const isLoud = item.role === "message" && !delivery.isRepeat;
            const sealed = this.#deps.sessions.seal(
                tx,
                { chatKey: item.to, deviceId: delivery.deviceId },
                item.payload,
                item.kind === "receipt" ? "receipt" : isLoud ? "loud" : "quiet",
                isLoud ? ringTagOf(tx, item) : undefined,
            );
            return sealed
                ? {
                      ...delivery,
                      envelope: { ...sealed, id: this.envelopeId() },
                  }
                : delivery;
        };
        this.save(tx, {
            ...item,
            parcels:
                parcels &&
                (item.state === "failed" ? parcels : parcels.map(seal)),
        });
    }

    /** The time, but always later than the stamp before. */
    stamp(): number {
        this.#lastStamp = Math.max(
            this.#lastStamp + 1,
            Math.floor(this.#deps.clock.now()),
        );
        return this.#lastStamp;
    }
}
