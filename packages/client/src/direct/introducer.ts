import { toHex } from "@ecmw/crypto";
import { chatKeyBytes, formatChatKey } from "@ecmw/crypto/identity";
import {
    type Envelope,
    ForgedPrekeyError,
    type OwnParty,
    readHandshake,
    startSession,
} from "@ecmw/crypto/session";
import { encode, tryDecode } from "@ecmw/wire";
import { claimPrekeys, type DeviceEntry } from "@ecmw/wire/identity";

import type { Account } from "../account.ts";
import type { Transaction } from "../core/database/index.ts";
import type { Outbox } from "./outbox.ts";
import type { Sessions } from "./sessions.ts";
import type { Strangers } from "./strangers.ts";

import { isTransient, type Job } from "../core/tasks/index.ts";
import { deviceLists } from "../identity/index.ts";
import { isUnsealed, letterKey, NOT_JOINED } from "./letters.ts";
import { type Introduction, introductionSchema } from "./payload.ts";

/** Starts sessions for letters that need one, and accepts the sessions that others start. */
export class Introducer {
    readonly #account: Account;
    readonly #job: Job;
    readonly #outbox: Outbox;
    readonly #own: OwnParty;
    readonly #sessions: Sessions;
    readonly #strangers: Strangers;
    /** Chat keys, each with whether its device list must be fetched again. */
    readonly #wanted = new Map<string, boolean>();

    constructor(
        account: Account,
        sessions: Sessions,
        outbox: Outbox,
        strangers: Strangers,
    ) {
        this.#account = account;
        this.#outbox = outbox;
        this.#sessions = sessions;
        this.#strangers = strangers;
        const { chat, device } = account.self;
        this.#own = {
            chatKey: chat.publicKey,
            deviceId: device.id,
            exchangeKey: device.exchange.publicKey,
            exchangeSecret: device.exchange.secret,
        };
        this.#job = account.tasks.job(() => this.#work());
        account.enrolment.on("change", this.#job.wake);
    }

    /** Returns whether the handshake gave a session. Nothing is kept of one that does not prove its sender. */
    async accept(tx: Transaction, envelope: Envelope): Promise<boolean> {
        const { directory, prekeys, primitives } = this.#account;
        const offer = readHandshake(
            primitives,
            this.#own,
            envelope,
            (id, use) => prekeys.find(tx, id, use),
        );
        const introduction =
            offer && tryDecode(introductionSchema, offer.introduction);
        if (!offer || !introduction) return false;
        const peer = {
            chatKey: formatChatKey(introduction.chatKey),
            deviceId: introduction.deviceId,
        };
        const claimed = directory.verify(tx, peer.chatKey, introduction.list);
        const known = tx.peek(deviceLists, peer.chatKey);
        const device = (
            known && claimed && known.version > claimed.version
                ? known
                : claimed
        )?.devices.find(({ id }) => id === peer.deviceId);
        const session =
            device &&
            offer.accept({
                chatKey: introduction.chatKey,
                deviceId: device.id,
                exchangeKey: device.exchangeKey,
            });
        if (!claimed || !session || !this.#strangers.admit(tx, peer))
            return false;
        if (offer.oneTimePrekeyId !== null)
            prekeys.spend(tx, offer.oneTimePrekeyId);
        this.#sessions.markBroken(tx, peer, introduction.broken);
        this.#sessions.activate(tx, peer, session);
        await directory.keep(tx, claimed);
        if (introduction.broken.length > 0)
            this.#outbox.resend(tx, peer, () => true);
        this.#outbox.sealWaiting(tx, peer.chatKey);
        return true;
    }

    reach(chatKey: string): void {
        if (!this.#wanted.has(chatKey)) this.#wanted.set(chatKey, false);
        this.#job.wake();
    }

    refresh(chatKey: string): void {
        this.#wanted.set(chatKey, true);
        this.#job.wake();
    }

    async #connect(chatKey: string, refresh: boolean): Promise<void> {
        const { db, directory } = this.#account;
        if (
            (refresh || !directory.get(chatKey)) &&
            !(await directory.fetch(chatKey))
        )
            return this.#failAll(chatKey, NOT_JOINED);
        const needed = await db.transact((tx) => {
            const waiting = this.#outbox
                .lettersTo(tx, chatKey)
                .filter(({ state }) => state !== "failed");
            return new Set(
                waiting.flatMap(({ parcels }) =>
                    (parcels ?? [])
                        .filter(isUnsealed)
                        .map(({ deviceId }) => deviceId),
                ),
            );
        });
        for (const device of directory.get(chatKey)?.devices ?? []) {
            if (
                needed.has(device.id) &&
                !(await this.#start(chatKey, device)) &&
                !refresh
            )
                this.refresh(chatKey);
        }
    }

    #failAll(chatKey: string, reason: string): Promise<void> {
        return this.#account.db.transact(async (tx) => {
            for (const letter of this.#outbox.lettersTo(tx, chatKey))
                await this.#outbox.fail(tx, letterKey(letter), reason);
        });
    }

    /** Returns false when the server has no prekeys for the device. */
    async #start(
        chatKey: string,
        { exchangeKey, id: deviceId, signingKey }: DeviceEntry,
    ): Promise<boolean> {
        const { db, directory, http, primitives, self } = this.#account;
        const { bundle } = await http.call(claimPrekeys, {
            body: { deviceId },
            params: { account: toHex(directory.hashOf(chatKey)) },
        });
        if (!bundle) return false;
        await db.transact((tx) => {
            const peer = { chatKey, deviceId };
            const list = tx.peek(deviceLists, self.chatKey)?.signed;
            const isListed = tx
                .peek(deviceLists, chatKey)
                ?.devices.some(({ id }) => id === deviceId);
            if (list && isListed && !this.#sessions.canSeal(tx, peer)) {
                const introduction: Introduction = {
                    chatKey: this.#own.chatKey,
                    deviceId: this.#own.deviceId,
                    list,
                    broken: this.#sessions.brokenIds(tx, peer),
                };
                const { envelope, session } = startSession(
                    primitives,
                    this.#own,
                    {
                        chatKey: chatKeyBytes(chatKey),
                        deviceId,
                        exchangeKey,
                        signingKey,
                    },
                    bundle,
                    encode(introduction),
                );
                this.#sessions.activate(tx, peer, session);
                this.#outbox.postHandshake(tx, peer, session.id, envelope);
            }
            this.#outbox.sealWaiting(tx, chatKey);
        });
        return true;
    }

    async #work(): Promise<void> {
        if (this.#account.enrolment.state !== "enrolled") return;
        for (const [chatKey, refresh] of this.#wanted) {
            this.#wanted.delete(chatKey);
            try {
                await this.#connect(chatKey, refresh);
            } catch (error) {
                if (error instanceof ForgedPrekeyError)
                    await this.#failAll(
                        chatKey,
                        "The server gave keys that are not this person's",
                    );
                else if (!isTransient(error)) this.#account.tasks.report(error);
                else {
                    this.#wanted.set(
                        chatKey,
                        refresh || this.#wanted.get(chatKey) === true,
                    );
                    throw error;
                }
            }
        }
    }
}
