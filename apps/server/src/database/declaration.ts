import type { Reading } from "@ecmw/wire/privacy";

import { DAY, HOUR, MINUTE } from "@ecmw/wire";

interface ReadableColumn {
    /** How Settings → Privacy puts its value into words. */
    reading: Reading;
    why: string;
}

/** In plain words: what it is and why routing needs it. A column of numbers is declared with one of `reads`. */
type ColumnDeclaration<Value> = unknown extends Value
    ? ReadableColumn | string
    : [Extract<Value, number>] extends [never]
      ? ReadableColumn | string
      : ReadableColumn;

export interface TableDeclaration<Row = Record<string, unknown>> {
    columns: { [Column in keyof Row]-?: ColumnDeclaration<Row[Column]> };
    /** When a row is deleted. */
    deleted: string;
    /** What one row stands for. */
    holds: string;
}

function readsAs(reading: Reading): (why: string) => ReadableColumn {
    return (why) => ({ reading, why });
}

/** The ways in which a stored number can read. Each takes the column's explanation last. */
export const reads = {
    /** "3 posts". */
    count: (unit: string, why: string): ReadableColumn => ({
        reading: { type: "count", unit },
        why,
    }),
    /** Days since 1970, or that many steps for each day. */
    day: (why: string, stepsPerDay = 1): ReadableColumn => ({
        reading: { type: "day", stepMs: DAY / stepsPerDay },
        why,
    }),
    hour: readsAs({ type: "time", stepMs: HOUR }),
    minute: readsAs({ type: "time", stepMs: MINUTE }),
    /** "Version 3". */
    numbered: (label: string, why: string): ReadableColumn => ({
        reading: { type: "numbered", label },
        why,
    }),
    /** In bytes. */
    size: readsAs({ type: "size" }),
    /** Milliseconds since 1970. */
    time: readsAs({ type: "time", stepMs: 1 }),
    /** One of a few values, each with its words. */
    words: <Value extends number | string>(
        words: Record<Value, string>,
        why: string,
    ): ReadableColumn => ({ reading: { type: "words", words }, why }),
    yesOrNo: readsAs({ type: "words", words: { 0: "No", 1: "Yes" } }),
};

export function columnsOf({
    columns,
}: TableDeclaration): { name: string; reading?: Reading; why: string }[] {
    return Object.entries(columns).map(([name, column]) =>
        typeof column === "string"
            ? { name, why: column }
            : { name, ...column },
    );
}

export const versionDeclarations: Record<string, TableDeclaration> = {
    schema_versions: {
        holds: "How far one part of the database has been upgraded. It is about no person.",
        deleted: "Never.",
        columns: {
            domain: "The part of the server.",
            version: reads.count(
                "upgrade",
                "How many of its upgrades have run.",
            ),
        },
    },
};
