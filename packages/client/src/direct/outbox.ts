import type { Envelope } from "@ecmw/crypto/session";

import { type Primitives, toHex } from "@ecmw/crypto";
import { chatKeyBytes } from "@ecmw/crypto/identity";
import { decode, encode } from "@ecmw/wire";

import type { History } from "../conversations/index.ts";
import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Sessions } from "./sessions.ts";

import {
    messageKey,
    type MessageRef,
    messages,
} from "../conversations/index.ts";
import { deviceLists } from "../identity/index.ts";
import {
    deliveryTo,
    type DeviceDelivery,
    isUnsealed,
    MAX_RESENDS,
    type OutboxItem,
    outboxItems,
    outboxKey,
} from "./outboxItem.ts";
import { type EnvelopePayload, envelopePayloadSchema } from "./payload.ts";
import { type PeerDevice } from "./sessions.ts";

interface Deps {
    clock: Clock;
    db: Database;
    deviceId: string;
    history: History;
    ownKey: string;
    primitives: Primitives;
    sessions: Sessions;
}

/** What was sent and has no receipt yet. Every change here is part of the caller's transaction. */
export class Outbox {
    readonly #deps: Deps;
    readonly #acks = new Set<{ envelopeId: string; key: string }>();
    #lastStamp: number;

    constructor(deps: Deps) {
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

    /** The server has stored this envelope. Nothing changes until `saveAcks`, and an ack that is never saved only causes a repeat. */
    noteAck(key: string, envelopeId: string): void {
        this.#acks.add({ envelopeId, key });
    }

    async saveAcks(tx: Transaction): Promise<void> {
        const acks = [...this.#acks];
        tx.afterCommit(() => acks.forEach((ack) => this.#acks.delete(ack)));
        await this.#loadMessages(
            tx,
            acks.map(({ key }) => key),
        );
        for (const { envelopeId, key } of acks) {
            const item = tx.peek(outboxItems, key);
            const acked = item?.parcels?.find(
                ({ envelope }) => envelope?.id === envelopeId,
            );
            if (!item?.parcels || !acked) continue;
            const waitsForReceipt = item.kind === "message";
            const parcels = item.parcels.flatMap((delivery) =>
                delivery !== acked
                    ? [delivery]
                    : waitsForReceipt
                      ? [
                            {
                                ...delivery,
                                ackedAt: this.#stamp(),
                                envelope: null,
                            },
                        ]
                      : [],
            );
            await this.#setState(
                tx,
                { ...item, parcels },
                item.state === "delivered" ? "delivered" : "sent",
            );
        }
    }

    /** Gives up on a message that the server never took. The person can retry it. */
    async fail(tx: Transaction, key: string, reason: string): Promise<void> {
        const item = tx.peek(outboxItems, key);
        if (item?.role === "message" && item.state === "queued")
            await this.#setState(tx, item, "failed", reason);
    }

    itemsTo(tx: Transaction, chatKey: string): OutboxItem[] {
        return tx.all(outboxItems).filter(({ to }) => to === chatKey);
    }

    /** Queues a payload for every device of an account, or for one. It is sealed at once wherever a session exists. */
    add(
        tx: Transaction,
        to: PeerDevice | string,
        id: string,
        payload: EnvelopePayload,
        role: OutboxItem["role"],
    ): void {
        this.#sealAndSave(tx, {
            id,
            to: typeof to === "string" ? to : to.chatKey,
            kind: payload.type === "receipt" ? "receipt" : "message",
            payload: encode(payload),
            role,
            toAll: typeof to === "string",
            postedAt: this.#stamp(),
            state: "queued",
            parcels: typeof to === "string" ? null : [deliveryTo(to.deviceId)],
        });
    }

    addHandshake(
        tx: Transaction,
        { chatKey, deviceId }: PeerDevice,
        sessionId: string,
        envelope: Envelope,
    ): void {
        const parcels = [
            {
                ...deliveryTo(deviceId),
                envelope: { ...envelope, id: this.#envelopeId(), sessionId },
            },
        ];
        tx.put(outboxItems, {
            id: sessionId,
            to: chatKey,
            kind: "handshake",
            payload: new Uint8Array(),
            role: "plumbing",
            toAll: false,
            postedAt: this.#stamp(),
            state: "queued",
            parcels,
        });
    }

    /** Follows a changed device list. What the server already took is never given to a new device unasked. */
    async readdress(tx: Transaction, chatKey: string): Promise<void> {
        const devices = this.#devicesOf(tx, chatKey) ?? [];
        for (const item of this.itemsTo(tx, chatKey)) {
            const kept = (item.parcels ?? []).filter(({ deviceId }) =>
                devices.includes(deviceId),
            );
            const isOpen = item.toAll && item.state === "queued";
            const added = isOpen
                ? devices
                      .filter(
                          (id) => !kept.some(({ deviceId }) => deviceId === id),
                      )
                      .map(deliveryTo)
                : [];
            const changed = { ...item, parcels: [...kept, ...added] };
            if (
                changed.parcels.length === 0 &&
                item.role === "message" &&
                item.state === "sent"
            ) {
                await this.#setState(
                    tx,
                    changed,
                    "failed",
                    "Their devices changed before this arrived",
                );
            } else {
                this.#sealAndSave(tx, changed);
            }
        }
    }

    /** A device has saved these items. Returns the messages that count as delivered from now on. */
    async applyReceipt(
        tx: Transaction,
        from: PeerDevice,
        ids: string[],
    ): Promise<string[]> {
        const keys = ids.map((id) => outboxKey({ id, to: from.chatKey }));
        await this.#loadMessages(tx, keys);
        const delivered: string[] = [];
        let newest = 0;
        for (const key of keys) {
            const item = tx.peek(outboxItems, key);
            const arrived = item?.parcels?.find(
                ({ deviceId }) => deviceId === from.deviceId,
            );
            if (!item?.parcels || !arrived) continue;
            // The receipt of an item that was sent twice may be for its first copy, and so proves no order.
            if (arrived.resends === 0)
                newest = Math.max(newest, arrived.ackedAt ?? 0);
            if (item.role === "message" && item.state !== "delivered")
                delivered.push(item.id);
            await this.#setState(
                tx,
                {
                    ...item,
                    parcels: item.parcels.filter(
                        (delivery) => delivery !== arrived,
                    ),
                },
                "delivered",
            );
        }
        // A mailbox is read in order, so whatever went in earlier and has no receipt was lost.
        this.resend(
            tx,
            from,
            ({ ackedAt }) => ackedAt !== null && ackedAt < newest,
        );
        return delivered;
    }

    /** Seals the chosen deliveries again, for the same device and a limited number of times. */
    resend(
        tx: Transaction,
        { chatKey, deviceId }: PeerDevice,
        choose: (delivery: DeviceDelivery, item: OutboxItem) => boolean,
    ): void {
        for (const item of this.itemsTo(tx, chatKey)) {
            const chosen = item.parcels?.find(
                (delivery) =>
                    delivery.deviceId === deviceId &&
                    !isUnsealed(delivery) &&
                    delivery.resends < MAX_RESENDS &&
                    choose(delivery, item),
            );
            if (!item.parcels || !chosen || item.kind === "handshake") continue;
            this.#sealAndSave(tx, {
                ...item,
                parcels: item.parcels.map((delivery) =>
                    delivery === chosen
                        ? {
                              ...deliveryTo(deviceId),
                              resends: delivery.resends + 1,
                          }
                        : delivery,
                ),
            });
        }
    }

    /** Seals what was waiting for a session with this account. */
    sealWaiting(tx: Transaction, chatKey: string): void {
        for (const item of this.itemsTo(tx, chatKey)) {
            if (item.state !== "failed" && item.parcels?.some(isUnsealed))
                this.#sealAndSave(tx, item);
        }
    }

    #sealAndSave(tx: Transaction, item: OutboxItem): void {
        const parcels =
            item.parcels ??
            this.#devicesOf(tx, item.to)?.map(deliveryTo) ??
            null;
        const purpose =
            item.kind === "receipt"
                ? "receipt"
                : item.role === "message"
                  ? "loud"
                  : "quiet";
        const seal = (delivery: DeviceDelivery): DeviceDelivery => {
            const sealed =
                isUnsealed(delivery) &&
                this.#deps.sessions.seal(
                    tx,
                    { chatKey: item.to, deviceId: delivery.deviceId },
                    item.payload,
                    purpose,
                );
            return sealed
                ? {
                      ...delivery,
                      envelope: { ...sealed, id: this.#envelopeId() },
                  }
                : delivery;
        };
        this.#save(tx, {
            ...item,
            parcels:
                parcels &&
                (item.state === "failed" ? parcels : parcels.map(seal)),
        });
    }

    #copyToOwnDevices(tx: Transaction, { id, payload, to }: OutboxItem): void {
        const { ownKey } = this.#deps;
        if (to === ownKey || this.#devicesOf(tx, ownKey)?.length === 0) return;
        const original = decode(envelopePayloadSchema, payload);
        if (original.type === "content")
            this.add(
                tx,
                ownKey,
                id,
                { ...original, to: chatKeyBytes(to) },
                "plumbing",
            );
    }

    #devicesOf(tx: Transaction, chatKey: string): string[] | undefined {
        const { deviceId, ownKey } = this.#deps;
        const ids = tx.peek(deviceLists, chatKey)?.devices.map(({ id }) => id);
        return chatKey === ownKey ? ids?.filter((id) => id !== deviceId) : ids;
    }

    #envelopeId(): string {
        return toHex(this.#deps.primitives.randomBytes(8));
    }

    #save(tx: Transaction, item: OutboxItem): void {
        if (item.parcels?.length !== 0) tx.put(outboxItems, item);
        else if (tx.peek(outboxItems, outboxKey(item)))
            tx.delete(outboxItems, outboxKey(item));
    }

    #loadMessages(tx: Transaction, keys: string[]): Promise<void> {
        const found = keys
            .flatMap((key) => tx.peek(outboxItems, key) ?? [])
            .filter(({ role }) => role === "message");
        return tx.load(
            messages,
            found.map((item) => messageKey(this.#refOf(item))),
        );
    }

    async #setState(
        tx: Transaction,
        item: OutboxItem,
        state: OutboxItem["state"],
        failure: null | string = null,
    ): Promise<void> {
        this.#save(tx, { ...item, state });
        if (state === item.state || item.role === "plumbing") return;
        const hasJustLeft =
            state !== "failed" &&
            (item.state === "queued" || item.state === "failed");
        if (hasJustLeft) this.#copyToOwnDevices(tx, item);
        if (item.role === "message")
            await this.#deps.history.update(
                tx,
                this.#refOf(item),
                (message) => ({ ...message, failure, state }),
            );
    }

    #refOf({ id, to }: OutboxItem): MessageRef {
        return {
            conversationId: to,
            id,
            senderKey: this.#deps.ownKey,
        };
    }

    /** The time, but always later than the stamp before. */
    #stamp(): number {
        this.#lastStamp = Math.max(
            this.#lastStamp + 1,
            Math.floor(this.#deps.clock.now()),
        );
        return this.#lastStamp;
    }
}
