import { z } from "zod";

import { countSchema } from "../codec.ts";
import { addressSchema, quantitySchema } from "./values.ts";

/** Pool fees are in millionths, as in Uniswap v3. */
export const FEE_TIERS = [100, 500, 3000, 10_000] as const;
export const V2_FEE = 3000;

/** It names no address, so whoever suggests a route cannot say where the funds go. */
const swapRouteSchema = z.object({
    exchange: z.enum(["v2", "v3"]),
    /** One for each pool. Two pools meet in wrapped ETH. */
    fees: z.array(z.literal(FEE_TIERS)).min(1).max(2),
});
export type SwapRoute = z.infer<typeof swapRouteSchema>;

export const quoteQuerySchema = z.object({
    /** Who would swap. A token may treat its holders differently. */
    address: addressSchema,
    tokenIn: addressSchema,
    tokenOut: addressSchema,
    amount: quantitySchema,
});
export type QuoteQuery = z.infer<typeof quoteQuerySchema>;

const quoteSchema = swapRouteSchema.extend({
    amountOut: quantitySchema,
    /** About what the whole transaction takes. */
    gas: countSchema,
    /** The share that is lost against the pools' present prices, to the swap's size and to rounding. Pool fees are not in it. */
    priceImpact: z.number().min(0).max(1),
});
export type Quote = z.infer<typeof quoteSchema>;

export const quotesSchema = z.object({
    /** Of each exchange, the best direct route and the best through wrapped ETH. */
    quotes: z.array(quoteSchema).max(4),
    /** What the amount is worth in ETH, if a pool tells. It weighs a route's gas against its output. */
    wei: quantitySchema.nullable(),
});
export type Quotes = z.infer<typeof quotesSchema>;

/** The share of an amount that is left after the fees of a route's pools. */
export function shareAfterFees(fees: number[]): number {
    return fees.reduce((share, fee) => share * (1 - fee / 1_000_000), 1);
}
