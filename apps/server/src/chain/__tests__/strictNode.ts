import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

/**
 * Stands in front of anvil and answers as stricter nodes do. `quirk(method, params)` gives
 * `{ result }` or `{ error }` to answer itself, and nothing to let anvil answer.
 */
export async function startStrictNode(rpcUrl, quirk) {
    const batches = [];
    const forward = (call) =>
        fetch(rpcUrl, {
            method: "POST",
            headers: { "content-type": "application/json" },
            body: JSON.stringify(call),
        }).then((reply) => reply.json());
    const server = createServer(async (request, response) => {
        const calls = await json(request);
        batches.push(calls.map(({ method }) => method));
        const answers = await Promise.all(
            calls.map(async (call) => ({
                id: call.id,
                ...((await quirk(call.method, call.params)) ??
                    (await forward(call))),
            })),
        );
        // JSON-RPC 2.0 lets a batch come back in any order.
        response.end(JSON.stringify(answers.reverse()));
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    return {
        batches,
        rpcUrl: `http://127.0.0.1:${server.address().port}`,
        stop() {
            server.closeAllConnections();
            server.close();
        },
    };
}

export function unsupported(method) {
    return {
        error: {
            code: -32601,
            message: `the method ${method} does not exist/is not available`,
        },
    };
}

/** Geth has neither an Otterscan nor a trace namespace. */
export function likeGeth(method) {
    return /^(ots|trace)_/.test(method) ? unsupported(method) : undefined;
}
