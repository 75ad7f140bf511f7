import { type Layout, Part } from "./layouts.ts";

// Triggers take no parameters, so this SQL is text. Every name in it comes from the server's own migrations.

export const quoted = (name: string): string => `"${name}"`;

const listed = (names: string[]): string => names.map(quoted).join(", ");

interface Phrases extends Record<keyof typeof Part, string> {
    columns: string;
    key: string;
    /** Ends an insert, so that it replaces a row with the same key. */
    orReplace: string;
    /** The condition that two rows, by their aliases, have the same key. */
    sameKey: (one: string, other: string) => string;
    view: string;
}

/** The pieces of SQL that the statements on one table share. */
export function phrasesOf({ columns, key, name }: Layout): Phrases {
    const names = columns.map((column) => column.name);
    const changes = names
        .filter((column) => !key.includes(column))
        .map(quoted)
        .map((column) => `${column} = excluded.${column}`);
    const onConflict =
        changes.length > 0 ? `update set ${changes.join(", ")}` : "nothing";
    return {
        columns: listed(names),
        fresh: quoted(Part.fresh + name),
        key: listed(key),
        orReplace: `on conflict (${listed(key)}) do ${onConflict}`,
        sameKey: (one, other) =>
            key
                .map(quoted)
                .map((column) => `${one}.${column} = ${other}.${column}`)
                .join(" and "),
        settled: quoted(Part.settled + name),
        stale: quoted(Part.stale + name),
        view: quoted(name),
    };
}
