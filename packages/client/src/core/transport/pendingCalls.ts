import {
    type CallFrame,
    fitsOnePart,
    type Frame,
    IncomingBody,
    type MoreFrame,
    OutgoingBody,
    type PartFrame,
    type ReplyFrame,
} from "@ecmw/wire";

import type { Clock } from "../platform.ts";
import type { RouteOutcome } from "./caller.ts";

interface PendingCall {
    cancelTimeout?: () => void;
    incoming?: { body: IncomingBody; reply: ReplyFrame };
    outgoing: OutgoingBody;
    settle: (outcome: RouteOutcome) => void;
    timeoutMs: number;
}

export type CallHead = Pick<CallFrame, "id" | "params" | "route" | "signer">;

/** The calls on one connection that have no whole reply yet. A timeout counts from the last part that moved. */
export class PendingCalls {
    readonly #calls = new Map<number, PendingCall>();
    readonly #clock: Pick<Clock, "after">;
    readonly #send: (frame: CallFrame | MoreFrame | PartFrame) => void;

    constructor(clock: Pick<Clock, "after">, send: (frame: Frame) => void) {
        this.#clock = clock;
        this.#send = send;
    }

    /** Whether a body of several parts is on its way, behind which a ping may have to wait. */
    get isTransferring(): boolean {
        return [...this.#calls.values()].some(
            ({ incoming, outgoing }) =>
                incoming ?? !fitsOnePart(outgoing.start.length),
        );
    }

    get size(): number {
        return this.#calls.size;
    }

    /** The connection has ended. */
    fail(): void {
        for (const id of this.#calls.keys()) this.#settle(id, "unreachable");
    }

    onMore({ id }: MoreFrame): void {
        const outgoing = this.#calls.get(id)?.outgoing;
        if (outgoing?.isSent !== false) return;
        this.#send(outgoing.nextPart());
        this.#wait(id);
    }

    onPart({ bytes, id }: Pick<PartFrame, "bytes" | "id">): void {
        const incoming = this.#calls.get(id)?.incoming;
        if (!incoming) return;
        const { status, time } = incoming.reply;
        const body = incoming.body.add(bytes);
        if (body === "more") {
            this.#send({ type: "more", id });
            this.#wait(id);
        } else
            this.#settle(id, {
                body: body === "malformed" ? new Uint8Array() : body,
                serverTime: time,
                status,
            });
    }

    onReply(reply: ReplyFrame): void {
        const call = this.#calls.get(reply.id);
        if (!call || call.incoming) return;
        call.incoming = { body: new IncomingBody(reply.length), reply };
        this.onPart(reply);
    }

    start(
        head: CallHead,
        body: Uint8Array,
        timeoutMs: number,
    ): Promise<RouteOutcome> {
        return new Promise((settle) => {
            const outgoing = new OutgoingBody(head.id, body);
            this.#calls.set(head.id, { outgoing, settle, timeoutMs });
            this.#send({ type: "call", ...head, ...outgoing.start });
            this.#wait(head.id);
        });
    }

    #settle(id: number, outcome: RouteOutcome): void {
        const call = this.#calls.get(id);
        this.#calls.delete(id);
        call?.cancelTimeout?.();
        call?.settle(outcome);
    }

    #wait(id: number): void {
        const call = this.#calls.get(id);
        if (!call) return;
        call.cancelTimeout?.();
        call.cancelTimeout = this.#clock.after(call.timeoutMs, () =>
            this.#settle(id, "slow"),
        );
    }
}
