import { ACTS_CHANNEL } from "@ecmw/wire/communities";

import type { Evidence, Row, Subject } from "../evidence.ts";

import { hexSecret, holds, type Secret, secret } from "../search.ts";

/** A value with fewer different bytes, such as a state or a blank key, identifies nothing. */
const LEAST_VARIETY = 9;
/** A long value is known by its end, since its start can be a header that all of its kind share. */
const TAIL_BYTES = 32;

/** The row's ids, keys, hashes and ciphertexts. The acts of all communities share one channel id. */
export function distinctiveValues({ cells, table }: Row): Secret[] {
    return Object.entries(cells).flatMap(([column, cell]) => {
        const name = `${table}.${column}`;
        if (cell === ACTS_CHANNEL) return [];
        if (typeof cell === "string" && /^(0x)?([\da-f]{2}){8,}$/i.test(cell))
            return hexSecret(name, cell.slice(-2 * TAIL_BYTES));
        if (typeof cell !== "string" && !(cell instanceof Uint8Array))
            return [];
        const tail = Buffer.from(cell).subarray(-TAIL_BYTES);
        return tail.length >= 16 && new Set(tail).size >= LEAST_VARIETY
            ? secret(name, tail)
            : [];
    });
}

/** Most rows are in many moments, so each pair is compared once. */
const links = new WeakMap<Row, Map<Row, boolean>>();

/** Every row that can be reached from those naming the subject, by any chain of shared values. */
export function rowsAbout(subject: Secret[], rows: Row[]): Row[] {
    const values = new Map(rows.map((row) => [row, distinctiveValues(row)]));
    const names = (one: Row, other: Row): boolean =>
        (values.get(other) ?? []).some((value) => holds(one, value));
    function areLinked(one: Row, other: Row): boolean {
        const known = links.get(one) ?? new Map<Row, boolean>();
        const isLinked =
            known.get(other) ?? (names(one, other) || names(other, one));
        links.set(one, known.set(other, isLinked));
        return isLinked;
    }
    const reached = new Set(
        rows.filter((row) => subject.some((value) => holds(row, value))),
    );
    // A set's iterator also visits what is added on the way.
    for (const row of reached)
        for (const other of rows)
            if (!reached.has(other) && areLinked(row, other))
                reached.add(other);
    return [...reached];
}

function tiesAmong(subjects: Subject[], rows: Row[]): string[] {
    return [...Map.groupBy(subjects, ({ name }) => name)].flatMap(
        ([name, own]) => {
            // Two open orders may share an asset, which says nothing about their owners.
            if (own[0]?.kind === "wallet") return [];
            const reached = rowsAbout(own, rows);
            return subjects
                .filter(
                    (other) =>
                        other.name !== name &&
                        reached.some((row) => holds(row, other)),
                )
                .map((other) => `${name} is tied to ${other.name}`);
        },
    );
}

export function ties({ moments, subjects }: Evidence): string[] {
    return [
        ...new Set(moments.flatMap(({ rows }) => tiesAmong(subjects, rows))),
    ];
}
