import { mkdtempDisposableSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import {
    domains,
    isPostgresUrl,
    openUpToDate,
    type RunningServer,
    type ServerOptions,
    startServer,
} from "@ecmw/server";

import { watchDatabase } from "../time/inFlight.ts";
import { startBalancer } from "./balancer.ts";
import { createDatabase, queryPostgres } from "./postgres.ts";

/** Set by `npm run test:postgres` to a server on which tests may create databases. */
export const TEST_POSTGRES = process.env["ECMW_TEST_POSTGRES"];

const MIGRATED = "migrated";

/** Migrates once, into the template from which each test server's database is copied. */
export async function createMigratedTemplate(serverUrl: string): Promise<void> {
    await queryPostgres(
        serverUrl,
        `create database ${MIGRATED} template template0`,
    );
    const engine = await openUpToDate(
        new URL(MIGRATED, serverUrl).href,
        domains,
    );
    await engine.close();
}

/** An empty database on the engine under test, which outlasts a server's restart. */
export async function newDatabase(): Promise<
    AsyncDisposable & { url: string }
> {
    if (TEST_POSTGRES !== undefined) return createDatabase(TEST_POSTGRES);
    const folder = mkdtempDisposableSync(path.join(tmpdir(), "ecmw-server-"));
    return {
        url: path.join(folder.path, "server.sqlite"),
        [Symbol.asyncDispose]: () =>
            Promise.resolve().then(() => folder.remove()),
    };
}

/**
 * On PostgreSQL it is two servers behind one address, with nothing in common but the database.
 * While that engine is under test, a database that ends with them stands in for ":memory:".
 */
export async function startTestServer(
    options: ServerOptions,
): Promise<RunningServer> {
    await using started = new AsyncDisposableStack();
    const database =
        options.database === ":memory:" && TEST_POSTGRES !== undefined
            ? started.use(await createDatabase(TEST_POSTGRES, MIGRATED)).url
            : options.database;
    if (!isPostgresUrl(database)) return await startServer(options);

    const start = async (): Promise<RunningServer> =>
        started.adopt(
            await startServer({ ...options, database, port: 0 }),
            (server) => server.close(),
        );
    const [first, second] = [await start(), await start()];
    for (const { isDatabaseIdle } of [first, second])
        if (isDatabaseIdle) started.use(watchDatabase(isDatabaseIdle));
    const { url } = started.use(
        await startBalancer([first.url, second.url], options.port),
    );
    const running = started.move();
    return { ...first, close: () => running.disposeAsync(), url };
}
