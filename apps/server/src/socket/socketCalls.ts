import {
    CALL_LABEL,
    callFrame,
    type CallFrame,
    callTranscript,
    type Clock,
    encode,
    fitsOnePart,
    IncomingBody,
    MINUTE,
    moreFrame,
    type MoreFrame,
    OutgoingBody,
    partFrame,
    type ReplyFrame,
    type RouteAuth,
    SocketClose,
} from "@ecmw/wire";

import type { Router, ServedRoute } from "../http/router.ts";
import type { Transfers } from "../http/transfers.ts";
import type { Connection } from "./connection.ts";
import type { SocketHub } from "./hub.ts";

import { malformed, noRoute, refusalFor, tooLarge } from "../http/refusals.ts";
import {
    type Callers,
    replayed,
    unsigned,
    verifySigner,
} from "../http/signatures.ts";
import { primitives } from "../primitives.ts";

/** A body that takes longer is given up. The largest needs 14 kB a second. */
export const TRANSFER_WITHIN = 5 * MINUTE;
/** A large call is checked after the smaller ones that overtook it, so ids do not come in order. */
const REMEMBERED_IDS = 128;

interface Deps {
    clock: Clock;
    routes: Router;
    transfers: Transfers;
}

/** A body of several parts, on its way in or out. */
interface Transfer {
    cancelDeadline: () => void;
    onMore?: () => void;
    onPart?: (bytes: Uint8Array) => Promise<void>;
    release: () => void;
}

/** The calls of one socket. */
class SocketCalls {
    readonly #connection: Connection;
    readonly #deps: Deps;
    /** No signed call with this id or a lower one is taken. */
    #forgottenUpTo = -1;
    readonly #spentIds: number[] = [];
    readonly #transfers = new Map<number, Transfer>();

    constructor(connection: Connection, deps: Deps) {
        this.#connection = connection;
        this.#deps = deps;
    }

    async begin(call: CallFrame): Promise<void> {
        const { bytes, id, length } = call;
        if (this.#transfers.has(id)) {
            this.#connection.close(SocketClose.malformed);
            return;
        }
        try {
            const served = this.#admit(call);
            const body = new IncomingBody(length);
            const onPart = async (part: Uint8Array): Promise<void> => {
                const whole = body.add(part);
                if (whole === "more") {
                    this.#connection.send<MoreFrame>({ type: "more", id });
                    return;
                }
                this.#endTransfer(id);
                if (whole === "malformed") this.#refuse(call, malformed());
                else await this.#answer(served, call, whole);
            };
            if (!fitsOnePart(length))
                this.#beginTransfer(id, length, { onPart });
            await onPart(bytes);
        } catch (error) {
            this.#refuse(call, error);
        }
    }

    end(): void {
        for (const id of this.#transfers.keys()) this.#endTransfer(id);
    }

    /** Undefined once it has ended. */
    transfer(id: number): Transfer | undefined {
        return this.#transfers.get(id);
    }

    /** Refuses what can be refused before the body has arrived. */
    #admit({ length, route }: CallFrame): ServedRoute {
        const { carrier, network } = this.#connection;
        const { routes, transfers } = this.#deps;
        const served = routes.find(route);
        if (served?.route.carrier !== carrier) throw noRoute();
        routes.admit(served.route, network);
        if (served.route.method === "GET") transfers.requireRoom(network);
        if (length > served.route.maxBodyBytes) throw tooLarge();
        return served;
    }

    async #answer(
        served: ServedRoute,
        call: CallFrame,
        body: Uint8Array,
    ): Promise<void> {
        const { id: socketId, ip } = this.#connection;
        try {
            const caller = this.#callerOf(served.route.auth, call, body);
            const reply = await this.#deps.routes.answer(served, {
                body,
                caller,
                ip,
                params: call.params,
                socketId,
            });
            this.#reply(call, 200, reply);
        } catch (error) {
            this.#refuse(call, error);
        }
    }

    #beginTransfer(
        id: number,
        length: number,
        steps: Pick<Transfer, "onMore" | "onPart">,
    ): void {
        this.#endTransfer(id);
        const release = this.#deps.transfers.hold(
            this.#connection.network,
            length,
        );
        const cancelDeadline = this.#deps.clock.after(TRANSFER_WITHIN, () =>
            this.#endTransfer(id),
        );
        this.#transfers.set(id, { ...steps, cancelDeadline, release });
    }

    #callerOf(
        auth: RouteAuth,
        { id, params, route, signer }: CallFrame,
        body: Uint8Array,
    ): Callers[RouteAuth] {
        if (auth === "none") return undefined;
        if (!signer) throw unsigned();
        const caller = verifySigner(
            auth,
            signer,
            CALL_LABEL,
            callTranscript({
                bodyHash: primitives.sha256(body),
                challenge: this.#connection.challengeFor(signer.origin),
                id,
                params,
                route,
            }),
        );
        if (id <= this.#forgottenUpTo || this.#spentIds.includes(id))
            throw replayed();
        if (this.#spentIds.push(id) > REMEMBERED_IDS)
            this.#forgottenUpTo = Math.max(
                this.#forgottenUpTo,
                this.#spentIds.shift() ?? 0,
            );
        return caller;
    }

    #endTransfer(id: number): void {
        const transfer = this.#transfers.get(id);
        this.#transfers.delete(id);
        transfer?.cancelDeadline();
        transfer?.release();
    }

    #refuse(call: CallFrame, error: unknown): void {
        const { code, message, status } = refusalFor(error, call.route);
        this.#reply(call, status, encode({ code, message }));
    }

    /** Only reads have large replies, so nothing that was done is refused for want of room. */
    #reply(
        { id, route }: CallFrame,
        status: number,
        encoded: Uint8Array,
    ): void {
        const { clock, routes } = this.#deps;
        const connection = this.#connection;
        const body = new OutgoingBody(id, encoded);
        if (!body.isSent && connection.isOpen)
            this.#beginTransfer(id, encoded.length, {
                onMore: () => {
                    connection.send(body.nextPart());
                    if (body.isSent) this.#endTransfer(id);
                },
            });
        connection.send<ReplyFrame>({
            type: "reply",
            ...body.start,
            status,
            time: clock.now(),
        });
        routes.emit("answer", routes.find(route)?.route.path, status);
    }
}

/** Serves each route on the socket that it names as its carrier. The account's takes calls before a device signs in. */
export function serveSocketCalls(sockets: SocketHub, deps: Deps): void {
    const open = new Map<Connection, SocketCalls>();
    sockets.onAnySocket(callFrame, (connection, frame) => {
        const calls = open.get(connection) ?? new SocketCalls(connection, deps);
        open.set(connection, calls);
        return calls.begin(frame);
    });
    sockets.onAnySocket(partFrame, (connection, { bytes, id }) =>
        open.get(connection)?.transfer(id)?.onPart?.(bytes),
    );
    sockets.onAnySocket(moreFrame, (connection, { id }) =>
        open.get(connection)?.transfer(id)?.onMore?.(),
    );
    sockets.on("close", (connection) => {
        open.get(connection)?.end();
        open.delete(connection);
    });
}
