import { z } from "zod";

import { defineRoute, type Route } from "../route.ts";
import {
    allowanceLimitSchema,
    allowancesQuerySchema,
    approvalsPageSchema,
    approvalsQuerySchema,
} from "./allowances.ts";
import {
    balancesQuerySchema,
    balancesSchema,
    feeSchema,
    historyPageSchema,
    historyQuerySchema,
    lookupQuerySchema,
    pricesSchema,
    readQuerySchema,
    readReplySchema,
    rejectionSchema,
    simulationQuerySchema,
    simulationSchema,
} from "./gateway.ts";
import {
    cardSchema,
    orderIdSchema,
    orderProgressSchema,
    orderTermsSchema,
} from "./orders.ts";
import { quoteQuerySchema, quotesSchema } from "./quotes.ts";
import { lookupResultSchema } from "./transactions.ts";
import { addressSchema, hashSchema, hexDataSchema } from "./values.ts";

const WITH_CALL_DATA = { maxBodyBytes: 300 * 1024 };

/** Unsigned, so that no chat key is tied to an address, and POST, so that no address is in a URL. */
function unsignedRoute<Body extends z.ZodType, Reply extends z.ZodType>(
    path: string,
    body: Body,
    reply: Reply,
    limits: Partial<Pick<Route, "maxBodyBytes" | "perMinute">> = {},
): Route<"http", "none", z.ZodUndefined, Body, Reply> {
    return defineRoute({
        auth: "none",
        carrier: "http",
        method: "POST",
        path,
        body,
        reply,
        ...limits,
    });
}

const nothing = z.object({});
const oneOrder = z.object({ id: orderIdSchema });

export const readBalances = unsignedRoute(
    "/chain/balances",
    balancesQuerySchema,
    balancesSchema,
);
export const readPrices = unsignedRoute("/chain/prices", nothing, pricesSchema);
export const readFee = unsignedRoute("/chain/fee", nothing, feeSchema);
export const simulateCall = unsignedRoute(
    "/chain/simulate",
    simulationQuerySchema,
    simulationSchema,
    WITH_CALL_DATA,
);
export const lookUpTransactions = unsignedRoute(
    "/chain/lookup",
    lookupQuerySchema,
    z.array(lookupResultSchema),
);
export const searchHistory = unsignedRoute(
    "/chain/history",
    historyQuerySchema,
    historyPageSchema,
);
export const searchApprovals = unsignedRoute(
    "/chain/approvals",
    approvalsQuerySchema,
    approvalsPageSchema,
);
export const readAllowances = unsignedRoute(
    "/chain/allowances",
    allowancesQuerySchema,
    z.array(allowanceLimitSchema.nullable()),
);
export const quoteSwap = unsignedRoute(
    "/chain/quote",
    quoteQuerySchema,
    quotesSchema,
);
export const readChain = unsignedRoute(
    "/chain/read",
    readQuerySchema,
    readReplySchema,
    WITH_CALL_DATA,
);
export const requestTestFunds = unsignedRoute(
    "/chain/faucet",
    z.object({ address: addressSchema }),
    z.object({ hash: hashSchema }),
    { perMinute: 30 },
);

/** A sale's deposit names its order here, so that it is tied to the order before anyone can see it on the chain. */
export const broadcastTransaction = unsignedRoute(
    "/chain/broadcast",
    z.object({ signed: hexDataSchema, orderId: orderIdSchema.optional() }),
    z.object({ rejection: rejectionSchema.nullable() }),
    { ...WITH_CALL_DATA, perMinute: 120 },
);

export const readOrderAvailability = unsignedRoute(
    "/orders/desk",
    nothing,
    z.object({ isOpen: z.boolean() }),
);
/** Charges nothing, so a lost reply costs nothing. */
export const createOrder = unsignedRoute(
    "/orders/create",
    orderTermsSchema.extend({ address: addressSchema, card: cardSchema }),
    orderProgressSchema.extend(oneOrder.shape),
    { perMinute: 20 },
);
/** Charges the card once, however often it is called. */
export const payOrder = unsignedRoute(
    "/orders/pay",
    oneOrder,
    orderProgressSchema,
);
export const readOrder = unsignedRoute(
    "/orders/read",
    oneOrder,
    orderProgressSchema.nullable(),
);
/** Deletes a settled order, once the app has saved how it ended. */
export const forgetOrder = unsignedRoute("/orders/forget", oneOrder, nothing);
