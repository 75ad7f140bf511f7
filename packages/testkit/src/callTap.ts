import type { Link, LinkRequest } from "@ecmw/client";

import { PendingCalls, type RouteOutcome } from "@ecmw/client/core/transport";
import {
    callFrame,
    type CallFrame,
    encode,
    type Frame,
    IncomingBody,
    moreFrame,
    OutgoingBody,
    partFrame,
    replyFrame,
    routeUrl,
} from "@ecmw/wire";

export type Intercept = (
    request: LinkRequest,
    forward: (request: LinkRequest) => ReturnType<Link["request"]>,
) => ReturnType<Link["request"]>;

interface Ends {
    cut: () => void;
    origin: string;
    toClient: (frame: Frame) => void;
    toServer: (frame: Frame) => void;
}

const BUSY = encode({ code: "busy", message: "The server can't be reached." });
const GATEWAY_TIMEOUT = 504;

export function isCallFrame({ type }: Frame): boolean {
    return ["call", "more", "part", "reply"].includes(type);
}

/** Stands in the middle of a socket's calls, and shows each to a test as the request that HTTP would carry. */
export class CallTap {
    readonly #ends: Ends;
    readonly #forwarded: PendingCalls;
    readonly #replies = new Map<number, OutgoingBody>();
    readonly #requests = new Map<number, (part: Uint8Array) => void>();

    constructor(ends: Ends) {
        this.#ends = ends;
        this.#forwarded = new PendingCalls(
            { after: () => () => undefined },
            ends.toServer,
        );
    }

    get isIdle(): boolean {
        return this.#requests.size === 0;
    }

    close(): void {
        this.#forwarded.fail();
    }

    /** Returns whether it took the frame. */
    fromClient(
        frame: Frame & { id?: unknown },
        intercept: Intercept | null,
    ): boolean {
        if (frame.type === "call" && intercept) {
            this.#begin(callFrame.parse(frame), intercept);
            return true;
        }
        const id = Number(frame.id);
        const receive = isCallFrame(frame) && this.#requests.get(id);
        if (!receive) return false;
        if (frame.type === "part") receive(partFrame.parse(frame).bytes);
        else this.#sendNext(id, this.#replies.get(id)?.nextPart());
        return true;
    }

    /** Returns whether it took the frame. */
    fromServer(frame: Frame & { id?: unknown }): boolean {
        if (!isCallFrame(frame) || !this.#requests.has(Number(frame.id)))
            return false;
        if (frame.type === "reply")
            this.#forwarded.onReply(replyFrame.parse(frame));
        else if (frame.type === "part")
            this.#forwarded.onPart(partFrame.parse(frame));
        else this.#forwarded.onMore(moreFrame.parse(frame));
        return true;
    }

    #begin(call: CallFrame, intercept: Intercept): void {
        const { id } = call;
        const incoming = new IncomingBody(call.length);
        const receive = (part: Uint8Array): void => {
            const body = incoming.add(part);
            if (typeof body !== "string") void this.#run(call, body, intercept);
            else this.#ends.toClient(moreFrame.parse({ type: "more", id }));
        };
        this.#requests.set(id, receive);
        receive(call.bytes);
    }

    async #run(
        { id, params, route, signer }: CallFrame,
        body: Uint8Array,
        intercept: Intercept,
    ): Promise<void> {
        const [method = "", path = ""] = route.split(" ");
        const state = { isForwarded: false };
        const outcome: RouteOutcome = await intercept(
            {
                body: body.length > 0 ? new Uint8Array(body) : undefined,
                headers: {},
                method,
                timeoutMs: 0,
                url: this.#ends.origin + routeUrl(path, params),
            },
            (passed) => {
                state.isForwarded = true;
                return this.#forwarded.start(
                    { id, params, route, signer },
                    passed.body ?? new Uint8Array(),
                    0,
                );
            },
        );
        // A socket loses a reply only by breaking. A request that the test keeps back leaves the socket's other traffic alone.
        if (outcome === "unreachable" && state.isForwarded) {
            this.#ends.cut();
            return;
        }
        const reply =
            outcome === "unreachable"
                ? { body: BUSY, serverTime: 0, status: 503 }
                : outcome === "slow"
                  ? {
                        body: new Uint8Array(),
                        serverTime: 0,
                        status: GATEWAY_TIMEOUT,
                    }
                  : outcome;
        const outgoing = new OutgoingBody(id, reply.body);
        this.#replies.set(id, outgoing);
        this.#sendNext(
            id,
            replyFrame.parse({
                type: "reply",
                ...outgoing.start,
                status: reply.status,
                time: reply.serverTime || 0,
            }),
        );
    }

    #sendNext(id: number, frame: Frame | undefined): void {
        if (this.#replies.get(id)?.isSent) {
            this.#replies.delete(id);
            this.#requests.delete(id);
        }
        if (frame) this.#ends.toClient(frame);
    }
}
