import { Kysely, PostgresDialect, sql } from "kysely";
import { crc32 } from "node:zlib";
import pg from "pg";

import { type Clock, SECOND } from "@ecmw/wire";

import type { Engine, Listener } from "./engine.ts";

import { logFault } from "../log.ts";

const CHANNEL = "ecmw";
const POOL_SIZE = 16;
/** Keys share this many locks, which keeps a large batch inside PostgreSQL's lock table. */
const LOCK_STRIPES = 1024;
const LISTEN_AGAIN_AFTER = SECOND / 2;

function connectionConfig(url: string): pg.ClientConfig {
    const types = new pg.TypeOverrides();
    // Counts, sums and versions all fit a JavaScript number, which is what SQLite gives.
    types.setTypeParser(pg.types.builtins.INT8, Number);
    types.setTypeParser(pg.types.builtins.NUMERIC, Number);
    return {
        connectionString: url,
        connectionTimeoutMillis: 10 * SECOND,
        keepAlive: true,
        keepAliveInitialDelayMillis: 10 * SECOND,
        // An ack promises that the envelope survives a power cut, and a frozen process must give up its locks.
        options:
            "-c synchronous_commit=on -c idle_in_transaction_session_timeout=30s",
        types,
    };
}

/** One connection that listens, and is replaced whenever it breaks. */
class Subscription {
    #cancelRestart: (() => void) | undefined;
    #client: pg.Client | undefined;
    readonly #clock: Clock;
    readonly #config: pg.ClientConfig;
    #stopped = false;

    constructor(config: pg.ClientConfig, clock: Clock) {
        this.#clock = clock;
        this.#config = config;
    }

    /** PostgreSQL sends a connection's pending notices before it answers its next query. */
    async hadNoticesPending(): Promise<boolean> {
        const client = this.#client;
        let hadAny = false;
        const note = (): void => void (hadAny = true);
        client?.on("notification", note);
        await client?.query("select").catch(() => undefined);
        client?.off("notification", note);
        return hadAny;
    }

    async start(listener: Listener): Promise<void> {
        const client = new pg.Client(this.#config);
        this.#client = client;
        client.on("error", (error) => logFault("database", error));
        client.on("notification", ({ payload = "" }) =>
            listener.notice(Buffer.from(payload, "base64")),
        );
        try {
            await client.connect();
            await client.query(`listen ${CHANNEL}`);
        } catch (error) {
            void client.end();
            throw error;
        }
        client.once("end", () => this.#startLater(listener));
    }

    async stop(): Promise<void> {
        this.#stopped = true;
        this.#cancelRestart?.();
        await this.#client?.end();
    }

    #startLater(listener: Listener): void {
        if (this.#stopped) return;
        this.#cancelRestart = this.#clock.after(LISTEN_AGAIN_AFTER, () => {
            this.start(listener).then(listener.gap, () =>
                this.#startLater(listener),
            );
        });
    }
}

export function openPostgres(url: string, clock: Clock): Engine {
    const config = connectionConfig(url);
    const pool = new pg.Pool({ ...config, max: POOL_SIZE });
    // A broken connection fails its own query, and the pool then replaces it.
    pool.on("error", () => undefined);
    pool.on("connect", (client) => client.on("error", () => undefined));
    const db = new Kysely<never>({ dialect: new PostgresDialect({ pool }) });
    const subscription = new Subscription(config, clock);
    const isPoolIdle = (): boolean =>
        pool.idleCount === pool.totalCount && pool.waitingCount === 0;

    /** Gives up the session's locks afterwards. */
    async function inSession<Result>(
        work: (client: pg.PoolClient) => Promise<Result>,
    ): Promise<Result> {
        const client = await pool.connect();
        let held = true;
        try {
            return await work(client);
        } finally {
            await client.query("select pg_advisory_unlock_all()").then(
                () => (held = false),
                () => undefined,
            );
            // Ending the session is the other way to give up its lock.
            client.release(held);
        }
    }

    return {
        async close() {
            await subscription.stop();
            await db.destroy();
        },
        db,
        name: "postgres",
        sharing: {
            exclusively: (name, task) =>
                inSession(async (client) => {
                    await client.query("select pg_advisory_lock(1, $1)", [
                        crc32(name) | 0,
                    ]);
                    return task();
                }),
            isIdle: async () =>
                isPoolIdle() && !(await subscription.hadNoticesPending()),
            listen: (listener) => subscription.start(listener),
            async lock(tx, keys) {
                // One order for everyone, so that two transactions never wait for each other.
                const stripes = [
                    ...(keys === "all"
                        ? new Array<number>(LOCK_STRIPES).keys()
                        : new Set(
                              keys.map((key) => crc32(key) % LOCK_STRIPES),
                          )),
                ].sort((a, b) => a - b);
                await sql`select pg_advisory_xact_lock(0, stripe) from unnest(${stripes}::integer[]) as stripe`.execute(
                    tx,
                );
            },
            async notify(tx, notices) {
                const payloads = notices.map((bytes) =>
                    Buffer.from(bytes).toString("base64"),
                );
                await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
                    tx,
                );
            },
            unlessRunning: (name, task) =>
                inSession(async (client) => {
                    const { rowCount } = await client.query(
                        "select where pg_try_advisory_lock(1, $1)",
                        [crc32(name) | 0],
                    );
                    if (rowCount === 1) await task();
                }),
        },
    };
}
