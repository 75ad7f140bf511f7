export * from "./compareAndSwap.ts";

export * from "./http.ts";
export * from "./link.ts";
export * from "./socket.ts";
