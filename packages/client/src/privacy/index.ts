export * from "./cells.ts";
export * from "./privacy.ts";
export type { StoredTable } from "@ecmw/wire/privacy";
