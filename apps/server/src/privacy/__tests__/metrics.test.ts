import { afterEach, expect, test } from "vitest";

import { World } from "@ecmw/testkit";

let world;
afterEach(() => world.close());

const scrape = (token) =>
    fetch(`${world.server.url}/metrics`, {
        headers: { authorization: `Bearer ${token}` },
    });

test("without a token there are no metrics", async () => {
    world = await World.start({ metricsToken: "" });
    expect((await scrape("")).status).toBe(404);
});

test("metrics need the token, and are totals with nothing from a request in them", async () => {
    world = await World.start({
        database: ":memory:",
        metricsToken: "operator",
    });
    await world.befriend(await world.newPerson(), await world.newPerson());
    await fetch(`${world.server.url}/typed-by-a-visitor`);
    expect((await scrape("guess")).status).toBe(401);

    const text = await (await scrape("operator")).text();
    expect(text).toContain("ecmw_sockets 2\n");
    expect(text).toContain('ecmw_rows{table="accounts"} 2\n');
    const routes = [...text.matchAll(/route="(.*?)"/g)].map(
        ([, route]) => route,
    );
    const patterns = [
        "none",
        "/metrics",
        ...world.server.routes.map(({ path }) => path),
    ];
    expect(routes).toContain("/identity/:account");
    expect(routes.filter((route) => !patterns.includes(route))).toEqual([]);
});
