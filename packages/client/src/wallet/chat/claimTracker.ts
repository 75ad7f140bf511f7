import { toQuantity } from "ethers";

import { toHex } from "@ecmw/crypto";
import { DAY } from "@ecmw/wire";
import { CONFIRMATIONS_NEEDED, MAX_LOOKUPS } from "@ecmw/wire/chain";

import type { Contacts } from "../../contacts/index.ts";
import type { Chats } from "../../conversations/index.ts";
import type { Database, Transaction } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { Wallet } from "../wallet.ts";
import type { Wallets } from "../wallets.ts";
import type { CheckedClaim } from "./claims.ts";
import type { ClaimStore } from "./claimStore.ts";

import { transactionRecords } from "../records.ts";
import { WalletError } from "../shared/errors.ts";
import {
    type PaymentClaim,
    paymentReportKind,
    type Progress,
} from "./kinds.ts";

/** How long a claim is followed once it has an outcome, such as "dropped". */
const TRACKING_PERIOD = 30 * DAY;
const MAX_NONCE_READS = 5;

function keyOf({ isDropped, latestHash }: Progress): string {
    return `${latestHash} ${isDropped}`;
}

export interface ClaimTrackerDeps {
    chats: Chats;
    clock: Clock;
    contacts: Contacts;
    db: Database;
    tasks: Tasks;
    wallets: Wallets;
}

/** Finds out what became of claimed transactions, and tells the receivers of our own. */
export class ClaimTracker {
    readonly #claims: ClaimStore;
    readonly #deps: ClaimTrackerDeps;
    /** By message id. Two own devices that disagree would otherwise correct each other for ever. */
    readonly #lastReports = new Map<string, string>();

    constructor(claims: ClaimStore, deps: ClaimTrackerDeps) {
        const { db, tasks, wallets } = deps;
        this.#claims = claims;
        this.#deps = deps;
        const reports = tasks.job(() => this.#reportChanges());
        db.watch(transactionRecords, reports.wake);
        reports.wake();
        wallets.onEach((wallet) => this.#follow(wallet));
    }

    /** Runs the report's handler on this device too. */
    report(
        tx: Transaction,
        claim: Omit<PaymentClaim, "datedAt">,
        progress: Progress,
    ): Promise<void> {
        const {
            amount,
            asset,
            chainId,
            conversationId,
            from,
            hash,
            messageId,
            nonce,
            requestId,
            to,
        } = claim;
        const { chats, wallets } = this.#deps;
        const proof = toHex(wallets.addressProofOf(from));
        tx.afterCommit(() => this.#lastReports.set(messageId, keyOf(progress)));
        return chats.sendControlMessage(tx, conversationId, paymentReportKind, {
            messageId,
            payment: {
                chainId,
                asset,
                amount,
                from,
                to,
                nonce,
                hash,
                requestId,
                proof,
            },
            progress,
        });
    }

    /** Rides on the wallet's polls, so it asks the server nothing while the wallet would not. */
    #follow(wallet: Wallet): void {
        let nextBlock = 0;
        const nonces = this.#deps.tasks.job(async () => {
            const { block } = wallet.state;
            if (block < nextBlock) return;
            try {
                if (await this.#findSpentNonces(wallet, block))
                    nextBlock = block + CONFIRMATIONS_NEEDED;
            } catch (error) {
                // The wallet's view shows what is wrong with the server.
                if (!(error instanceof WalletError)) throw error;
            }
        });
        // By hash, since a node without an index searches only recent blocks, and a cancellation moves nothing.
        wallet.registerLookups((records) => {
            const unmined = this.#unmined(wallet);
            if (unmined.length === 0) return [];
            nonces.wake();
            const inBlocks = new Set(
                records
                    .filter(({ place }) => place === "block")
                    .map(({ hash }) => hash),
            );
            return unmined
                .flatMap(({ from, hash: first, nonce, reported }) =>
                    [...new Set([first, reported?.latestHash ?? first])].map(
                        (hash) => ({ from, hash, nonce }),
                    ),
                )
                .filter(({ hash }) => !inBlocks.has(hash))
                .slice(0, MAX_LOOKUPS);
        });
    }

    /** A payer may never report a cancellation, but their nonce shows it. Returns whether there was anything to check. */
    async #findSpentNonces(wallet: Wallet, block: number): Promise<boolean> {
        const isSearched = ({ asset, isNonceSpent }: CheckedClaim): boolean =>
            !isNonceSpent && wallet.tokens.assets.has(asset);
        const payers = [
            ...new Set(
                this.#unmined(wallet)
                    .filter(isSearched)
                    .map(({ from }) => from),
            ),
        ];
        const counts = new Map<string, number>();
        for (const payer of payers.slice(0, MAX_NONCE_READS)) {
            const reply = await wallet.readChain({
                method: "eth_getTransactionCount",
                params: [
                    payer,
                    toQuantity(Math.max(0, block - CONFIRMATIONS_NEEDED + 1)),
                ],
            });
            if ("result" in reply) counts.set(payer, Number(reply.result));
        }
        const spent = (): CheckedClaim[] =>
            this.#unmined(wallet).filter(
                (claim) =>
                    isSearched(claim) &&
                    claim.nonce < (counts.get(claim.from) ?? 0),
            );
        if (spent().length === 0) return payers.length > 0;

        // A speed-up spends the nonce too, so the history must first have been searched for one.
        await wallet.refresh();
        const { completeSince, isLoading } = wallet.overview.history;
        for (const claim of spent())
            if (!isLoading && (completeSince ?? 0) <= claim.datedAt)
                await this.#claims.markNonceSpent(claim);
        return true;
    }

    /** An unseen one of any age, since a new device loads old history only on request. */
    #followed(): CheckedClaim[] {
        const { clock, contacts } = this.#deps;
        return this.#claims
            .checked()
            .filter(
                ({ conversationId, datedAt, state }) =>
                    (state === "unseen" ||
                        clock.now() - datedAt < TRACKING_PERIOD) &&
                    contacts.relation(conversationId) === "accepted",
            );
    }

    async #reportChanges(): Promise<void> {
        for (const claim of this.#followed()) {
            const { hash, messageId, progress, reported } = claim;
            const told = [
                keyOf(reported ?? { latestHash: hash, isDropped: false }),
                this.#lastReports.get(messageId),
            ];
            if (progress && !told.includes(keyOf(progress)))
                await this.#deps.db.transact((tx) =>
                    this.report(tx, claim, progress),
                );
        }
    }

    /** Each chat's newest first, then each one's next, so that one contact cannot take every look-up. */
    #unmined({ address }: Wallet): CheckedClaim[] {
        const countByChat = new Map<string, number>();
        return this.#followed()
            .filter(
                ({ account, confirmations }) =>
                    account === address && confirmations === 0,
            )
            .sort((a, b) => b.datedAt - a.datedAt)
            .map((claim) => {
                const turn = countByChat.get(claim.conversationId) ?? 0;
                countByChat.set(claim.conversationId, turn + 1);
                return { claim, turn };
            })
            .sort((a, b) => a.turn - b.turn)
            .map(({ claim }) => claim);
    }
}
