import { AbiCoder, toQuantity } from "ethers";
import { z } from "zod";

import type { Simulation, SimulationQuery } from "@ecmw/wire/chain";

import { hexDataSchema, maxGasOf } from "@ecmw/wire/chain";

import type { Rpc } from "./rpc.ts";

import { headerSchema } from "./blocks.ts";
import { getter, wordsOf } from "./contracts.ts";
import { maxGasAt } from "./fee.ts";
import { grantsInLogs } from "./grants.ts";
import { nftsInLogs } from "./nfts.ts";
import { hexBigint, hexNumber, resultOf, RpcError } from "./rpc.ts";
import { logSchema, transfersInLogs, transfersInvolving } from "./transfers.ts";
import { wrapsInLogs } from "./wraps.ts";

/** An account that delegates under EIP-7702 has this code, and is still somebody's wallet. */
const DELEGATION_PREFIX = "0xef0100";
/** Only a revert with data has a code of its own (3). Geth reports the other failures as -32000. */
const EXECUTION_FAILURE =
    /revert|insufficient funds|enough funds|out ?of ?(gas|funds)|intrinsic gas|invalid (opcode|jump)|gas required exceeds|EVM error/i;

const simulatedBlocksSchema = z.tuple([
    z.object({
        calls: z.tuple([
            z.object({
                status: hexNumber,
                logs: z.array(logSchema),
                error: z.object({ message: z.string() }).nullish(),
            }),
        ]),
    }),
]);

const proposerFieldsSchema = z.object({
    miner: z.string(),
    mixHash: z.string(),
});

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

/** The call as JSON-RPC takes it. With no gas price the node asks only for `value`, so a whole balance can be tried. */
function requestOf(
    { data, from, terms, to, value }: SimulationQuery,
    maxGas: bigint,
): object {
    const gas = BigInt(terms?.gasLimit ?? maxGas);
    return {
        from,
        ...(to !== null && { to }),
        value: toQuantity(value),
        input: data,
        gas: toQuantity(gas < maxGas ? gas : maxGas),
        ...(terms && {
            maxFeePerGas: toQuantity(terms.maxFeePerGas),
            maxPriorityFeePerGas: toQuantity(terms.maxPriorityFeePerGas),
        }),
    };
}

async function run(
    rpc: Rpc,
    query: SimulationQuery,
    wrappedEth: string | undefined,
): Promise<Simulation["outcome"]> {
    const { from, terms, to } = query;
    const [head, code] = await rpc.batch([
        ["eth_getBlockByNumber", "latest", false],
        ["eth_getCode", to ?? from, "latest"],
    ]);
    const { baseFee } = resultOf(headerSchema, head);
    if (terms && BigInt(terms.maxFeePerGas) < baseFee)
        return {
            succeeds: false,
            reason: "max fee per gas less than block base fee",
        };

    const call = requestOf(query, maxGasOf({ maxGas: maxGasAt(head) }));
    const { miner, mixHash } = proposerFieldsSchema.safeParse(head).data ?? {};
    // A simulated block has zeros in these fields unless it is given others, which a contract can see too.
    const block = {
        calls: [call],
        blockOverrides: {
            feeRecipient: miner,
            prevRandao: mixHash,
            ...(terms && { baseFeePerGas: toQuantity(baseFee) }),
        },
    };
    const [returned, gas, blocks] = await rpc.batch([
        ["eth_call", call, "latest"],
        ["eth_estimateGas", call, "latest"],
        [
            "eth_simulateV1",
            {
                blockStateCalls: [block],
                traceTransfers: true,
                validation: !!terms,
            },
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
    const success = {
        succeeds: true as const,
        gas: String(resultOf(hexBigint, gas)),
        isFixedGas: to !== null && code === "0x",
        returned: resultOf(hexDataSchema, returned),
    };
    const traced = simulatedBlocksSchema.safeParse(blocks).data?.[0].calls[0];
    if (!traced) return { ...success, transfers: null };
    const { error, logs, status } = traced;
    // It runs in the next block, where a deadline may have passed. A failed call has no logs, which would read as harmless.
    if (status !== 1)
        return {
            succeeds: false,
            reason: (error?.message ?? "execution reverted").slice(0, 200),
        };
    return {
        ...success,
        transfers: transfersInvolving(from, [
            ...transfersInLogs(logs),
            ...wrapsInLogs(logs, wrappedEth),
        ]),
        nfts: transfersInvolving(from, nftsInLogs(logs)),
        grants: await grantsInLogs(rpc, from, logs),
    };
}

export async function simulate(
    rpc: Rpc,
    query: SimulationQuery,
    wrappedEth?: string,
): Promise<Simulation> {
    const [nextNonce, recipientKind, outcome] = await Promise.all([
        rpc.one(hexNumber, "eth_getTransactionCount", query.from, "pending"),
        kindOf(rpc, query.recipient),
        run(rpc, query, wrappedEth),
    ]);
    return { nextNonce, recipientKind, outcome };
}
