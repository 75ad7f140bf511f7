export * from "./envelope.ts";
export * from "./handshake.ts";
export * from "./prekey.ts";
export { MAX_SKIP } from "./ratchet.ts";
export * from "./ringTag.ts";
