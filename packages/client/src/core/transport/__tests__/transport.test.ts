import { afterEach, beforeEach, expect, test } from "vitest";

import { until, World } from "@ecmw/testkit";
import { SECOND } from "@ecmw/wire";
import { readIdentity, replacePrekeys } from "@ecmw/wire/identity";

let world, ann;
beforeEach(async () => {
    world = await World.start();
    ann = await world.newPerson();
});
afterEach(() => world.close());

const lookUp = (options) =>
    ann.account.http.call(readIdentity, {
        params: { account: "00".repeat(32) },
        ...options,
    });
const page = (status) => ({
    body: new TextEncoder().encode("<html>"),
    serverTime: NaN,
    status,
});

test("a slow request is signed afresh and sent again, and then counts as an outage", async () => {
    const answers = ["slow", page(503)];
    const signatures = new Set();
    ann.link.intercept = async (request, forward) => (
        signatures.add(request.headers["ecmw-auth"]),
        answers.shift() ?? forward(request)
    );
    expect(await lookUp()).toEqual({ list: null });
    expect(signatures.size).toBe(3);
    ann.link.intercept = async () => "slow";
    await expect(lookUp({ attempts: 1 })).rejects.toThrow(
        "The server can't be reached.",
    );
    ann.link.setOnline(false);
    await expect(lookUp({ attempts: 1 })).rejects.toThrow("You're offline.");
});

test("a refusal carries the server's reason", async () => {
    const body = {
        ...(await ann.account.prekeys.renew()),
        deviceId: "00".repeat(16),
    };
    await expect(
        ann.account.http.call(replacePrekeys, { body }),
    ).rejects.toMatchObject({
        message: "This device is not on the account's list.",
        status: 403,
    });
});

test("a sign-in page in place of the server is named as such", async () => {
    ann.link.intercept = async () => page(200);
    await expect(lookUp()).rejects.toThrow("could not be read");
});

test("a line that has gone silent is dropped and made again", async () => {
    ann.link.incoming = () => [];
    ann.link.outgoing = () => [];
    const closed = new Promise((resolve) =>
        ann.account.socket.once("close", resolve),
    );
    await until(async () => {
        await ann.clock.advance(5 * SECOND);
        return !ann.account.socket.isReady;
    });
    await closed;
    ann.link.incoming = ann.link.outgoing = null;
    ann.link.cut();
    await ann.online();
    expect([...ann.client.contactedHosts.keys()]).toEqual([
        new URL(world.server.url).host,
    ]);
});
