export * from "./commands.ts";
export { describeCell, type StoredTable } from "@ecmw/client/privacy";
