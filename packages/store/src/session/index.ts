export * from "./commands.ts";
export * from "./phrase.ts";
export * from "./serverUrl.ts";
export type { RecoveryPhrase } from "@ecmw/client";
