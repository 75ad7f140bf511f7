import { fromHex, type Primitives } from "@ecmw/crypto";
import { chatKeyBytes, verifyAddress } from "@ecmw/crypto/identity";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { Wallets } from "../wallets.ts";

import { chosenAccountKey, chosenAccounts } from "../../contacts/index.ts";
import {
    type Arrival,
    type Chats,
    type History,
    type Message,
    messageKey,
    type MessageRef,
    messages,
    typeOf,
} from "../../conversations/index.ts";
import { formatAddress } from "../input/address.ts";
import { ChainScopedStore } from "../shared/chainScopedStore.ts";
import {
    checkClaims,
    type CheckedClaim,
    isFromPeer,
    nonceKeyOf,
} from "./claims.ts";
import {
    claimsKeptOn,
    hasRoom,
    requestNamedBy,
    withKeptClaim,
} from "./keptClaims.ts";
import {
    type PaymentClaim,
    paymentKind,
    paymentReportKind,
    paymentRequestKind,
    type Progress,
    type ProvedPayment,
} from "./kinds.ts";
import { walletClaims } from "./records.ts";

type Dated = MessageRef & Pick<Message, "clock" | "sentAt">;

export interface ClaimStoreDeps {
    chats: Chats;
    db: Database;
    history: History;
    ownKey: string;
    primitives: Primitives;
    serverNow: () => number;
    tasks: Tasks;
    wallets: Wallets;
}

/** Keeps what payment messages and reports claim, for authors who have proved the paying address. */
export class ClaimStore {
    readonly #claims: ChainScopedStore<PaymentClaim>;
    readonly #deps: ClaimStoreDeps;

    constructor(deps: ClaimStoreDeps) {
        const { chats, db, tasks, wallets } = deps;
        this.#deps = deps;
        this.#claims = new ChainScopedStore(
            db,
            wallets.first.network.chainId,
            walletClaims,
        );
        // In the commit that saves the message, since the next envelope may delete it.
        chats.onMessage((tx, { content, ...from }) =>
            this.#recordPayment(tx, { ...content, ...from }),
        );
        chats.onControlMessage(
            paymentReportKind,
            (tx, { messageId, payment, progress }, arrival) =>
                this.#recordReport(tx, messageId, payment, progress, arrival),
        );
        // Messages also come from a paired device or a backup.
        db.watch(messages, (changes) => {
            for (const { after, key } of changes) {
                if (
                    after?.kind === paymentKind.name ||
                    after?.kind === paymentRequestKind.name
                )
                    tasks.run(() =>
                        db.transact((tx) => this.recordIn(tx, after)),
                    );
                else if (this.#claims.get(key))
                    tasks.run(() =>
                        db.transact((tx) => this.#forgetIfUnused(tx, key)),
                    );
            }
        });
    }

    checked(tx?: Transaction): CheckedClaim[] {
        return this.#check(this.#claims.values(tx));
    }

    async markNonceSpent({
        conversationId,
        isOwn,
        messageId: id,
    }: CheckedClaim): Promise<void> {
        const senderKey = isOwn ? this.#deps.ownKey : conversationId;
        await this.#claims.update(
            messageKey({ conversationId, id, senderKey }),
            (claim) => ({
                ...claim,
                isNonceSpent: true,
            }),
        );
    }

    /** Records the claims that a message carries or makes. */
    async recordIn(tx: Transaction, message: Message): Promise<void> {
        for (const { claim, senderKey } of claimsKeptOn(message)) {
            const key = messageKey({
                ...claim,
                id: claim.messageId,
                senderKey,
            });
            if (
                claim.chainId === this.#deps.wallets.first.network.chainId &&
                !this.#claims.get(key, tx)
            )
                this.#claims.putIn(tx, key, claim);
        }
        await this.#recordPayment(tx, message);
    }

    #check(all: PaymentClaim[]): CheckedClaim[] {
        const { wallets } = this.#deps;
        const byAccount = new Map<
            string,
            (PaymentClaim & { isOwn: boolean })[]
        >();
        for (const claim of all) {
            const isOwn = claim.isOwn ?? claim.from === wallets.first.address;
            const account = isOwn ? claim.from : this.#receiverOf(claim);
            const claims = byAccount.get(account) ?? [];
            claims.push({ ...claim, isOwn });
            byAccount.set(account, claims);
        }
        return [...byAccount].flatMap(([account, claims]) =>
            checkClaims(
                claims,
                // An account that another device added may not have synced yet.
                wallets.find(account)?.state ?? {
                    ...wallets.first.state,
                    address: account,
                    records: [],
                },
            ),
        );
    }

    /** The claims that a transaction with this sender and nonce has matched. */
    #countedAt(
        tx: Transaction,
        claimed: Pick<PaymentClaim, "from" | "nonce">,
    ): CheckedClaim[] {
        const rivals = this.#claims
            .values(tx)
            .filter((claim) => nonceKeyOf(claim) === nonceKeyOf(claimed));
        return this.#check(rivals).filter(({ mined }) => mined);
    }

    /** The author can backdate `sentAt`, but a message sorts among recent ones only if its `clock` is recent. */
    #dateOf({ clock, sentAt }: Dated): number {
        return Math.min(Math.max(sentAt, clock), this.#deps.serverNow());
    }

    /** For a message that is gone. Otherwise a contact could pile up claims that nobody sees. */
    async #forgetIfUnused(tx: Transaction, key: string): Promise<void> {
        const claim = this.#claims.get(key, tx);
        // A claim of 0.1.0 does not say whose it is.
        if (claim?.isOwn !== false) return;
        const request = await requestNamedBy(tx, claim, this.#deps.ownKey);
        const isUsed = [
            ...(request ? claimsKeptOn(request).map((kept) => kept.claim) : []),
            ...this.#countedAt(tx, claim),
        ].some(({ messageId }) => messageId === claim.messageId);
        if (!isUsed) this.#claims.removeIn(tx, key);
    }

    /** Undefined if the author has not proved the paying address, or the transaction already counts for another message. */
    #newClaim(
        tx: Transaction,
        { proof, ...claimed }: ProvedPayment,
        message: Dated,
    ): PaymentClaim | undefined {
        const { primitives, wallets } = this.#deps;
        const { clock, conversationId, id: messageId, senderKey } = message;
        const isValid =
            claimed.chainId === wallets.first.network.chainId &&
            typeOf(conversationId) === "direct" &&
            this.#countedAt(tx, claimed).length === 0 &&
            verifyAddress(
                primitives,
                chatKeyBytes(senderKey),
                formatAddress(claimed.from),
                fromHex(proof),
            );
        if (!isValid) return undefined;
        return {
            ...claimed,
            conversationId,
            messageId,
            clock,
            isOwn: !isFromPeer(message),
            datedAt: this.#dateOf(message),
        };
    }

    /** Only the first account and those chosen for the contact count, so nobody can test a guess at another. */
    #receiverOf({ conversationId, to }: PaymentClaim): string {
        const { db, wallets } = this.#deps;
        return db.peek(
            chosenAccounts,
            chosenAccountKey({ publicKey: conversationId, address: to }),
        )
            ? to
            : wallets.first.address;
    }

    async #recordPayment(
        tx: Transaction,
        message: Dated & Pick<Message, "data" | "kind">,
    ): Promise<void> {
        const payment = paymentKind.read(message);
        const known = payment && this.#claims.get(messageKey(message), tx);
        if (!payment || (known && !known.awaitsMessage)) return;
        const claim = known
            ? { ...known, awaitsMessage: false, datedAt: this.#dateOf(message) }
            : this.#newClaim(tx, payment, message);
        if (claim) await this.#save(tx, message.senderKey, claim);
    }

    async #recordReport(
        tx: Transaction,
        id: string,
        payment: ProvedPayment,
        progress: Progress,
        { content: { clock, sentAt }, conversationId, senderKey }: Arrival,
    ): Promise<void> {
        const message = { clock, conversationId, id, senderKey, sentAt };
        const reported = { ...progress, clock };
        const known = this.#claims.get(messageKey(message), tx);
        if (known) {
            if (clock >= (known.reported?.clock ?? 0))
                await this.#save(tx, senderKey, { ...known, reported });
            return;
        }
        // Without its message, a payment shows only on the request that it names.
        const request = await this.#requestWithRoom(tx, payment, message);
        const claim = request && this.#newClaim(tx, payment, message);
        if (claim)
            await this.#save(tx, senderKey, {
                ...claim,
                awaitsMessage: true,
                reported,
            });
    }

    async #requestWithRoom(
        tx: Transaction,
        { requestId }: Pick<PaymentClaim, "requestId">,
        payment: MessageRef,
    ): Promise<Message | undefined> {
        const { conversationId } = payment;
        const author = isFromPeer(payment) ? this.#deps.ownKey : conversationId;
        const request = await requestNamedBy(
            tx,
            { conversationId, requestId },
            author,
        );
        return request && hasRoom(request) ? request : undefined;
    }

    async #save(
        tx: Transaction,
        senderKey: string,
        claim: PaymentClaim,
    ): Promise<void> {
        const ref = {
            conversationId: claim.conversationId,
            id: claim.messageId,
            senderKey,
        };
        this.#claims.putIn(tx, messageKey(ref), claim);
        const request = await this.#requestWithRoom(tx, claim, ref);
        const marked = [request, claim.reported && ref].filter(
            (one) => one !== undefined,
        );
        for (const each of marked)
            await this.#deps.history.update(tx, each, (message) =>
                withKeptClaim(message, senderKey, claim),
            );
    }
}
