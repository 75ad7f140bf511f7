export * from "./contacts.ts";
export * from "./names.ts";
export * from "./records.ts";
