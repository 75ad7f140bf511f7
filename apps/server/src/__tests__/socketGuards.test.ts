import * as fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";

import { answerChallenge } from "@ecmw/client/core/transport";
import { nodePrimitives, passTime, World } from "@ecmw/testkit";
import { BareSocket, enrolBare, mailFor } from "@ecmw/testkit/bare";
import { fitting } from "@ecmw/testkit/fuzz";
import { SocketClose } from "@ecmw/wire";
import { communityQueries } from "@ecmw/wire/communities";

import { SILENCE_LIMIT } from "../socket/hub.ts";
import { playScene } from "./scene.ts";

const world = await World.start();
afterAll(() => world.close());
const { frames, url } = world.server;

let ann;
beforeAll(async () => void (ann = await playScene(world)));

test.each(frames)("%s is refused before signing in", async (type) => {
    using socket = new BareSocket(url);
    await socket.take("challenge");
    await socket.send(
        ann.frames.find((frame) => frame.type === type) ?? { type },
    );
    // A frame longer than any sign-in is not even read.
    expect(await socket.closed()).toBe(
        type === "send" ? SocketClose.malformed : SocketClose.unauthorized,
    );
    expect(socket.frames).toEqual([]);
});

const answer = (nonce, { device = ann.device, serverUrl = url } = {}) =>
    answerChallenge(nodePrimitives, serverUrl, device, nonce);
const forAnother = (nonce) =>
    answer(nonce, { serverUrl: "https://other.test" });

test.each([
    [
        "replayed",
        "unauthorized",
        async () => {
            using earlier = new BareSocket(url);
            const auth = await earlier.authFrame(ann.device);
            await earlier.send(auth);
            expect(await earlier.take("ready")).toHaveLength(1);
            return auth;
        },
    ],
    [
        "signed by someone else",
        "unauthorized",
        async (nonce) => ({
            ...answer(nonce, { device: (await enrolBare(url))[0] }),
            mailbox: ann.device.mailbox,
        }),
    ],
    ["passed on by another server", "wrongServer", forAnother],
    [
        "passed on and readdressed",
        "unauthorized",
        (nonce) => ({ ...forAnother(nonce), origin: url }),
    ],
])("a sign-in that is %s is refused as %s", async (_, reason, make) => {
    using socket = new BareSocket(url);
    const [{ nonce }] = await socket.take("challenge");
    await socket.send(await make(nonce));
    expect(await socket.closed()).toBe(SocketClose[reason]);
    expect(socket.frames).toEqual([]);
});

/** What a stranger who has signed in might try with each frame. Every frame needs a line. */
const AS_A_STRANGER = {
    async "community.ask"(socket) {
        const annsOwn = ann.frames.findLast(
            ({ community, query }) =>
                query === "watch" && community === ann.community,
        );
        expect((await socket.ask(annsOwn)).refusal.code).toBe(
            "unproven_member",
        );
        using hers = await BareSocket.signIn(url, ann.device);
        const head = (await hers.ask(annsOwn)).body.head.seq;
        for (const [query, { ask }] of Object.entries(communityQueries)) {
            const valid = fitting(ask).filter(
                (body) => ask.safeParse(body).success,
            );
            const [body] = await fc.sample(valid, { numRuns: 1, seed: 1 });
            expect(
                await socket.ask({
                    ...annsOwn,
                    query,
                    body: { ...body, head },
                }),
            ).toMatchObject({
                body: null,
                refusal: {
                    code:
                        query === "watch"
                            ? "unproven_member"
                            : "community_moved",
                },
            });
        }
    },
    async confirm(socket) {
        const [victim] = await enrolBare(url);
        const mail = [mailFor(victim, 10), mailFor(victim, 10)];
        await socket.ask(mail[0]);
        await socket.send({ type: "confirm", ids: [mail[0].id] });
        await socket.ask(mail[1]);
        using theirs = await BareSocket.signIn(url, victim);
        expect((await theirs.take("message"))[0].id).toBe(mail[0].id);
    },
    async listen(socket) {
        const [victim] = await enrolBare(url);
        const mail = mailFor(victim, 10);
        using theirs = await BareSocket.signIn(url, victim);
        await socket.send({ type: "listen" });
        await socket.ask(mail);
        expect((await theirs.take("message"))[0].ciphertext).toHaveLength(10);
        expect(await socket.take("message", 0)).toEqual([]);
    },
    async ping(socket) {
        await socket.send({ type: "ping" });
        expect(await socket.take("pong")).toEqual([{ type: "pong" }]);
    },
    async send(socket) {
        const [victim] = await enrolBare(url);
        const mail = mailFor(victim, 10);
        using anns = await BareSocket.signIn(url, ann.device);
        await anns.ask(mail);
        await socket.ask({
            ...mail,
            ciphertext: new Uint8Array(10),
            pass: null,
        });
        using theirs = await BareSocket.signIn(url, victim);
        expect((await theirs.take("message"))[0].ciphertext).toEqual(
            new Uint8Array(mail.ciphertext),
        );
    },
};

test.each(frames)(
    "%s lets a stranger neither change nor read what is someone else's",
    async (type) => {
        expect(Object.keys(AS_A_STRANGER)).toContain(type);
        using socket = await BareSocket.signIn(url, (await enrolBare(url))[0]);
        await AS_A_STRANGER[type](socket);
    },
);

test("a socket is cut off once it has been silent for too long, and not before", async () => {
    using socket = await BareSocket.signIn(url, (await enrolBare(url))[0]);
    await passTime(SILENCE_LIMIT / 2);
    await socket.send({ type: "ping" });
    await passTime(SILENCE_LIMIT - 1);
    expect(socket.closeCode).toBeUndefined();
    await passTime(1);
    expect(socket.closeCode).toBeDefined();
});
