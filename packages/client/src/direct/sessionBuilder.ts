import { type Primitives, toHex } from "@ecmw/crypto";
import { chatKeyBytes, formatChatKey } from "@ecmw/crypto/identity";
import {
    type Envelope,
    ForgedPrekeyError,
    type OwnParty,
    readHandshake,
    startSession,
} from "@ecmw/crypto/session";
import { encode, tryDecode } from "@ecmw/wire";
import {
    claimOwnPrekeys,
    claimPrekeys,
    type DeviceEntry,
} from "@ecmw/wire/identity";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type {
    AccountSocket,
    AnonymousSocket,
} from "../core/transport/index.ts";
import type { Directory, Enrolment, Prekeys } from "../identity/index.ts";
import type { Budgets } from "./budgets.ts";
import type { Outbox } from "./outbox.ts";
import type { RecentRemovals } from "./recentRemovals.ts";
import type { PeerDevice, Sessions } from "./sessions.ts";
import type { Strangers } from "./strangers.ts";

import { isTransient, type Job } from "../core/tasks/index.ts";
import { deviceLists, type Self } from "../identity/index.ts";
import { isUnsealed, NOT_JOINED, outboxKey } from "./outboxItem.ts";
import { type HandshakePayload, handshakePayloadSchema } from "./payload.ts";

interface Deps {
    anonymous: AnonymousSocket;
    budgets: Budgets;
    clock: Clock;
    db: Database;
    directory: Directory;
    enrolment: Enrolment;
    outbox: Outbox;
    passFor: (chatKey: string) => null | Uint8Array;
    prekeys: Prekeys;
    primitives: Primitives;
    recentRemovals: RecentRemovals;
    self: Pick<Self, "chat" | "chatKey" | "device">;
    sessions: Sessions;
    socket: AccountSocket;
    strangers: Strangers;
    tasks: Tasks;
}

/** Starts sessions for items that need one, and accepts the sessions that others start. */
export class SessionBuilder {
    readonly #deps: Deps;
    readonly #job: Job;
    readonly #own: OwnParty;
    /** Chat keys, each with whether its device list must be fetched again. */
    readonly #wanted = new Map<string, boolean>();

    constructor(deps: Deps) {
        this.#deps = deps;
        const { chat, device } = deps.self;
        this.#own = {
            chatKey: chat.publicKey,
            deviceId: device.id,
            exchangeKey: device.exchange.publicKey,
            exchangeSecret: device.exchange.secret,
        };
        this.#job = deps.tasks.job(() => this.#work());
        deps.enrolment.on("change", this.#job.wake);
    }

    /** Returns the sender, if the handshake gave a session. Nothing is kept of one that does not prove its sender. */
    async accept(
        tx: Transaction,
        envelope: Envelope,
    ): Promise<null | PeerDevice> {
        const { budgets, directory, prekeys, primitives, sessions, strangers } =
            this.#deps;
        const offer = readHandshake(
            primitives,
            this.#own,
            envelope,
            (id, use) => prekeys.find(tx, id, use),
        );
        const introduction =
            offer && tryDecode(handshakePayloadSchema, offer.introduction);
        if (!offer || !introduction) return null;
        const peer = {
            chatKey: formatChatKey(introduction.chatKey),
            deviceId: introduction.deviceId,
        };
        const claimed = directory.verify(tx, peer.chatKey, introduction.list);
        const forgetAt = this.#deps.recentRemovals.heardUntil(peer);
        const trusted =
            claimed &&
            (forgetAt === null ? directory.merge(tx, claimed) : claimed);
        const device = trusted?.devices.find(({ id }) => id === peer.deviceId);
        const session =
            device &&
            offer.accept({
                chatKey: introduction.chatKey,
                deviceId: device.id,
                exchangeKey: device.exchangeKey,
            });
        if (
            !claimed ||
            !session ||
            sessions.has(tx, peer, session.id) ||
            !budgets.spend(tx, peer.chatKey, "handshakes") ||
            !strangers.admit(tx, peer)
        )
            return null;
        if (offer.oneTimePrekeyId !== null)
            prekeys.spend(tx, offer.oneTimePrekeyId);
        sessions.markBroken(tx, peer, introduction.broken);
        sessions.activate(tx, peer, session, forgetAt);
        await directory.keep(tx, claimed);
        if (introduction.broken.length > 0)
            this.#deps.outbox.resend(tx, peer, () => true);
        this.#deps.outbox.sealWaiting(tx, peer.chatKey);
        return peer;
    }

    /** Starts the sessions that the outbox lacks for this account. */
    ensureSessions(chatKey: string): void {
        if (!this.#wanted.has(chatKey)) this.#wanted.set(chatKey, false);
        this.#job.wake();
    }

    /** The same, after fetching the account's device list again. */
    refresh(chatKey: string): void {
        this.#wanted.set(chatKey, true);
        this.#job.wake();
    }

    async #connect(chatKey: string, refresh: boolean): Promise<void> {
        const { db, directory } = this.#deps;
        if (
            (refresh || !directory.get(chatKey)) &&
            !(await directory.fetch(chatKey))
        )
            return this.#failAll(
                chatKey,
                directory.get(chatKey)
                    ? "This person has no device now"
                    : NOT_JOINED,
            );
        const needed = await db.transact((tx) => {
            const waiting = this.#deps.outbox
                .itemsTo(tx, chatKey)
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
        return this.#deps.db.transact(async (tx) => {
            for (const item of this.#deps.outbox.itemsTo(tx, chatKey))
                await this.#deps.outbox.fail(tx, outboxKey(item), reason);
        });
    }

    /** Returns false when the server has no prekeys for the device. */
    async #start(
        chatKey: string,
        { exchangeKey, id: deviceId, signingKey }: DeviceEntry,
    ): Promise<boolean> {
        const { anonymous, db, directory, primitives, self, socket } =
            this.#deps;
        const claimedAt = this.#deps.clock.now();
        const { bundle } =
            chatKey === self.chatKey
                ? await socket.call(claimOwnPrekeys, { body: { deviceId } })
                : await anonymous.call(claimPrekeys, {
                      body: { deviceId, pass: this.#deps.passFor(chatKey) },
                      params: { account: toHex(directory.hashOf(chatKey)) },
                  });
        if (!bundle) return false;
        await db.transact((tx) => {
            const peer = { chatKey, deviceId };
            const list = tx.peek(deviceLists, self.chatKey)?.signed;
            const isListed = tx
                .peek(deviceLists, chatKey)
                ?.devices.some(({ id }) => id === deviceId);
            if (list && isListed && !this.#deps.sessions.canSeal(tx, peer)) {
                const introduction: HandshakePayload = {
                    chatKey: this.#own.chatKey,
                    deviceId: this.#own.deviceId,
                    list,
                    broken: this.#deps.sessions.brokenIds(tx, peer),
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
                this.#deps.sessions.activate(tx, peer, session);
                this.#deps.outbox.addHandshake(tx, peer, {
                    claimedAt,
                    envelope,
                    sessionId: session.id,
                });
            }
            this.#deps.outbox.sealWaiting(tx, chatKey);
        });
        return true;
    }

    async #work(): Promise<void> {
        if (this.#deps.enrolment.state !== "enrolled") return;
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
                else if (!isTransient(error)) this.#deps.tasks.report(error);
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
