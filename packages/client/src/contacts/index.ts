export * from "../core/names.ts";
export * from "./contacts.ts";
export * from "./records.ts";
