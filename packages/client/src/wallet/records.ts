import { tokenSchema } from "@ecmw/wire/chain";

import { claimSchema } from "./chat/kinds.ts";
import { entrySchema } from "./ledger/entry.ts";
import { searchPlanSchema } from "./ledger/searchPlan.ts";
import { snapshotSchema } from "./monitor.ts";
import { orderSchema } from "./orders.ts";
import { defineShelf } from "./shelf.ts";

/** By contract. The only wallet records that follow the account to its other devices. */
export const walletTokens = defineShelf("walletTokens", tokenSchema);
/** By transaction hash. */
export const walletEntries = defineShelf("walletEntries", entrySchema);
export const walletOrders = defineShelf("walletOrders", orderSchema);
/** By message. */
export const walletClaims = defineShelf("walletClaims", claimSchema);
export const walletSearchPlans = defineShelf(
    "walletSearchPlans",
    searchPlanSchema,
);
export const walletSnapshots = defineShelf("walletSnapshots", snapshotSchema);
