import { type Primitives, toHex } from "@ecmw/crypto";
import { DAY } from "@ecmw/wire";
import { type Asset, MAX_LOOKUPS } from "@ecmw/wire/chain";

import type {
    Collection,
    Database,
    Transaction,
} from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { Payment } from "../calldata/action.ts";
import type { PreparedTransaction } from "../send/review.ts";
import type { Consent } from "../send/transactionSender.ts";
import type { Wallet } from "../wallet.ts";

import {
    contactRecords,
    type Contacts,
    profiles,
    relationOf,
} from "../../contacts/index.ts";
import {
    type Chats,
    type Message,
    messages,
} from "../../conversations/index.ts";
import {
    minedAt,
    type OwnRecord,
    type TransactionRecord,
} from "../activity/transactionRecord.ts";
import { formatAmount } from "../input/amount.ts";
import { ChainScopedStore } from "../shared/chainScopedStore.ts";
import { WalletError } from "../shared/errors.ts";
import { type CheckedClaim, SETTLING_STATES } from "./claims.ts";
import { ClaimStore } from "./claimStore.ts";
import {
    addressRequestKind,
    paymentKind,
    paymentRequestKind,
} from "./kinds.ts";
import { walletClaims } from "./records.ts";

/** How long an unmined claim is looked up by its hash. The history scan can still find it later. */
const LOOKUP_PERIOD = 30 * DAY;

/** The contact that a transfer pays, and the request that it settles. */
interface ChatPayee {
    contactKey: string;
    requestId?: string | undefined;
}

interface ContactPayee {
    name: string;
    /** The address that they have proved, if they share one. */
    address: null | string;
    knowsMine: boolean;
}

export interface ChatPaymentsView {
    /** Accepted contacts, by chat key. */
    payees: Record<string, ContactPayee>;
    claims: CheckedClaim[];
}

interface Deps {
    /** The wallet key's signature of this account's chat key. */
    addressProof: Uint8Array;
    chats: Chats;
    clock: Clock;
    contacts: Contacts;
    db: Database;
    primitives: Primitives;
    serverNow: () => number;
    tasks: Tasks;
    wallet: Wallet;
}

/** Sends payments and requests in direct chats, and checks what payment messages claim against the chain. */
export class ChatPayments {
    readonly #deps: Deps;
    readonly #claims: ClaimStore;

    constructor(deps: Deps) {
        const { db, primitives, serverNow, tasks, wallet } = deps;
        this.#deps = deps;
        this.#claims = new ClaimStore({
            claims: new ChainScopedStore(
                db,
                wallet.network.chainId,
                walletClaims,
            ),
            primitives,
            serverNow,
            wallet,
        });
        db.watch(messages, (changes) => {
            for (const { after } of changes) {
                if (after?.kind === paymentKind.name)
                    tasks.run(() => this.recordClaim(after));
            }
        });
        wallet.registerNames(() => this.#namesByAddress());
        wallet.registerLookups((records) => this.#unminedHashes(records));
        const shown: Collection[] = [contactRecords, profiles, walletClaims];
        for (const collection of shown)
            db.watch(collection, () => wallet.invalidateView());
    }

    /** The wallet's "change" event covers this view too. */
    get view(): ChatPaymentsView {
        return { payees: this.#payees(), claims: this.#claims.checked() };
    }

    /** Sends the transfer and posts it in the contact's chat. Returns the transaction's hash. */
    async pay(
        prepared: PreparedTransaction,
        consent: Consent,
        payee: ChatPayee,
    ): Promise<string> {
        const { action } = prepared;
        if (
            action.type !== "transfer" ||
            action.to !== this.#payees()[payee.contactKey]?.address
        ) {
            throw new WalletError(
                "changed",
                "This contact no longer shares that address. Nothing was sent.",
            );
        }
        return this.#deps.wallet.send(prepared, consent, {
            onStore: (tx, record) =>
                this.#postPayment(tx, payee, record, action),
        });
    }

    async requestAddress(contactKey: string): Promise<void> {
        this.#requireContact(contactKey);
        await this.#deps.chats.send(contactKey, {
            ...addressRequestKind.write({}),
            body: "Asks for your wallet address",
        });
    }

    /** Shares this wallet's address too, since nobody could pay without it. */
    async requestPayment(
        contactKey: string,
        asset: Asset,
        amount: bigint,
    ): Promise<void> {
        const { chats, contacts, wallet } = this.#deps;
        const afterBlock = await wallet.readLatestBlock();
        this.#requireContact(contactKey);
        await contacts.setShareAddress(contactKey, true);
        await chats.send(contactKey, {
            ...paymentRequestKind.write({
                chainId: wallet.network.chainId,
                asset: asset.id,
                amount: String(amount),
                afterBlock,
            }),
            body: `Payment request: ${formatAmount(amount, asset)}`,
        });
    }

    /** Records a payment message's claim, unless its transaction already counts for another message. */
    recordClaim(message: Message): Promise<void> {
        return this.#deps.db.transact((tx) =>
            this.#claims.recordIn(tx, message),
        );
    }

    #namesByAddress(): Record<string, string> {
        return Object.fromEntries(
            Object.values(this.#payees()).flatMap(({ address, name }) =>
                address === null ? [] : [[address, name]],
            ),
        );
    }

    #payees(): Record<string, ContactPayee> {
        const { contacts } = this.#deps;
        return Object.fromEntries(
            contacts
                .all()
                .filter((contact) => relationOf(contact) === "accepted")
                .map(({ publicKey, shareAddress }) => [
                    publicKey,
                    {
                        name: contacts.nameOf(publicKey),
                        address:
                            contacts
                                .profile(publicKey)
                                ?.address?.toLowerCase() ?? null,
                        knowsMine: shareAddress,
                    },
                ]),
        );
    }

    /** Runs in the commit that stores the signed transaction, so neither exists without the other. */
    async #postPayment(
        tx: Transaction,
        { contactKey, requestId }: ChatPayee,
        { hash, own }: OwnRecord,
        { amount, asset, to }: Payment,
    ): Promise<void> {
        const { addressProof, chats, wallet } = this.#deps;
        const isAlreadyPaid = this.#claims
            .checked(tx)
            .some(
                (claim) =>
                    claim.isOwn &&
                    claim.requestId === requestId &&
                    claim.conversationId === contactKey &&
                    SETTLING_STATES.includes(claim.state),
            );
        if (isAlreadyPaid)
            throw new WalletError(
                "changed",
                "You have already paid this request, so nothing was sent.",
            );
        const message = await chats.sendIn(tx, contactKey, {
            ...paymentKind.write({
                chainId: wallet.network.chainId,
                asset,
                amount,
                from: wallet.address,
                to,
                nonce: own.nonce,
                hash,
                requestId: requestId ?? null,
                proof: toHex(addressProof),
            }),
            // A preview shows this text unverified, so it names no amount.
            body: "Payment",
        });
        this.#claims.recordIn(tx, message);
    }

    #requireContact(contactKey: string): void {
        if (this.#deps.contacts.relation(contactKey) !== "accepted") {
            throw new WalletError(
                "unavailable",
                "Payments work in a direct chat with a contact.",
            );
        }
    }

    /** These are looked up by hash, since a node without an index searches only recent blocks. */
    #unminedHashes(records: TransactionRecord[]): string[] {
        const { clock, contacts } = this.#deps;
        return this.#claims
            .all()
            .filter(
                ({ conversationId, datedAt, from, nonce }) =>
                    clock.now() - datedAt < LOOKUP_PERIOD &&
                    contacts.relation(conversationId) === "accepted" &&
                    !minedAt(records, from, nonce),
            )
            .sort((a, b) => b.datedAt - a.datedAt)
            .slice(0, MAX_LOOKUPS)
            .map(({ hash }) => hash);
    }
}
