export * from "./doorbell.ts";
export * from "./gateway.ts";
export * from "./target.ts";
