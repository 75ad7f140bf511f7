import type { AddressInfo } from "node:net";

import { once } from "node:events";
import * as http from "node:http";
import { buffer } from "node:stream/consumers";
import { WebSocket, WebSocketServer } from "ws";

import { AUTH_HEADER } from "@ecmw/wire";

import type { Exchange } from "../evidence.ts";

import { place, type Value } from "../search.ts";
import { unwatched } from "./hosts.ts";

export interface Wiretap extends AsyncDisposable {
    traffic: Exchange[];
    url: string;
}

/** Stands where an operator's TLS proxy would: it adds `headers`, and keeps every request, reply and frame. */
export async function startWiretap(
    serverUrl: string,
    headers: Record<string, string>,
): Promise<Wiretap> {
    const traffic: Exchange[] = [];
    const keep = (name: string, isSigned: boolean, ...parts: Value[]): void =>
        void traffic.push({ ...place(name, ...parts), isSigned });

    async function forward(
        request: http.IncomingMessage,
        response: http.ServerResponse,
    ): Promise<void> {
        const { method = "", rawHeaders, url = "" } = request;
        const isSigned = AUTH_HEADER in request.headers;
        const body = await buffer(request);
        keep(`${method} ${url}`, isSigned, url, ...rawHeaders, body);
        const onward = unwatched(() =>
            http.request(serverUrl + url, {
                headers: { ...request.headers, ...headers },
                method,
            }),
        );
        const [reply] = (await once(onward.end(body), "response")) as [
            http.IncomingMessage,
        ];
        const answer = await buffer(reply);
        keep(
            `the reply to ${method} ${url}`,
            isSigned,
            ...reply.rawHeaders,
            answer,
        );
        response.writeHead(reply.statusCode ?? 502, reply.headers).end(answer);
    }

    function pass(from: WebSocket, to: WebSocket, name: string): void {
        from.on("message", (bytes: Buffer) => {
            keep(name, true, bytes);
            to.send(bytes);
        });
        from.on("error", () => to.terminate());
        // Codes from 4000 are the protocol's own, which the client acts on.
        from.on("close", (code) =>
            code >= 4000 ? to.close(code) : to.terminate(),
        );
    }

    const proxy = http.createServer((request, response) => {
        forward(request, response).catch(() => response.destroy());
    });
    const sockets = new WebSocketServer({ server: proxy });
    sockets.on("connection", (device, { url }) => {
        const server = unwatched(
            () => new WebSocket(serverUrl + (url ?? ""), { headers }),
        );
        pass(device, server, "a frame from a device");
        pass(server, device, "a frame from the server");
    });
    await once(proxy.listen(0, "127.0.0.1"), "listening");
    return {
        traffic,
        url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
        async [Symbol.asyncDispose]() {
            for (const device of sockets.clients) device.terminate();
            proxy.closeAllConnections();
            await proxy[Symbol.asyncDispose]();
        },
    };
}
