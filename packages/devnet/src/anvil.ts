import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { createInterface } from "node:readline";

export interface Anvil {
    rpcUrl: string;
    stop: () => Promise<void>;
}

/** The binary itself: the package's launcher exits before anvil has saved its state. */
function binaryPath(): string {
    const launcher = createRequire(import.meta.url).resolve(
        "@foundry-rs/anvil/package.json",
    );
    const arch = process.arch === "x64" ? "amd64" : process.arch;
    const file = process.platform === "win32" ? "anvil.exe" : "anvil";
    return createRequire(launcher).resolve(
        `@foundry-rs/anvil-${process.platform}-${arch}/bin/${file}`,
    );
}

/** Starts anvil on a free loopback port. */
export async function startAnvil(flags: string[]): Promise<Anvil> {
    const child = spawn(
        binaryPath(),
        ["--host", "127.0.0.1", "--port", "0", ...flags],
        {
            stdio: ["ignore", "pipe", "inherit"],
        },
    );
    const exited = once(child, "exit");
    const kill = (): void => void child.kill();
    process.once("exit", kill);

    for await (const line of createInterface(child.stdout)) {
        const host = /^Listening on (\S+)/.exec(line)?.[1];
        if (host === undefined) continue;
        // Anvil prints every call, addresses included. Drain that and keep none of it.
        setImmediate(() => child.stdout.resume());
        return {
            rpcUrl: `http://${host}`,
            async stop() {
                process.off("exit", kill);
                kill();
                await exited;
            },
        };
    }
    throw new Error("The local chain (anvil) stopped before it was ready.");
}
