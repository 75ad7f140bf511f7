import { Transaction } from "ethers";

import { type Mined, NATIVE_ASSET } from "@ecmw/wire/chain";

import type { ChainGateway } from "./gateway.ts";

const GAS = 21_000n;
const GAS_PRICE = 1_000_000_000n;

/**
 * A stand-in for tests that need no real chain. Every address holds `wei`, whatever it sends,
 * and each reading of the balances is one block later, so confirmations step up to 12.
 */
export function createFixedGateway(
    chainId: number,
    wei: bigint,
    now: () => number = Date.now,
): ChainGateway {
    const mined = new Map<string, Mined>();
    const sentBy = (address: string): number =>
        [...mined.values()].filter(({ from }) => from === address).length;
    let block = 0;
    return {
        balances: ({ address }) =>
            Promise.resolve({
                chainId,
                block: ++block,
                nonce: sentBy(address),
                amounts: { [NATIVE_ASSET]: String(wei) },
            }),
        prices: () => Promise.resolve({ usd: {}, rates: { USD: 1 } }),
        fee: () => Promise.resolve({ baseFee: "0", tip: String(GAS_PRICE) }),
        simulate: ({ from }) =>
            Promise.resolve({
                nextNonce: sentBy(from),
                recipientKind: "account",
                outcome: {
                    succeeds: true,
                    gas: String(GAS),
                    isFixedGas: true,
                    returned: "0x",
                    transfers: null,
                },
            }),
        broadcast(signed) {
            const transaction = Transaction.from(signed);
            const [hash = "", from = "", to = ""] = [
                transaction.hash,
                transaction.from,
                transaction.to,
            ].map((hex) => hex?.toLowerCase());
            const transfers = [
                {
                    asset: NATIVE_ASSET,
                    from,
                    to,
                    amount: String(transaction.value),
                },
            ];
            mined.set(hash, {
                hash,
                from,
                to,
                nonce: transaction.nonce,
                block: block + 1,
                time: now(),
                succeeded: true,
                fee: String(GAS * GAS_PRICE),
                transfers,
            });
            return Promise.resolve(null);
        },
        lookUp: ({ hashes }) =>
            Promise.resolve(hashes.map((hash) => mined.get(hash) ?? "unknown")),
        history: ({ firstBlock }) =>
            Promise.resolve({
                transactions: [],
                reachedBlock: firstBlock,
                horizon: null,
            }),
        approvals: () =>
            Promise.resolve({ logged: [], reached: null, isFlooded: false }),
        allowances: ({ keys }) => Promise.resolve(keys.map(() => null)),
        quote: () => Promise.resolve({ quotes: [], wei: null }),
        read: () =>
            Promise.resolve({
                error: {
                    code: -32601,
                    message: "The stand-in runs no contracts.",
                },
            }),
    };
}
