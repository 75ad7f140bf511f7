import { afterEach, beforeEach, expect, test } from "vitest";

import { passTime, until, World } from "@ecmw/testkit";
import { MINUTE, SECOND } from "@ecmw/wire";
import { readIdentity, replacePrekeys } from "@ecmw/wire/identity";
import { MAX_SYNC_BYTES, readSync, writeSync } from "@ecmw/wire/sync";

let world, ann;
beforeEach(async () => {
    world = await World.start();
    ann = await world.newPerson();
});
afterEach(() => world.close());

const lookUp = (options) =>
    ann.account.anonymous.call(readIdentity, {
        params: { account: "00".repeat(32) },
        ...options,
    });
const page = (status) => ({
    body: new TextEncoder().encode("<html>"),
    serverTime: NaN,
    status,
});

test("a slow request is sent again, and then counts as an outage", async () => {
    const answers = ["slow", page(503)];

    ann.link.intercept = async (request, forward) =>
        answers.shift() ?? forward(request);
    expect(await lookUp()).toEqual({ list: null });
    expect(answers).toEqual([]);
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
        ann.account.socket.call(replacePrekeys, { body }),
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
    ann.link.isSilent = true;
    const closed = new Promise((resolve) =>
        ann.account.socket.once("close", resolve),
    );
    await until(async () => {
        await ann.clock.advance(5 * SECOND);
        return !ann.account.socket.isReady;
    });
    await closed;
    ann.link.isSilent = false;
    ann.link.cut();
    await ann.online();
    expect([...ann.client.contactedHosts.keys()]).toEqual([
        new URL(world.server.url).host,
    ]);
});

test("a route goes by its own carrier or not at all", async () => {
    const { anonymous, http, socket } = ann.account;
    const sent = [];
    ann.link.intercept = (request, forward) => (
        sent.push(request),
        forward(request)
    );
    await world.idle();
    sent.length = 0;
    for (const [caller, route] of [
        [http, readSync],
        [anonymous, readSync],
        [socket, readIdentity],
        [http, readIdentity],
    ])
        await expect(caller.call(route, {})).rejects.toThrow(
            "only by its own carrier",
        );
    expect(sent).toEqual([]);
});

test("a server that lists a device and still turns it away does not keep it busy", async () => {
    let signIns = 0;
    ann.link.outgoing = (frame) => {
        if (frame.type !== "auth") return [frame];
        signIns += 1;
        return [{ ...frame, signature: new Uint8Array(64) }];
    };
    ann.link.cut();
    await passTime(10 * MINUTE);
    expect(signIns).toBeGreaterThan(5);
    expect(signIns).toBeLessThan(40);
    ann.link.outgoing = null;
    await passTime(MINUTE);
    expect(ann.account.socket.isReady).toBe(true);
});

test.each([
    ["is kept while a large body may hold up its pings", 50 * SECOND, true],
    ["is dropped once that call has timed out too", 61 * SECOND, false],
])("a silent socket %s", async (_, waited, isKept) => {
    await world.idle();
    const { socket } = ann.account;
    const first = socket.challenge;
    ann.link.isSilent = true;
    const body = { blob: new Uint8Array(MAX_SYNC_BYTES), replaces: null };
    socket
        .call(writeSync, { attempts: 1, body, timeoutMs: MINUTE })
        .catch(() => undefined);
    await passTime(waited);
    expect(socket.challenge === first).toBe(isKept);
});

test("a lock or a restart does not wait for a socket that is still connecting", async () => {
    ann.link.isSilent = true;
    const before = ann.clock.monotonic();
    for (const leave of [() => ann.client.lock(), () => ann.relaunch()]) {
        await ann.restart();
        await ann.account.communities.create({ name: "Hikers" });
        const looked = lookUp().catch(({ name }) => name);
        await world.idle();
        await leave();
        expect(await looked).toBe("LockedError");
    }
    expect(ann.clock.monotonic()).toBe(before);
});
