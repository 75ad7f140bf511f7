import Sqlite from "better-sqlite3";
import { createHash } from "node:crypto";
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { systemClock } from "@ecmw/wire";

import { Scrubber } from "../scrubber.ts";

const NAME = /<row \d+>/g;

let folder;
beforeEach(() => {
    folder = fs.mkdtempSync(path.join(tmpdir(), "ecmw-scrub-"));
    vi.useFakeTimers();
});
afterEach(() => {
    vi.useRealTimers();
    fs.rmSync(folder, { recursive: true });
});

const seeded = (seed, outputLength) =>
    createHash("shake256", { outputLength }).update(String(seed)).digest();

function open(name = "test.sqlite") {
    const sqlite = new Sqlite(path.join(folder, name));
    sqlite.pragma("journal_mode = WAL");
    sqlite.pragma("synchronous = OFF");
    sqlite.pragma("secure_delete = ON");
    sqlite.exec(
        "create table if not exists mail (key blob primary key, body blob) without rowid",
    );
    return sqlite;
}

/** The body repeats the row's name, so that any piece of it can be recognised. */
const rowOf = (index) => ({
    key: seeded(`key ${index}`, 32),
    body: Buffer.alloc(
        32 + (seeded(index, 2).readUInt16BE() % 1500),
        `<row ${index}>`,
    ),
});
const insert = (sqlite, row) =>
    sqlite.prepare("insert into mail values (@key, @body)").run(row);

/** Rows of mixed sizes come and go, so that pages split and merge. */
function churn(sqlite, everySoOften = () => undefined) {
    const kept = [];
    const deleted = [];
    for (let index = 0; index < 4000; index++) {
        kept.push(rowOf(index));
        insert(sqlite, kept.at(-1));
        if (index % 500 === 0) everySoOften();
        if (index % 2 === 0) continue;
        const [row] = kept.splice(
            kept.at(-1).key.readUInt16BE() % kept.length,
            1,
        );
        sqlite.prepare("delete from mail where key = ?").run(row.key);
        deleted.push(row);
    }
    return { deleted, kept };
}

function lingering(rows) {
    const bytes = Buffer.concat(
        fs
            .readdirSync(folder)
            .map((name) => fs.readFileSync(path.join(folder, name))),
    );
    const named = new Set(bytes.toString("latin1").match(NAME));
    return rows.filter(({ body }) => named.has(String(body).match(NAME)[0]))
        .length;
}

test("secure_delete and a checkpoint alone leave deleted rows in the file", () => {
    const sqlite = open();
    const { deleted } = churn(sqlite);
    sqlite.pragma("wal_checkpoint(truncate)");
    expect(lingering(deleted)).toBeGreaterThan(0);
    sqlite.close();
});

test("two seconds later no deleted row is in any file, and every other row is whole", () => {
    const sqlite = open();
    const scrubber = new Scrubber(sqlite, systemClock);
    const { deleted, kept } = churn(sqlite, () => scrubber.scrub());
    expect(lingering(deleted)).toBeGreaterThan(0);
    vi.advanceTimersByTime(2000);
    expect(lingering(deleted)).toBe(0);

    // A second connection has no cached pages, so it reads what the wipe left.
    const fresh = open();
    expect(fresh.pragma("integrity_check", { simple: true })).toBe("ok");
    const bodyOf = fresh.prepare("select body from mail where key = ?").pluck();
    expect(
        kept.filter(({ body, key }) => !body.equals(bodyOf.get(key))),
    ).toEqual([]);
    fresh.close();
    scrubber.close();
});

test("a backup in progress keeps its snapshot, and the wipe follows when it ends", () => {
    const sqlite = open();
    const scrubber = new Scrubber(sqlite, systemClock);
    const row = rowOf(1);
    insert(sqlite, row);
    const backup = open();
    backup.exec("begin; select count(*) from mail");
    sqlite.exec("delete from mail");
    scrubber.scrub();
    expect(backup.prepare("select * from mail").all()).toEqual([row]);
    backup.close();
    scrubber.scrub();
    expect(lingering([row])).toBe(0);
    scrubber.close();
});

test("what a crash left in the log is wiped after the restart", () => {
    const crashed = open("crashed");
    crashed.pragma("wal_autocheckpoint = 0");
    const { deleted } = churn(crashed);
    for (const suffix of ["", "-wal"])
        fs.copyFileSync(
            crashed.name + suffix,
            path.join(folder, `test.sqlite${suffix}`),
        );
    crashed.close();
    fs.rmSync(crashed.name);

    const scrubber = new Scrubber(open(), systemClock);
    vi.advanceTimersByTime(2000);
    expect(lingering(deleted)).toBe(0);
    scrubber.close();
});

test("after an hour the file is the same, whatever order the rows came in", () => {
    const rows = Array.from({ length: 200 }, (_, index) => rowOf(index));
    const files = [rows, rows.toReversed()].map((ordered, index) => {
        const sqlite = open(`order-${index}`);
        const scrubber = new Scrubber(sqlite, systemClock);
        for (const row of ordered) insert(sqlite, row);
        // The first page has SQLite's own counters.
        const read = () => fs.readFileSync(sqlite.name).subarray(4096);
        scrubber.scrub();
        const before = read();
        vi.advanceTimersByTime(3_600_000);
        const after = read();
        scrubber.close();
        return { after, before };
    });
    expect(files[0].before.equals(files[1].before)).toBe(false);
    expect(files[0].after.equals(files[1].after)).toBe(true);
});
