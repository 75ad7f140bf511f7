import { z } from "zod";

export const MAX_UINT256 = 2n ** 256n - 1n;

/** Always lower case once parsed, so that `===` compares addresses. Screens add the checksum. */
export const addressSchema = z
    .string()
    .regex(/^0x[0-9a-fA-F]{40}$/)
    .toLowerCase();

export const hashSchema = z
    .string()
    .regex(/^0x[0-9a-fA-F]{64}$/)
    .toLowerCase();

/** Geth's pool takes transactions of up to 128 kB. */
export const hexDataSchema = z
    .string()
    .max(2 + 2 * 128 * 1024)
    .regex(/^0x[0-9a-fA-F]*$/)
    .refine((hex) => hex.length % 2 === 0)
    .toLowerCase();

/** A uint256 in decimal. It travels and is stored as text, since no number type holds it. */
export const quantitySchema = z
    .string()
    .regex(/^(0|[1-9]\d{0,77})$/, { abort: true })
    .refine((digits) => BigInt(digits) <= MAX_UINT256);

/** Names an asset within one chain: "ETH", or a token's contract. Symbols are not unique. */
export const assetIdSchema = z.union([z.literal("ETH"), addressSchema]);

export const NATIVE_ASSET = "ETH";
