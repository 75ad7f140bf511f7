import { tokenSchema } from "@ecmw/wire/chain";

import { searchPlanSchema } from "./activity/searchPlan.ts";
import { entrySchema } from "./activity/transactionRecord.ts";
import { snapshotSchema } from "./assets/balanceMonitor.ts";
import { defineShelf } from "./shared/chainScopedStore.ts";
import { orderSchema } from "./trade/orders.ts";

/** By contract. The only wallet records that follow the account to its other devices. */
export const walletTokens = defineShelf("walletTokens", tokenSchema);
/** By transaction hash. */
export const walletEntries = defineShelf("walletEntries", entrySchema);
export const walletOrders = defineShelf("walletOrders", orderSchema);

export const walletSearchPlans = defineShelf(
    "walletSearchPlans",
    searchPlanSchema,
);
export const walletSnapshots = defineShelf("walletSnapshots", snapshotSchema);
