import * as fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";

import { answerChallenge } from "@ecmw/client/core/transport";
import { nodePrimitives, passTime, World } from "@ecmw/testkit";
import { BareSocket, enrolBare, mailFor } from "@ecmw/testkit/bare";
import { fitting } from "@ecmw/testkit/fuzz";
import { SocketClose, socketTranscript } from "@ecmw/wire";
import { communityQueries } from "@ecmw/wire/communities";

import { SILENCE_LIMIT } from "../socket/hub.ts";
import { playScene, watchFrame } from "./scene.ts";

const world = await World.start();
afterAll(() => world.close());
const { frames, url } = world.server;

let ann;
beforeAll(async () => void (ann = await playScene(world)));

const sample = async (type) =>
    ann.frames.find((frame) => frame.type === type) ?? {
        ...mailFor((await enrolBare(url))[0], 10),
        type,
    };

test.each([...frames])(
    "%s is taken only by the %s socket",
    async (type, carrier) => {
        using other = await (carrier === "account"
            ? BareSocket.anonymous(url)
            : BareSocket.signIn(url, (await enrolBare(url))[0]));
        await other.send(await sample(type));
        expect(await other.closed()).toBe(SocketClose.wrongCarrier);
    },
);

test.each([...frames].filter(([, carrier]) => carrier === "account"))(
    "%s is refused before signing in",
    async (type) => {
        using socket = new BareSocket(url);
        await socket.challenge();
        await socket.send(await sample(type));
        expect(await socket.closed()).toBe(SocketClose.unauthorized);
        expect(socket.frames).toEqual([]);
    },
);

test("nobody signs in on the anonymous socket", async () => {
    using socket = await BareSocket.anonymous(url);
    await socket.send(await socket.authFrame(ann.device));
    expect(await socket.closed()).toBe(SocketClose.wrongCarrier);
});

const answer = (nonce, { device = ann.device, serverUrl = url } = {}) =>
    answerChallenge(
        nodePrimitives,
        device,
        serverUrl,
        socketTranscript(serverUrl, nonce),
    );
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

const copyFor = (device) => ({ ...mailFor(device, 10), type: "copy" });

async function triesToReplace(socket, type) {
    const [victim] = await enrolBare(url);
    const mail = mailFor(victim, 10);
    using anns = await BareSocket.anonymous(url);
    await anns.ask(mail);
    await socket.ask({
        ...mail,
        ciphertext: new Uint8Array(10),
        pass: null,
        type,
    });
    using theirs = await BareSocket.signIn(url, victim);
    expect((await theirs.take("message"))[0].ciphertext).toEqual(
        new Uint8Array(mail.ciphertext),
    );
}

/** What a stranger might try with each frame. Every frame needs a line. */
const AS_A_STRANGER = {
    async catch_up(socket) {
        await socket.take("caught_up");
        await socket.ask(copyFor((await enrolBare(url))[0]));
        await socket.send({ type: "catch_up" });
        expect(await socket.take("caught_up")).toHaveLength(1);
        expect(await socket.take("message", 0)).toEqual([]);
    },
    async "community.ask"(socket) {
        using hers = await BareSocket.anonymous(url);
        const annsOwn = await watchFrame(hers, ann);
        expect((await socket.ask(annsOwn)).refusal.code).toBe(
            "unproven_member",
        );
        const passedOn = await watchFrame(socket, ann, "https://other.test");
        expect((await socket.ask(passedOn)).refusal.code).toBe("wrong_server");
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
                    body: { ...body, head, origin: url },
                }),
            ).toMatchObject({
                body: null,
                refusal: {
                    code: ["listen", "watch"].includes(query)
                        ? "unproven_member"
                        : "community_moved",
                },
            });
        }
    },
    async confirm(socket) {
        const [victim] = await enrolBare(url);
        const mail = [copyFor(victim), copyFor(victim)];
        await socket.ask(mail[0]);
        await socket.send({ type: "confirm", ids: [mail[0].id] });
        await socket.ask(mail[1]);
        using theirs = await BareSocket.signIn(url, victim);
        expect((await theirs.take("message"))[0].id).toBe(mail[0].id);
    },
    copy: (socket) => triesToReplace(socket, "copy"),
    send: (socket) => triesToReplace(socket, "send"),
};

test.each([...frames])(
    "%s lets a stranger neither change nor read what is someone else's",
    async (type, carrier) => {
        expect(Object.keys(AS_A_STRANGER)).toContain(type);
        using socket = await (carrier === "account"
            ? BareSocket.signIn(url, (await enrolBare(url))[0])
            : BareSocket.anonymous(url));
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
