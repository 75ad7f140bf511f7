import { afterAll, beforeEach, expect, test } from "vitest";

import { networkLink } from "@ecmw/client/core/transport";
import { signingPair } from "@ecmw/crypto";
import { nodePrimitives } from "@ecmw/testkit";
import {
    BareSocket,
    enrolBare,
    newChatKeys,
    SignedHttp,
    wiringOn,
} from "@ecmw/testkit/bare";
import { MINUTE, routeName, SocketClose, systemClock } from "@ecmw/wire";
import { askToJoin, QUERIES_PER_MINUTE } from "@ecmw/wire/communities";
import { deleteIdentity } from "@ecmw/wire/privacy";

import { CALLERS_PER_ADDRESS } from "../http/rateLimiter.ts";
import { SIGNED_PER_ADDRESS } from "../http/router.ts";
import { NEW_IDENTITIES_PER_MINUTE } from "../identity/index.ts";
import {
    HEALTH_CHECKS_PER_MINUTE,
    NEW_SOCKETS_PER_MINUTE,
    startServer,
} from "../server.ts";
import {
    BUSY_SOCKETS_PER_ADDRESS,
    FRAMES_PER_MINUTE,
    SOCKETS_PER_ADDRESS,
} from "../socket/hub.ts";
import { anywhereOn } from "./scene.ts";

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
const member = signingPair(nodePrimitives);
const callAs = (chat, route) =>
    passes(
        new SignedHttp(wiringOn(networkLink), url, chat).call(
            anywhereOn(route),
            { member: route.auth === "member" ? member : undefined },
        ),
    );

const unsignedCall = (route) => ({
    type: "call",
    id: 1,
    route,
    params: {},
    signer: null,
    length: 0,
    bytes: new Uint8Array(),
});

test.each(routes.map((route) => [routeName(route), route]))(
    "%s has a rate limit",
    async (name, route) => {
        const chat = newChatKeys();
        if (route.auth !== "none" || route.carrier === "http")
            return expectLimit(route.perMinute, () => callAs(chat, route));
        using socket = new BareSocket(url, route.carrier);
        await socket.challenge();
        await expectLimit(
            route.perMinute,
            async () => (await socket.ask(unsignedCall(name))).status !== 429,
        );
    },
);

test("new identities do not lift an address's limit", () =>
    expectLimit(deleteIdentity.perMinute * CALLERS_PER_ADDRESS, () =>
        callAs(newChatKeys(), deleteIdentity),
    ));

test("new sockets do not lift an address's limit", () =>
    expectLimit(askToJoin.perMinute * CALLERS_PER_ADDRESS, async () => {
        using socket = await BareSocket.anonymous(url);
        return (
            (await socket.ask(unsignedCall(routeName(askToJoin)))).status !==
            429
        );
    }));

test("an address has a limit on signed requests to all routes together", async () => {
    const open = routes
        .filter(
            ({ auth, perMinute }) => auth === "identity" && perMinute >= 600,
        )
        .map(routeName);
    using socket = new BareSocket(url);
    await socket.challenge();
    let count = 0;
    await expectLimit(
        SIGNED_PER_ADDRESS,
        async () =>
            (await socket.ask(unsignedCall(open[count++ % open.length])))
                .status !== 429,
    );
});

test("500 people behind one address can each use any of a socket's routes in the same minute", () => {
    const tight = routes.filter(
        ({ carrier, perMinute }) =>
            carrier !== "http" && perMinute * CALLERS_PER_ADDRESS < 500,
    );
    expect(tight).toEqual([]);
});

test("registrations have a rate limit", () =>
    expectLimit(NEW_IDENTITIES_PER_MINUTE, () => passes(enrolBare(url))));

test("new sockets have a rate limit", () =>
    expectLimit(NEW_SOCKETS_PER_MINUTE, async () => {
        using socket = new BareSocket(url);
        return (await socket.take("challenge")).length > 0;
    }));

test("community queries have a rate limit", async () => {
    using socket = await BareSocket.anonymous(url);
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
    using socket = await BareSocket.anonymous(url);
    const half = Array(scaled(FRAMES_PER_MINUTE) / 2).fill({ type: "ping" });
    await socket.send(...half);
    await socket.send(...half);
    expect(await socket.take("pong", 2 * half.length)).toHaveLength(
        2 * half.length,
    );
    await socket.send(half[0]);
    expect(await socket.closed()).toBe(SocketClose.tooFast);
});

test("an address has a limit on open sockets, and on their frames together", async () => {
    await using cleanUp = new AsyncDisposableStack();
    const rateScale = 0.005;
    const server = await startServer({ ...OPTIONS, rateScale });
    cleanUp.defer(server.close);
    const sockets = [];
    while (sockets.length < SOCKETS_PER_ADDRESS * rateScale)
        sockets.push(cleanUp.use(await BareSocket.anonymous(server.url)));
    passMinute();
    using extra = new BareSocket(server.url);
    expect(await extra.closed()).toBe(SocketClose.tooFast);

    const pings = Array(FRAMES_PER_MINUTE * rateScale).fill({ type: "ping" });
    for (const socket of sockets.splice(0, BUSY_SOCKETS_PER_ADDRESS)) {
        await socket.send(...pings);
        expect(await socket.take("pong", pings.length)).toHaveLength(
            pings.length,
        );
    }
    await sockets[0].send(pings[0]);
    expect(await sockets[0].closed()).toBe(SocketClose.tooFast);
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
