import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { describe, expect, onTestFinished, test } from "vitest";

import { fetchLink, networkLink } from "../link.ts";

async function listen(handle) {
    const server = createServer(handle).listen(0, "127.0.0.1");
    await once(server, "listening");
    onTestFinished(() => void server.close().closeAllConnections());
    return { server, url: `http://127.0.0.1:${server.address().port}` };
}

/** A server that sends every request and handshake on to another, which counts its visitors. */
async function redirecting(status) {
    const elsewhere = await listen((_, response) => response.end());
    const visits = [];
    elsewhere.server.on("connection", (socket) => visits.push(socket));
    const { url } = await listen((_, response) =>
        response.writeHead(status, { location: elsewhere.url }).end(),
    );
    return { url, visits };
}

describe.each([
    ["Node's link", networkLink],
    ["the app's link", fetchLink(fetch)],
])("%s", (_, link) => {
    const ask = (url, more) =>
        link.request({
            headers: {},
            method: "GET",
            timeoutMs: 0,
            url,
            ...more,
        });

    test.each([301, 302, 303, 307, 308])("follows no %i", async (status) => {
        const { url, visits } = await redirecting(status);
        const post = { body: Uint8Array.of(1), method: "POST" };
        expect(await ask(url)).toMatchObject({ status });
        expect(await ask(url, post)).toMatchObject({ status });
        await new Promise((close) =>
            link.openSocket(url.replace("http", "ws"), { close }),
        );
        expect(visits).toEqual([]);
    });

    test("sends exactly the bytes of a view", async () => {
        const { url } = await listen(async (request, response) =>
            response.end(await buffer(request)),
        );
        const body = Uint8Array.of(9, 0, 255, 9).subarray(1, 3);
        const reply = await ask(url, { body, method: "PUT" });
        expect(reply.body).toEqual(Uint8Array.of(0, 255));
    });

    test("tells a silent server from one that hangs up", async () => {
        const silent = await listen(() => undefined);
        const rude = await listen(({ socket }) => socket.destroy());
        expect(await ask(silent.url, { timeoutMs: 20 })).toBe("slow");
        expect(await ask(rude.url)).toBe("unreachable");
    });
});
