import { expect, onTestFinished, test } from "vitest";

import { World } from "@ecmw/testkit";
import { newDatabase } from "@ecmw/testkit/servers";

import { startServer } from "../../server.ts";

let server, world;

/** One process on either engine, since each counts only its own sockets and responses. */
async function start(metricsToken) {
    const database = await newDatabase();
    server = await startServer({
        database: database.url,
        host: "127.0.0.1",
        metricsToken,
        port: 0,
    });
    world = World.at(server.url);
    onTestFinished(async () => {
        await world.close();
        await server.close();
        await database[Symbol.asyncDispose]();
    });
}

const scrape = (token) =>
    fetch(`${server.url}/metrics`, {
        headers: { authorization: `Bearer ${token}` },
    });

test("without a token there are no metrics", async () => {
    await start("");
    expect((await scrape("")).status).toBe(404);
});

test("metrics need the token, and are totals with nothing from a request in them", async () => {
    await start("operator");
    await world.befriend(await world.newPerson(), await world.newPerson());
    await fetch(`${server.url}/typed-by-a-visitor`);
    expect((await scrape("guess")).status).toBe(401);

    const text = await (await scrape("operator")).text();
    expect(text).toContain("ecmw_sockets 4\n");
    expect(text).toContain('ecmw_rows{table="accounts"} 2\n');
    const routes = [...text.matchAll(/route="(.*?)"/g)].map(
        ([, route]) => route,
    );
    const patterns = [
        "none",
        "/metrics",
        ...server.routes.map(({ path }) => path),
    ];
    expect(routes).toContain("/identity/:account");
    expect(routes.filter((route) => !patterns.includes(route))).toEqual([]);
});
