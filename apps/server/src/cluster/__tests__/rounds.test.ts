import * as fc from "fast-check";
import { sql } from "kysely";
import {
    afterAll,
    beforeAll,
    beforeEach,
    describe,
    expect,
    test,
    vi,
} from "vitest";

import {
    newDatabase,
    queryPostgres,
    TEST_POSTGRES,
} from "@ecmw/testkit/servers";

import { Cluster } from "../../database/cluster.ts";
import { migrate } from "../../database/migrate.ts";
import { openUpToDate } from "../../database/open.ts";
import { readLayouts } from "../../database/settling/layouts.ts";
import { runAll } from "../../database/settling/settle.ts";
import { preferIndexes } from "../../database/settling/views.ts";
import { startServer } from "../../server.ts";
import { claimMigrations } from "../claims.ts";
import { postgresRound } from "../postgresRound.ts";
import { sqliteRound } from "../sqliteRound.ts";

/** The same three tables twice: under `accounts` they settle, and under `plain_accounts` they do not. */
async function createTables({ createTable }) {
    for (const prefix of ["", "plain_"]) {
        const belongsTo = (parent) => (column) =>
            column
                .notNull()
                .references(prefix + parent)
                .onDelete("cascade");
        await createTable(`${prefix}accounts`)
            .addColumn("name", "text", (column) => column.primaryKey())
            .addColumn("value", "integer", (column) => column.defaultTo(7))
            .execute();
        await createTable(`${prefix}phones`)
            .addColumn("name", "text", (column) => column.primaryKey())
            .addColumn("account", "text", belongsTo("accounts.name"))
            .addColumn("value", "integer")
            .execute();
        await createTable(`${prefix}letters`)
            .addColumn("phone", "text", belongsTo("phones.name"))
            .addColumn("name", "text", (column) => column.notNull())
            .addColumn("value", "integer")
            .addPrimaryKeyConstraint(`${prefix}letters_key`, ["phone", "name"])
            .execute();
    }
}

const TABLES = ["accounts", "phones", "letters"];
const domainsWith = (...later) => [
    { migrations: claimMigrations, name: "cluster" },
    { migrations: [createTables, ...later], name: "test" },
];

const running = new AsyncDisposableStack();
let database, engine, layouts;
const run = async (text) => (await sql.raw(text).execute(engine.db)).rows;

beforeAll(async () => {
    database = running.use(await newDatabase());
    engine = await openUpToDate(database.url, domainsWith());
    running.defer(engine.close);
    layouts = await readLayouts(engine.db, engine.name);
});
afterAll(() => running.disposeAsync());

function round(wipeTraces = () => Promise.resolve()) {
    const deps = { cluster: new Cluster(engine), db: engine.db, wipeTraces };
    return TEST_POSTGRES
        ? postgresRound(deps, layouts)
        : sqliteRound(deps, layouts);
}

async function write(...statements) {
    for (const statement of statements)
        for (const prefix of ["", "plain_"])
            await run(statement.replaceAll("@", prefix));
}

async function contents(prefix) {
    const rows = [];
    for (const table of TABLES)
        rows.push(await run(`select * from ${prefix}${table} order by 1, 2`));
    return rows;
}

const expectSame = async (prefix = "") =>
    expect(await contents(prefix)).toEqual(await contents("plain_"));

beforeEach(async () => {
    await write(
        "delete from @accounts",
        "insert into @accounts (name) values ('a'), ('b')",
        "insert into @phones values ('a', 'a', 0), ('b', 'b', 0)",
        "insert into @letters values ('a', 'a', 0), ('a', 'b', 0), ('b', 'a', 0)",
    );
    await round();
    await write(
        "update @accounts set value = 1 where name = 'a'",
        "delete from @accounts where name = 'b'",
        "delete from @letters where name = 'a'",
        "insert into @letters values ('a', 'c', 1)",
    );
});

test("tables that settle behave as plain ones, wherever the rounds fall", async () => {
    const name = fc.constantFrom("'a'", "'b'");
    const table = fc.constantFrom(...TABLES);
    const unless = (where, key) =>
        `not exists (select 1 from @${where} where ${key})`;
    const step = fc.oneof(
        fc.constant("round"),
        fc
            .tuple(table, name)
            .map(([at, key]) => [`delete from @${at} where name = ${key}`]),
        fc
            .tuple(table, name)
            .map(([at, key]) => [
                `update @${at} set value = value + 1 where name = ${key}`,
            ]),
        fc
            .tuple(name, name, name)
            .map(([account, phone, letter]) => [
                `insert into @accounts (name) select ${account} where ${unless("accounts", `name = ${account}`)}`,
                `insert into @phones select ${phone}, ${account}, 0 where ${unless("phones", `name = ${phone}`)}`,
                `insert into @letters select ${phone}, ${letter}, 0 where ${unless("letters", `phone = ${phone} and name = ${letter}`)}`,
            ]),
    );
    const [steps] = await fc.sample(
        fc.array(step, { maxLength: 80, minLength: 80 }),
        1,
    );
    for (const each of [...steps, "round"]) {
        await (each === "round" ? round() : write(...each));
        await expectSame();
    }
    await expectSame("settled_");
});

test("a round that fails at its last table loses and doubles nothing", async () => {
    const parents = async () => (await contents("settled_")).slice(0, -1);
    const before = await parents();
    // It takes a key that is settled and not stale.
    await run("insert into fresh_letters values ('a', 'b', 0)");
    await expect(round()).rejects.toThrow(/unique/i);
    await run("delete from fresh_letters where name = 'b'");
    expect(await parents()).toEqual(before);
    await expectSame();
    await round();
    await expectSame("settled_");
});

test("a row whose parent was deleted under it holds up no round", async () => {
    await run("insert into letters values ('b', 'late', 0)");
    await round();
    await expectSame();
});

test.runIf(TEST_POSTGRES)(
    "a wipe that was cut short is done by the next round, and only by that",
    async () => {
        const wipe = vi.fn().mockRejectedValueOnce(new Error("Cut short"));
        await expect(round(wipe)).rejects.toThrow("Cut short");
        await round(wipe);
        expect(wipe).toHaveBeenCalledTimes(2);
        expect(await run("select from claims")).toEqual([]);
    },
);

test.runIf(TEST_POSTGRES)(
    "a server that could not wipe the log says what to grant, and migrates nothing",
    async () => {
        await using own = await newDatabase();
        const url = new URL(own.url);
        url.username = url.pathname.slice(1);
        await queryPostgres(
            own.url,
            `create role ${url.username} login; grant create on schema public to ${url.username}`,
        );
        await expect(
            startServer({ database: url.href, host: "127.0.0.1", port: 0 }),
        ).rejects.toThrow(
            `run:\ngrant pg_checkpoint to ${url.username};\ngrant execute on function`,
        );
        expect(
            await queryPostgres(
                own.url,
                "select relname from pg_stat_user_tables",
            ),
        ).toEqual([]);
    },
);

const numbers = (count) =>
    `with recursive numbers (n) as (select 1 union all select n + 1 from numbers where n < ${count})`;

test.runIf(!TEST_POSTGRES)(
    "a round with no room to copy fresh rows first frees the deleted ones",
    async () => {
        await write(
            `${numbers(40)} insert into @letters select 'a', n, zeroblob(8000) from numbers`,
        );
        await round();
        await write(
            "delete from @letters where length(value) = 8000",
            `${numbers(20)} insert into @accounts select n, printf('%8000s', 'x') from numbers`,
        );
        await run("vacuum");
        const [{ max_page_count: room }] = await run("pragma max_page_count");
        // It cannot go below the file's present size.
        await run("pragma max_page_count = 1");
        await round().finally(() => run(`pragma max_page_count = ${room}`));
        await expectSame("settled_");
    },
);

describe.runIf(TEST_POSTGRES)(
    "with many settled rows, PostgreSQL scans no table",
    () => {
        beforeEach(async () => {
            await write(
                `${numbers(2000)} insert into @letters select 'a', n, n from numbers`,
            );
            await round();
        });

        const COUNT = sql`select sum(seq_scan) as scans from pg_stat_xact_user_tables`;
        const scansIn = (work) =>
            engine.db.transaction().execute(async (tx) => {
                const [before] = (await COUNT.execute(tx)).rows;
                await work(tx);
                const [after] = (await COUNT.execute(tx)).rows;
                return after.scans - before.scans;
            });

        test("for each row that a trigger deletes", async () => {
            const scans = await scansIn((tx) =>
                sql`delete from phones`.execute(tx),
            );
            expect(scans).toBeLessThan(10);
        });

        test("for each row that a sweep deletes", async () => {
            const scans = await scansIn(async (tx) => {
                await preferIndexes(tx, engine.name);
                await sql`delete from letters where phone = 'a'`.execute(tx);
            });
            expect(scans).toBe(0);
        });

        test("for each page that is read", async () => {
            await write("delete from @letters where value > 1000");
            const plan = await run(
                "explain select * from letters where phone = 'a' order by name limit 100",
            );
            expect(JSON.stringify(plan)).not.toMatch(
                /hashed|Seq Scan on stale/,
            );
        });
    },
);

test("a later migration finds plain tables, with the rows that had not settled", async () => {
    await migrate(
        engine,
        domainsWith(async ({ db }) => {
            for (const table of ["letters", "plain_letters"])
                await runAll(db, [
                    `alter table ${table} add column extra integer`,
                    `update ${table} set extra = value + 1`,
                ]);
        }),
    );
    await expectSame();
    await expectSame("settled_");
});
