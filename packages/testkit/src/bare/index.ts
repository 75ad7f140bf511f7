export * from "./account.ts";
export * from "./socket.ts";
