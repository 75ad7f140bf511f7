export * from "./commands.ts";
export type { Reading, StoredCell, StoredTable } from "@ecmw/client/privacy";
