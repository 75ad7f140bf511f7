export * from "./commands.ts";
export * from "./slice.ts";
export * from "@ecmw/client/wallet";
