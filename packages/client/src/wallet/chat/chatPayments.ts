import type { Asset } from "@ecmw/wire/chain";

import { toHex } from "@ecmw/crypto";

import type { Collection, Transaction } from "../../core/database/index.ts";
import type { OwnRecord } from "../activity/transactionRecord.ts";
import type { Payment } from "../calldata/action.ts";
import type { PreparedTransaction } from "../send/review.ts";
import type { Consent } from "../send/transactionSender.ts";
import type { Wallet } from "../wallet.ts";
import type { CheckedClaim } from "./claims.ts";

import {
    chosenAccounts,
    contactRecords,
    profiles,
} from "../../contacts/index.ts";
import {
    type Annotations,
    type Message,
    messageKey,
    type MessageRef,
    messages,
} from "../../conversations/index.ts";
import { formatAmount } from "../input/amount.ts";
import { WalletError } from "../shared/errors.ts";
import { ClaimStore, type ClaimStoreDeps } from "./claimStore.ts";
import { ClaimTracker, type ClaimTrackerDeps } from "./claimTracker.ts";
import {
    paymentKind,
    paymentRequestKind,
    requestClosingKind,
} from "./kinds.ts";
import { type ContactPayee, payeesOf } from "./payees.ts";
import { walletClaims } from "./records.ts";
import {
    checkPaymentRequest,
    type Closing,
    mayClose,
    type RequestState,
} from "./requests.ts";

/** Begins a request's text, by which the search index finds it. */
const REQUEST_TITLE = "Payment request";
const MAX_REQUESTS_SEARCHED = 200;

const WHY_NOT_DUE: Record<RequestState, string> = {
    confirming: "You have already paid this request",
    declined: "You have declined this request",
    paid: "You have already paid this request",
    partial: "Part of this request has been paid",
    settled: "They have marked this request as settled",
    unpaid: "This is not what they asked for",
    unseen: "You have already paid this request",
    withdrawn: "They have withdrawn this request",
};

/** The account that pays, the contact that it pays, and the request that it settles. */
interface ChatPayee {
    from: string;
    contactKey: string;
    requestId?: string | undefined;
}

export interface ChatPaymentsView {
    /** Accepted contacts, by chat key. */
    payees: Record<string, ContactPayee>;
    claims: CheckedClaim[];
}

interface Deps extends ClaimStoreDeps, ClaimTrackerDeps {
    annotations: Annotations;
}

/** Sends payments and requests in direct chats, and checks what payment messages claim against the chain. */
export class ChatPayments {
    readonly #deps: Deps;
    readonly #claims: ClaimStore;
    readonly #tracker: ClaimTracker;

    constructor(deps: Deps) {
        const { annotations, db, wallets } = deps;
        this.#deps = deps;
        this.#claims = new ClaimStore(deps);
        this.#tracker = new ClaimTracker(this.#claims, deps);
        annotations.register(requestClosingKind);
        wallets.onEach((wallet) => {
            wallet.registerNames(() => this.#namesByAddress());
            const shown: Collection[] = [
                chosenAccounts,
                contactRecords,
                profiles,
                walletClaims,
            ];
            for (const collection of shown)
                db.watch(collection, () => wallet.invalidateView());
        });
    }

    /** The wallets' "change" event covers this view too. */
    get view(): ChatPaymentsView {
        return { payees: this.#payees(), claims: this.#claims.checked() };
    }

    /** Declines a contact's request, or withdraws one's own or marks it as settled. */
    async closeRequest(request: MessageRef, closing: Closing): Promise<void> {
        const { annotations, history, ownKey } = this.#deps;
        if (!mayClose(request, ownKey, closing))
            throw new WalletError(
                "unavailable",
                "Only the other side can do that.",
            );
        const message = await history.get(request);
        const state =
            message &&
            checkPaymentRequest(message, this.#claims.checked())?.state;
        if (!state) throw new WalletError("changed", "This request is gone.");
        if (
            state === "paid" ||
            (closing === "declined" &&
                (state === "unseen" || state === "confirming"))
        )
            throw new WalletError(
                "changed",
                "This request has been paid meanwhile.",
            );
        await annotations.set(request, requestClosingKind, { closing });
    }

    /** The contact's requests that something is due on, newest first. */
    async openRequests(contactKey: string): Promise<Message[]> {
        const found: Message[] = [];
        for await (const message of this.#deps.history.search(
            REQUEST_TITLE,
            contactKey,
        ))
            if (found.push(message) === MAX_REQUESTS_SEARCHED) break;
        const claims = this.#claims.checked();
        return found.filter(
            (message) =>
                message.senderKey === contactKey &&
                checkPaymentRequest(message, claims)?.due,
        );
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
        )
            throw new WalletError(
                "changed",
                "This contact no longer shares that address. Nothing was sent.",
            );
        return this.#walletOf(payee.from).send(prepared, consent, {
            onStore: (tx, record) =>
                this.#postPayment(tx, payee, record, action),
        });
    }

    /** Shares the address of the contact's account too, since nobody could pay without it. */
    async requestPayment(
        contactKey: string,
        asset: Asset,
        amount: bigint,
    ): Promise<void> {
        const { chats, contacts } = this.#deps;
        const wallet = this.#walletOf(this.#requireContact(contactKey).account);
        const afterBlock = await wallet.readLatestBlock();
        await contacts.setShareAddress(contactKey, true);
        await chats.send(contactKey, {
            ...paymentRequestKind.write({
                chainId: wallet.network.chainId,
                asset: asset.id,
                amount: String(amount),
                afterBlock,
            }),
            body: `${REQUEST_TITLE}: ${formatAmount(amount, asset)}`,
        });
    }

    /** Records a message's claims, unless their transactions already count for other messages. */
    recordClaim(message: Message): Promise<void> {
        return this.#deps.db.transact((tx) =>
            this.#claims.recordIn(tx, message),
        );
    }

    /** Chooses the account whose address the contact is given. Payments to earlier ones still count. */
    async setAccount(contactKey: string, address: string): Promise<void> {
        this.#requireContact(contactKey);
        await this.#deps.contacts.setAccount(
            contactKey,
            this.#walletOf(address).address,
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
        return payeesOf(this.#deps.contacts, this.#deps.wallets.first.address);
    }

    /** Runs in the commit that stores the signed transaction, so neither exists without the other. */
    async #postPayment(
        tx: Transaction,
        { contactKey, from, requestId }: ChatPayee,
        { hash, own }: OwnRecord,
        { amount, asset, to }: Payment,
    ): Promise<void> {
        const { chats, wallets } = this.#deps;
        if (requestId !== undefined)
            await this.#requireDue(
                tx,
                {
                    conversationId: contactKey,
                    id: requestId,
                    senderKey: contactKey,
                },
                { amount, asset, to },
            );
        const payment = {
            chainId: wallets.first.network.chainId,
            asset,
            amount,
            from,
            to,
            nonce: own.nonce,
            hash,
            requestId: requestId ?? null,
        };
        const message = await chats.sendIn(tx, contactKey, {
            ...paymentKind.write({
                ...payment,
                proof: toHex(wallets.addressProofOf(from)),
            }),
            // A preview shows this text unverified, so it names no amount.
            body: "Payment",
        });
        await this.#claims.recordIn(tx, message);
        if (requestId !== undefined)
            await this.#tracker.report(
                tx,
                {
                    ...payment,
                    conversationId: contactKey,
                    messageId: message.id,
                },
                { latestHash: hash, isDropped: false },
            );
    }

    #requireContact(contactKey: string): ContactPayee {
        const payee = this.#payees()[contactKey];
        if (!payee)
            throw new WalletError(
                "unavailable",
                "Payments work in a direct chat with a contact.",
            );
        return payee;
    }

    /** The review may have been open while another device paid, or the contact closed the request. */
    async #requireDue(
        tx: Transaction,
        request: MessageRef,
        { amount, asset }: Payment,
    ): Promise<void> {
        const message = await tx.get(messages, messageKey(request));
        const check =
            message && checkPaymentRequest(message, this.#claims.checked(tx));
        if (check?.request.asset === asset && BigInt(amount) <= check.due)
            return;
        const reason = check
            ? WHY_NOT_DUE[check.state]
            : "This request is gone";
        throw new WalletError("changed", `${reason}, so nothing was sent.`);
    }

    #walletOf(address: string): Wallet {
        const wallet = this.#deps.wallets.find(address);
        if (!wallet)
            throw new WalletError(
                "unavailable",
                "That is not one of your accounts.",
            );
        return wallet;
    }
}
