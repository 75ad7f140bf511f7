import { z } from "zod";

import { fromHex, type Primitives, toHex } from "@ecmw/crypto";
import { agreeCopySecret } from "@ecmw/crypto/pairing";
import { hexOf } from "@ecmw/wire";
import { deviceIdSchema } from "@ecmw/wire/identity";

import type { Chats } from "../../conversations/index.ts";
import type { Database, Transaction } from "../../core/database/index.ts";
import type { Vault } from "../../core/vault/index.ts";

import { defineKind } from "../../conversations/index.ts";
import { InputError } from "../../core/errors.ts";
import { deviceLists, type Self } from "../../identity/index.ts";
import { type CopyRecord, historyCopies, newCopy } from "./records.ts";

const offerKind = defineKind(
    "history offer",
    z.object({ from: deviceIdSchema, to: deviceIdSchema, salt: hexOf(32) }),
);

interface Deps {
    chats: Chats;
    db: Database;
    primitives: Primitives;
    self: Pick<Self, "chatKey" | "device">;
    vault: Pick<Vault, "verifyPasscode">;
}

/** Starts a copy of the history without a pairing. Only the device that gives its history can start one. */
export class CopyOffers {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { chats, self } = deps;
        chats.onControlMessage(offerKind, (tx, offer, { senderKey }) => {
            if (senderKey === self.chatKey && offer.to === self.device.id)
                this.#begin(tx, "in", offer.from, offer.salt);
        });
    }

    /** Copies this device's chats to another of the account, in place of any earlier copy to it. */
    async send(deviceId: string, passcode: string): Promise<void> {
        const { chats, db, primitives, self, vault } = this.#deps;
        await vault.verifyPasscode(passcode);
        const salt = toHex(primitives.randomBytes(32));
        await db.transact(async (tx) => {
            if (!this.#begin(tx, "out", deviceId, salt))
                throw new InputError("That device has been removed.");
            await chats.sendControlMessage(tx, self.chatKey, offerKind, {
                from: self.device.id,
                to: deviceId,
                salt,
            });
        });
    }

    /** Returns false unless the peer is another device on the list. */
    #begin(
        tx: Transaction,
        direction: CopyRecord["direction"],
        peerId: string,
        salt: string,
    ): boolean {
        const { primitives, self } = this.#deps;
        const peer = tx
            .peek(deviceLists, self.chatKey)
            ?.devices.find(({ id }) => id === peerId && id !== self.device.id);
        if (!peer) return false;
        for (const earlier of tx.all(historyCopies)) {
            // One that was stopped before its first page may not know its peer.
            const isReplaced =
                earlier.peerId === peerId ||
                (earlier.peerId === null && earlier.failure !== null);
            if (earlier.direction === direction && isReplaced)
                tx.delete(historyCopies, earlier.id);
        }
        const secret = agreeCopySecret(
            primitives,
            self.device.exchange.secret,
            peer.exchangeKey,
            fromHex(salt),
        );
        tx.put(historyCopies, {
            ...newCopy(primitives, direction, secret),
            peerId,
        });
        return true;
    }
}
