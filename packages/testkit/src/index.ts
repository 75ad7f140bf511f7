export * from "./clock.ts";
export * from "./link.ts";
export * from "./phone.ts";
export * from "./until.ts";
export * from "./world.ts";
