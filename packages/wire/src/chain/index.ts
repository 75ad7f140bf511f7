export * from "./network.ts";
export * from "./values.ts";
