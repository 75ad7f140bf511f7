export * from "./gateway.ts";
export * from "./records.ts";
export * from "./store.ts";
export * from "./target.ts";
