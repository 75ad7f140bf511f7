import { beforeAll, expect, test } from "vitest";

import { declaredTables } from "@ecmw/server";

import { tiesInTraffic } from "../checks/connections.ts";
import {
    exactTimes,
    leaksInTraffic,
    leaksOnDevices,
    leaksOnServer,
    otherHosts,
} from "../checks/leaks.ts";
import { ties } from "../checks/ties.ts";
import { playStory } from "../story/index.ts";

let evidence, misdeclared, remains;
beforeAll(async () => {
    ({ evidence, misdeclared, remains } = await playStory());
}, 480_000);

test("the story fills every table, and makes the server report a fault", () => {
    const filled = evidence.moments
        .flatMap(({ rows }) => rows)
        .map(({ table }) => table);
    // Only several processes make claims.
    expect(new Set([...filled, "claims"])).toEqual(
        new Set(Object.keys(declaredTables)),
    );
    expect(evidence.serverOutput.map(({ text }) => text)).toEqual([
        expect.stringContaining("/blobs/:name"),
        expect.stringContaining("ecmw_rows"),
    ]);
});

test("every stored column is declared", () => expect(misdeclared).toEqual([]));

test("no marker, wallet address or IP address is in the server's files or output", () =>
    expect(leaksOnServer(evidence)).toEqual([]));

test("no marker is in a frame or request", () =>
    expect(leaksInTraffic(evidence)).toEqual([]));

test("no connection holds an account together with a recipient, a member key or a wallet", () => {
    const used = evidence.connections.map(
        ({ carrier, owner }) => `${owner} ${carrier}`,
    );
    expect(used).toEqual(
        expect.arrayContaining([
            "Ana account",
            "Ana anonymous",
            "undefined http",
        ]),
    );
    expect(tiesInTraffic(evidence)).toEqual([]);
});

test("no marker, key or address is in a device's storage or notifications", () =>
    expect(leaksOnDevices(evidence)).toEqual([]));

test("no rows tie an account to another, to a community or to a wallet", () =>
    expect(ties(evidence)).toEqual([]));

test("no row has an exact time", () =>
    expect(exactTimes(evidence)).toEqual([]));

test("the app asks no host but its chat server and its wallet server", () =>
    expect(otherHosts(evidence)).toEqual([]));

test("nothing of a deleted account remains", () => expect(remains).toEqual([]));
