import { z } from "zod";

import { dropTransactions, type Send, toHex } from "./send.ts";

const DEFAULT_GAS = toHex(50_000_000);

const callSchema = z.looseObject({ from: z.string() });

const requestSchema = z.object({
    blockStateCalls: z.tuple([
        z.object({
            calls: z.array(callSchema),
            stateOverrides: z
                .record(z.string(), z.strictObject({ balance: z.string() }))
                .default({}),
        }),
    ]),
});

const receiptSchema = z.object({
    status: z.string(),
    gasUsed: z.string(),
    logs: z.array(z.unknown()),
});

async function run(
    send: Send,
    call: z.infer<typeof callSchema>,
): Promise<object> {
    const isPriced = "gasPrice" in call || "maxFeePerGas" in call;
    const transaction = {
        gas: DEFAULT_GAS,
        ...(!isPriced && { gasPrice: "0x0" }),
        ...call,
    };
    const returned = await send("eth_call", transaction, "latest").then(
        (returnData) => ({ returnData }),
        (error: unknown) => ({
            returnData: "0x",
            error: {
                code: 3,
                ...z
                    .object({ message: z.string(), data: z.unknown() })
                    .parse(error),
            },
        }),
    );
    if (!isPriced) await send("hardhat_setNextBlockBaseFeePerGas", "0x0");
    await send("hardhat_impersonateAccount", call.from);
    const hash = await send("eth_sendTransaction", transaction);
    await send("evm_mine");
    return {
        ...returned,
        ...receiptSchema.parse(await send("eth_getTransactionReceipt", hash)),
    };
}

/**
 * `eth_simulateV1` for one block, which Hardhat lacks: the calls are mined and then undone.
 * As on geth after the fork, `traceTransfers` adds nothing to the EVM's own logs.
 */
export async function simulate(
    send: Send,
    request: unknown,
): Promise<object[]> {
    const [{ calls, stateOverrides }] =
        requestSchema.parse(request).blockStateCalls;
    const snapshot = await send("evm_snapshot");
    try {
        await dropTransactions(send);
        for (const [address, { balance }] of Object.entries(stateOverrides))
            await send("hardhat_setBalance", address, balance);
        const results = [];
        for (const call of calls) results.push(await run(send, call));
        return [{ calls: results }];
    } finally {
        await send("evm_revert", snapshot);
    }
}
