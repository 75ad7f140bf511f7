// Hardhat's EVM as a process of its own. It is used as a library, so it reads no project and needs no compiler.
import type { AddressInfo } from "node:net";

import { createHardhatRuntimeEnvironment } from "hardhat/hre";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { z } from "zod";

import { AnvilDialect } from "./anvilDialect.ts";

const callSchema = z.object({
    id: z.unknown(),
    method: z.string(),
    params: z.array(z.unknown()).default([]),
});

const failureSchema = z.object({
    code: z.int().catch(-32603),
    message: z.string(),
    data: z.string().optional().catch(undefined),
});

const [chainId, blockGasLimit] = process.argv.slice(2).map(Number) as [
    number,
    number,
];
const hardhat = await createHardhatRuntimeEnvironment(
    {
        networks: {
            default: {
                type: "edr-simulated",
                hardfork: "amsterdam",
                chainId,
                blockGasLimit,
                // Otherwise each block is a second later than the last, and the chain runs ahead of the clock.
                allowBlocksWithSameTimestamp: true,
                mining: { auto: false },
                throwOnTransactionFailures: false,
                // After the fork, the cap no longer counts the gas for new state (EIP-8037). Hardhat's still does.
                transactionGasCap: false,
            },
        },
    },
    {},
    import.meta.dirname,
);
const { provider } = await hardhat.network.create();
const node = new AnvilDialect((method, ...params) =>
    provider.request({ method, params }),
);

async function answer(call: unknown): Promise<object> {
    const { id, method, params } = callSchema.parse(call);
    const outcome = await node.request(method, params).then(
        (result) => ({ result: result ?? null }),
        (error: unknown) => ({ error: failureSchema.parse(error) }),
    );
    return { jsonrpc: "2.0", id, ...outcome };
}

const server = createServer((request, response) => {
    json(request)
        .then((body) =>
            Array.isArray(body) ? Promise.all(body.map(answer)) : answer(body),
        )
        .then((reply) =>
            response
                .setHeader("content-type", "application/json")
                .end(JSON.stringify(reply)),
        )
        .catch(() => response.writeHead(400).end());
});
// A client that reuses a connection just as it times out would see a failed call.
server.keepAliveTimeout = 0;
await once(server.listen(0, "127.0.0.1"), "listening");
console.log(`Listening on 127.0.0.1:${(server.address() as AddressInfo).port}`);
// The pipe closes when the parent dies, however it does.
process.stdin.resume().once("end", () => process.exit());
