export * from "./fitting.ts";
export * from "./fuzz.ts";
export * from "./mutations.ts";
export * from "./oddities.ts";
