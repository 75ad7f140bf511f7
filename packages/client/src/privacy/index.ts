export * from "./deletion.ts";
export * from "./privacy.ts";
export type { Reading, StoredCell, StoredTable } from "@ecmw/wire/privacy";
