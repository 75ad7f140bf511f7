import { tokenSchema } from "@ecmw/wire/chain";

import { searchPlanSchema } from "./activity/searchPlan.ts";
import { transactionRecordSchema } from "./activity/transactionRecord.ts";
import { balanceSnapshotSchema } from "./assets/balanceMonitor.ts";
import { defineChainScoped } from "./shared/chainScopedStore.ts";
import { orderSchema } from "./trade/orders.ts";

/** By contract. They follow the account to its other devices. */
export const walletTokens = defineChainScoped("walletTokens", tokenSchema);
/** By transaction hash. */
export const transactionRecords = defineChainScoped(
    "walletEntries",
    transactionRecordSchema,
);
export const walletOrders = defineChainScoped("walletOrders", orderSchema);

export const walletSearchPlans = defineChainScoped(
    "walletSearchPlans",
    searchPlanSchema,
);
export const walletSnapshots = defineChainScoped(
    "walletSnapshots",
    balanceSnapshotSchema,
);
