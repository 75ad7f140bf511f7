export { columnsOf } from "./database/declaration.ts";
export { isPostgresUrl, openUpToDate } from "./database/open.ts";
export { InUseError, lockFile } from "./database/sqlite.ts";
export { declaredTables, domains } from "./domains.ts";
export type { ServerOptions } from "./options.ts";
export { type RunningServer, startServer } from "./server.ts";
