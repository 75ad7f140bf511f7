export * from "./approval.ts";
export * from "./chains.ts";
export * from "./keys.ts";
export * from "./pairwise.ts";
export * from "./ringTag.ts";
export * from "./rosterTree.ts";
export * from "./statements.ts";
