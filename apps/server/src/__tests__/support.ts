import { on, once } from "node:events";
import { mkdtempDisposableSync } from "node:fs";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { WebSocket } from "ws";

import { Http, networkLink } from "@ecmw/client/transport";
import { sign, toHex } from "@ecmw/crypto";
import { DEVNET_NETWORK } from "@ecmw/devnet";
import { nodePrimitives, Phone } from "@ecmw/testkit";
import { createDatabase, TEST_POSTGRES } from "@ecmw/testkit/servers";
import {
    CONTENT_TYPE,
    decode,
    encode,
    frameBatchSchema,
    refusalSchema,
    SOCKET_LABEL,
    SOCKET_PATH,
} from "@ecmw/wire";

export const random = (length) => nodePrimitives.randomBytes(length);
export const scratch = () =>
    mkdtempDisposableSync(path.join(tmpdir(), "ecmw-"));

/** The settings for an empty database on the engine under test. */
export async function newStorage() {
    if (TEST_POSTGRES) {
        const database = await createDatabase(TEST_POSTGRES);
        return { ...database, settings: { DATABASE_URL: database.url } };
    }
    const folder = scratch();
    return {
        settings: { DATA_DIR: folder.path },
        [Symbol.dispose]: folder.remove,
    };
}

/** A real client on a server that no `World` started. */
export async function personOn({ url }, phrase) {
    const phone = new Phone({ network: DEVNET_NETWORK, serverUrl: url });
    await phone.client.open();
    await phone.setUp(phrase);
    await phone.online();
    return Object.assign(phone, { [Symbol.asyncDispose]: () => phone.close() });
}

/** The request that this phone's app would make, without making it. */
export async function requestOf(phone, route, options = {}) {
    const { config, platform, self } = phone.account;
    let made;
    const link = {
        request(request) {
            made = request;
            return Promise.resolve("unreachable");
        },
    };
    await new Http({ ...platform, link }, config.serverUrl, self.chat)
        .call(route, { ...options, attempts: 1 })
        .catch((error) => {
            if (!made) throw error;
        });
    return { ...made, timeoutMs: 60_000 };
}

/** "200", or a refusal's status and code. */
export async function outcomeOf(request) {
    const reply = await networkLink.request(await request);
    if (typeof reply === "string") return reply;
    if (reply.status === 200) return "200";
    return `${reply.status} ${decode(refusalSchema, reply.body).code}`;
}

/** A request's head as text, which says that `length` bytes follow. */
export function headOf({ headers, method, url }, length) {
    const { host, pathname, search } = new URL(url);
    const all = {
        ...headers,
        ...(length && {
            "content-length": length,
            "content-type": CONTENT_TYPE,
        }),
        host,
    };
    const lines = Object.entries(all).map((pair) => `${pair.join(": ")}\r\n`);
    return `${method} ${pathname}${search} HTTP/1.1\r\n${lines.join("")}\r\n`;
}

/** A bare connection, for requests that are sent slowly or whose replies are not read. */
export async function lineTo({ url }) {
    const line = connect(Number(new URL(url).port), "127.0.0.1");
    await once(
        line.on("error", () => undefined),
        "connect",
    );
    return line;
}

/** A socket that has been challenged and has not answered. */
export async function socketTo({ url }) {
    const socket = new WebSocket(url.replace("http", "ws") + SOCKET_PATH);
    const closed = new Promise((resolve) => socket.once("close", resolve));
    const messages = on(socket, "message", { close: ["close"] });
    const frames = (async function* () {
        for await (const [data] of messages)
            yield* decode(frameBatchSchema, data);
    })();
    /** The next frame of one of these types, or undefined once the socket has closed. */
    async function next(...types) {
        for (;;) {
            const { done, value } = await frames.next();
            if (done || types.includes(value.type)) return value;
        }
    }
    return {
        closed,
        next,
        nonce: (await next("challenge")).nonce,
        send: (...sent) => socket.send(encode(sent)),
        sendBytes: (bytes) => socket.send(bytes),
        [Symbol.dispose]: () => socket.terminate(),
    };
}

export function authFrameOf({ device, mailbox }, nonce) {
    const { secret } = device.transport;
    return {
        type: "auth",
        mailbox,
        signature: sign(nodePrimitives, secret, SOCKET_LABEL, nonce),
    };
}

/** Takes the place of the phone's own socket. */
export async function socketOf(phone) {
    phone.setOnline(false);
    const { config, self } = phone.account;
    const socket = await socketTo({ url: config.serverUrl });
    socket.send(authFrameOf(self, socket.nonce));
    await socket.next("ready");
    return socket;
}

export function envelopeFor(phone, changes = {}) {
    return {
        type: "send",
        id: toHex(random(8)),
        fromKey: random(32),
        ciphertext: random(100),
        kind: "message",
        toHash: phone.account.self.mailbox,
        listVersion: 1_000_000,
        pass: null,
        ...changes,
    };
}
