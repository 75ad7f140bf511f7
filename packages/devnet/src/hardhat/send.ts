import { z } from "zod";

/** One JSON-RPC call to Hardhat itself. */
export type Send = (method: string, ...params: unknown[]) => Promise<unknown>;

export const toHex = (value: bigint | number): string =>
    `0x${value.toString(16)}`;

const pendingSchema = z.array(
    z.object({
        hash: z.string(),
        gasPrice: z.string(),
        maxFeePerGas: z.string().optional(),
    }),
);

/** Drops the pending transactions that bid under `price`, or all of them. */
export async function dropTransactions(
    send: Send,
    price = Infinity,
): Promise<void> {
    const pending = pendingSchema.parse(await send("eth_pendingTransactions"));
    for (const { gasPrice, hash, maxFeePerGas = gasPrice } of pending)
        if (Number(maxFeePerGas) < price)
            await send("hardhat_dropTransaction", hash);
}
