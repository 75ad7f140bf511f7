import { z } from "zod";

import { countSchema } from "@ecmw/wire";
import {
    addressSchema,
    allowanceKeySchema,
    allowanceLimitSchema,
} from "@ecmw/wire/chain";

import { defineChainScoped } from "../shared/chainScopedStore.ts";

const entrySchema = allowanceKeySchema.extend({
    ...allowanceLimitSchema.shape,
    /** The block since which it is 0. It is kept for a while, since a reorganisation can open it again without a log. */
    closedSince: countSchema.nullable(),
});
export type AllowanceEntry = z.infer<typeof entrySchema>;

const gapSchema = z.object({
    firstBlock: countSchema,
    lastBlock: countSchema,
    /** The time of the block after it. */
    time: countSchema,
    /** The node cannot search it. */
    isHorizon: z.boolean(),
});

const scanSchema = z.object({
    /** Every block up to this one is searched or in `gaps`. */
    block: countSchema,
    /** The entries reflect all of the account's transactions below this nonce. */
    nonce: countSchema,
    entries: z.array(entrySchema),
    /** Newest first. */
    gaps: z.array(gapSchema),
    /** More allowances were logged than the wallet keeps. */
    isFlooded: z.boolean(),
});
export type AllowanceScan = z.infer<typeof scanSchema>;

export const allowanceScans = defineChainScoped(
    "walletAllowanceScans",
    scanSchema,
);

const siteGrantSchema = z.object({
    origin: z.string(),
    asset: addressSchema,
    spender: addressSchema,
    /** Of the transaction that gives it. Null for a permit, which can be used at any time. */
    nonce: countSchema.nullable(),
});
export type SiteGrant = z.infer<typeof siteGrantSchema>;

/** The site through which an allowance was signed. It is never synced or sent. */
export const siteGrantRecords = defineChainScoped(
    "walletSiteGrants",
    siteGrantSchema,
);
