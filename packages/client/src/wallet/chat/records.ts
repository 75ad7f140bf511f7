import { defineShelf } from "../shared/chainScopedStore.ts";
import { paymentClaimSchema } from "./kinds.ts";

/** By message key. */
export const walletClaims = defineShelf("walletClaims", paymentClaimSchema);
