import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { z } from "zod";

import { toHex } from "@ecmw/crypto";
import {
    APP_TOO_OLD,
    AUTH_HEADER,
    CONTENT_TYPE,
    decode,
    encode,
    isTooOld,
    MAX_REQUEST_VALUES,
    PROTOCOL_FIELD,
    Refusal,
    type Route,
    TIME_HEADER,
} from "@ecmw/wire";

import type { Authenticator, Caller } from "./authenticator.ts";

import { logFault } from "../log.ts";
import { onBehalfOf } from "./fairQueue.ts";
import { networkOf, type RateLimiter } from "./rateLimiter.ts";
import { SMALL_TRANSFER_BYTES, type Transfers } from "./transfers.ts";

/** Identities cost nothing to make, so one network address has a ceiling too. Many phones can share one. */
export const IDENTITIES_PER_ADDRESS = 20;

interface Callers {
    identity: Caller;
    none: undefined;
    proof: Caller & { proofKey: Uint8Array };
}

export interface RouteCall<Served extends Route> {
    body: z.output<Served["body"]>;
    caller: Callers[Served["auth"]];
    /** Charges the call's network address, which no handler sees, to a meter that may refuse it. */
    chargeAddress: (
        meter: { charge: (ip: string, cost: number) => void },
        cost: number,
    ) => void;
    params: z.output<Served["params"]>;
    /** Runs a task whose places in a `FairQueue` count for the call's network address. */
    queueFairly: <Result>(task: () => Result) => Result;
    /** Refuses the call if its network address, which no handler sees, has done this too often. */
    ration: (what: string, perMinute: number) => void;
}

type RouteReply<Served extends Route> =
    undefined extends z.input<Served["reply"]>
        ? unknown
        : z.input<Served["reply"]>;
export type Handler<Served extends Route> = (
    call: RouteCall<Served>,
) => RouteReply<Served> | Promise<RouteReply<Served>>;

function answer(
    reply: FastifyReply,
    status: number,
    encoded: Uint8Array<ArrayBuffer>,
): FastifyReply {
    return reply
        .code(status)
        .type(CONTENT_TYPE)
        .header("cache-control", "no-store")
        .send(Buffer.from(encoded.buffer));
}

/** The most that will be read of it. A body past the route's limit is refused unread. */
function bodyBytes({ headers }: FastifyRequest, route: Route): number {
    if (headers["transfer-encoding"]) return route.maxBodyBytes;
    const declared = Number(headers["content-length"] ?? 0);
    return declared > route.maxBodyBytes ? 0 : declared;
}

export function refusalFor(error: unknown, place: string): Refusal {
    if (error instanceof Refusal) return error;
    const { statusCode = 500 } = error as { statusCode?: number };
    if (statusCode === 413)
        return new Refusal(413, "too_large", "The request is too large.");
    if (statusCode < 500)
        return new Refusal(
            statusCode,
            "malformed",
            "The request is malformed.",
        );
    logFault(place, error);
    return new Refusal(
        500,
        "server_fault",
        "The server could not do that. Try again.",
    );
}

function parsed<Value>(parse: () => Value): Value {
    try {
        return parse();
    } catch {
        throw new Refusal(400, "malformed", "The request is malformed.");
    }
}

/** Gives every route its size limit, rate limit, signature check and validation. */
export class Router {
    readonly served: Route[] = [];
    readonly #app: FastifyInstance;
    readonly #authenticator: Authenticator;
    readonly #limiter: RateLimiter;
    readonly #transfers: Transfers;

    constructor(
        app: FastifyInstance,
        {
            authenticator,
            limiter,
            now,
            transfers,
        }: {
            authenticator: Authenticator;
            limiter: RateLimiter;
            now: () => number;
            transfers: Transfers;
        },
    ) {
        this.#app = app;
        this.#authenticator = authenticator;
        this.#limiter = limiter;
        this.#transfers = transfers;
        app.removeAllContentTypeParsers();
        app.addContentTypeParser(
            CONTENT_TYPE,
            { parseAs: "buffer" },
            (_, body, done) => done(null, body),
        );
        app.addHook("onRequest", ({ headers }, reply, done) => {
            reply.header(TIME_HEADER, now());
            // Before the route is looked at, since an old app may call one that is gone.
            if (isTooOld(headers[PROTOCOL_FIELD]))
                throw new Refusal(426, APP_TOO_OLD.code, APP_TOO_OLD.message);
            done();
        });
        app.setErrorHandler((error, request, reply) => {
            const { code, message, status } = refusalFor(
                error,
                request.routeOptions.url ?? "request",
            );
            return answer(reply, status, encode({ code, message }));
        });
        app.setNotFoundHandler((_, reply) =>
            answer(
                reply,
                404,
                encode({
                    code: "no_route",
                    message: "The server has no such route.",
                }),
            ),
        );
    }

    serve<Served extends Route>(route: Served, handler: Handler<Served>): void {
        const name = `${route.method} ${route.path}`;
        const perAddress =
            route.perMinute *
            (route.auth === "none" ? 1 : IDENTITIES_PER_ADDRESS);
        this.served.push(route);
        this.#app.route({
            bodyLimit: route.maxBodyBytes,
            method: route.method,
            url: route.path,
            onRequest: [
                this.#limiter.byAddress(name, perAddress),
                (request, reply, done) => {
                    this.#transfers.hold(reply, bodyBytes(request, route));
                    done();
                },
            ],
            handler: async (request, reply) => {
                const raw =
                    (request.body as Buffer | undefined) ?? new Uint8Array();
                const header = String(request.headers[AUTH_HEADER] ?? "");
                const caller =
                    route.auth === "none"
                        ? undefined
                        : await this.#authenticator.check({
                              body: raw,
                              header,
                              method: request.method,
                              url: request.url,
                          });
                if (route.auth === "proof" && !caller?.proofKey) {
                    throw new Refusal(
                        401,
                        "unproven",
                        "This request must also be signed with a second key.",
                    );
                }
                if (caller)
                    this.#limiter.spend(
                        `${name} ${toHex(caller.account)}`,
                        route.perMinute,
                    );
                const given = {
                    ...(request.query as object),
                    ...(request.params as object),
                };
                const params =
                    route.params.def.type === "undefined"
                        ? undefined
                        : parsed(() => route.params.parse(given));
                const body = parsed(() =>
                    raw.length === 0
                        ? route.body.parse(undefined)
                        : decode(route.body, raw, MAX_REQUEST_VALUES),
                );
                const result = await handler({
                    body,
                    caller,
                    chargeAddress: (meter, cost) =>
                        meter.charge(request.ip, cost),
                    params,
                    queueFairly: (task) =>
                        onBehalfOf(networkOf(request.ip), task),
                    ration: (what, perMinute) =>
                        this.#limiter.spend(
                            `${what} ${networkOf(request.ip)}`,
                            perMinute,
                        ),
                } as RouteCall<Served>);
                const encoded = encode(
                    route.reply.def.type === "undefined" ? undefined : result,
                );
                // Only reads have large replies, so nothing that was done is reported as refused.
                if (encoded.length > SMALL_TRANSFER_BYTES)
                    this.#transfers.hold(reply, encoded.length);
                return answer(reply, 200, encoded);
            },
        });
    }
}
