export * from "./foregroundClock.ts";
export * from "./pacing.ts";
export * from "./tasks.ts";
export * from "./wakeups.ts";
