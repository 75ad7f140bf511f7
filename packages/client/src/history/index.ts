export * from "./content.ts";
export * from "./history.ts";
export * from "./records.ts";
export { fold } from "./searchIndex.ts";
