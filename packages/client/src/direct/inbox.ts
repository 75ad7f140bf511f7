import { toHex } from "@ecmw/crypto";
import { MIN_ENVELOPE_BYTES } from "@ecmw/crypto/session";
import { dayOf, MINUTE, SECOND, tryDecode } from "@ecmw/wire";
import {
    caughtUpFrame,
    confirmFrame,
    deliverFrame,
    type MessageFrame,
    messageFrame,
} from "@ecmw/wire/relay";

import type { OwnProfile } from "../contacts/index.ts";
import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Job, Tasks } from "../core/tasks/index.ts";
import type { AccountSocket } from "../core/transport/index.ts";
import type { Budgets } from "./budgets.ts";
import type { PayloadHandler } from "./payloadHandler.ts";
import type { SessionBuilder } from "./sessionBuilder.ts";
import type { SessionRepair } from "./sessionRepair.ts";
import type { PeerDevice, Sessions } from "./sessions.ts";

import { pacer } from "../core/tasks/index.ts";
import { envelopePayloadSchema, IDS_PER_RECEIPT } from "./payload.ts";
import { type OpenedPayload } from "./payloadHandler.ts";
import { RecentEnvelopes } from "./recentEnvelopes.ts";
import { seen } from "./seen.ts";

const ENVELOPES_PER_COMMIT = IDS_PER_RECEIPT;
const MAX_HELD = 64;
const WAIT_FOR_SYNC = 5 * SECOND;

type IncomingEnvelope = Omit<MessageFrame, "type">;
type Work = (tx: Transaction) => Promise<void> | void;

interface Deps {
    budgets: Budgets;
    clock: Clock;
    db: Database;
    ownProfile: Pick<OwnProfile, "remind">;
    payloadHandler: PayloadHandler;
    sessionBuilder: SessionBuilder;
    sessionRepair: SessionRepair;
    sessions: Sessions;
    socket: AccountSocket;
    sync: Sync;
    tasks: Tasks;
}

/** Opens envelopes, saves what they hold together with the ratchets, and only then lets the server delete them. */
export class Inbox {
    readonly #deps: Deps;
    /** Envelopes that no session recognises. They wait a while, unconfirmed, in case their handshake arrives later. */
    #held: IncomingEnvelope[] = [];
    readonly #afterMail: Job[] = [];
    readonly #contentListeners: ((envelopeId: string) => void)[] = [];
    #isCaughtUp = false;
    #isSyncing = false;
    #readAt = 0;
    readonly #job: Job;
    readonly #queue: (IncomingEnvelope | Work)[] = [];

    constructor(deps: Deps) {
        this.#deps = deps;
        const { socket, sync, tasks } = deps;
        this.#job = tasks.job(() => this.#drain());
        socket.onFrame(messageFrame, (frame) => this.#enqueue(frame));
        socket.onFrame(deliverFrame, (frame) =>
            this.#enqueue({ ...frame, handshake: false }),
        );
        let hasAllMail = false;
        socket.onFrame(caughtUpFrame, ({ time }) => {
            hasAllMail = true;
            this.#enqueue(() => {
                this.#isCaughtUp = hasAllMail;
                this.#readAt = time;
                for (const job of this.#afterMail) job.wake();
            });
        });
        socket.on("close", () => (this.#isCaughtUp = hasAllMail = false));

        // Another device may have accepted, blocked or unblocked a sender while this one was away.
        let cancelWait = (): void => undefined;
        const resume = (): void => {
            cancelWait();
            this.#isSyncing = false;
            this.#job.wake();
        };
        socket.on("ready", () => {
            cancelWait();
            this.#isSyncing = true;
            cancelWait = tasks.after(WAIT_FOR_SYNC, resume);
        });
        sync.on("change", resume);
    }

    /** Whether the device is online, and has read the mail that was waiting when it connected. */
    get isCaughtUp(): boolean {
        return this.#isCaughtUp;
    }

    /** All the mail that the server had at this time, by its clock, has been processed. */
    get readAt(): number {
        return this.#readAt;
    }

    /** Work that runs each time the device catches up. Woken in between, it runs after the mail that has come so far. */
    afterMail(work: Work): Job {
        const run: Work = (tx) => (this.#isCaughtUp ? work(tx) : undefined);
        const wake = (): void => {
            // The first item may be running already.
            const queued = this.#queue.indexOf(run, 1);
            if (queued > 0) this.#queue.splice(queued, 1);
            this.#enqueue(run);
        };
        this.#afterMail.push({ wake });
        return { wake };
    }

    /** The listener runs once an envelope with content has been opened and saved. */
    onContent(listener: (envelopeId: string) => void): void {
        this.#contentListeners.push(listener);
    }

    /** Returns the sender, if the handshake is new and gave a session. */
    async #accept(
        tx: Transaction,
        handshake: IncomingEnvelope,
        recent: RecentEnvelopes,
    ): Promise<null | PeerDevice> {
        const { budgets, clock, sessionBuilder } = this.#deps;
        const key = toHex(handshake.fromKey);
        if (recent.has(handshake.fromKey) || (await tx.get(seen, key)))
            return null;
        if (handshake.withoutPass && !budgets.spendWithoutPass("handshakes"))
            return null;
        const from = await sessionBuilder.accept(tx, handshake);
        if (!from) return null;
        // There can be any number of strangers, so theirs get no record of their own.
        if (budgets.isContact(tx, from.chatKey))
            tx.put(seen, { key, day: dayOf(clock.now()), dropped: false });
        else recent.add(handshake.fromKey);
        return from;
    }

    #confirm(envelopes: IncomingEnvelope[]): void {
        if (envelopes.length > 0)
            this.#deps.socket.send(confirmFrame, {
                ids: envelopes.map(({ id }) => id),
            });
    }

    async #drain(): Promise<void> {
        const { db, tasks } = this.#deps;
        while (this.#queue.length > 0 && !this.#isSyncing) {
            const [next] = this.#queue;
            if (typeof next === "function") {
                await db
                    .transact(next)
                    .catch((error: unknown) => tasks.report(error));
                this.#queue.shift();
                continue;
            }
            const batch: IncomingEnvelope[] = [];
            for (const item of this.#queue.slice(0, ENVELOPES_PER_COMMIT)) {
                if (typeof item === "function") break;
                batch.push(item);
            }
            await this.#process(batch);
        }
    }

    #enqueue(item: IncomingEnvelope | Work): void {
        this.#queue.push(item);
        this.#job.wake();
    }

    /** Returns the envelopes that no session recognises. */
    async #open(
        tx: Transaction,
        batch: IncomingEnvelope[],
        held: IncomingEnvelope[],
    ): Promise<IncomingEnvelope[]> {
        const { clock, ownProfile, payloadHandler, sessionRepair, sessions } =
            this.#deps;
        const yieldToUi = pacer(clock);
        const payloads: OpenedPayload[] = [];
        const hasPass = new Map<string, boolean>();
        const recent = new RecentEnvelopes(tx);
        let unknown = [...held];
        const open = (incoming: IncomingEnvelope, from?: PeerDevice): void => {
            if (recent.has(incoming.fromKey)) return;
            const opened = sessions.open(tx, incoming, from);
            if (!opened) return void unknown.push(incoming);
            if (opened.plaintext === null) {
                if (!opened.wasBroken) sessionRepair.startOver(tx, opened.peer);
                return;
            }
            recent.add(incoming.fromKey);
            hasPass.set(opened.peer.chatKey, !incoming.withoutPass);
            const payload = tryDecode(envelopePayloadSchema, opened.plaintext);
            if (payload) payloads.push({ from: opened.peer, payload });
            if (payload?.type === "content")
                for (const listener of this.#contentListeners)
                    tx.afterCommit(() => listener(incoming.id));
        };
        for (const incoming of batch) {
            await yieldToUi();
            if (incoming.ciphertext.length < MIN_ENVELOPE_BYTES) continue;
            if (!incoming.handshake) {
                open(incoming);
                continue;
            }
            const from = await this.#accept(tx, incoming, recent);
            if (!from) continue;
            const earlier = unknown;
            unknown = [];
            for (const envelope of earlier) open(envelope, from);
        }
        await payloadHandler.handle(tx, payloads);
        for (const [chatKey, has] of hasPass)
            await ownProfile.remind(tx, chatKey, { hasPass: has });
        return unknown;
    }

    async #process(batch: IncomingEnvelope[]): Promise<void> {
        const held = this.#held;
        const unknown = await this.#deps.db.transact((tx) =>
            this.#open(tx, batch, held),
        );
        this.#queue.splice(0, batch.length);
        const kept = unknown.slice(-MAX_HELD);
        this.#held = kept;
        this.#confirm(
            [...held, ...batch].filter((incoming) => !kept.includes(incoming)),
        );
        if (!kept.some((incoming) => batch.includes(incoming))) return;
        // If it was real mail after all, its sender gets no receipt and sends it again.
        this.#deps.tasks.after(MINUTE, () => {
            this.#confirm(
                this.#held.filter((incoming) => kept.includes(incoming)),
            );
            this.#held = this.#held.filter(
                (incoming) => !kept.includes(incoming),
            );
        });
    }
}
