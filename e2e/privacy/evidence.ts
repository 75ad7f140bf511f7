import type { Person } from "../support/index.ts";

import { place } from "../../audit/search.ts";

/** Records every request and frame of a phone from now on, and the hosts that they go to. */
export function watchTraffic(person: Person) {
    const hosts = new Set<string>();
    const places = [];
    person.context.on("request", (request) => {
        const url = request.url();
        if (/^(blob|data):/.test(url)) return;
        hosts.add(new URL(url).host);
        const headers = JSON.stringify(request.headers());
        places.push(
            place("a request", url, headers, request.postDataBuffer() ?? ""),
        );
    });
    person.context.on("page", (page) =>
        page.on("websocket", (socket) => {
            hosts.add(new URL(socket.url()).host);
            for (const event of ["framesent", "framereceived"])
                socket.on(event, ({ payload }) =>
                    places.push(place("a frame", payload)),
                );
        }),
    );
    return { hosts, places };
}

async function readOriginStorage() {
    const found = [
        ["cookies", document.cookie],
        ["localStorage", JSON.stringify(localStorage)],
    ];
    const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());
    async function walk(folder) {
        for await (const entry of folder.values()) {
            if (entry.kind === "directory") await walk(entry);
            else found.push(["a file", await bytesOf(await entry.getFile())]);
        }
    }
    await walk(await navigator.storage.getDirectory());
    return {
        found,
        unread: [...(await indexedDB.databases()), ...(await caches.keys())],
    };
}

/** Quits the app, which has its files locked, and reads what it left. `unread` lists kinds of storage that it should not use at all. */
export async function storageOf(person: Person, appUrl: string) {
    await person.close();
    const page = await person.context.newPage();
    await page.goto(`${appUrl}/config.js`);
    const { found, unread } = await page.evaluate(readOriginStorage);
    await page.close();
    return { places: found.map(([name, value]) => place(name, value)), unread };
}
