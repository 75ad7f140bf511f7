export * from "./balancer.ts";
export * from "./postgres.ts";
export * from "./serverProcess.ts";
export * from "./testServer.ts";
