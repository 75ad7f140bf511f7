import { z } from "zod";

import { bytesOf } from "@ecmw/wire";

import { defineCollection, ONLY } from "../../core/database/index.ts";

export const MAX_WALLET_ACCOUNTS = 100;

const indexSchema = z
    .int()
    .min(0)
    .max(MAX_WALLET_ACCOUNTS - 1);

const walletAccountSchema = z.object({
    /** The last step of its BIP-44 path. */
    index: indexSchema,
    address: z.string(),
    /** Shows a contact that the address is ours. It is made with the account, so that sharing takes no passcode. */
    proof: bytesOf(65),
    /** Empty until the person chooses one. */
    name: z.string(),
});
export type WalletAccount = z.infer<typeof walletAccountSchema>;

/** Synced. The first account has a record only once it is named. */
export const walletAccounts = defineCollection({
    name: "walletAccounts",
    schema: walletAccountSchema,
    resident: true,
    key: ({ index }) => String(index),
});

/** Accounts of a restored phrase that have yet to be looked up on the chain. */
export const candidateAccounts = defineCollection({
    name: "walletCandidates",
    schema: walletAccountSchema,
    resident: true,
    key: ({ index }) => String(index),
});

/** The account that this device's Wallet tab shows. */
export const selectedAccount = defineCollection({
    name: "walletSelection",
    schema: z.object({ index: indexSchema }),
    resident: true,
    key: () => ONLY,
});
