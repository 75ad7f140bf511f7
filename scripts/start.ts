import { writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs, styleText } from "node:util";

import { assertCanListen, lockDataDir } from "./lib/claim.ts";
import { runCommand } from "./lib/command.ts";
import { readSettings } from "./lib/settings.ts";
import { startStack } from "./lib/stack.ts";
import { buildWebIfStale, WEB_ROOT } from "./lib/webBuild.ts";

/** Until the stack is up a signal ends the process, and with it any build or chain under way. */
let interrupt = (): void => process.exit(130);
for (const signal of ["SIGHUP", "SIGINT", "SIGTERM"]) {
    process.on(signal, () => interrupt());
}

function link(label: string, url: string): string {
    return `  ${label.padEnd(18)}${styleText("bold", url)}`;
}

await runCommand(async () => {
    const { web } = parseArgs({
        allowNegative: true,
        options: { web: { default: true, type: "boolean" } },
    }).values;
    const settings = readSettings(process.env);
    await assertCanListen(settings.host, settings.port);
    await using running = new AsyncDisposableStack();
    running.use(lockDataDir(settings.dataDir));
    if (web) await buildWebIfStale();

    console.log("Starting the local chain and the server …");
    const { network, testSiteUrl, url } = running.use(
        await startStack({ ...settings, webRoot: web ? WEB_ROOT : undefined }),
    );

    console.log(`\n${link(web ? "Open" : "Server", url)}`);
    // A browser keeps storage by origin, so another name for the same server is another phone.
    const secondUrl = url.replace("127.0.0.1", "localhost");
    if (web && secondUrl !== url) {
        console.log(link("A second identity", secondUrl));
    }
    console.log(link("Test site", testSiteUrl));
    if (!web) {
        // The app takes the chain's contracts from its build, never from the server.
        const networkFile = path.join(settings.dataDir, "network.json");
        writeFileSync(networkFile, `${JSON.stringify(network, null, 4)}\n`);
        console.log("\nFor a phone's development build, set:");
        console.log(`  ECMW_NETWORK_FILE="${networkFile}"`);
    }
    const also = settings.databaseUrl ? " and at DATABASE_URL" : "";
    console.log(
        `\nData is in ${settings.dataDir}${also}. Ctrl-C stops everything.`,
    );

    await new Promise<void>((resolve) => (interrupt = resolve));
    console.log("\nStopping …");
});
