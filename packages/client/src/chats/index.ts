export * from "./amendments.ts";
export * from "./carrier.ts";
export * from "./chats.ts";
export * from "./disappearing.ts";
export * from "./extras.ts";
export * from "./preferences.ts";
export * from "./timeline.ts";
