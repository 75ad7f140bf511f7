export * from "./doorbellKeeper.ts";
export * from "./listening.ts";
export * from "./notifications.ts";
