import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import type { ServerOptions } from "@ecmw/server";

/** The real server in a process of its own, with all that it prints. */
export class ServerProcess implements AsyncDisposable {
    output = "";
    #child: ChildProcess | undefined;
    readonly #execArgv: string[];
    readonly #home: string;
    readonly #options: ServerOptions;

    constructor(home: string, execArgv: string[], options: ServerOptions) {
        this.#execArgv = execArgv;
        this.#home = home;
        this.#options = options;
    }

    async start(aheadMs: number): Promise<void> {
        const child = fork(
            path.join(import.meta.dirname, "serve.ts"),
            [JSON.stringify({ ...this.#options, aheadMs })],
            {
                // Wherever it might put a file of its own accord, that is in the searched folder.
                cwd: this.#home,
                env: { HOME: this.#home, TMPDIR: this.#home },
                execArgv: this.#execArgv,
                silent: true,
            },
        );
        this.#child = child;
        for (const stream of [child.stdout, child.stderr])
            stream?.on("data", (chunk) => (this.output += String(chunk)));
        await new Promise((resolve, reject) => {
            child.once("message", resolve);
            child.once("close", () =>
                reject(new Error(`The server ended:\n${this.output}`)),
            );
        });
    }

    /** As a crash does, so that no tidying at exit can hide anything. */
    async [Symbol.asyncDispose](): Promise<void> {
        const child = this.#child;
        if (child?.kill("SIGKILL")) await once(child, "close");
    }
}
