import { once } from "node:events";
import { mkdirSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";

import { InUseError, lockFile } from "@ecmw/server";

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

/** Two chains on one folder would overwrite each other's state. */
export function lockDataDir(dataDir: string): Disposable {
    try {
        mkdirSync(dataDir, { recursive: true });
        return lockFile(path.join(dataDir, "lock"));
    } catch (error) {
        const { message } = error as Error;
        throw new SetupError(
            error instanceof InUseError
                ? `${dataDir} is in use by another run. Stop it, or set DATA_DIR to another folder.`
                : `Cannot keep data in ${dataDir}: ${message}`,
        );
    }
}
