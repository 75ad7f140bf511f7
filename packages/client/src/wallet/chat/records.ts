import { defineChainScoped } from "../shared/chainScopedStore.ts";
import { paymentClaimSchema } from "./kinds.ts";

/** By message key. */
export const walletClaims = defineChainScoped(
    "walletClaims",
    paymentClaimSchema,
);
