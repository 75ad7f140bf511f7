import cors from "@fastify/cors";
import websocket from "@fastify/websocket";
import Fastify, { type FastifyInstance } from "fastify";
import { sql } from "kysely";
import { maxHeaderSize } from "node:http";

import {
    AUTH_HEADER,
    isTooOld,
    MAX_SOCKET_MESSAGE_BYTES,
    MINUTE,
    PROTOCOL_FIELD,
    type Route,
    SOCKET_PATHS,
    type SocketCarrier,
    SocketClose,
    systemClock,
    TIME_HEADER,
} from "@ecmw/wire";

import type { ServerContext } from "./domain.ts";
import type { ServerOptions } from "./options.ts";

import { Capacity } from "./capacity/capacity.ts";
import { sharedNonces } from "./cluster/claims.ts";
import { Cluster } from "./database/cluster.ts";
import { openUpToDate } from "./database/open.ts";
import { declaredTables, domains } from "./domains.ts";
import { Authenticator } from "./http/authenticator.ts";
import { serveHttpCalls } from "./http/httpCalls.ts";
import { noncesInMemory } from "./http/nonces.ts";
import { ownOrigins } from "./http/ownOrigins.ts";
import { RateLimiter } from "./http/rateLimiter.ts";
import { Router } from "./http/router.ts";
import { SMALL_TRANSFER_BYTES, Transfers } from "./http/transfers.ts";
import { serveWebBuild } from "./http/web.ts";
import { deviceFinder } from "./identity/index.ts";
import { primitives } from "./primitives.ts";
import { serveMetrics } from "./privacy/metrics.ts";
import { repeatTask } from "./repeatTask.ts";
import { SocketHub } from "./socket/hub.ts";
import { serveSocketCalls } from "./socket/socketCalls.ts";

/** For each network address. */
export const NEW_SOCKETS_PER_MINUTE = 4000;
export const HEALTH_CHECKS_PER_MINUTE = 600;
/** For each process, sockets included. An unlocked app has two. */
const MAX_CONNECTIONS = 100_000;
const REQUEST_WITHIN = 2 * MINUTE;
/** Linux lowers it to net.core.somaxconn. Node's 511 would turn away much of a crowd that reconnects at once. */
const LISTEN_BACKLOG = 16_384;

export interface RunningServer {
    close: () => Promise<void>;
    /** The frames that its domains take, by type, each with its carrier. */
    frames: ReadonlyMap<string, SocketCarrier>;
    /** On PostgreSQL: whether no query is under way and no notice is still to arrive. */
    isDatabaseIdle?: (() => Promise<boolean>) | undefined;
    routes: readonly Route[];
    url: string;
}

async function createApp({
    trustedProxies = [],
}: ServerOptions): Promise<FastifyInstance> {
    const app = Fastify({
        bodyLimit: SMALL_TRANSFER_BYTES,
        connectionTimeout: REQUEST_WITHIN,
        // Fastify's request log would write down network addresses.
        logger: false,
        requestTimeout: REQUEST_WITHIN,
        // Each route's schema bounds its parameters, and refuses in words that the app can show.
        routerOptions: { maxParamLength: maxHeaderSize },
        trustProxy: trustedProxies.length > 0 && trustedProxies,
    });
    app.server.maxConnections = MAX_CONNECTIONS;
    // No route relies on cookies, so any origin may call.
    await app.register(cors, {
        allowedHeaders: [AUTH_HEADER, PROTOCOL_FIELD, "content-type"],
        exposedHeaders: [TIME_HEADER],
        methods: ["GET", "POST", "PUT", "DELETE"],
    });
    await app.register(websocket, {
        options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
        preClose(done) {
            this.websocketServer.close();
            done();
        },
    });
    return app;
}

/** Stops listening, and cuts off whoever has not finished in time. It uses real time, so that it always ends. */
async function drain(app: FastifyInstance, withinMs: number): Promise<void> {
    const cutOff = setTimeout(() => {
        for (const socket of app.websocketServer.clients) socket.terminate();
        app.server.closeAllConnections();
    }, withinMs);
    // A connection is kept alive after its last reply, and would use up all of that time.
    const release = setInterval(() => app.server.closeIdleConnections(), 50);
    await app.close();
    clearInterval(release);
    clearTimeout(cutOff);
}

export async function startServer(
    options: ServerOptions,
): Promise<RunningServer> {
    const {
        clock = systemClock,
        drainMs = 0,
        host,
        port,
        randomBytes = (length: number): Uint8Array =>
            primitives.randomBytes(length),
        rateScale = 1,
    } = options;
    const now = (): number => clock.now();
    await using started = new AsyncDisposableStack();
    const chores = new AsyncDisposableStack();
    const engine = await openUpToDate(options.database, domains, clock);
    const { db } = engine;
    started.defer(engine.close);
    started.use(chores);

    const app = await createApp(options);
    const cluster = new Cluster<never>(engine);
    const limiter = new RateLimiter(clock, rateScale);
    const nonces = cluster.isShared ? sharedNonces(db) : noncesInMemory(now);
    const isOwn = ownOrigins(options);
    const sockets = new SocketHub({
        clock,
        findDevice: deviceFinder(db),
        isOwn,
        randomBytes,
        rateScale,
    });
    const routes = new Router(limiter);
    const transfers = new Transfers(rateScale);
    const authenticator = new Authenticator(nonces, now, isOwn);
    serveHttpCalls(app, { authenticator, now, routes, transfers });
    serveSocketCalls(sockets, { clock, routes, transfers });
    started.defer(() => {
        sockets.closeAll();
        return drain(app, drainMs);
    });
    // Clients catch up from storage when they connect, so this makes good any missed notice.
    await cluster.listen(() => sockets.closeAll());

    for (const carrier of ["account", "anonymous"] as const)
        app.get<{ Querystring: Record<string, unknown> }>(
            SOCKET_PATHS[carrier],
            {
                onRequest: limiter.byAddress("socket", NEW_SOCKETS_PER_MINUTE),
                websocket: true,
            },
            (socket, request) => {
                // An app cannot read why a handshake failed, but it can read a close code.
                if (isTooOld(request.query[PROTOCOL_FIELD]))
                    socket.close(SocketClose.appTooOld);
                else
                    sockets.accept(socket, request.socket, carrier, request.ip);
            },
        );
    app.get(
        "/health",
        { onRequest: limiter.byAddress("health", HEALTH_CHECKS_PER_MINUTE) },
        (_, reply) =>
            sql`select 1`.execute(db).then(
                () => reply.header(TIME_HEADER, now()).send("ok"),
                () => reply.code(503).send("The database does not answer."),
            ),
    );
    const capacity = new Capacity({
        clock,
        engine,
        key: randomBytes(32),
        recordBytes: options.recordBytes,
    });
    chores.defer(() => capacity.close());
    const context: ServerContext<never, ServerOptions> = {
        capacity,
        clock,
        cluster,
        db,
        declared: declaredTables,
        engine: engine.name,
        now,
        onClose: (closer) => chores.defer(closer),
        options,
        randomBytes,
        repeat: (intervalMs, task) =>
            chores.defer(repeatTask(clock, intervalMs, task)),
        routes,
        sockets,
    };
    if (options.metricsToken) serveMetrics(app, context, options.metricsToken);
    for (const domain of domains) await domain.start(context);
    await capacity.update();
    context.repeat(MINUTE, () => capacity.update());
    if (options.web) await serveWebBuild(app, options.web);
    const url = await app.listen({ backlog: LISTEN_BACKLOG, host, port });

    const running = started.move();
    return {
        close: () => running.disposeAsync(),
        frames: sockets.frames,
        isDatabaseIdle: engine.sharing?.isIdle,
        routes: routes.served,
        url,
    };
}
