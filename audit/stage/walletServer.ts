import { mkdirSync } from "node:fs";
import path from "node:path";

import type { Devnet } from "@ecmw/devnet";

import { freePort } from "@ecmw/testkit/servers";

import { ServerProcess } from "./serverProcess.ts";
import { startWiretap, type Wiretap } from "./wiretap.ts";

/** A second operator's server on the same chain. Its files are inside `home`, and so are searched with the first's. */
export async function startWalletServer(
    home: string,
    { network, rpcUrl }: Devnet["chain"],
): Promise<Wiretap> {
    await using started = new AsyncDisposableStack();
    const folder = path.join(home, "wallet server");
    mkdirSync(folder);
    const [host, port] = ["127.0.0.1", await freePort()];
    await started
        .use(
            new ServerProcess(folder, [], {
                chain: { network, rpcUrl },
                database: path.join(folder, "server.sqlite"),
                host,
                port,
            }),
        )
        .start(0);
    const wiretap = started.use(await startWiretap(`http://${host}:${port}`));
    const running = started.move();
    return { ...wiretap, [Symbol.asyncDispose]: () => running.disposeAsync() };
}
