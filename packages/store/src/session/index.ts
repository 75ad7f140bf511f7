export * from "./commands.ts";
export * from "./phrase.ts";
export { cleanServerUrl, type RecoveryPhrase } from "@ecmw/client";
