import { globSync, readFileSync } from "node:fs";
import path from "node:path";

import { orNull } from "@ecmw/crypto";

import {
    type Marks,
    type Sighting,
    sightingsIn,
    type Trail,
    trailOf,
} from "./trails.ts";

/** How far into a row its mark can lie. */
const REACH_BYTES = 160;

/**
 * The transactions that wrote and that deleted or locked the row in which a mark lies. It looks for the
 * row's header, and so also reads rows that the page no longer lists.
 * See https://www.postgresql.org/docs/current/storage-page-layout.html.
 */
function transactionsOf(file: Buffer, { at, owner }: Sighting): Sighting[] {
    const nearest = at - 24 - (at % 8);
    for (let row = nearest; row >= Math.max(0, at - REACH_BYTES); row -= 8) {
        const columns = file.readUInt16LE(row + 18) & 0x7ff;
        const isHeader =
            file.readUInt16LE(row + 12) === 0 &&
            columns > 0 &&
            columns < 32 &&
            [24, 32].includes(file.readUInt8(row + 22));
        if (isHeader)
            return [file.readUInt32LE(row), file.readUInt32LE(row + 4)]
                .filter((id) => id > 0)
                .map((id) => ({ at: id, owner }));
    }
    return [];
}

function decodeNotices(file: Buffer): Buffer {
    const notices = file.toString("latin1").match(/[A-Za-z\d+/]{40,}/g) ?? [];
    return Buffer.concat(notices.map((text) => Buffer.from(text, "base64")));
}

/** Reads the log, the notices, and every table and index, from the files alone. */
export function postgresTrails(
    folder: string,
    marks: Marks,
): Map<string, Trail> {
    const read = (pattern: string): [string, Buffer][] =>
        globSync(pattern, { cwd: folder })
            .sort()
            .map((name) => [
                name,
                // PostgreSQL may have removed it since.
                orNull(() => readFileSync(path.join(folder, name))) ??
                    Buffer.alloc(0),
            ]);
    const joined = (pattern: string): Buffer =>
        Buffer.concat(read(pattern).map(([, bytes]) => bytes));
    const orderIn = (bytes: Buffer): Trail =>
        trailOf(sightingsIn(bytes, marks));

    const trails = new Map([
        ["the log", orderIn(joined("pg_wal/0*"))],
        ["the notices", orderIn(decodeNotices(joined("pg_notify/*")))],
    ]);
    const stamps: Sighting[] = [];
    for (const [name, file] of read("base/*/?????*")) {
        const sightings = sightingsIn(file, marks);
        const ids = sightings.flatMap((each) => transactionsOf(file, each));
        trails.set(`the order in ${name}`, trailOf(sightings));
        trails.set(`the transaction ids in ${name}`, trailOf(ids));
        stamps.push(...ids);
    }
    return trails.set("the transaction ids", trailOf(stamps));
}
