export * from "./codec.ts";
export * from "./frameWriter.ts";
export * from "./mutex.ts";
export * from "./refusal.ts";
export * from "./registerOnce.ts";
export * from "./route.ts";
export * from "./socket.ts";
export * from "./time.ts";
