export * from "./limits.ts";
export * from "./members.ts";
export * from "./posts.ts";
export * from "./queries.ts";
export * from "./records.ts";
export * from "./refusals.ts";
export * from "./roles.ts";
export * from "./routes.ts";
