export * from "./envelope.ts";
export * from "./handshake.ts";
export * from "./prekey.ts";
export { MAX_SKIP, type Ratchet } from "./ratchet.ts";
