import { z } from "zod";

import { countSchema, hexOf } from "@ecmw/wire";
import {
    addressSchema,
    assetIdSchema,
    hashSchema,
    quantitySchema,
} from "@ecmw/wire/chain";

import { defineKind } from "../../conversations/index.ts";

const sumSchema = z.object({
    chainId: countSchema,
    asset: assetIdSchema,
    amount: quantitySchema.refine((amount) => amount !== "0"),
});
export type Sum = z.infer<typeof sumSchema>;

export const addressRequestKind = defineKind("address-request", z.object({}));

/** It names no address: the payer uses the one that the contact has proved. */
export const paymentRequestKind = defineKind(
    "payment-request",
    sumSchema.extend({
        /** The newest block that the requester had seen. Only a payment in a later block settles the request. */
        afterBlock: countSchema,
    }),
);

/** A transaction is identified by its sender and nonce, which a speed-up keeps. The hash only helps to find it. */
const paymentSchema = sumSchema.extend({
    from: addressSchema,
    to: addressSchema,
    nonce: countSchema,
    hash: hashSchema,
    requestId: z.uuid().nullable(),
});

export const paymentKind = defineKind(
    "payment",
    paymentSchema.extend({
        /** The wallet key's signature for the author's chat key, so that nobody can claim another's payment. */
        proof: hexOf(65),
    }),
);

/** What a payment message says, once its author has proved the paying address. */
export const paymentClaimSchema = paymentSchema.extend({
    conversationId: z.string(),
    messageId: z.string(),
    /** The message's time, corrected so that its author can neither backdate nor postdate it. */
    datedAt: z.number(),
});
export type PaymentClaim = z.infer<typeof paymentClaimSchema>;
