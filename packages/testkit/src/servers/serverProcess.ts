import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";

export interface ServerProcessOptions {
    /** The production entry, from source, by default. */
    entry?: string;
    /** Such as `--max-old-space-size=128`. */
    nodeFlags?: string[];
}

export interface ServerProcess extends AsyncDisposable {
    child: ChildProcess;
    /** All that it has written so far, to either stream. */
    output: () => string;
    /** Resolves to the exit code once it has ended. */
    stop: (signal?: NodeJS.Signals) => Promise<null | number>;
    url: string;
}

/**
 * The production server as a process of its own, on loopback and any free port unless `settings` say otherwise.
 * If it ends before it listens, the error's message is its output.
 */
export async function startServerProcess(
    settings: Record<string, string>,
    {
        entry = createRequire(import.meta.url).resolve("@ecmw/server/main"),
        nodeFlags = [],
    }: ServerProcessOptions = {},
): Promise<ServerProcess> {
    const child = spawn(process.execPath, [...nodeFlags, entry], {
        env: { PORT: "0", ...settings },
        stdio: ["ignore", "pipe", "pipe"],
    });
    const kill = (): boolean => child.kill("SIGKILL");
    process.once("exit", kill);
    const ended = once(child, "close").finally(() => process.off("exit", kill));

    let output = "";
    const listening = Promise.withResolvers<string>();
    for (const stream of [child.stdout, child.stderr])
        stream.setEncoding("utf8").on("data", (text: string) => {
            output += text;
            const url = /^Listening on (\S+)\n/m.exec(output)?.[1];
            if (url) listening.resolve(url);
        });
    void ended.then(() => listening.reject(new Error(output)));

    const stop: ServerProcess["stop"] = async (signal = "SIGTERM") => {
        child.kill(signal);
        await ended;
        return child.exitCode;
    };
    return {
        child,
        output: () => output,
        stop,
        url: await listening.promise,
        async [Symbol.asyncDispose]() {
            await stop();
        },
    };
}
