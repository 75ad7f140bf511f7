import { once } from "node:events";
import { afterAll, afterEach, beforeAll, describe, expect, test } from "vitest";

import { until, World } from "@ecmw/testkit";
import { BareSocket, enrolBare, mailFor } from "@ecmw/testkit/bare";
import { packBombs } from "@ecmw/testkit/fuzz";
import { startServerProcess } from "@ecmw/testkit/servers";
import {
    CONTENT_TYPE,
    encode,
    MAX_REQUEST_VALUES,
    MAX_SOCKET_MESSAGE_BYTES,
    routeName,
    SocketClose,
} from "@ecmw/wire";
import { MAX_DEVICES } from "@ecmw/wire/identity";
import { MAX_CIPHERTEXT_BYTES, RELAY_WINDOW } from "@ecmw/wire/relay";
import { MAX_SYNC_BYTES, readSync, writeSync } from "@ecmw/wire/sync";

import { TRANSFER_BYTES_PER_ADDRESS } from "../http/transfers.ts";
import { LANES } from "../relay/quotas.ts";
import { Lane } from "../relay/tables.ts";
import { anywhereOn } from "./scene.ts";
import { headOf, lineTo, newStorage } from "./support.ts";

const world = await World.start();
await world.close();
const withBodies = world.server.routes.filter(({ method }) => method !== "GET");

// Each refusal comes from a production server with its default limits and a small heap, which must survive it.
const running = new AsyncDisposableStack();
let device, server;
beforeAll(async () => {
    const { settings } = running.use(await newStorage());
    server = running.use(
        await startServerProcess(settings, {
            nodeFlags: ["--max-old-space-size=128"],
        }),
    );
    [device] = await enrolBare(server.url);
});
afterEach(async () => {
    expect(await (await fetch(`${server.url}/health`)).text()).toBe("ok");
    expect(server.output()).not.toContain("Error");
});
afterAll(() => running.disposeAsync());

async function begin(route, length, headers = {}) {
    const line = await lineTo(server);
    const { method, path } = anywhereOn(route);
    line.write(headOf({ headers, method, url: server.url + path }, length));
    return line;
}
const replyOn = async (line) => String(await once(line, "data"));

describe.each(withBodies.map((route) => [routeName(route), route]))(
    "%s",
    (_, route) => {
        const tooMany = route.maxBodyBytes + 1;

        test("refuses a body that is too large before it is sent", async () => {
            await using line = await begin(route, tooMany);
            expect(await replyOn(line)).toMatch(
                / 413 .*The request is too large/s,
            );
        });

        test("stops reading a body of unstated length at its limit", async () => {
            await using line = await begin(route, 0, {
                "content-type": CONTENT_TYPE,
                "transfer-encoding": "chunked",
            });
            line.write(`ffffffff\r\n${"a".repeat(tooMany)}`);
            expect(await replyOn(line)).toMatch(
                / 413 .*The request is too large/s,
            );
        });
    },
);

test("a request's head has a limit", async () => {
    await using line = await begin(readSync, 0, {
        more: "a".repeat(16 * 1024),
    });
    expect(await replyOn(line)).toContain(" 431 ");
});

test("a sync blob may be as large as its limit, and no larger", async () => {
    const write = (bytes) =>
        device.http.call(writeSync, {
            body: { replaces: null, blob: new Uint8Array(bytes) },
            timeoutMs: 60_000,
        });
    await expect(write(MAX_SYNC_BYTES + 1)).rejects.toMatchObject({
        status: 400,
    });
    await write(MAX_SYNC_BYTES);
    expect(
        (await device.http.call(readSync, { params: {} })).blob,
    ).toHaveLength(MAX_SYNC_BYTES);
});

test("a small request of too many values is refused", async () => {
    const body = {
        replaces: null,
        blob: new Uint8Array(),
        more: Array(MAX_REQUEST_VALUES).fill({}),
    };
    await expect(device.http.call(writeSync, { body })).rejects.toMatchObject({
        code: "malformed",
    });
});

test("an account has a limit on devices", async () => {
    await expect(enrolBare(server.url, MAX_DEVICES + 1)).rejects.toThrow(
        `up to ${MAX_DEVICES} different devices`,
    );
});

test("one address has a limit on transfers under way, and gets its room back", async () => {
    const replies = [];
    {
        await using lines = new AsyncDisposableStack();
        for (
            let held = 0;
            held <= TRANSFER_BYTES_PER_ADDRESS;
            held += MAX_SYNC_BYTES
        )
            lines
                .use(await begin(writeSync, MAX_SYNC_BYTES))
                .on("data", (data) => replies.push(String(data)));
        await until(() => replies.length);
    }
    expect(replies.join()).toMatch(/ 429 .*too many transfers/s);
    await until(() => enrolBare(server.url).catch(() => null));
});

test.each([
    [
        "an envelope that is too large",
        () => [encode([mailFor(device, MAX_CIPHERTEXT_BYTES + 1)])],
    ],
    ["too many frames", () => [encode(Array(4097).fill({ type: "ping" }))]],
    [
        "too many confirmations",
        () => [
            encode([
                {
                    type: "confirm",
                    ids: Array(RELAY_WINDOW + 1).fill("0".repeat(16)),
                },
            ]),
        ],
    ],
    [
        "the most work that fits a message",
        () => packBombs(MAX_SOCKET_MESSAGE_BYTES),
    ],
])("a socket that sends %s is closed", async (_, messages) => {
    for (const message of messages()) {
        using socket = await BareSocket.anonymous(server.url);
        await socket.write(message);
        expect(await socket.closed()).toBe(SocketClose.malformed);
    }
});

test("a socket message that is too large is refused as such", async () => {
    const MESSAGE_TOO_BIG = 1009;
    using socket = await BareSocket.anonymous(server.url);
    await socket.write(new Uint8Array(MAX_SOCKET_MESSAGE_BYTES), {
        fin: false,
    });
    await socket.write(new Uint8Array(1));
    expect(await socket.closed()).toBe(MESSAGE_TOO_BIG);
});

test(
    "a mailbox's lanes fill apart, each up to its quota",
    { timeout: 180_000 },
    async () => {
        const [reader] = await enrolBare(server.url);
        using socket = await BareSocket.anonymous(server.url);
        for (const [lane, changes] of [
            [Lane.handshake, { kind: "handshake", pass: null }],
            [Lane.stranger, { pass: null }],
            [Lane.contact, {}],
        ]) {
            const answers = [];
            const send = () =>
                socket.ask({
                    ...mailFor(reader, MAX_CIPHERTEXT_BYTES),
                    ...changes,
                });
            const { quota } = LANES[lane];
            while (answers.length * MAX_CIPHERTEXT_BYTES <= quota)
                answers.push(
                    ...(await Promise.all(Array.from({ length: 32 }, send))),
                );
            const { ack, refuse } = Object.groupBy(answers, ({ type }) => type);
            expect((ack.length * MAX_CIPHERTEXT_BYTES) / quota).toBeCloseTo(
                1,
                1,
            );
            expect(new Set(refuse.map(({ code }) => code))).toEqual(
                new Set(["mailbox_full"]),
            );
        }
    },
);
