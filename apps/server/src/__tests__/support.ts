import { once } from "node:events";
import { mkdtempDisposableSync } from "node:fs";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import { networkLink } from "@ecmw/client/core/transport";
import { DEVNET_NETWORK } from "@ecmw/devnet";
import { Phone, randomBytes } from "@ecmw/testkit";
import { BareSocket, SignedHttp, wiringOn } from "@ecmw/testkit/bare";
import { createDatabase, TEST_POSTGRES } from "@ecmw/testkit/servers";
import { CONTENT_TYPE, decode, encode, refusalSchema } from "@ecmw/wire";

export const random = randomBytes;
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

/** The request over HTTP that this phone's account would sign, without making it. */
export function requestOf(
    { account: { config, self }, clock },
    route,
    options,
) {
    return signedRequest(
        { chat: self.chat, ...config, signedAt: clock.now() },
        route,
        options,
    );
}

export function signedRequest(
    { chat, serverUrl, signedAt },
    route,
    { body, member, params = {} } = {},
) {
    return new SignedHttp(wiringOn(networkLink), serverUrl, chat).request(
        {
            body: body && encode(body),
            member,
            params,
            route,
            timeoutMs: 60_000,
        },
        signedAt,
    );
}

/** "200", or a refusal's status and code. */
export async function outcomeOf(request) {
    const reply = await networkLink.request(request);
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

export function credentialsOf({ account: { self } }) {
    const { device, mailbox, pass } = self;
    return { mailbox, pass, transportSecret: device.transport.secret };
}

/** Takes the place of the phone's own socket. */
export function socketOf(phone) {
    phone.setOnline(false);
    return BareSocket.signIn(
        phone.account.config.serverUrl,
        credentialsOf(phone),
    );
}
