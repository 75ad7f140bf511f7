import { fromHex, type Primitives } from "@ecmw/crypto";
import { chatKeyBytes, verifyAddress } from "@ecmw/crypto/identity";

import type { Transaction } from "../../core/database/index.ts";
import type { ChainScopedStore } from "../shared/chainScopedStore.ts";
import type { Wallet } from "../wallet.ts";

import { type Message, messageKey, typeOf } from "../../conversations/index.ts";
import { formatAddress } from "../input/address.ts";
import { checkClaims, type CheckedClaim, nonceKeyOf } from "./claims.ts";
import { type PaymentClaim, paymentKind } from "./kinds.ts";

interface Deps {
    claims: ChainScopedStore<PaymentClaim>;
    primitives: Primitives;
    serverNow: () => number;
    wallet: Wallet;
}

/** Keeps what payment messages claim, for authors who have proved the paying address. */
export class ClaimStore {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    all(): PaymentClaim[] {
        return this.#deps.claims.values();
    }

    checked(tx?: Transaction): CheckedClaim[] {
        const { claims, wallet } = this.#deps;
        return checkClaims(claims.values(tx), wallet.state);
    }

    recordIn(tx: Transaction, message: Message): void {
        const { claims, primitives, serverNow, wallet } = this.#deps;
        const payment = paymentKind.read(message);
        const {
            clock,
            conversationId,
            id: messageId,
            senderKey,
            sentAt,
        } = message;
        if (
            payment?.chainId !== wallet.network.chainId ||
            typeOf(conversationId) !== "direct"
        )
            return;
        const { proof, ...claimed } = payment;
        const key = messageKey(message);
        if (
            claims.get(key, tx) ||
            this.checked(tx).some(
                (claim) =>
                    claim.mined && nonceKeyOf(claim) === nonceKeyOf(claimed),
            )
        )
            return;
        if (
            !verifyAddress(
                primitives,
                chatKeyBytes(senderKey),
                formatAddress(claimed.from),
                fromHex(proof),
            )
        )
            return;
        // The author can backdate `sentAt`, but a message sorts among recent ones only if its `clock` is recent.
        const datedAt = Math.min(Math.max(sentAt, clock), serverNow());
        claims.putIn(tx, key, {
            ...claimed,
            conversationId,
            messageId,
            datedAt,
        });
    }
}
