export * from "./gas.ts";
export * from "./gateway.ts";
export * from "./mainnet.ts";
export * from "./network.ts";
export * from "./orders.ts";
export * from "./routes.ts";
export * from "./transactions.ts";
export * from "./values.ts";
