import { MINUTE } from "@ecmw/wire";

/** How often what is new gets settled. A round that fails leaves time for another within the promised 15 minutes. */
export const ROUND = 5 * MINUTE;

/**
 * Rows that one round settled lie together, and on a quiet server they may be one chat's. So a round that
 * changes a table of up to this size writes all of it anew.
 */
export const SMALL_TABLE_BYTES = 4 * 1024 * 1024;
