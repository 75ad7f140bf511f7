export * from "./commands.ts";
export { selectWallet } from "./slice.ts";
export * from "@ecmw/client/wallet";
