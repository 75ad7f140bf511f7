import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { passTime, until, World } from "@ecmw/testkit";
import {
    AUTH_HEADER,
    decode,
    MINUTE,
    PROTOCOL_FIELD,
    PROTOCOL_VERSION,
    refusalSchema,
} from "@ecmw/wire";
import { getBlob } from "@ecmw/wire/blobs";
import { readIdentity } from "@ecmw/wire/identity";

const OLD = 0;
const NOBODY = "00".repeat(32);

let world;
beforeEach(async () => {
    world = await World.start();
});
afterEach(() => world.close());

const lookUp = ({ account }) =>
    account.anonymous.call(readIdentity, { params: { account: NOBODY } });
const download = ({ account }) =>
    account.http.call(getBlob, { params: { name: NOBODY } });
const spyOn = ({ link }) => ({
    requests: vi.spyOn(link, "request").mock,
    sockets: vi.spyOn(link, "openSocket").mock,
});

test("the app states its version on its requests and on its socket", async () => {
    const ann = await world.newPerson();
    const { requests, sockets } = spyOn(ann);
    ann.link.cut();
    await ann.online();
    await expect(download(ann)).rejects.toMatchObject({ status: 404 });
    expect([
        requests.lastCall[0].headers[PROTOCOL_FIELD],
        new URL(sockets.lastCall[0]).searchParams.get(PROTOCOL_FIELD),
    ]).toEqual([String(PROTOCOL_VERSION), String(PROTOCOL_VERSION)]);
});

test("the server refuses only a version that is too old, in a way that another origin can read", async () => {
    const call = (path, headers, method = "GET") =>
        fetch(world.server.url + path, {
            headers: { origin: "http://localhost", ...headers },
            method,
        });
    const path = `/blobs/${NOBODY}`;
    for (const headers of [
        {},
        { [PROTOCOL_FIELD]: String(PROTOCOL_VERSION + 1) },
    ])
        expect((await call(path, headers)).status).toBe(404);
    for (const called of [path, "/gone"]) {
        const reply = await call(called, { [PROTOCOL_FIELD]: String(OLD) });
        expect([
            reply.status,
            decode(refusalSchema, await reply.bytes()).code,
            reply.headers.get("access-control-allow-origin"),
        ]).toEqual([426, "app_too_old", "*"]);
    }
    // Release 0.1.0 signs, and states no version.
    expect((await call("/sync", { [AUTH_HEADER]: "signed" })).status).toBe(426);
    const preflight = await call(
        path,
        { "access-control-request-method": "GET" },
        "OPTIONS",
    );
    expect(preflight.headers.get("access-control-allow-headers")).toContain(
        PROTOCOL_FIELD,
    );
});

test("an app that is too old says so, stays quiet, and sends what it queued after the update", async () => {
    const [ann, bob] = [await world.newPerson(), await world.newPerson()];
    await world.befriend(ann, bob);
    ann.link.protocol = OLD;
    ann.link.cut();
    await until(() => ann.account.socket.isTooOld);
    for (const call of [lookUp, download])
        await expect(call(ann)).rejects.toThrow("Update the app");
    expect(ann.account.socket.outage().message).toContain("Update the app");

    const { requests, sockets } = spyOn(ann);
    await ann.account.chats.send(bob.chatKey, "Hello");
    await ann.account.settings.update({ currency: "EUR" });
    await passTime(10 * MINUTE);
    expect(sockets.calls).toEqual([]);
    expect(requests.calls.length).toBeLessThan(30);
    expect((await ann.messages(bob)).at(-1).state).toBe("queued");

    ann.link.protocol = null;
    await ann.restart();
    await until(async () => (await bob.texts(ann)).includes("Hello"));
    expect(ann.account.socket.isTooOld).toBe(false);
});

test("a device that has yet to enrol learns it too", async () => {
    const phone = await world.newPhone();
    phone.link.protocol = OLD;
    await phone.setUp();
    await until(() => phone.account.socket.isTooOld);
    expect(phone.account.enrolment.state).toBe("pending");
});
