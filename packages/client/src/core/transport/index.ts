export * from "./anonymousSocket.ts";
export * from "./caller.ts";
export * from "./compareAndSwap.ts";
export * from "./http.ts";
export * from "./link.ts";
export * from "./pendingCalls.ts";
export * from "./serverClock.ts";
export * from "./socket.ts";
