import { toHex } from "@ecmw/crypto";
import { dayOf, MINUTE, tryDecode } from "@ecmw/wire";
import {
    deliverFrame,
    type MessageFrame,
    messageFrame,
} from "@ecmw/wire/relay";

import type { Account } from "../account.ts";
import type { Transaction } from "../core/database/index.ts";
import type { Introducer } from "./introducer.ts";
import type { Opening, Reader } from "./reader.ts";
import type { Repairs } from "./repairs.ts";
import type { Sessions } from "./sessions.ts";

import { pacer } from "../core/tasks/index.ts";
import { IDS_PER_RECEIPT, payloadSchema } from "./payload.ts";
import { RecentEnvelopes } from "./recentEnvelopes.ts";
import { seen } from "./seen.ts";

const ENVELOPES_PER_COMMIT = IDS_PER_RECEIPT;
const MAX_HELD = 64;

type Incoming = Omit<MessageFrame, "type">;

export interface InboxParts {
    introducer: Introducer;
    reader: Reader;
    repairs: Repairs;
    sessions: Sessions;
}

/** Opens envelopes, saves what they hold together with the ratchets, and only then lets the server delete them. */
export class Inbox {
    readonly #account: Account;
    /** Recognised by no session. They wait a while, unconfirmed, in case their handshake is behind them. */
    #held: Incoming[] = [];
    readonly #parts: InboxParts;
    readonly #queue: Incoming[] = [];

    constructor(account: Account, parts: InboxParts) {
        this.#account = account;
        this.#parts = parts;
        const { socket, tasks } = account;
        const job = tasks.job(async () => {
            while (this.#queue.length > 0)
                await this.#take(this.#queue.slice(0, ENVELOPES_PER_COMMIT));
        });
        const enqueue = (incoming: Incoming): void => {
            this.#queue.push(incoming);
            job.wake();
        };
        socket.onFrame(messageFrame, enqueue);
        socket.onFrame(deliverFrame, (frame) =>
            enqueue({ ...frame, handshake: false }),
        );
    }

    #confirm(envelopes: Incoming[]): void {
        if (envelopes.length > 0)
            this.#account.socket.send({
                type: "confirm",
                ids: envelopes.map(({ id }) => id),
            });
    }

    /** Gives the envelopes that no session recognises. */
    async #open(
        tx: Transaction,
        batch: Incoming[],
        held: Incoming[],
    ): Promise<Incoming[]> {
        const { introducer, reader, repairs, sessions } = this.#parts;
        const { clock } = this.#account;
        const yieldToUi = pacer(clock);
        const day = dayOf(clock.now());
        const openings: Opening[] = [];
        const recent = new RecentEnvelopes(tx);
        let unknown = [...held];
        const open = async (incoming: Incoming): Promise<void> => {
            await yieldToUi();
            if (incoming.handshake) {
                const key = toHex(incoming.fromKey);
                if (
                    (await tx.get(seen, key)) ||
                    !(await introducer.accept(tx, incoming))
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
                if (!opened.wasBroken) repairs.startOver(tx, opened.peer);
                return;
            }
            recent.add(incoming.fromKey);
            const payload = tryDecode(payloadSchema, opened.plaintext);
            if (payload) openings.push({ from: opened.peer, payload });
        };
        for (const incoming of batch) await open(incoming);
        await reader.read(tx, openings);
        return unknown;
    }

    async #take(batch: Incoming[]): Promise<void> {
        const held = this.#held;
        const unknown = await this.#account.db.transact((tx) =>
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
        this.#account.tasks.after(MINUTE, () => {
            this.#confirm(
                this.#held.filter((incoming) => kept.includes(incoming)),
            );
            this.#held = this.#held.filter(
                (incoming) => !kept.includes(incoming),
            );
        });
    }
}
