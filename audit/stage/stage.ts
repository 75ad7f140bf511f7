import * as fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { type Devnet, DEVNET_NETWORK } from "@ecmw/devnet";
import { REAL_TIME, until } from "@ecmw/testkit";
import { freePort, TEST_POSTGRES } from "@ecmw/testkit/servers";

import {
    type Evidence,
    filesIn,
    type Moment,
    type Row,
    rowOf,
} from "../evidence.ts";
import { place, type Secret, secret } from "../search.ts";
import { Cast } from "./cast.ts";
import {
    type AuditedDatabase,
    declaredName,
    sqliteIn,
    startPostgres,
} from "./databases.ts";
import { watchHosts } from "./hosts.ts";
import { ServerProcess } from "./serverProcess.ts";
import { startWiretap } from "./wiretap.ts";

const LOOPBACK = "127.0.0.1";
/** Only a header's value. It is from the range that is reserved for examples. */
export const PHONES_ADDRESS = "203.0.113.177";
const USER_AGENT = "zqphonemodel/1.0";
const METRICS_TOKEN = "the operator's token";
/** The server and the wallets look at the chain once a block. */
const NETWORK = { ...DEVNET_NETWORK, blockSeconds: 0.1 };

export interface Stage extends AsyncDisposable {
    cast: Cast;
    connections: Evidence["connections"];
    database: AuditedDatabase;
    evidence: () => Promise<Evidence>;
    /** The server's working, home and temporary folder. */
    home: string;
    inPassing: Secret[];
    /** Waits for as long as the docs let deleted rows stay in the files. */
    linger: () => Promise<void>;
    mark: (what: string, word?: string) => string;
    /** Names of wallets, which the story adds before it places a card order. */
    ordering: Set<string>;
    /** Restarts the server at a later date, and moves every phone's clock. */
    skip: (milliseconds: number) => Promise<void>;
    settle: () => Promise<unknown>;
    url: string;
    /** Copies every disk as it is now. */
    witness: () => Promise<Moment>;
}

interface StageOptions {
    chain?: Devnet["chain"];
    /** For the server's Node. */
    execArgv?: string[];
}

export async function startStage({
    chain,
    execArgv = [],
}: StageOptions): Promise<Stage> {
    await using started = new AsyncDisposableStack();
    const newFolder = (): string =>
        started.use(
            fs.mkdtempDisposableSync(path.join(tmpdir(), "ecmw-audit-")),
        ).path;
    const home = newFolder();
    const database = started.use(
        TEST_POSTGRES ? await startPostgres() : sqliteIn(home),
    );
    const port = await freePort();
    const server = started.use(
        new ServerProcess(home, execArgv, {
            ...(chain && { chain: { ...chain, network: NETWORK } }),
            database: database.url,
            host: LOOPBACK,
            metricsToken: METRICS_TOKEN,
            port,
            rateScale: 1000,
            trustedProxies: [LOOPBACK],
        }),
    );
    let aheadMs = 0;
    await server.start(aheadMs);
    const { connections, url } = started.use(
        await startWiretap(`http://${LOOPBACK}:${port}`, {
            "user-agent": USER_AGENT,
            "x-forwarded-for": PHONES_ADDRESS,
        }),
    );
    const hostsAsked = new Set<string>();
    started.use(watchHosts(hostsAsked));
    const cast = started.use(
        new Cast(newFolder(), { network: NETWORK, serverUrl: url }),
    );
    const inPassing = [
        secret("an IP address", PHONES_ADDRESS, LOOPBACK),
        secret("a user agent", USER_AGENT),
    ];
    const moments: Moment[] = [];
    const ordering = new Set<string>();

    async function skip(milliseconds: number): Promise<void> {
        await REAL_TIME.source.idle();
        await server[Symbol.asyncDispose]();
        aheadMs += milliseconds;
        await server.start(aheadMs);
        await REAL_TIME.source.idle();
        for (const phone of cast.phones.values())
            phone.clock.jump(milliseconds);
    }

    async function storedRows(): Promise<Row[]> {
        const columns = await database.query<{ table: string }>(
            database.catalogue,
        );
        const rows: Row[] = [];
        for (const table of new Set(columns.map((column) => column.table)))
            for (const cells of await database.query<Row["cells"]>(
                `select * from "${table}"`,
            ))
                rows.push(rowOf(declaredName(table), cells));
        return rows;
    }

    const running = started.move();
    return {
        cast,
        connections,
        database,
        async evidence() {
            const metrics = await fetch(`${url}/metrics`, {
                headers: { authorization: `Bearer ${METRICS_TOKEN}` },
            });
            return {
                connections,
                contents: [...cast.markers.all, ...cast.keys],
                hostsAsked: [...hostsAsked],
                inPassing,
                known: cast.known,
                moments,
                serverHost: new URL(url).host,
                serverOutput: [
                    place("the server's output", server.output),
                    place("the server's metrics", await metrics.text()),
                ],
                subjects: cast.subjects,
            };
        },
        home,
        inPassing,
        async linger() {
            await skip(database.lingerMs);
            await database.scrubbed(Date.now() + aheadMs);
            ordering.clear();
        },
        mark: cast.markers.mark,
        ordering,
        settle: () => until(() => cast.isSettled),
        skip,
        url,
        async witness() {
            const moment = {
                deviceFiles: cast.storage(),
                ordering: [...ordering],
                serverFiles: [
                    ...filesIn("the server's", home, "{**,**/.*,**/.*/**}"),
                    ...database.files(),
                ],
                rows: await storedRows(),
            };
            moments.push(moment);
            return moment;
        },
        [Symbol.asyncDispose]: () => running.disposeAsync(),
    };
}
