export * from "./records.ts";
export * from "./sync.ts";
