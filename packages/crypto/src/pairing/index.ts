export * from "./code.ts";
export * from "./exchange.ts";
