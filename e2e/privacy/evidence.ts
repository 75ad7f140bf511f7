import Sqlite from "better-sqlite3";
import path from "node:path";

import { accountHash, toHex } from "@ecmw/crypto";
import { chatKeyBytes } from "@ecmw/crypto/identity";
import { nodePrimitives } from "@ecmw/testkit";

import type { Stack } from "../../scripts/lib/stack.ts";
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

function storedHex({ dataDir }: Stack, query: string, ...values: unknown[]) {
    const db = new Sqlite(path.join(dataDir, "server/server.sqlite"), {
        readonly: true,
    });
    const rows = db
        .prepare(query)
        .raw()
        .all(...values);
    db.close();
    return rows
        .flat()
        .map((cell) => (typeof cell === "string" ? cell : toHex(cell)));
}

/** All by which the server could know this account. */
export function accountValues(stack: Stack, chatKey: string) {
    const account = accountHash(nodePrimitives, chatKeyBytes(chatKey));
    return [
        chatKey,
        ...storedHex(
            stack,
            "select account, mailbox, transport_key from devices where account = ?",
            account,
        ),
    ];
}

export function communityValues(stack: Stack) {
    return storedHex(
        stack,
        "select community, member_key from community_members",
    );
}
