import type { Envelope } from "@ecmw/crypto/session";

import { toHex } from "@ecmw/crypto";
import { chatKeyBytes } from "@ecmw/crypto/identity";
import { decode, encode } from "@ecmw/wire";

import type { Account } from "../account.ts";
import type { Transaction } from "../core/database/index.ts";
import type { PeerDevice, Sessions } from "./sessions.ts";

import {
    messageKey,
    type MessageRef,
    messages,
} from "../conversations/index.ts";
import { deviceLists } from "../identity/index.ts";
import {
    isUnsealed,
    type Letter,
    letterKey,
    letters,
    MAX_RESENDS,
    type Parcel,
    parcelFor,
} from "./letters.ts";
import { type Payload, payloadSchema } from "./payload.ts";

/** What has been posted and has no receipt yet. Every change here is part of the caller's transaction. */
export class Outbox {
    readonly #account: Account;
    readonly #acks = new Set<{ envelopeId: string; key: string }>();
    #lastStamp: number;
    readonly #sessions: Sessions;

    constructor(account: Account, sessions: Sessions) {
        this.#account = account;
        this.#sessions = sessions;
        const stamps = account.db
            .all(letters)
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
            const letter = tx.peek(letters, key);
            const acked = letter?.parcels?.find(
                ({ envelope }) => envelope?.id === envelopeId,
            );
            if (!letter?.parcels || !acked) continue;
            const waitsForReceipt = letter.kind === "message";
            const parcels = letter.parcels.flatMap((parcel) =>
                parcel !== acked
                    ? [parcel]
                    : waitsForReceipt
                      ? [{ ...parcel, ackedAt: this.#stamp(), envelope: null }]
                      : [],
            );
            await this.#reach(
                tx,
                { ...letter, parcels },
                letter.state === "delivered" ? "delivered" : "sent",
            );
        }
    }

    /** Gives up on a message that the server never took. The person can retry it. */
    async fail(tx: Transaction, key: string, reason: string): Promise<void> {
        const letter = tx.peek(letters, key);
        if (letter?.role === "message" && letter.state === "queued")
            await this.#reach(tx, letter, "failed", reason);
    }

    lettersTo(tx: Transaction, chatKey: string): Letter[] {
        return tx.all(letters).filter(({ to }) => to === chatKey);
    }

    /** To every device of an account, or to one. It is sealed at once wherever a session exists. */
    post(
        tx: Transaction,
        to: PeerDevice | string,
        id: string,
        payload: Payload,
        role: Letter["role"],
    ): void {
        this.#advance(tx, {
            id,
            to: typeof to === "string" ? to : to.chatKey,
            kind: payload.type === "receipt" ? "receipt" : "message",
            payload: encode(payload),
            role,
            toAll: typeof to === "string",
            postedAt: this.#stamp(),
            state: "queued",
            parcels: typeof to === "string" ? null : [parcelFor(to.deviceId)],
        });
    }

    postHandshake(
        tx: Transaction,
        { chatKey, deviceId }: PeerDevice,
        sessionId: string,
        envelope: Envelope,
    ): void {
        const parcels = [
            {
                ...parcelFor(deviceId),
                envelope: { ...envelope, id: this.#envelopeId(), sessionId },
            },
        ];
        tx.put(letters, {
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
        for (const letter of this.lettersTo(tx, chatKey)) {
            const kept = (letter.parcels ?? []).filter(({ deviceId }) =>
                devices.includes(deviceId),
            );
            const isOpen = letter.toAll && letter.state === "queued";
            const added = isOpen
                ? devices
                      .filter(
                          (id) => !kept.some(({ deviceId }) => deviceId === id),
                      )
                      .map(parcelFor)
                : [];
            const changed = { ...letter, parcels: [...kept, ...added] };
            if (
                changed.parcels.length === 0 &&
                letter.role === "message" &&
                letter.state === "sent"
            ) {
                await this.#reach(
                    tx,
                    changed,
                    "failed",
                    "Their devices changed before this arrived",
                );
            } else {
                this.#advance(tx, changed);
            }
        }
    }

    /** A device has saved these letters. Gives the messages that count as delivered from now on. */
    async receipt(
        tx: Transaction,
        from: PeerDevice,
        ids: string[],
    ): Promise<string[]> {
        const keys = ids.map((id) => letterKey({ id, to: from.chatKey }));
        await this.#loadMessages(tx, keys);
        const delivered: string[] = [];
        let newest = 0;
        for (const key of keys) {
            const letter = tx.peek(letters, key);
            const arrived = letter?.parcels?.find(
                ({ deviceId }) => deviceId === from.deviceId,
            );
            if (!letter?.parcels || !arrived) continue;
            // The receipt of a letter that was sent twice may be for its first copy, and so proves no order.
            if (arrived.resends === 0)
                newest = Math.max(newest, arrived.ackedAt ?? 0);
            if (letter.role === "message" && letter.state !== "delivered")
                delivered.push(letter.id);
            await this.#reach(
                tx,
                {
                    ...letter,
                    parcels: letter.parcels.filter(
                        (parcel) => parcel !== arrived,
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

    /** Seals the chosen parcels again, for the same device and a limited number of times. */
    resend(
        tx: Transaction,
        { chatKey, deviceId }: PeerDevice,
        choose: (parcel: Parcel, letter: Letter) => boolean,
    ): void {
        for (const letter of this.lettersTo(tx, chatKey)) {
            const chosen = letter.parcels?.find(
                (parcel) =>
                    parcel.deviceId === deviceId &&
                    !isUnsealed(parcel) &&
                    parcel.resends < MAX_RESENDS &&
                    choose(parcel, letter),
            );
            if (!letter.parcels || !chosen || letter.kind === "handshake")
                continue;
            this.#advance(tx, {
                ...letter,
                parcels: letter.parcels.map((parcel) =>
                    parcel === chosen
                        ? {
                              ...parcelFor(deviceId),
                              resends: parcel.resends + 1,
                          }
                        : parcel,
                ),
            });
        }
    }

    /** Seals what was waiting for a session with this account. */
    sealWaiting(tx: Transaction, chatKey: string): void {
        for (const letter of this.lettersTo(tx, chatKey)) {
            if (letter.state !== "failed" && letter.parcels?.some(isUnsealed))
                this.#advance(tx, letter);
        }
    }

    #advance(tx: Transaction, letter: Letter): void {
        const parcels =
            letter.parcels ??
            this.#devicesOf(tx, letter.to)?.map(parcelFor) ??
            null;
        const purpose =
            letter.kind === "receipt"
                ? "receipt"
                : letter.role === "message"
                  ? "loud"
                  : "quiet";
        const seal = (parcel: Parcel): Parcel => {
            const sealed =
                isUnsealed(parcel) &&
                this.#sessions.seal(
                    tx,
                    { chatKey: letter.to, deviceId: parcel.deviceId },
                    letter.payload,
                    purpose,
                );
            return sealed
                ? { ...parcel, envelope: { ...sealed, id: this.#envelopeId() } }
                : parcel;
        };
        this.#keep(tx, {
            ...letter,
            parcels:
                parcels &&
                (letter.state === "failed" ? parcels : parcels.map(seal)),
        });
    }

    #copyToOwnDevices(tx: Transaction, { id, payload, to }: Letter): void {
        const { chatKey } = this.#account.self;
        if (to === chatKey || this.#devicesOf(tx, chatKey)?.length === 0)
            return;
        const original = decode(payloadSchema, payload);
        if (original.type === "content")
            this.post(
                tx,
                chatKey,
                id,
                { ...original, to: chatKeyBytes(to) },
                "plumbing",
            );
    }

    #devicesOf(tx: Transaction, chatKey: string): string[] | undefined {
        const { self } = this.#account;
        const ids = tx.peek(deviceLists, chatKey)?.devices.map(({ id }) => id);
        return chatKey === self.chatKey
            ? ids?.filter((id) => id !== self.device.id)
            : ids;
    }

    #envelopeId(): string {
        return toHex(this.#account.primitives.randomBytes(8));
    }

    #keep(tx: Transaction, letter: Letter): void {
        if (letter.parcels?.length !== 0) tx.put(letters, letter);
        else if (tx.peek(letters, letterKey(letter)))
            tx.delete(letters, letterKey(letter));
    }

    #loadMessages(tx: Transaction, keys: string[]): Promise<void> {
        const found = keys
            .flatMap((key) => tx.peek(letters, key) ?? [])
            .filter(({ role }) => role === "message");
        return tx.load(
            messages,
            found.map((letter) => messageKey(this.#refOf(letter))),
        );
    }

    async #reach(
        tx: Transaction,
        letter: Letter,
        state: Letter["state"],
        failure: null | string = null,
    ): Promise<void> {
        this.#keep(tx, { ...letter, state });
        if (state === letter.state || letter.role === "plumbing") return;
        const hasJustLeft =
            state !== "failed" &&
            (letter.state === "queued" || letter.state === "failed");
        if (hasJustLeft) this.#copyToOwnDevices(tx, letter);
        if (letter.role === "message")
            await this.#account.history.update(
                tx,
                this.#refOf(letter),
                (message) => ({ ...message, failure, state }),
            );
    }

    #refOf({ id, to }: Letter): MessageRef {
        return {
            conversationId: to,
            id,
            senderKey: this.#account.self.chatKey,
        };
    }

    /** The time, but always later than the stamp before. */
    #stamp(): number {
        this.#lastStamp = Math.max(
            this.#lastStamp + 1,
            Math.floor(this.#account.clock.now()),
        );
        return this.#lastStamp;
    }
}
