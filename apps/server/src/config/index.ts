export { SetupError } from "../setupError.ts";
export { readEnvironment } from "./environment.ts";
export { basicSettings, sqliteIn } from "./production.ts";
