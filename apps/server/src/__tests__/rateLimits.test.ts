import { afterAll, beforeEach, expect, test } from "vitest";

import { Http, networkLink } from "@ecmw/client/core/transport";
import { signingPair } from "@ecmw/crypto";
import { nodePrimitives } from "@ecmw/testkit";
import {
    BareSocket,
    enrolBare,
    newChatKeys,
    wiringOn,
} from "@ecmw/testkit/bare";
import { MINUTE, SocketClose, systemClock } from "@ecmw/wire";
import { QUERIES_PER_MINUTE } from "@ecmw/wire/communities";
import { deleteIdentity } from "@ecmw/wire/privacy";

import { IDENTITIES_PER_ADDRESS } from "../http/router.ts";
import { NEW_IDENTITIES_PER_MINUTE } from "../identity/index.ts";
import {
    HEALTH_CHECKS_PER_MINUTE,
    NEW_SOCKETS_PER_MINUTE,
    startServer,
} from "../server.ts";
import { FRAMES_PER_MINUTE } from "../socket/hub.ts";
import { anywhereOn, nameOf } from "./scene.ts";

/** A tenth of each limit is quick to reach. */
const SCALE = 0.1;
const scaled = (perMinute) => Math.floor(perMinute * SCALE);
let elapsed = MINUTE;
const OPTIONS = {
    // Allowances fill by this clock. It stands still, so that a slow machine gets no more than a fast one.
    clock: { ...systemClock, monotonic: () => elapsed },
    database: ":memory:",
    host: "127.0.0.1",
    port: 0,
    rateScale: SCALE,
};
const { close, routes, url } = await startServer(OPTIONS);
afterAll(close);

const passMinute = () => void (elapsed += MINUTE);
beforeEach(passMinute);

/** `attempt` says whether it was let through. */
async function expectLimit(perMinute, attempt) {
    for (let left = scaled(perMinute); left > 0; left--)
        expect(await attempt()).toBe(true);
    expect(await attempt()).toBe(false);
    passMinute();
    expect(await attempt()).toBe(true);
}

const passes = (call) =>
    call.then(
        () => true,
        ({ code }) => code !== "too_fast",
    );
const proof = signingPair(nodePrimitives);
const callAs = (chat, route) =>
    passes(
        new Http(wiringOn(networkLink), url, chat).call(anywhereOn(route), {
            proof,
        }),
    );

test.each(routes.map((route) => [nameOf(route), route]))(
    "%s has a rate limit",
    async (_, route) => {
        const chat = newChatKeys();
        await expectLimit(route.perMinute, () => callAs(chat, route));
    },
);

test("new identities do not lift an address's limit", () =>
    expectLimit(deleteIdentity.perMinute * IDENTITIES_PER_ADDRESS, () =>
        callAs(newChatKeys(), deleteIdentity),
    ));

test("registrations have a rate limit", () =>
    expectLimit(NEW_IDENTITIES_PER_MINUTE, () => passes(enrolBare(url))));

test("new sockets have a rate limit", () =>
    expectLimit(NEW_SOCKETS_PER_MINUTE, async () => {
        using socket = new BareSocket(url);
        return (await socket.take("challenge")).length > 0;
    }));

test("community queries have a rate limit", async () => {
    using socket = await BareSocket.signIn(url, (await enrolBare(url))[0]);
    const query = {
        type: "community.ask",
        id: 1,
        community: "0".repeat(32),
        query: "hold",
        body: { head: 1 },
    };
    await expectLimit(
        QUERIES_PER_MINUTE,
        async () => (await socket.ask(query)).refusal.code !== "too_fast",
    );
});

test("a socket that sends too many frames is closed", async () => {
    using socket = await BareSocket.signIn(url, (await enrolBare(url))[0]);
    const half = Array(scaled(FRAMES_PER_MINUTE) / 2).fill({ type: "ping" });
    await socket.send(...half);
    await socket.send(...half);
    expect(await socket.take("pong", 2 * half.length)).toHaveLength(
        2 * half.length,
    );
    await socket.send(half[0]);
    expect(await socket.closed()).toBe(SocketClose.tooFast);
});

test.each([
    [
        "an untrusted proxy cannot name new addresses",
        [],
        "192.0.2.1",
        "192.0.2.2",
        false,
    ],
    [
        "a trusted proxy's clients are counted apart",
        ["127.0.0.1"],
        "192.0.2.1",
        "192.0.2.2",
        true,
    ],
    [
        "an IPv6 subscriber counts as one address",
        ["127.0.0.1"],
        "2001:db8::1",
        "2001:db8::2",
        false,
    ],
])("%s", async (_, trustedProxies, first, second, isApart) => {
    await using cleanUp = new AsyncDisposableStack();
    const server = await startServer({ ...OPTIONS, trustedProxies });
    cleanUp.defer(server.close);
    const isServed = async (address) =>
        (
            await fetch(`${server.url}/health`, {
                headers: { "x-forwarded-for": address },
            })
        ).ok;
    for (let left = scaled(HEALTH_CHECKS_PER_MINUTE); left > 0; left--)
        expect(await isServed(first)).toBe(true);
    expect([await isServed(first), await isServed(second)]).toEqual([
        false,
        isApart,
    ]);
});
