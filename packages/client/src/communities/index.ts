export * from "./communities.ts";
export * from "./input.ts";
export * from "./link.ts";
export * from "./views.ts";
