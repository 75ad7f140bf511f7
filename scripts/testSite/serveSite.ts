import type { AddressInfo } from "node:net";

import { once } from "node:events";
import { readdirSync, readFileSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";

import {
    CLEARABLE_PATH,
    FORGET_PATH,
    FRAME_PROVIDER_SCRIPT,
} from "@ecmw/client/browser";

const PROVIDER_PATH = "/ecmw/provider.js";
const TYPES: Record<string, string> = {
    ".css": "text/css",
    ".html": "text/html; charset=utf-8",
    ".js": "text/javascript",
    ".json": "application/json",
    ".svg": "image/svg+xml",
};

/** Contents by file name. */
export type SiteFiles = Record<string, string>;

export interface Site extends AsyncDisposable {
    url: string;
}

export function readSiteFiles(folder: string): SiteFiles {
    return Object.fromEntries(
        readdirSync(folder).map((name) => [
            name,
            readFileSync(path.join(folder, name), "utf8"),
        ]),
    );
}

/**
 * Serves a site on a loopback origin of its own. A phone's WebView adds the wallet to any page and
 * clears its data. The web build's frame can do neither, so this server does both for it.
 */
export async function serveSite(files: SiteFiles, port = 0): Promise<Site> {
    const pages = new Map([
        [PROVIDER_PATH, FRAME_PROVIDER_SCRIPT],
        [CLEARABLE_PATH, '<svg xmlns="http://www.w3.org/2000/svg"/>'],
    ]);
    for (const [name, text] of Object.entries(files)) {
        const script = `$&<script src="${PROVIDER_PATH}"></script>`;
        pages.set(
            `/${name}`,
            name.endsWith(".html") ? text.replace(/<head>/i, script) : text,
        );
    }

    const server = createServer((request, response) => {
        const [asked = "/"] = request.url?.split("?") ?? [];
        const name = asked === "/" ? "/index.html" : asked;
        const page = pages.get(name);
        response.setHeader("cache-control", "no-store");
        if (name === CLEARABLE_PATH)
            response.setHeader("access-control-allow-origin", "*");
        if (name === FORGET_PATH) {
            response.setHeader("clear-site-data", '"cookies", "storage"');
            response.setHeader("content-type", "text/plain").end();
        } else if (page === undefined) {
            response.writeHead(404).end("There is no such page.");
        } else {
            const type = TYPES[path.extname(name)] ?? "text/plain";
            response.setHeader("content-type", type).end(page);
        }
    });
    await once(server.listen(port, "127.0.0.1"), "listening");
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        async [Symbol.asyncDispose]() {
            server.closeAllConnections();
            await server[Symbol.asyncDispose]();
        },
    };
}
