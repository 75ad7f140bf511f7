import { z } from "zod";

import type { Transaction } from "../../core/database/index.ts";

import {
    annotationsOf,
    type Message,
    messageKey,
    messages,
} from "../../conversations/index.ts";
import {
    type PaymentClaim,
    paymentClaimSchema,
    paymentRequestKind,
} from "./kinds.ts";

/** Reports are never shown, so what a contact can make this app keep with them is bounded. */
const MAX_CLAIMS_PER_REQUEST = 32;
const KEPT_FIELD = "claims";

const keptSchema = z.object({
    senderKey: z.string(),
    clock: z.int(),
    claim: paymentClaimSchema,
});

/** A payment carries its claim, and a request those that name it, so that a copy of the chat lacks no report. */
export function claimsKeptOn(message: Message): z.infer<typeof keptSchema>[] {
    return (annotationsOf(message)[KEPT_FIELD] ?? []).flatMap(
        (kept) => keptSchema.safeParse(kept).data ?? [],
    );
}

export function hasRoom(request: Message): boolean {
    return claimsKeptOn(request).length < MAX_CLAIMS_PER_REQUEST;
}

export async function requestNamedBy(
    tx: Transaction,
    {
        conversationId,
        requestId,
    }: Pick<PaymentClaim, "conversationId" | "requestId">,
    author: string,
): Promise<Message | undefined> {
    if (requestId === null) return undefined;
    const request = await tx.get(
        messages,
        messageKey({ conversationId, id: requestId, senderKey: author }),
    );
    return request?.kind === paymentRequestKind.name ? request : undefined;
}

export function withKeptClaim(
    message: Message,
    senderKey: string,
    claim: PaymentClaim,
): Message {
    const others = claimsKeptOn(message).filter(
        (kept) => kept.claim.messageId !== claim.messageId,
    );
    const kept = {
        [KEPT_FIELD]: [
            ...others,
            { senderKey, clock: claim.clock ?? 0, claim },
        ],
    };
    return { ...message, ...kept };
}
