export * from "./cells.ts";
export * from "./privacy.ts";
export type { StoredCell, StoredTable } from "@ecmw/wire/privacy";
