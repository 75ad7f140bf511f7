import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";

import { SetupError } from "@ecmw/server/config";

import { ROOT } from "./paths.ts";

export { SetupError };

/** Runs a program in the foreground, which ends with this process, and says whether it succeeded. */
export async function succeeds(
    program: string,
    args: string[],
    options: SpawnOptions = {},
): Promise<boolean> {
    const child = spawn(program, args, {
        cwd: ROOT,
        stdio: "inherit",
        ...options,
    });
    const stopChild = (): boolean => child.kill();
    process.once("exit", stopChild);
    await once(child, "exit");
    process.off("exit", stopChild);
    return child.exitCode === 0;
}

export async function runCommand(main: () => Promise<void>): Promise<void> {
    try {
        await main();
    } catch (error) {
        console.error(error instanceof SetupError ? error.message : error);
        process.exit(1);
    }
}
