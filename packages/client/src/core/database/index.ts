export * from "./collection.ts";
export * from "./database.ts";
export * from "./storage.ts";
export type { Transaction } from "./transaction.ts";
