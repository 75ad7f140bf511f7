import type { Envelope } from "@ecmw/crypto/session";

import { chatKeyBytes } from "@ecmw/crypto/identity";
import { encode } from "@ecmw/wire";

import type { OwnProfile } from "../contacts/index.ts";
import type { History } from "../conversations/index.ts";
import type { Transaction } from "../core/database/index.ts";
import type { SharedStates } from "./sharedStates.ts";

import {
    messageKey,
    messages,
    undelivered,
    undeliveredKey,
} from "../conversations/index.ts";
import {
    awaitsFirstReceipt,
    contentOf,
    deliveryTo,
    type DeviceDelivery,
    isProfile,
    isStaleHandshake,
    isUnsealed,
    MAX_RESENDS,
    type OutboxItem,
    outboxItems,
    outboxKey,
} from "./outboxItem.ts";
import { OutboxWriter, type OutboxWriterDeps } from "./outboxWriter.ts";
import { type EnvelopePayload } from "./payload.ts";
import { type PeerDevice } from "./sessions.ts";

interface Deps extends OutboxWriterDeps {
    history: History;
    ownProfile: Pick<OwnProfile, "noteReceipt">;
    sharedStates: SharedStates;
}

interface Handshake {
    claimedAt: number;
    envelope: Envelope;
    sessionId: string;
}

/** What was sent and has no receipt yet. Every change here is part of the caller's transaction. */
export class Outbox {
    readonly #deps: Deps;
    readonly #acks = new Set<{ envelopeId: string; key: string }>();
    readonly #writer: OutboxWriter;

    constructor(deps: Deps) {
        this.#deps = deps;
        this.#writer = new OutboxWriter(deps);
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
                                ackedAt: this.#writer.stamp(),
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

    /** For what the server never took. A message then waits for Retry. A change shows as failed too, but keeps trying. */
    async fail(tx: Transaction, key: string, reason: string): Promise<void> {
        const item = tx.peek(outboxItems, key);
        if (item?.state !== "queued" || item.role === "plumbing") return;
        if (item.role === "message")
            this.#writer.save(tx, { ...item, state: "failed" });
        const ref = { conversationId: item.to, id: item.id };
        await this.#deps.history.setState(tx, ref, "failed", reason);
    }

    /** Drops an item's content. If it has left, its receipt is still awaited for our other devices, which show it. */
    cancel(tx: Transaction, to: string, id: string): void {
        const { ownKey } = this.#deps;
        const item = tx.peek(outboxItems, outboxKey({ id, to }));
        const parcels = (item?.parcels ?? [])
            .filter(({ ackedAt }) => ackedAt !== null)
            .map((delivery) => ({ ...delivery, resends: MAX_RESENDS }));
        for (const each of [to, ownKey])
            if (tx.peek(outboxItems, outboxKey({ id, to: each })))
                tx.delete(outboxItems, outboxKey({ id, to: each }));
        if (item && awaitsFirstReceipt(item) && this.#hasOtherDevices(tx))
            tx.put(outboxItems, {
                ...item,
                parcels,
                payload: new Uint8Array(),
            });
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
        this.#writer.sealAndSave(tx, {
            id,
            to: typeof to === "string" ? to : to.chatKey,
            kind: payload.type === "receipt" ? "receipt" : "message",
            payload: encode(payload),
            role,
            toAll: typeof to === "string",
            postedAt: this.#writer.stamp(),
            state: "queued",
            parcels: typeof to === "string" ? null : [deliveryTo(to.deviceId)],
        });
    }

    addHandshake(
        tx: Transaction,
        { chatKey, deviceId }: PeerDevice,
        { claimedAt, envelope, sessionId }: Handshake,
    ): void {
        const parcels = [
            {
                ...deliveryTo(deviceId),
                envelope: {
                    ...envelope,
                    id: this.#writer.envelopeId(),
                    sessionId,
                },
            },
        ];
        tx.put(outboxItems, {
            id: sessionId,
            claimedAt,
            to: chatKey,
            kind: "handshake",
            payload: new Uint8Array(),
            role: "plumbing",
            toAll: false,
            postedAt: this.#writer.stamp(),
            state: "queued",
            parcels,
        });
    }

    /** Gives up the handshakes that have waited too long. What was sealed behind them never left, and waits for a new session. */
    async dropStaleHandshakes(tx: Transaction): Promise<void> {
        const { clock, sessions } = this.#deps;
        await this.saveAcks(tx);
        const now = clock.now();
        for (const handshake of tx.all(outboxItems)) {
            if (!isStaleHandshake(handshake, now)) continue;
            const { id, parcels, to } = handshake;
            tx.delete(outboxItems, outboxKey(handshake));
            for (const { deviceId } of parcels ?? [])
                sessions.abandon(tx, { chatKey: to, deviceId }, id);
            for (const item of this.itemsTo(tx, to))
                this.#writer.reseal(tx, item, id);
        }
    }

    /**
     * Follows a changed device list. What the server already took is never given to a new device
     * unasked, and `rekeyed` are those that are new under an old id.
     */
    readdress(tx: Transaction, chatKey: string, rekeyed: string[]): void {
        const devices = this.#writer.devicesOf(tx, chatKey);
        for (const item of this.itemsTo(tx, chatKey)) {
            const kept = (item.parcels ?? []).filter(
                ({ deviceId }) =>
                    devices?.includes(deviceId) && !rekeyed.includes(deviceId),
            );
            const parcels =
                item.toAll && item.state === "queued"
                    ? devices?.map(
                          (id) =>
                              kept.find(({ deviceId }) => deviceId === id) ??
                              deliveryTo(id),
                      )
                    : kept;
            this.#writer.sealAndSave(tx, { ...item, parcels: parcels ?? null });
        }
    }

    /** A device has saved these items. */
    async applyReceipt(
        tx: Transaction,
        from: PeerDevice,
        ids: string[],
    ): Promise<void> {
        const { history, ownKey, ownProfile, sharedStates } = this.#deps;
        const to = from.chatKey;
        await this.#loadMessages(
            tx,
            ids.map((id) => outboxKey({ id, to })),
        );
        const delivered: string[] = [];
        let newest = 0;
        for (const id of ids) {
            const item = tx.peek(outboxItems, outboxKey({ id, to }));
            const arrived = item?.parcels?.find(
                ({ deviceId }) => deviceId === from.deviceId,
            );
            const ref = { conversationId: to, id };
            if (!item?.parcels || !arrived) {
                // It came after the outbox had given up.
                if (!tx.peek(undelivered, undeliveredKey(ref))?.leftAt)
                    continue;
                await history.setState(tx, ref, "delivered");
                delivered.push(id);
                continue;
            }
            // The receipt of an item that was sent twice may be for its first copy, and so proves no order.
            if (arrived.resends === 0)
                newest = Math.max(newest, arrived.ackedAt ?? 0);
            if (item.role !== "plumbing" && item.state !== "delivered")
                delivered.push(id);
            const profile = isProfile(item, ownKey) && contentOf(item);
            if (profile) ownProfile.noteReceipt(tx, to, profile.clock);
            const parcels = item.parcels.filter((other) => other !== arrived);
            await this.#setState(tx, { ...item, parcels }, "delivered");
        }
        // A mailbox is read in order, so whatever went in earlier and has no receipt was lost.
        this.resend(
            tx,
            from,
            ({ ackedAt }) => ackedAt !== null && ackedAt < newest,
        );
        await sharedStates.share(tx, to, delivered, "delivered");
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
            this.#writer.sealAndSave(tx, {
                ...item,
                parcels: item.parcels.map((delivery) =>
                    delivery === chosen
                        ? {
                              ...deliveryTo(deviceId),
                              isRepeat:
                                  delivery.isRepeat === true ||
                                  delivery.ackedAt !== null,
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
                this.#writer.sealAndSave(tx, item);
        }
    }

    #copyToOwnDevices(tx: Transaction, item: OutboxItem): void {
        const { ownKey } = this.#deps;
        const { id, to } = item;
        if (to === ownKey || !this.#hasOtherDevices(tx)) return;
        const content = contentOf(item);
        if (content)
            this.add(
                tx,
                ownKey,
                id,
                { type: "content", content, to: chatKeyBytes(to) },
                "plumbing",
            );
    }

    #hasOtherDevices(tx: Transaction): boolean {
        return this.#writer.devicesOf(tx, this.#deps.ownKey)?.length !== 0;
    }

    #loadMessages(tx: Transaction, keys: string[]): Promise<void> {
        const found = keys
            .flatMap((key) => tx.peek(outboxItems, key) ?? [])
            .filter(({ role }) => role === "message");
        return tx.load(
            messages,
            found.map(({ id, to }) =>
                messageKey({
                    conversationId: to,
                    id,
                    senderKey: this.#deps.ownKey,
                }),
            ),
        );
    }

    async #setState(
        tx: Transaction,
        item: OutboxItem,
        state: "delivered" | "sent",
    ): Promise<void> {
        const { history, sharedStates } = this.#deps;
        this.#writer.save(tx, { ...item, state });
        if (state === item.state || item.role === "plumbing") return;
        if (item.state !== "sent") this.#copyToOwnDevices(tx, item);
        const ref = { conversationId: item.to, id: item.id };
        const hadLeft = tx.peek(undelivered, undeliveredKey(ref))?.leftAt;
        await history.setState(tx, ref, state);
        if (hadLeft && state === "sent")
            await sharedStates.share(tx, item.to, [item.id], "sent");
    }
}
