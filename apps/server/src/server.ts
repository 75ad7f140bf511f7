import cors from "@fastify/cors";
import websocket from "@fastify/websocket";
import Fastify from "fastify";

import {
    AUTH_HEADER,
    MAX_SOCKET_MESSAGE_BYTES,
    type Route,
    SOCKET_PATH,
    TIME_HEADER,
} from "@ecmw/wire";

import type { ServerContext } from "./domain.ts";
import type { ServerOptions } from "./options.ts";

import { Cluster } from "./cluster/cluster.ts";
import { migrate } from "./database/migrate.ts";
import { openDatabase } from "./database/open.ts";
import { domains } from "./domains.ts";
import { Router } from "./http/router.ts";
import { serveWebBuild } from "./http/web.ts";
import { deviceFinder } from "./identity/index.ts";
import { repeatTask } from "./repeatTask.ts";
import { SocketHub } from "./socket/hub.ts";

export interface RunningServer {
    close: () => Promise<void>;
    routes: readonly Route[];
    url: string;
}

export async function startServer(
    options: ServerOptions,
): Promise<RunningServer> {
    const { now = Date.now, rateScale = 1 } = options;
    const engine = openDatabase(options.database);
    const { db } = engine;
    // Fastify's request log would write down network addresses.
    const app = Fastify({ forceCloseConnections: true, logger: false });
    const closers: (() => Promise<void> | void)[] = [engine.close];
    const close = async (): Promise<void> => {
        await app.close();
        for (const closer of closers.splice(0).reverse()) await closer();
    };
    try {
        await migrate(engine, domains);
        const cluster = new Cluster<never>(engine);
        // No route relies on cookies, so any origin may call.
        await app.register(cors, {
            allowedHeaders: [AUTH_HEADER, "content-type"],
            exposedHeaders: [TIME_HEADER],
            methods: ["GET", "POST", "PUT", "DELETE"],
        });
        await app.register(websocket, {
            options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
            preClose(done) {
                for (const socket of this.websocketServer.clients)
                    socket.terminate();
                this.websocketServer.close(() => done());
            },
        });
        const context: ServerContext<never> = {
            cluster,
            db,
            engine: engine.name,
            now,
            onClose: (closer) => closers.push(closer),
            options,
            repeat: (intervalMs, task) =>
                closers.push(repeatTask(intervalMs, task)),
            routes: new Router(app, now, rateScale),
            sockets: new SocketHub(deviceFinder(db)),
        };
        // Clients catch up from storage when they connect, so this makes good any missed notice.
        await cluster.listen(() => context.sockets.closeAll());
        app.get(SOCKET_PATH, { websocket: true }, (socket) =>
            context.sockets.accept(socket),
        );
        app.get("/health", () => "ok");
        for (const domain of domains) await domain.start(context);
        if (options.web) await serveWebBuild(app, options.web);
        const url = await app.listen({
            host: options.host,
            port: options.port,
        });
        return { close, routes: context.routes.served, url };
    } catch (error) {
        await close();
        throw error;
    }
}
