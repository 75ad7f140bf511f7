export * from "./link.ts";
export * from "./phone.ts";
export * from "./primitives.ts";
export { randomBytes, randomUuid } from "./random.ts";
export * from "./time/clock.ts";
export * from "./time/scheduler.ts";
export * from "./time/timings.ts";
export * from "./time/until.ts";
export * from "./world.ts";
