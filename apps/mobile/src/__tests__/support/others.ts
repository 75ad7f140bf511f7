import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { runInThisContext } from "node:vm";

import {
    CONTENT_TYPE,
    TIME_HEADER,
} from "../../../../../packages/wire/src/index.ts";

/** Node's own, which the preset has replaced inside the tests. */
const node = runInThisContext("({ fetch, WebSocket })");

/** A real network. `gate` stands in front of every request. */
export const realLink = {
    gate: async () => undefined,
    hasNetwork: () => true,
    isUnmetered: () => true,
    openSocket(url, events) {
        const socket = new node.WebSocket(url);
        socket.binaryType = "arraybuffer";
        socket.onmessage = ({ data }) => events.message(new Uint8Array(data));
        socket.onclose = ({ code }) => events.close(code);
        return socket;
    },
    async request(request) {
        const { body, headers, method, url } = request;
        try {
            await realLink.gate(request);
            const reply = await node.fetch(url, {
                body,
                headers: body
                    ? { ...headers, "content-type": CONTENT_TYPE }
                    : headers,
                method,
            });
            return {
                body: new Uint8Array(await reply.arrayBuffer()),
                serverTime: Number(reply.headers.get(TIME_HEADER)),
                status: reply.status,
            };
        } catch {
            return "unreachable";
        }
    },
};

/** Starts othersMain.mts. `ask` runs one of its commands. */
export async function startOthers() {
    const child = fork(path.join(__dirname, "othersMain.mts"), {
        execArgv: [],
    });
    const [serverUrl] = await once(child, "message");
    const waiting = new Map();
    child.on("message", (reply) => waiting.get(reply.id)(reply));
    return {
        serverUrl,
        async ask(name, argument = undefined) {
            const { error, result } = await new Promise((resolve) => {
                const id = waiting.size;
                waiting.set(id, resolve);
                child.send({ id, name, argument });
            });
            if (error) throw new Error(error);
            return result;
        },
        async stop() {
            child.disconnect();
            await once(child, "exit");
        },
    };
}
