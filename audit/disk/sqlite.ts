import Sqlite from "better-sqlite3";
import { readFileSync } from "node:fs";

import {
    type Marks,
    type Sighting,
    sightingsIn,
    type Trail,
    trailOf,
} from "./trails.ts";

// From https://sqlite.org/fileformat2.html.
const PAGE_BYTES = 4096;
const LOG_HEADER_BYTES = 32;
const FRAME_HEADER_BYTES = 24;
/** How far into a row its mark can lie. */
const REACH_BYTES = 160;

interface Page {
    name: string;
    pageno: number;
    pagetype: "internal" | "leaf" | "overflow";
    /** Its place in the tree. A long row's first page of its own has its row's, and then "+000000". */
    path: string;
}

const pageOf = (file: Buffer, number: number): Buffer =>
    file.subarray((number - 1) * PAGE_BYTES, number * PAGE_BYTES);

/** The log has whole pages, so a commit is about those whose rows differ from the page's last version. */
function logTrail(file: Buffer, log: Buffer, marks: Marks): Trail {
    const latest = new Map<number, Buffer>();
    const rowsIn = (page: Buffer): Map<string, string> =>
        new Map(
            sightingsIn(page, marks).map(({ at, owner }) => [
                page.toString("latin1", at, at + 48),
                owner,
            ]),
        );
    const trail: Trail = [];
    let [before, after] = [
        new Map<string, string>(),
        new Map<string, string>(),
    ];
    const step = FRAME_HEADER_BYTES + PAGE_BYTES;
    for (let at = LOG_HEADER_BYTES; at + step <= log.length; at += step) {
        const number = log.readUInt32BE(at);
        const page = log.subarray(at + FRAME_HEADER_BYTES, at + step);
        const old = latest.get(number) ?? pageOf(file, number);
        before = new Map([...before, ...rowsIn(old)]);
        after = new Map([...after, ...rowsIn(page)]);
        latest.set(number, page);
        const endsCommit = log.readUInt32BE(at + 4) > 0;
        if (!endsCommit) continue;
        const added = [...after].filter(([row]) => !before.has(row));
        if (added.length > 0)
            trail.push(new Set(added.map(([, owner]) => owner)));
        before.clear();
        after.clear();
    }
    return trail;
}

function listPages(file: Buffer): Page[] {
    // A database in memory cannot have a write-ahead log.
    const copy = new Sqlite(Buffer.from(file).fill(1, 18, 20));
    try {
        return copy
            .prepare<[], Page>(
                "select name, pageno, pagetype, path from dbstat",
            )
            .all();
    } finally {
        copy.close();
    }
}

/** Whose each long row is, at the number of the first page that it was given. */
function longRows(file: Buffer, tree: Page[], marks: Marks): Sighting[] {
    const byPath = new Map(tree.map((page) => [page.path, page]));
    return tree.flatMap(({ pageno, path }) => {
        const [, parentPath = "", cell = ""] =
            /^(.*\/)(\w+)\+000000$/.exec(path) ?? [];
        const parent = byPath.get(parentPath);
        if (!parent) return [];
        const page = pageOf(file, parent.pageno);
        const pointers = parent.pagetype === "leaf" ? 8 : 12;
        const start = page.readUInt16BE(pointers + 2 * parseInt(cell, 16));
        return sightingsIn(page.subarray(start, start + REACH_BYTES), marks)
            .slice(0, 1)
            .map(({ owner }) => ({ at: pageno, owner }));
    });
}

/** Reads the log, the free pages, and each table's and index's pages, from the files alone. */
export function sqliteTrails(path: string, marks: Marks): Map<string, Trail> {
    const file = readFileSync(path);
    const trails = new Map([
        ["the log", logTrail(file, readFileSync(`${path}-wal`), marks)],
    ]);
    const pages = listPages(file);
    const trees = new Map(pages.map(({ name, pageno }) => [pageno, name]));
    const sightings = Map.groupBy(
        sightingsIn(file, marks),
        ({ at }) => trees.get(Math.floor(at / PAGE_BYTES) + 1) ?? "free pages",
    );
    for (const [name, found] of sightings)
        trails.set(`the order in ${name}`, trailOf(found));
    for (const [name, tree] of Map.groupBy(pages, (page) => page.name))
        trails.set(
            `the page numbers of ${name}`,
            trailOf(longRows(file, tree, marks)),
        );
    return trails;
}
