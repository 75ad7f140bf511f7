import type Sqlite from "better-sqlite3";

import * as fs from "node:fs";

import { type Clock, HOUR, SECOND } from "@ecmw/wire";

import { logFault } from "../log.ts";

const SCRUB_EVERY = 2 * SECOND;
const REWRITE_EVERY = HOUR;
/** Nothing is served during a rewrite, and it needs the file's size in memory. */
const LARGEST_REWRITE_BYTES = 128 * 1024 * 1024;

// From https://sqlite.org/fileformat2.html, sections 1.6 and 4.1.
const LOG_HEADER_BYTES = 32;
const FRAME_HEADER_BYTES = 24;
const TREE_HEADER_BYTES = new Map([
    [2, 12],
    [5, 12],
    [10, 8],
    [13, 8],
]);
/** Other pages start with a page number. Below this, its first byte cannot be taken for a tree page's type. */
const MOST_PAGES = 2 ** 25 - 1;

/** The unallocated space between a tree page's cell pointers and its cells. */
function gapOf(page: Buffer): undefined | { end: number; start: number } {
    const header = TREE_HEADER_BYTES.get(page.readUInt8(0));
    if (header === undefined) return undefined;
    return {
        start: header + 2 * page.readUInt16BE(3),
        end: page.readUInt16BE(5),
    };
}

/** Returns a function that stops it. */
function every(clock: Clock, intervalMs: number, run: () => void): () => void {
    const tick = (): void => {
        cancel = clock.after(intervalMs, tick);
        run();
    };
    let cancel = clock.after(intervalMs, tick);
    return () => cancel();
}

/**
 * Makes deleted rows leave the files. `secure_delete` zeroes a row where it is, but misses the log,
 * and the copies that stay in a page's gap when a tree is rebalanced.
 */
export class Scrubber {
    readonly #file: number;
    readonly #logPath: string;
    readonly #pageBytes: number;
    readonly #sqlite: Sqlite.Database;
    readonly #stopChores: (() => void)[];

    constructor(sqlite: Sqlite.Database, clock: Clock) {
        this.#sqlite = sqlite;
        this.#file = fs.openSync(sqlite.name, "r+");
        this.#logPath = `${fs.realpathSync(sqlite.name)}-wal`;
        this.#pageBytes = this.#number("page_size");
        sqlite.pragma("secure_delete = ON");
        sqlite.pragma(`max_page_count = ${MOST_PAGES}`);
        // The log is the list of pages to wipe, so nothing else may recycle it.
        sqlite.pragma("wal_autocheckpoint = 0");
        this.#stopChores = [
            every(clock, SCRUB_EVERY, () => this.#guard(() => this.scrub())),
            every(clock, REWRITE_EVERY, () =>
                this.#guard(() => this.rewrite()),
            ),
        ];
    }

    /** Closes the database too: closing our descriptor first would drop SQLite's file locks. */
    close(tidy = true): void {
        for (const stop of this.#stopChores) stop();
        if (tidy) this.#guard(() => this.rewrite());
        this.#sqlite.close();
        fs.closeSync(this.#file);
    }

    /** Lays rows out by key, since their places in the file hint at the order in which they came. */
    rewrite(): void {
        const bytes = this.#number("page_count") * this.#pageBytes;
        if (bytes <= LARGEST_REWRITE_BYTES) this.#sqlite.exec("vacuum");
        this.scrub();
    }

    /** Does nothing while another program, such as a backup, still reads from the log. */
    scrub(): void {
        const pages = this.#loggedPages();
        if (pages.size === 0) return;
        const version = this.#number("data_version");
        if (!this.#checkpoint("passive")) return;
        const wiped = this.#sqlite
            .transaction(() => {
                // With the write lock held and the whole log copied, nobody else can touch the file.
                if (this.#number("data_version") !== version) return false;
                for (const page of pages) this.#wipeGap(page);
                fs.fdatasyncSync(this.#file);
                return true;
            })
            .immediate();
        if (wiped) this.#checkpoint("truncate");
    }

    /** Whether the whole log is now in the file. It never waits for a reader. */
    #checkpoint(mode: "passive" | "truncate"): boolean {
        const patience = this.#number("busy_timeout");
        this.#sqlite.pragma("busy_timeout = 0");
        try {
            const [{ busy, checkpointed, log }] = this.#sqlite.pragma(
                `wal_checkpoint(${mode})`,
            ) as [{ busy: number; checkpointed: number; log: number }];
            return busy === 0 && checkpointed === log;
        } finally {
            this.#sqlite.pragma(`busy_timeout = ${patience}`);
        }
    }

    #guard(work: () => void): void {
        if (this.#sqlite.inTransaction) return;
        try {
            work();
        } catch (error) {
            logFault("scrub", error);
        }
    }

    #loggedPages(): Set<number> {
        const pages = new Set<number>();
        const log = fs.openSync(this.#logPath, "r");
        try {
            const number = Buffer.alloc(4);
            const step = FRAME_HEADER_BYTES + this.#pageBytes;
            let at = LOG_HEADER_BYTES;
            for (; fs.readSync(log, number, 0, 4, at) === 4; at += step)
                pages.add(number.readUInt32BE());
        } finally {
            fs.closeSync(log);
        }
        return pages;
    }

    #number(pragma: string): number {
        return this.#sqlite.pragma(pragma, { simple: true }) as number;
    }

    #wipeGap(number: number): void {
        // Page 1 has the file's header and the schema, and no rows.
        if (number <= 1) return;
        const offset = (number - 1) * this.#pageBytes;
        const page = Buffer.alloc(this.#pageBytes);
        fs.readSync(this.#file, page, 0, page.length, offset);
        const gap = gapOf(page);
        if (!gap) return;
        const stale = page.subarray(gap.start, gap.end);
        const zeros = Buffer.alloc(stale.length);
        if (!stale.equals(zeros))
            fs.writeSync(
                this.#file,
                zeros,
                0,
                zeros.length,
                offset + gap.start,
            );
    }
}
