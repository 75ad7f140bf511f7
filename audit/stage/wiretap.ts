import type { AddressInfo, Socket } from "node:net";

import { once } from "node:events";
import * as http from "node:http";
import { buffer } from "node:stream/consumers";
import { WebSocket, WebSocketServer } from "ws";

import { SOCKET_PATHS } from "@ecmw/wire";

import type { TappedConnection } from "../evidence.ts";

import { place, type Value } from "../search.ts";
import { unwatched } from "./hosts.ts";

/** A phone's name travels in a socket's address or in the user agent. It is the answer key, which a real server lacks. */
const OWNER = /zqowner-(\w+)/;

export const ownerMark = (name: string): string => `zqowner-${name}`;

export interface Wiretap extends AsyncDisposable {
    connections: TappedConnection[];
    url: string;
}

/** Stands where an operator's TLS proxy would: it adds `headers`, and keeps every byte by its TCP connection. */
export async function startWiretap(
    serverUrl: string,
    headers: Record<string, string> = {},
): Promise<Wiretap> {
    const connections: TappedConnection[] = [];
    const bySocket = new WeakMap<Socket, TappedConnection>();

    function connectionOf({
        rawHeaders,
        socket,
        url,
    }: http.IncomingMessage): TappedConnection {
        const connection = bySocket.get(socket) ?? {
            carrier: "http",
            owner: undefined,
            payloads: [],
            places: [],
        };
        if (!bySocket.has(socket)) connections.push(connection);
        bySocket.set(socket, connection);
        connection.owner ??= OWNER.exec([url, ...rawHeaders].join())?.[1];
        return connection;
    }

    function keep(
        connection: TappedConnection,
        name: string,
        payload: Uint8Array,
        ...head: Value[]
    ): void {
        connection.payloads.push(payload);
        connection.places.push(place(name, ...head, payload));
    }

    async function forward(
        request: http.IncomingMessage,
        response: http.ServerResponse,
    ): Promise<void> {
        const { method = "", rawHeaders, url = "" } = request;
        const connection = connectionOf(request);
        const body = await buffer(request);
        keep(connection, `${method} ${url}`, body, url, ...rawHeaders);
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
            connection,
            `the reply to ${method} ${url}`,
            answer,
            ...reply.rawHeaders,
        );
        response.writeHead(reply.statusCode ?? 502, reply.headers).end(answer);
    }

    function pass(
        connection: TappedConnection,
        from: WebSocket,
        to: WebSocket,
        name: string,
    ): void {
        from.on("message", (bytes: Buffer) => {
            keep(connection, name, bytes);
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
    sockets.on("connection", (device, request) => {
        const { rawHeaders, url = "" } = request;
        const connection = connectionOf(request);
        connection.carrier = url.startsWith(SOCKET_PATHS.anonymous)
            ? "anonymous"
            : "account";
        keep(
            connection,
            "a socket's opening",
            new Uint8Array(),
            url,
            ...rawHeaders,
        );
        const server = unwatched(
            () => new WebSocket(serverUrl + url, { headers }),
        );
        pass(connection, device, server, "a frame from a device");
        pass(connection, server, device, "a frame from the server");
    });
    await once(proxy.listen(0, "127.0.0.1"), "listening");
    return {
        connections,
        url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
        async [Symbol.asyncDispose]() {
            for (const device of sockets.clients) device.terminate();
            proxy.closeAllConnections();
            await proxy[Symbol.asyncDispose]();
        },
    };
}
