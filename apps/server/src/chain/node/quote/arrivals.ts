import { Interface } from "ethers";
import { z } from "zod";

import type { Transfer } from "@ecmw/wire/chain";

import { wordsOf } from "../contracts.ts";
import { type Rpc, RpcError } from "../rpc.ts";

/** Enough for a transfer to a new holder, also under EIP-8037. */
const CALL_GAS = "0x7a120";

const erc20 = new Interface([
    "function balanceOf(address)",
    "function transfer(address, uint256)",
]);

const simulatedBlocksSchema = z.tuple([
    z.object({ calls: z.array(z.object({ returnData: z.string() })) }),
]);

/** For each transfer of a token, whether all of it would arrive. Null if the node cannot simulate. */
export async function arrivesWhole(
    rpc: Rpc,
    transfers: Transfer[],
): Promise<(boolean | null)[]> {
    const responses = await rpc.batch(
        transfers.map(({ amount, asset, from, to }) => {
            const call = (name: string, args: unknown[]): object => ({
                from,
                to: asset,
                input: erc20.encodeFunctionData(name, args),
                gas: CALL_GAS,
            });
            // Balances, since a token that keeps a share may still log the whole amount.
            const calls = [
                call("balanceOf", [to]),
                call("transfer", [to, amount]),
                call("balanceOf", [to]),
            ];
            return [
                "eth_simulateV1",
                { blockStateCalls: [{ calls }] },
                "latest",
            ];
        }),
    );
    return transfers.map(({ amount }, index) => {
        const response = responses[index];
        if (response instanceof RpcError && response.isNodeFailure)
            throw response;
        const calls = simulatedBlocksSchema.safeParse(response).data?.[0].calls;
        if (!calls) return null;
        const [before = 0n, , after = 0n] = calls.map(
            ({ returnData }) => wordsOf(returnData)[0],
        );
        return after - before >= BigInt(amount);
    });
}
