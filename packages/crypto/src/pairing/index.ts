export * from "./code.ts";
export * from "./copy.ts";
export * from "./exchange.ts";
