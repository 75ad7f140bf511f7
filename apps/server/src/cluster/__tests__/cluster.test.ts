import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { until } from "@ecmw/testkit";
import {
    createDatabase,
    queryPostgres,
    startServerProcess,
    TEST_POSTGRES,
} from "@ecmw/testkit/servers";
import { readSync } from "@ecmw/wire/sync";

import { outcomeOf, personOn, requestOf } from "../../__tests__/support.ts";

describe.runIf(TEST_POSTGRES)("two server processes on one PostgreSQL", () => {
    const running = new AsyncDisposableStack();
    let ann, bob, database, one, other;
    const query = (text) => queryPostgres(database.url, text);
    async function arrives(from, to, text) {
        const sent = await from.account.chats.send(to.chatKey, text);
        await until(
            async () =>
                (await from.account.history.get(sent)).state === "delivered",
        );
        expect(
            (await to.texts(from)).filter((shown) => shown === text),
        ).toHaveLength(1);
    }

    beforeAll(async () => {
        database = running.use(await createDatabase(TEST_POSTGRES));
        await query(
            "create table anothers (name text primary key); insert into anothers values ('row')",
        );
        // At once, so that both find the database empty.
        [one, other] = await Promise.all(
            [1, 2].map(async () =>
                running.use(
                    await startServerProcess({ DATABASE_URL: database.url }),
                ),
            ),
        );
        ann = running.use(await personOn(one));
        bob = running.use(await personOn(other));
        await ann.account.contacts.add(bob.chatKey, { shareAddress: false });
        await bob.account.contacts.add(ann.chatKey, { shareAddress: false });
    });
    afterAll(() => running.disposeAsync());

    test("a person on one reaches a person on the other", async () => {
        await arrives(ann, bob, "From one");
        await arrives(bob, ann, "From the other");
    });

    test("a device on one hears of a setting changed on the other", async () => {
        await using tablet = await personOn(other, ann.phrase);
        for (const currency of ["EUR", "JPY"]) {
            await ann.account.settings.update({ currency });
            await until(
                () => tablet.account.settings.values.currency === currency,
            );
        }
        await arrives(bob, ann, "To both");
        await until(async () => (await tablet.texts(bob)).includes("To both"));
    });

    test("a request made to one cannot be replayed to the other", async () => {
        const request = await requestOf(ann, readSync, { params: {} });
        expect(await outcomeOf(request)).toBe("200");
        const url = request.url.replace(one.url, other.url);
        expect(await outcomeOf({ ...request, url })).toBe("401 replayed");
    });

    test("the daily rewrite leaves another program's table alone", async () => {
        const chores = async () =>
            (await query("select name from claims"))
                .map(({ name }) => name)
                .join();
        await until(async () =>
            (await chores()).includes("rewrite settled_envelopes"),
        );
        expect(await chores()).not.toContain("anothers");
    });

    test("both fail their health checks while the database turns them away, and then carry on", async () => {
        const name = new URL(database.url).pathname.slice(1);
        const health = (status) =>
            until(async () => {
                const replies = await Promise.all(
                    [one, other].map(({ url }) => fetch(`${url}/health`)),
                );
                return replies.every((reply) => reply.status === status);
            });
        const admit = (isOpen) =>
            queryPostgres(
                TEST_POSTGRES,
                `alter database ${name} allow_connections ${isOpen}`,
            );
        await admit(false);
        await queryPostgres(
            TEST_POSTGRES,
            `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
        );
        await health(503);
        await admit(true);
        await health(200);
        await arrives(ann, bob, "After the outage");
    });
});
