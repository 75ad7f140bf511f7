export * from "./privacy.ts";
export type { StoredCell, StoredTable } from "@ecmw/wire/privacy";
