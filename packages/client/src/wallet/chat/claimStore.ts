import { z } from "zod";

import { fromHex, type Primitives } from "@ecmw/crypto";
import { chatKeyBytes, verifyAddress } from "@ecmw/crypto/identity";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { Wallets } from "../wallets.ts";

import { contactRecords } from "../../contacts/index.ts";
import {
    annotationsOf,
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
    type PaymentClaim,
    paymentClaimSchema,
    paymentKind,
    paymentReportKind,
    paymentRequestKind,
    type Progress,
    type ProvedPayment,
} from "./kinds.ts";
import { walletClaims } from "./records.ts";

/** Reports are never shown, so what a contact can make this app keep with them is bounded. */
const MAX_CLAIMS_PER_REQUEST = 32;

type Dated = MessageRef & Pick<Message, "clock" | "sentAt">;

const KEPT_FIELD = "claims";
const keptSchema = z.object({
    senderKey: z.string(),
    clock: z.int(),
    claim: paymentClaimSchema,
});

/** A payment carries its claim, and a request those that name it, so that a copy of the chat lacks no report. */
function claimsKeptOn(message: Message): z.infer<typeof keptSchema>[] {
    return (annotationsOf(message)[KEPT_FIELD] ?? []).flatMap(
        (kept) => keptSchema.safeParse(kept).data ?? [],
    );
}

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
            for (const { after } of changes) {
                if (
                    after?.kind === paymentKind.name ||
                    after?.kind === paymentRequestKind.name
                )
                    tasks.run(() =>
                        db.transact((tx) => this.recordIn(tx, after)),
                    );
            }
        });
    }

    checked(tx?: Transaction): CheckedClaim[] {
        const { wallets } = this.#deps;
        const byAccount = new Map<
            string,
            (PaymentClaim & { isOwn: boolean })[]
        >();
        for (const claim of this.#claims.values(tx)) {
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

    /** The author can backdate `sentAt`, but a message sorts among recent ones only if its `clock` is recent. */
    #dateOf({ clock, sentAt }: Dated): number {
        return Math.min(Math.max(sentAt, clock), this.#deps.serverNow());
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
            !this.checked(tx).some(
                (claim) =>
                    claim.mined && nonceKeyOf(claim) === nonceKeyOf(claimed),
            ) &&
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

    /** Only an account that the contact was given counts, so nobody can test a guess at another. */
    #receiverOf({ conversationId, to }: PaymentClaim): string {
        const { db, wallets } = this.#deps;
        return db.peek(contactRecords, conversationId)?.accounts?.includes(to)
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
        if (requestId === null) return undefined;
        const { conversationId } = payment;
        const senderKey = isFromPeer(payment)
            ? this.#deps.ownKey
            : conversationId;
        const request = await tx.get(
            messages,
            messageKey({ conversationId, id: requestId, senderKey }),
        );
        return request?.kind === paymentRequestKind.name &&
            claimsKeptOn(request).length < MAX_CLAIMS_PER_REQUEST
            ? request
            : undefined;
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
        const carriers = [request, claim.reported && ref].filter(
            (one) => one !== undefined,
        );
        for (const carrier of carriers)
            await this.#deps.history.update(tx, carrier, (message) => ({
                ...message,
                [KEPT_FIELD]: [
                    ...claimsKeptOn(message).filter(
                        (kept) => kept.claim.messageId !== claim.messageId,
                    ),
                    { senderKey, clock: claim.clock ?? 0, claim },
                ],
            }));
    }
}
