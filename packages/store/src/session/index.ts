export * from "./commands.ts";
export * from "./phrase.ts";
export * from "./serverUrl.ts";
