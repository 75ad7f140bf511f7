import {
    type Balances,
    broadcastTransaction,
    CONFIRMATIONS_NEEDED,
    confirmationsOf,
    type LookupResult,
    lookUpTransactions,
    MAX_LOOKUPS,
} from "@ecmw/wire/chain";

import type { ChainScopedStore } from "../shared/chainScopedStore.ts";
import type { GatewayClient } from "../shared/gatewayClient.ts";

import {
    highestBidAt,
    type OwnRecord,
    type TransactionRecord,
} from "./transactionRecord.ts";

function withLookup(
    record: TransactionRecord,
    lookup: LookupResult,
    { block, nonce }: Balances,
): TransactionRecord {
    if (typeof lookup !== "string") {
        return {
            ...record,
            place: "block",
            mined: lookup,
            lostSince: null,
            final: confirmationsOf(lookup, block) === CONFIRMATIONS_NEEDED,
        };
    }
    // A signed transaction can be mined for as long as its nonce is unused, whatever the node says of it.
    const isLost =
        lookup === "unknown" &&
        (record.own === null || record.own.nonce < nonce);
    const lostSince = isLost ? (record.lostSince ?? block) : null;
    return {
        ...record,
        place: lookup,
        lostSince,
        final: lostSince !== null && block - lostSince >= CONFIRMATIONS_NEEDED,
    };
}

interface Deps {
    address: string;
    gateway: GatewayClient;
    /** The server that made an order, to which its deposit must go. */
    gatewayOf: (orderId: string) => GatewayClient;
    records: ChainScopedStore<TransactionRecord>;
}

/** Polls each transaction until its outcome is twelve blocks old, and rebroadcasts those that the node has lost. */
export class TransactionTracker {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** `balances` must have been read before this call, or a transaction mined in between would look replaced. */
    async poll(balances: Balances): Promise<void> {
        const open = this.#deps.records.values().filter(({ final }) => !final);
        for (let start = 0; start < open.length; start += MAX_LOOKUPS) {
            const hashes = open
                .slice(start, start + MAX_LOOKUPS)
                .map(({ hash }) => hash);
            const lookups = await this.#deps.gateway.call(lookUpTransactions, {
                address: this.#deps.address,
                hashes,
            });
            for (const [index, hash] of hashes.entries()) {
                await this.#deps.records.update(hash, (record) =>
                    withLookup(record, lookups[index] ?? "waiting", balances),
                );
            }
        }
        const nonces = new Set(
            open.flatMap(({ own }) =>
                own && own.nonce >= balances.nonce ? own.nonce : [],
            ),
        );
        for (const nonce of [...nonces].sort((a, b) => a - b)) {
            const highestBid = highestBidAt(this.#deps.records.values(), nonce);
            if (highestBid?.place === "unknown")
                await this.broadcast(highestBid);
        }
    }

    /** Always sends the stored bytes, so a retry cannot pay twice. If there is no reply, the next poll retries. */
    async broadcast({
        hash,
        own: { orderId, signed },
    }: OwnRecord): Promise<void> {
        const { gateway, gatewayOf } = this.#deps;
        const reply = await (orderId === null ? gateway : gatewayOf(orderId))
            .call(broadcastTransaction, {
                signed,
                ...(orderId !== null && { orderId }),
            })
            .catch(() => undefined);
        if (!reply) return;
        const { rejection } = reply;
        await this.#deps.records.update(hash, (record) => ({
            ...record,
            own: record.own && { ...record.own, rejection },
            place:
                rejection === null && record.place === "unknown"
                    ? "waiting"
                    : record.place,
        }));
    }
}
