import { afterAll, expect, test } from "vitest";

import { signAsIdentity } from "@ecmw/crypto";
import { nodePrimitives, passTime, World } from "@ecmw/testkit";
import { BareSocket, newChatKeys } from "@ecmw/testkit/bare";
import {
    CALL_LABEL,
    callTranscript,
    decode,
    encode,
    MINUTE,
    OutgoingBody,
    refusalSchema,
    routeName,
    SOCKET_BATCH_BYTES,
} from "@ecmw/wire";
import { readOwnIdentity } from "@ecmw/wire/identity";
import { MAX_SYNC_BYTES, readSync, writeSync } from "@ecmw/wire/sync";

import { TRANSFER_BYTES_PER_ADDRESS } from "../http/transfers.ts";
import { TRANSFER_WITHIN } from "../socket/socketCalls.ts";
import { random } from "./support.ts";

const world = await World.start({ rateScale: 1 });
afterAll(() => world.close());
const { routes, url } = world.server;
const chat = newChatKeys();

async function signedCall(
    socket,
    route,
    { body = new Uint8Array(), id = 1, origin = url } = {},
) {
    const head = { id, params: {}, route: routeName(route) };
    const transcript = callTranscript({
        ...head,
        bodyHash: nodePrimitives.sha256(body),
        challenge: await socket.challenge(origin),
    });
    const signature = signAsIdentity(
        nodePrimitives,
        chat.secret,
        CALL_LABEL,
        transcript,
    );
    return {
        type: "call",
        ...head,
        ...new OutgoingBody(id, body).start,
        signer: { key: chat.publicKey, origin, signature },
    };
}

async function outcome(socket, frame) {
    const { bytes, status, type } = await socket.ask(frame);
    if (type === "more") return type;
    return status === 200 ? "200" : decode(refusalSchema, bytes).code;
}

test.each(["account", "anonymous"])(
    "the %s socket serves its own routes and no others",
    async (carrier) => {
        using socket = new BareSocket(url, carrier);
        const served = [];
        for (const [id, route] of routes.entries())
            if (
                (await outcome(
                    socket,
                    await signedCall(socket, route, { id }),
                )) !== "no_route"
            )
                served.push(route);
        expect(served).toEqual(
            routes.filter((route) => route.carrier === carrier),
        );
    },
);

test("a signed call counts once, on its own socket, and no variation of it does", async () => {
    using socket = new BareSocket(url);
    using other = new BareSocket(url);
    const call = await signedCall(socket, readOwnIdentity);
    const forAnother = await signedCall(socket, readOwnIdentity, {
        origin: "https://other.test",
    });
    for (const [code, changed] of [
        ["unsigned", { ...call, signer: null }],
        ["bad_signature", { ...call, id: 2 }],
        ["bad_signature", { ...call, params: { more: "x" } }],
        ["bad_signature", { ...call, route: routeName(readSync) }],
        ["bad_signature", { ...call, bytes: encode(null), length: 1 }],
        ["bad_signature", await signedCall(other, readOwnIdentity)],
        ["wrong_server", forAnother],
        [
            "bad_signature",
            { ...forAnother, signer: { ...forAnother.signer, origin: url } },
        ],
        ["200", call],
        ["replayed", call],
    ])
        expect(await outcome(socket, changed)).toBe(code);

    for (let id = 2; id < 200; id++)
        await socket.ask(await signedCall(socket, readOwnIdentity, { id }));
    expect(await outcome(socket, call)).toBe("replayed");
});

test("a message full of calls does not hold up another socket", async () => {
    using busy = new BareSocket(url);
    using other = await BareSocket.anonymous(url);
    const call = await signedCall(busy, readSync, { id: 0 });
    const order = [];
    other.raw.on("message", () => order.push("pong"));
    busy.raw.on("message", () => {
        if (order.push("replies") === 1) void other.send({ type: "ping" });
    });
    await busy.send(
        ...Array.from({ length: 320 }, (_, id) => ({ ...call, id })),
    );
    await busy.take("reply", 320);
    expect(order.slice(0, -5)).toContain("pong");
});

test("a body past its route's limit is refused at its first part, and so is a short part", async () => {
    using socket = new BareSocket(url);
    const call = await signedCall(socket, writeSync, {
        body: new Uint8Array(3 * SOCKET_BATCH_BYTES),
    });
    expect(
        await outcome(socket, { ...call, length: writeSync.maxBodyBytes + 1 }),
    ).toBe("too_large");
    expect(await outcome(socket, call)).toBe("more");
    expect(
        await outcome(socket, { type: "part", id: call.id, bytes: random(1) }),
    ).toBe("malformed");
});

test("unfinished bodies count against their address, until they are given up or their socket closes", async () => {
    const body = new Uint8Array(MAX_SYNC_BYTES);
    let id = 0;
    const begin = async (socket) =>
        outcome(
            socket,
            await signedCall(socket, writeSync, { body, id: id++ }),
        );
    const fill = async (socket) => {
        for (
            let held = 0;
            held < TRANSFER_BYTES_PER_ADDRESS;
            held += body.length
        )
            expect(await begin(socket)).toBe("more");
        expect(await begin(socket)).toBe("too_fast");
        const read = await signedCall(socket, readSync, { id: id++ });
        expect(await outcome(socket, read)).toBe("too_fast");
    };
    {
        using first = new BareSocket(url);
        await fill(first);
    }
    await world.idle();
    using socket = new BareSocket(url);
    await fill(socket);
    for (let waited = 0; waited < TRANSFER_WITHIN; waited += MINUTE) {
        await socket.send({ type: "ping" });
        await passTime(MINUTE);
    }
    await fill(socket);
});

test("the largest sync blob goes both ways, and a small call overtakes it", async () => {
    const { account } = await world.newPerson();
    await account.sync.now();
    account.tasks.stop();
    const { socket } = account;
    const { tag } = await socket.call(readSync, { params: {} });
    const blob = new Uint8Array(random(MAX_SYNC_BYTES));
    const finished = [];
    await Promise.all([
        socket
            .call(writeSync, { body: { blob, replaces: tag } })
            .then(() => finished.push("large")),
        socket.call(readOwnIdentity, {}).then(() => finished.push("small")),
    ]);
    expect(finished).toEqual(["small", "large"]);
    expect(
        Buffer.from(blob).equals(
            (await socket.call(readSync, { params: {} })).blob,
        ),
    ).toBe(true);
});
