export { columnsOf } from "./database/declaration.ts";
export { isPostgresUrl } from "./database/open.ts";
export { InUseError, lockFile } from "./database/sqlite.ts";
export { declaredTables } from "./domains.ts";
export type { ServerOptions } from "./options.ts";
export { type RunningServer, startServer } from "./server.ts";
