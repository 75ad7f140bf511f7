export * from "./doorbell.ts";
export * from "./gateway.ts";
