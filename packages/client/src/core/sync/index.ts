export * from "./records.ts";
export * from "./snapshot.ts";
export * from "./sync.ts";
