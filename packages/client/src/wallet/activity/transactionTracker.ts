import {
    type Balances,
    broadcastTransaction,
    CONFIRMATIONS_NEEDED,
    confirmationsOf,
    lookUpTransactions,
    MAX_LOOKUPS,
    type Whereabouts,
} from "@ecmw/wire/chain";

import type { Shelf } from "../shared/chainScopedStore.ts";
import type { WalletContext } from "../shared/context.ts";

import { type Entry, frontRunner, type OwnEntry } from "./transactionRecord.ts";

function withNews(
    entry: Entry,
    news: Whereabouts,
    { block, nonce }: Balances,
): Entry {
    if (typeof news !== "string") {
        return {
            ...entry,
            place: "block",
            mined: news,
            lostSince: null,
            final: confirmationsOf(news, block) === CONFIRMATIONS_NEEDED,
        };
    }
    // A signed transaction can be mined for as long as its nonce is unused, whatever the node says of it.
    const isLost =
        news === "unknown" && (entry.own === null || entry.own.nonce < nonce);
    const lostSince = isLost ? (entry.lostSince ?? block) : null;
    return {
        ...entry,
        place: news,
        lostSince,
        final: lostSince !== null && block - lostSince >= CONFIRMATIONS_NEEDED,
    };
}

/** Follows transactions until twelve blocks have passed over their outcome. */
export class Tracker {
    readonly #context: WalletContext;
    readonly #entries: Shelf<Entry>;

    constructor(context: WalletContext, entries: Shelf<Entry>) {
        this.#context = context;
        this.#entries = entries;
    }

    /** `balances` must have been read before this call, so that a used nonce is never news to the lookup. */
    async follow(balances: Balances): Promise<void> {
        const open = this.#entries.values().filter(({ final }) => !final);
        for (let start = 0; start < open.length; start += MAX_LOOKUPS) {
            const hashes = open
                .slice(start, start + MAX_LOOKUPS)
                .map(({ hash }) => hash);
            const news = await this.#context.ask(lookUpTransactions, {
                address: this.#context.address,
                hashes,
            });
            for (const [index, hash] of hashes.entries()) {
                await this.#entries.change(hash, (entry) =>
                    withNews(entry, news[index] ?? "waiting", balances),
                );
            }
        }
        const nonces = new Set(
            open.flatMap(({ own }) =>
                own && own.nonce >= balances.nonce ? own.nonce : [],
            ),
        );
        for (const nonce of [...nonces].sort((a, b) => a - b)) {
            const leader = frontRunner(this.#entries.values(), nonce);
            if (leader?.place === "unknown") await this.broadcast(leader);
        }
    }

    /** Always the stored bytes, so a second try cannot become a second payment. Without an answer, the next round tries again. */
    async broadcast({
        hash,
        own: { orderId, signed },
    }: OwnEntry): Promise<void> {
        const answer = await this.#context
            .ask(broadcastTransaction, {
                signed,
                ...(orderId !== null && { orderId }),
            })
            .catch(() => undefined);
        if (!answer) return;
        const { rejection } = answer;
        await this.#entries.change(hash, (entry) => ({
            ...entry,
            own: entry.own && { ...entry.own, rejection },
            place:
                rejection === null && entry.place === "unknown"
                    ? "waiting"
                    : entry.place,
        }));
    }
}
