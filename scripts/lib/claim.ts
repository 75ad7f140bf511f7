import Database from "better-sqlite3";
import { once } from "node:events";
import { mkdirSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";

import { SetupError } from "./command.ts";

/** Fails now, and not after a build of a minute, if the server will be unable to listen. */
export async function assertCanListen(
    host: string,
    port: number,
): Promise<void> {
    const probe = createServer().listen(port, host);
    try {
        await once(probe, "listening");
    } catch (error) {
        const { code, message } = error as NodeJS.ErrnoException;
        throw new SetupError(
            code === "EADDRINUSE"
                ? `Port ${port} is in use. Stop what listens there, or set PORT to another.`
                : `Cannot listen on ${host}, port ${port}: ${message}`,
        );
    }
    await once(probe.close(), "close");
}

/**
 * Two chains on one folder would overwrite each other's state. SQLite's lock is the operating
 * system's, so a crash leaves no stale lock behind.
 */
export function lockDataDir(dataDir: string): Disposable {
    try {
        mkdirSync(dataDir, { recursive: true });
        const lock = new Database(path.join(dataDir, "lock"), { timeout: 0 });
        lock.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
        return { [Symbol.dispose]: () => lock.close() };
    } catch (error) {
        const { code, message } = error as NodeJS.ErrnoException;
        throw new SetupError(
            code === "SQLITE_BUSY"
                ? `${dataDir} is in use by another run. Stop it, or set DATA_DIR to another folder.`
                : `Cannot keep data in ${dataDir}: ${message}`,
        );
    }
}
