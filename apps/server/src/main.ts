import { SECOND } from "@ecmw/wire";

import { checkNode } from "./config/checkNode.ts";
import { productionOptions } from "./config/production.ts";
import { logFault } from "./log.ts";
import { type RunningServer, startServer } from "./server.ts";
import { SetupError } from "./setupError.ts";

const CLOSE_WITHIN = 20 * SECOND;

/** No user's data has arrived yet, so the cause can be shown in full. */
function causeOf(error: unknown): string {
    if (error instanceof SetupError) return error.message;
    const { message, syscall } = error as NodeJS.ErrnoException;
    if (syscall === "listen")
        return `Cannot listen on LISTEN_HOST and PORT: ${message}`;
    return `The server cannot start: ${message}`;
}

async function start(): Promise<RunningServer & { drainMs: number }> {
    try {
        const options = productionOptions(process.env);
        console.log(await checkNode(options.chain));
        return {
            ...(await startServer(options)),
            drainMs: options.drainMs ?? 0,
        };
    } catch (error) {
        console.error(causeOf(error));
        process.exit(1);
    }
}

// Node's own report would print the error's message and fields, which can quote a user's data.
process.on("uncaughtException", (error) => {
    logFault("crash", error);
    process.exit(1);
});

// Until the server is up there is nothing to finish: an upgrade of the database is one transaction.
let stop = (): void => process.exit(0);
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stop());

const server = await start();
console.log(`Listening on ${server.url}`);
await new Promise<void>((resolve) => (stop = resolve));
// Nothing is acknowledged before it is stored, so leaving a stuck database or a long chore loses nothing.
setTimeout(() => {
    console.error("Stopped without waiting for the database.");
    process.exit(1);
}, server.drainMs + CLOSE_WITHIN).unref();
await server.close();
console.log("Stopped.");
