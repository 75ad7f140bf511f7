export { readEnvironment, SetupError } from "./environment.ts";
export { basicSettings, sqliteIn } from "./production.ts";
