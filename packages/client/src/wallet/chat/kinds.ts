import { z } from "zod";

import { countSchema, hexOf } from "@ecmw/wire";
import {
    addressSchema,
    assetIdSchema,
    hashSchema,
    quantitySchema,
} from "@ecmw/wire/chain";

import { defineAnnotation, defineKind } from "../../conversations/index.ts";

const sumSchema = z.object({
    chainId: countSchema,
    asset: assetIdSchema,
    amount: quantitySchema.refine((amount) => amount !== "0"),
});
export type Sum = z.infer<typeof sumSchema>;

export const addressRequestKind = defineKind("address-request", z.object({}));

/** The yes to such a request. The address itself comes in the profile, which rings no phone. */
export const addressSharedKind = defineKind("address-shared", z.object({}));

/** It names no address: the payer uses the one that the contact has proved. */
export const paymentRequestKind = defineKind(
    "payment-request",
    sumSchema.extend({
        /** The newest block that the requester had seen. Only a payment in a later block settles the request. */
        afterBlock: countSchema,
    }),
);

/** How a request was closed without the chain. Only the payer can decline it, and only its author do the rest. */
export const requestClosingKind = defineAnnotation({
    name: "request-closing",
    field: "closings",
    schema: z.object({ closing: z.enum(["declined", "settled", "withdrawn"]) }),
});

/** A transaction is identified by its sender and nonce, which a speed-up keeps. The hash only helps to find it. */
const paymentSchema = sumSchema.extend({
    from: addressSchema,
    to: addressSchema,
    nonce: countSchema,
    hash: hashSchema,
    requestId: z.uuid().nullable(),
});

const provedPaymentSchema = paymentSchema.extend({
    /** The wallet key's signature for the author's chat key, so that nobody can claim another's payment. */
    proof: hexOf(65),
});
export type ProvedPayment = z.infer<typeof provedPaymentSchema>;

export const paymentKind = defineKind("payment", provedPaymentSchema);

/** What the payer's wallet knows of a payment that the receiver has not found in a block. */
const progressSchema = z.object({
    /** The latest transaction at the payment's nonce, such as a speed-up or a cancellation. */
    latestHash: hashSchema,
    /** The node turned the payment down. */
    isDropped: z.boolean(),
});
export type Progress = z.infer<typeof progressSchema>;

/** A control message, so it arrives even if the payment's own message is deleted or expires on the way. */
export const paymentReportKind = defineKind(
    "payment-report",
    z.object({
        messageId: z.uuid(),
        payment: provedPaymentSchema,
        progress: progressSchema,
    }),
);

/** What a payment message says, once its author has proved the paying address. 0.1.0 wrote none of the optional fields. */
export const paymentClaimSchema = paymentSchema.extend({
    conversationId: z.string(),
    messageId: z.string(),
    /** The message's time, corrected so that its author can neither backdate nor postdate it. */
    datedAt: z.number(),
    /** The conversation's clock when it was made. */
    clock: z.int().optional(),
    /** This person is the payer. */
    isOwn: z.boolean().optional(),
    /** It is known from a report alone, so its message has yet to date it. */
    awaitsMessage: z.boolean().optional(),
    /** The payer's latest report. */
    reported: progressSchema.extend({ clock: z.int() }).optional(),
    /** Its nonce went to a transaction that paid this wallet nothing. */
    isNonceSpent: z.boolean().optional(),
});
export type PaymentClaim = z.infer<typeof paymentClaimSchema>;
