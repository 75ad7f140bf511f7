import { dataSlice, id, zeroPadValue } from "ethers";
import { z } from "zod";

import type { Transfer } from "@ecmw/wire/chain";

import { addressSchema, hashSchema, NATIVE_ASSET } from "@ecmw/wire/chain";

import { hexBigint, hexNumber, type RpcCall } from "./rpc.ts";

export const TRANSFER_TOPIC = id("Transfer(address,address,uint256)");
/** From the Amsterdam fork on, every move of ETH is a Transfer log of this address (EIP-7708). */
export const ETH_LOG_ADDRESS = `0x${"f".repeat(39)}e`;
/** `eth_simulateV1` reports moved ETH as Transfer logs of this address (ERC-7528). */
const ETH_AS_TOKEN = `0x${"e".repeat(40)}`;

export const logSchema = z.object({
    address: addressSchema,
    topics: z.array(z.string()),
    data: z.string(),
});
export type Log = z.infer<typeof logSchema>;

export const minedLogSchema = logSchema.extend({
    transactionHash: hashSchema,
    blockNumber: hexNumber,
    blockTimestamp: hexNumber.nullish(),
});

/** The two log queries for what an address sent and what it received. */
export function transferLogCalls(
    address: string,
    filter: object,
    sentTopics = [TRANSFER_TOPIC],
): RpcCall[] {
    const holder = zeroPadValue(address, 32);
    return [
        [sentTopics, holder],
        [TRANSFER_TOPIC, null, holder],
    ].map((topics) => ["eth_getLogs", { ...filter, topics }]);
}

export const traceSchema = z.object({
    action: z.object({
        callType: z.string().optional(),
        from: addressSchema.optional(),
        to: addressSchema.nullish(),
        value: hexBigint.optional(),
        // These three describe a self-destruct.
        address: addressSchema.optional(),
        refundAddress: addressSchema.optional(),
        balance: hexBigint.optional(),
    }),
    traceAddress: z.array(z.int()),
    error: z.string().nullish(),
});

/** ERC-721 shares the event's signature but has a fourth topic and no data. */
export function transfersInLogs(logs: z.infer<typeof logSchema>[]): Transfer[] {
    // A simulation after the fork may report each move of ETH in both ways.
    const ethAddress = logs.some(({ address }) => address === ETH_LOG_ADDRESS)
        ? ETH_LOG_ADDRESS
        : ETH_AS_TOKEN;
    return logs.flatMap(({ address, data, topics }) => {
        const [topic, from, to] = topics;
        if (
            topic !== TRANSFER_TOPIC ||
            !from ||
            !to ||
            topics.length !== 3 ||
            data.length !== 66 ||
            (address === ETH_AS_TOKEN && address !== ethAddress)
        )
            return [];
        const asset = address === ethAddress ? NATIVE_ASSET : address;
        return {
            asset,
            from: dataSlice(from, 12),
            to: dataSlice(to, 12),
            amount: String(BigInt(data)),
        };
    });
}

/** ETH that contracts sent. A call below one that reverted moved nothing, though its own trace looks fine. */
export function transfersInTraces(
    traces: z.infer<typeof traceSchema>[],
): Transfer[] {
    const reverted = traces
        .filter(({ error }) => error)
        .map(({ traceAddress }) => traceAddress);
    return traces.flatMap(({ action, traceAddress }) => {
        const undone = reverted.some((parent) =>
            parent.every((step, depth) => traceAddress[depth] === step),
        );
        const [from, to, amount = 0n] =
            action.callType === "call"
                ? [action.from, action.to, action.value]
                : [action.address, action.refundAddress, action.balance];
        if (traceAddress.length === 0 || undone || !from || !to) return [];
        return { asset: NATIVE_ASSET, from, to, amount: String(amount) };
    });
}

export function transfersInvolving<Moved extends Transfer>(
    address: string,
    transfers: Moved[],
): Moved[] {
    return transfers.filter(
        ({ amount, from, to }) =>
            amount !== "0" && (from === address || to === address),
    );
}
