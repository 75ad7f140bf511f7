export * from "./account.ts";
export * from "./signedHttp.ts";
export * from "./socket.ts";
