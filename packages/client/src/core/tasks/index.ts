export * from "./pacing.ts";
export * from "./tasks.ts";
