export type { SyncRules } from "./edits.ts";
export * from "./records.ts";
export * from "./sync.ts";
