export * from "./copy/copies.ts";
export * from "./devices.ts";
export * from "./installation.ts";
export * from "./pairing/guest.ts";
export * from "./pairing/host.ts";
