import { toHex } from "@ecmw/crypto";
import { dayOf, MINUTE, tryDecode } from "@ecmw/wire";
import {
    deliverFrame,
    type MessageFrame,
    messageFrame,
} from "@ecmw/wire/relay";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Socket } from "../core/transport/index.ts";
import type { PayloadHandler } from "./payloadHandler.ts";
import type { SessionBuilder } from "./sessionBuilder.ts";
import type { SessionRepair } from "./sessionRepair.ts";
import type { Sessions } from "./sessions.ts";

import { pacer } from "../core/tasks/index.ts";
import { envelopePayloadSchema, IDS_PER_RECEIPT } from "./payload.ts";
import { type OpenedPayload } from "./payloadHandler.ts";
import { RecentEnvelopes } from "./recentEnvelopes.ts";
import { seen } from "./seen.ts";

const ENVELOPES_PER_COMMIT = IDS_PER_RECEIPT;
const MAX_HELD = 64;

type IncomingEnvelope = Omit<MessageFrame, "type">;

interface Deps {
    clock: Clock;
    db: Database;
    payloadHandler: PayloadHandler;
    sessionBuilder: SessionBuilder;
    sessionRepair: SessionRepair;
    sessions: Sessions;
    socket: Socket;
    tasks: Tasks;
}

/** Opens envelopes, saves what they hold together with the ratchets, and only then lets the server delete them. */
export class Inbox {
    readonly #deps: Deps;
    /** Envelopes that no session recognises. They wait a while, unconfirmed, in case their handshake arrives later. */
    #held: IncomingEnvelope[] = [];
    readonly #queue: IncomingEnvelope[] = [];

    constructor(deps: Deps) {
        this.#deps = deps;
        const { socket, tasks } = deps;
        const job = tasks.job(async () => {
            while (this.#queue.length > 0)
                await this.#process(this.#queue.slice(0, ENVELOPES_PER_COMMIT));
        });
        const enqueue = (incoming: IncomingEnvelope): void => {
            this.#queue.push(incoming);
            job.wake();
        };
        socket.onFrame(messageFrame, enqueue);
        socket.onFrame(deliverFrame, (frame) =>
            enqueue({ ...frame, handshake: false }),
        );
    }

    #confirm(envelopes: IncomingEnvelope[]): void {
        if (envelopes.length > 0)
            this.#deps.socket.send({
                type: "confirm",
                ids: envelopes.map(({ id }) => id),
            });
    }

    /** Returns the envelopes that no session recognises. */
    async #open(
        tx: Transaction,
        batch: IncomingEnvelope[],
        held: IncomingEnvelope[],
    ): Promise<IncomingEnvelope[]> {
        const {
            clock,
            payloadHandler,
            sessionBuilder,
            sessionRepair,
            sessions,
        } = this.#deps;
        const yieldToUi = pacer(clock);
        const day = dayOf(clock.now());
        const payloads: OpenedPayload[] = [];
        const recent = new RecentEnvelopes(tx);
        let unknown = [...held];
        const open = async (incoming: IncomingEnvelope): Promise<void> => {
            await yieldToUi();
            if (incoming.handshake) {
                const key = toHex(incoming.fromKey);
                if (
                    (await tx.get(seen, key)) ||
                    !(await sessionBuilder.accept(tx, incoming))
                )
                    return;
                tx.put(seen, { key, day, dropped: false });
                const earlier = unknown;
                unknown = [];
                for (const envelope of earlier) await open(envelope);
                return;
            }
            if (recent.has(incoming.fromKey)) return;
            const opened = sessions.open(tx, incoming);
            if (!opened) return void unknown.push(incoming);
            if (opened.plaintext === null) {
                if (!opened.wasBroken) sessionRepair.startOver(tx, opened.peer);
                return;
            }
            recent.add(incoming.fromKey);
            const payload = tryDecode(envelopePayloadSchema, opened.plaintext);
            if (payload) payloads.push({ from: opened.peer, payload });
        };
        for (const incoming of batch) await open(incoming);
        await payloadHandler.handle(tx, payloads);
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
