import { fromHex, toHex } from "@ecmw/crypto";
import { chatKeyBytes, verifyAddress } from "@ecmw/crypto/identity";
import { DAY } from "@ecmw/wire";
import {
    type Asset,
    lookUpTransactions,
    MAX_LOOKUPS,
    type Mined,
} from "@ecmw/wire/chain";

import type { Account } from "../../account.ts";
import type { Transaction } from "../../core/database/index.ts";
import type { WalletContext } from "../context.ts";
import type { LedgerFacts } from "../ledger/activity.ts";
import type { Payment } from "../send/familiar.ts";
import type { Shelf } from "../shelf.ts";
import type { ContactPayee } from "../view.ts";

import { relationOf } from "../../contacts/index.ts";
import {
    type Message,
    messageKey,
    messages,
    typeOf,
} from "../../conversations/index.ts";
import { WalletError } from "../errors.ts";
import { formatAddress } from "../input/address.ts";
import { formatAmount } from "../input/amount.ts";
import { type Entry, minedAt, type OwnEntry } from "../ledger/entry.ts";
import {
    addressRequestKind,
    type Claim,
    paymentKind,
    paymentRequestKind,
} from "./kinds.ts";
import {
    ANSWERING,
    checkClaims,
    type CheckedClaim,
    slotOf,
} from "./verdict.ts";

/** A claim that no block bears out is looked up for this long. The history search can still find it later. */
const LOOKUP_PERIOD = 30 * DAY;

/** Whom a transfer pays in a chat, and the request that it answers. */
export interface ChatPayee {
    contactKey: string;
    requestId?: string | undefined;
}

/** Writes the wallet's messages, and keeps what others claim to have paid until the chain bears it out. */
export class Payments {
    readonly #account: Account;
    readonly #claims: Shelf<Claim>;
    readonly #context: WalletContext;
    readonly #facts: () => LedgerFacts;

    constructor(
        account: Account,
        context: WalletContext,
        claims: Shelf<Claim>,
        facts: () => LedgerFacts,
    ) {
        this.#account = account;
        this.#context = context;
        this.#claims = claims;
        this.#facts = facts;
        account.db.watch(messages, (changes) => {
            for (const { after } of changes) {
                if (after?.kind === paymentKind.name)
                    account.tasks.run(() => this.note(after));
            }
        });
    }

    checkedClaims(tx?: Transaction): CheckedClaim[] {
        return checkClaims(this.#claims.values(tx), this.#facts());
    }

    /** Accepted contacts, by chat key. */
    payees(): Record<string, ContactPayee> {
        const { contacts } = this.#account;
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

    async askForAddress(contactKey: string): Promise<void> {
        this.#requireContact(contactKey);
        await this.#account.chats.send(contactKey, {
            ...addressRequestKind.write({}),
            body: "Asks for your wallet address",
        });
    }

    /** Shares this wallet's address too, since nobody could pay without it. */
    async request(
        contactKey: string,
        asset: Asset,
        amount: bigint,
        afterBlock: number,
    ): Promise<void> {
        const { chats, contacts } = this.#account;
        this.#requireContact(contactKey);
        await contacts.setShareAddress(contactKey, true);
        await chats.send(contactKey, {
            ...paymentRequestKind.write({
                chainId: this.#context.network.chainId,
                asset: asset.id,
                amount: String(amount),
                afterBlock,
            }),
            body: `Payment request: ${formatAmount(amount, asset)}`,
        });
    }

    /** Runs in the transaction that stores the signed payment, so there is never one without the other. */
    async announce(
        tx: Transaction,
        { contactKey, requestId }: ChatPayee,
        { hash, own }: OwnEntry,
        { amount, asset, to }: Payment,
    ): Promise<void> {
        const { address, network } = this.#context;
        const isAnswered = this.checkedClaims(tx).some(
            (claim) =>
                claim.isOwn &&
                claim.requestId === requestId &&
                claim.conversationId === contactKey &&
                ANSWERING.includes(claim.state),
        );
        if (isAnswered)
            throw new WalletError(
                "changed",
                "You have already paid this request, so nothing was sent.",
            );
        const message = await this.#account.chats.sendIn(tx, contactKey, {
            ...paymentKind.write({
                chainId: network.chainId,
                asset,
                amount,
                from: address,
                to,
                nonce: own.nonce,
                hash,
                requestId: requestId ?? null,
                proof: toHex(this.#account.self.addressProof),
            }),
            // A preview shows this line unchecked, so it names no amount.
            body: "Payment",
        });
        this.#noteIn(tx, message);
    }

    /** Records a payment message's claim, unless its transaction already counts for another message. */
    note(message: Message): Promise<void> {
        return this.#account.db.transact((tx) => this.#noteIn(tx, message));
    }

    #noteIn(tx: Transaction, message: Message): void {
        const payment = paymentKind.read(message);
        const {
            clock,
            conversationId,
            id: messageId,
            senderKey,
            sentAt,
        } = message;
        if (
            payment?.chainId !== this.#context.network.chainId ||
            typeOf(conversationId) !== "direct"
        )
            return;
        const { proof, ...claimed } = payment;
        const key = messageKey(message);
        if (
            this.#claims.get(key, tx) ||
            this.checkedClaims(tx).some(
                (claim) => claim.mined && slotOf(claim) === slotOf(claimed),
            )
        )
            return;
        if (
            !verifyAddress(
                this.#account.primitives,
                chatKeyBytes(senderKey),
                formatAddress(claimed.from),
                fromHex(proof),
            )
        )
            return;
        // An author can backdate a message, but its clock must be recent for it to stand among the recent ones.
        const datedAt = Math.min(
            Math.max(sentAt, clock),
            this.#account.http.serverNow(),
        );
        this.#claims.putIn(tx, key, {
            ...claimed,
            conversationId,
            messageId,
            datedAt,
        });
    }

    /** Finds claimed transactions directly, since a node without an index searches only recent blocks. */
    async lookUp(entries: Entry[]): Promise<Mined[]> {
        const { address, ask, now } = this.#context;
        const hashes = this.#claims
            .values()
            .filter(
                ({ conversationId, datedAt, from, nonce }) =>
                    now() - datedAt < LOOKUP_PERIOD &&
                    this.#account.contacts.relation(conversationId) ===
                        "accepted" &&
                    !minedAt(entries, from, nonce),
            )
            .sort((a, b) => b.datedAt - a.datedAt)
            .slice(0, MAX_LOOKUPS)
            .map(({ hash }) => hash);
        if (hashes.length === 0) return [];
        return (await ask(lookUpTransactions, { address, hashes })).filter(
            (place) => typeof place !== "string",
        );
    }

    #requireContact(contactKey: string): void {
        if (this.#account.contacts.relation(contactKey) !== "accepted") {
            throw new WalletError(
                "unavailable",
                "Payments work in a direct chat with a contact.",
            );
        }
    }
}
