import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { z } from "zod";

import { CHAIN_ID } from "./layout.ts";

export const BLOCK_GAS_LIMIT = 60_000_000;

/** Anvil runs the rules that mainnet has before its Amsterdam fork, and Hardhat those after it. */
const evmSchema = z.enum(
    ["anvil", "hardhat"],
    "TEST_EVM must be anvil or hardhat.",
);
export type Evm = z.infer<typeof evmSchema>;

/** The EVM of every chain that names none. */
export const TEST_EVM = evmSchema.parse(process.env["TEST_EVM"] || "anvil");

interface RunningEvm {
    rpcUrl: string;
    stop: () => Promise<void>;
}

/** The binary itself: the package's launcher exits before anvil has saved its state. */
function anvilPath(): string {
    const launcher = createRequire(import.meta.url).resolve(
        "@foundry-rs/anvil/package.json",
    );
    const arch = process.arch === "x64" ? "amd64" : process.arch;
    const file = process.platform === "win32" ? "anvil.exe" : "anvil";
    return createRequire(launcher).resolve(
        `@foundry-rs/anvil-${process.platform}-${arch}/bin/${file}`,
    );
}

async function startProcess(
    program: string,
    args: string[],
): Promise<RunningEvm> {
    const child = spawn(program, args, {
        env: { ...process.env, HARDHAT_DISABLE_TELEMETRY: "true" },
        stdio: ["pipe", "pipe", "inherit"],
    });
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
    throw new Error("The local chain stopped before it was ready.");
}

/** Starts an empty chain on a free loopback port. Only anvil keeps it in `dataDir`. */
export async function startEvm(
    evm: Evm,
    dataDir?: string,
): Promise<RunningEvm> {
    if (evm === "hardhat")
        return startProcess(process.execPath, [
            join(import.meta.dirname, "hardhat", "main.ts"),
            String(CHAIN_ID),
            String(BLOCK_GAS_LIMIT),
        ]);
    const flags = [
        ...["--host", "127.0.0.1", "--port", "0"],
        ...["--chain-id", String(CHAIN_ID), "--no-mining", "--no-cors"],
        ...["--gas-limit", String(BLOCK_GAS_LIMIT)],
        // Otherwise anvil spills old states into the home folder without end.
        ...["--prune-history", "128"],
    ];
    if (dataDir !== undefined) {
        await mkdir(dataDir, { recursive: true });
        flags.push(
            "--state",
            join(dataDir, "state.json"),
            "--state-interval",
            "5",
        );
    }
    return startProcess(anvilPath(), flags);
}
