import path from "node:path";

import { type Devnet, startDevnet } from "@ecmw/devnet";
import { startServer } from "@ecmw/server";
import { sqliteIn } from "@ecmw/server/config";

import { startTestSite } from "../testSite/index.ts";

export interface StackOptions {
    /** Gets `server/` and `chain/`. */
    dataDir: string;
    /** PostgreSQL, in place of SQLite in `server/`. */
    databaseUrl?: string | undefined;
    host?: string;
    /** Any free port by default. */
    port?: number;
    publicUrls?: string[];
    /** The web build to serve on the server's origin. Without it there is only the API. */
    webRoot?: string | undefined;
    blockSeconds?: number;
}

export interface Stack
    extends AsyncDisposable, Pick<Devnet, "network" | "node" | "rpcUrl"> {
    url: string;
    testSiteUrl: string;
    dataDir: string;
    /** Stops the server alone, as an outage does. */
    stopServer: () => Promise<void>;
    /** Stops the node for good, and leaves the server up. */
    stopChain: () => Promise<void>;
    /** Brings the server back on the same address and data. */
    startServer: () => Promise<void>;
}

/** The local chain and the server, as `npm start` and the browser tests both run them. */
export async function startStack({
    blockSeconds = 1,
    databaseUrl,
    dataDir,
    host = "127.0.0.1",
    port = 0,
    publicUrls = [],
    webRoot,
}: StackOptions): Promise<Stack> {
    await using started = new AsyncDisposableStack();

    const { chain, network, node, rpcUrl, stop } = await startDevnet({
        blockSeconds,
        dataDir: path.join(dataDir, "chain"),
    });
    started.defer(stop);
    const testSiteUrl = started.use(await startTestSite(network, port)).url;

    const options = {
        chain,
        database: databaseUrl ?? sqliteIn(dataDir),
        host,
        publicUrls,
        ...(webRoot && {
            web: { config: { network, testSiteUrl }, root: webRoot },
        }),
    };
    const first = await startServer({ ...options, port });
    let server: typeof first | undefined = first;
    const stopServer = async (): Promise<void> => {
        await server?.close();
        server = undefined;
    };
    started.defer(stopServer);

    const running = started.move();
    return {
        dataDir,
        network,
        node,
        rpcUrl,
        testSiteUrl,
        url: first.url,
        stopChain: stop,
        stopServer,
        async startServer() {
            const samePort = Number(new URL(first.url).port);
            server ??= await startServer({ ...options, port: samePort });
        },
        [Symbol.asyncDispose]: () => running.disposeAsync(),
    };
}
