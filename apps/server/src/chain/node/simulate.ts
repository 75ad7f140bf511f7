import { AbiCoder, toQuantity } from "ethers";
import { z } from "zod";

import type { Simulation, SimulationQuery } from "@ecmw/wire/chain";

import { hexDataSchema } from "@ecmw/wire/chain";

import type { Rpc } from "./rpc.ts";

import { getter, wordsOf } from "./contracts.ts";
import { hexBigint, hexNumber, resultOf, RpcError } from "./rpc.ts";
import { logSchema, transfersInLogs, transfersInvolving } from "./transfers.ts";

/** An account that delegates under EIP-7702 has this code, and is still somebody's wallet. */
const DELEGATION_PREFIX = "0xef0100";
/** Only a revert with data has a code of its own (3). Geth reports the other failures as -32000. */
const EXECUTION_FAILURE =
    /revert|insufficient funds|out ?of ?(gas|funds)|invalid (opcode|jump)|gas required exceeds|EVM error/i;

const simulatedBlocksSchema = z.tuple([
    z.object({ calls: z.tuple([z.object({ logs: z.array(logSchema) })]) }),
]);

function reasonOf({ data, message }: RpcError): string {
    const stated = data?.startsWith("0x")
        ? AbiCoder.getBuiltinCallException("call", {}, data).reason
        : null;
    return (stated ?? message).slice(0, 200);
}

async function kindOf(
    rpc: Rpc,
    address: null | string,
): Promise<Simulation["recipientKind"]> {
    if (address === null) return "contract";
    const [code, ...tokenGetters] = await rpc.batch([
        ["eth_getCode", address, "latest"],
        getter(address, "decimals"),
        getter(address, "totalSupply"),
    ]);
    const bytes = resultOf(z.string(), code);
    if (bytes === "0x" || bytes.startsWith(DELEGATION_PREFIX)) return "account";
    return tokenGetters.every((response) => wordsOf(response).length > 0)
        ? "token"
        : "contract";
}

async function run(
    rpc: Rpc,
    { data, from, to, value }: SimulationQuery,
): Promise<Simulation["outcome"]> {
    // With no gas price the node asks only for `value`, so sending a whole balance can be simulated.
    const call = {
        from,
        ...(to !== null && { to }),
        value: toQuantity(value),
        input: data,
    };
    const [returned, gas, blocks] = await rpc.batch([
        ["eth_call", call, "latest"],
        ["eth_estimateGas", call, "latest"],
        [
            "eth_simulateV1",
            { blockStateCalls: [{ calls: [call] }], traceTransfers: true },
            "latest",
        ],
    ]);
    const failure = [returned, gas].find(
        (response) => response instanceof RpcError,
    );
    if (
        failure &&
        (failure.code === 3 || EXECUTION_FAILURE.test(failure.message))
    ) {
        return { succeeds: false, reason: reasonOf(failure) };
    }
    const logs =
        simulatedBlocksSchema.safeParse(blocks).data?.[0].calls[0].logs;
    return {
        succeeds: true,
        gas: String(resultOf(hexBigint, gas)),
        returned: resultOf(hexDataSchema, returned),
        transfers: logs
            ? transfersInvolving(from, transfersInLogs(logs))
            : null,
    };
}

export async function simulate(
    rpc: Rpc,
    query: SimulationQuery,
): Promise<Simulation> {
    const [nextNonce, recipientKind, outcome] = await Promise.all([
        rpc.one(hexNumber, "eth_getTransactionCount", query.from, "pending"),
        kindOf(rpc, query.recipient),
        run(rpc, query),
    ]);
    return { nextNonce, recipientKind, outcome };
}
