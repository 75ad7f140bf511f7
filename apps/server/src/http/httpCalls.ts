import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { Socket } from "node:net";

import {
    APP_TOO_OLD,
    AUTH_HEADER,
    CONTENT_TYPE,
    encode,
    isTooOld,
    PROTOCOL_FIELD,
    Refusal,
    type Route,
    TIME_HEADER,
} from "@ecmw/wire";

import type { Authenticator } from "./authenticator.ts";
import type { Router, ServedRoute } from "./router.ts";

import { networkOf } from "./rateLimiter.ts";
import { noRoute, refusalFor } from "./refusals.ts";
import { SMALL_TRANSFER_BYTES, type Transfers } from "./transfers.ts";

interface Deps {
    authenticator: Authenticator;
    now: () => number;
    routes: Router;
    transfers: Transfers;
}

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

function refuse(
    reply: FastifyReply,
    { code, message, status }: Refusal,
): FastifyReply {
    return answer(reply, status, encode({ code, message }));
}

/** The most that will be read of it. A body past the route's limit is refused unread. */
function bodyBytes({ headers }: FastifyRequest, route: Route): number {
    if (headers["transfer-encoding"]) return route.maxBodyBytes;
    const declared = Number(headers["content-length"] ?? 0);
    return declared > route.maxBodyBytes ? 0 : declared;
}

const releasesBySocket = new WeakMap<Socket, Set<() => void>>();

/** A pipelined reply that still waits its turn is never told that its connection has ended. */
function releasesOf(socket: Socket): Set<() => void> {
    const known = releasesBySocket.get(socket);
    if (known) return known;
    const releases = new Set<() => void>();
    releasesBySocket.set(socket, releases);
    socket.once("close", () => {
        for (const release of releases) release();
    });
    return releases;
}

/** Counts the bytes until the reply has left or the connection has ended. */
function holdUntilSent(
    transfers: Transfers,
    reply: FastifyReply,
    bytes: number,
): void {
    const { ip, socket } = reply.request;
    if (bytes === 0 || socket.destroyed) return;
    const free = transfers.hold(networkOf(ip), bytes);
    const releases = releasesOf(socket);
    const release = (): void => {
        if (releases.delete(release)) free();
    };
    releases.add(release);
    reply.raw.once("close", release);
}

function addRoute(
    app: FastifyInstance,
    { authenticator, routes, transfers }: Deps,
    served: ServedRoute,
): void {
    const { route } = served;
    app.route({
        bodyLimit: route.maxBodyBytes,
        method: route.method,
        url: route.path,
        onRequest(request, reply, done) {
            const network = networkOf(request.ip);
            routes.admit(route, network);
            if (route.method === "GET") transfers.requireRoom(network);
            holdUntilSent(transfers, reply, bodyBytes(request, route));
            done();
        },
        async handler(request, reply) {
            const { headers, ip, method, url } = request;
            const body =
                (request.body as Buffer | undefined) ?? new Uint8Array();
            const header = String(headers[AUTH_HEADER] ?? "");
            const encoded = await routes.answer(served, {
                body,
                caller:
                    route.auth === "none"
                        ? undefined
                        : await authenticator.check(route.auth, {
                              body,
                              header,
                              method,
                              url,
                          }),
                ip,
                params: {
                    ...(request.query as object),
                    ...(request.params as object),
                },
            });
            // Only reads have large replies, so nothing that was done is reported as refused.
            if (encoded.length > SMALL_TRANSFER_BYTES)
                holdUntilSent(transfers, reply, encoded.length);
            return answer(reply, 200, encoded);
        },
    });
}

/** Serves every route over HTTP, whichever carrier the app uses for it. */
export function serveHttpCalls(app: FastifyInstance, deps: Deps): void {
    app.removeAllContentTypeParsers();
    app.addContentTypeParser(
        CONTENT_TYPE,
        { parseAs: "buffer" },
        (_, body, done) => done(null, body),
    );
    app.addHook("onRequest", ({ headers }, reply, done) => {
        reply.header(TIME_HEADER, deps.now());
        // Before the route is looked at, since an old app may call one that is gone. An unsigned caller may be curl.
        const isApp = PROTOCOL_FIELD in headers || AUTH_HEADER in headers;
        if (isApp && isTooOld(headers[PROTOCOL_FIELD]))
            throw new Refusal(426, APP_TOO_OLD.code, APP_TOO_OLD.message);
        done();
    });
    app.addHook("onResponse", (request, reply, done) => {
        deps.routes.emit("answer", request.routeOptions.url, reply.statusCode);
        done();
    });
    app.setErrorHandler((error, request, reply) =>
        refuse(reply, refusalFor(error, request.routeOptions.url ?? "request")),
    );
    app.setNotFoundHandler((_, reply) => refuse(reply, noRoute()));
    deps.routes.on("route", (served) => addRoute(app, deps, served));
}
