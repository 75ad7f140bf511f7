import path from "node:path";

import type { Devnet } from "@ecmw/devnet";

import { readSiteFiles, serveSite, type Site } from "./serveSite.ts";

/** Clear of the next few ports, which Metro and a second server tend to want. */
const PORTS_ABOVE_SERVER = 10;

/** A connection belongs to an origin, so the site keeps its port from run to run where it can. */
export function startTestSite(
    network: Devnet["network"],
    serverPort: number,
): Promise<Site> {
    const files = {
        ...readSiteFiles(path.join(import.meta.dirname, "public")),
        "network.json": JSON.stringify(network),
    };
    return serveSite(
        files,
        serverPort && serverPort + PORTS_ABOVE_SERVER,
    ).catch(() => serveSite(files));
}
