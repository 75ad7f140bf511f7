import { type Kysely, sql } from "kysely";

import type { Engine } from "../engine.ts";

import { type Layout, Part } from "./layouts.ts";
import { phrasesOf, quoted } from "./phrases.ts";

export async function runAll(
    db: Kysely<never>,
    statements: string[],
): Promise<void> {
    for (const statement of statements) await sql.raw(statement).execute(db);
}

/** SQLite numbers pages as it needs them. Freed in key order, their list would tell when each key came. */
function emptyAtRandom(table: string, layout: Layout): string[] {
    const { key, sameKey } = phrasesOf(layout);
    return [
        `create temp view emptying as select ${key} from ${table}`,
        `create temp trigger emptying instead of insert on emptying
            begin delete from ${table} where ${sameKey(table, "new")}; end`,
        `insert into emptying select ${key} from ${table} order by random()`,
        "drop view emptying",
    ];
}

/**
 * Applies what is new to the settled table in the order of the keys, so that the result is the same whatever
 * order it came in. The transaction must keep other writers out, and must settle parents first.
 */
export function settleTable(
    tx: Kysely<never>,
    engine: Engine["name"],
    layout: Layout,
): Promise<void> {
    const { columns, fresh, key, orReplace, sameKey, settled, stale } =
        phrasesOf(layout);
    // Deleting a parent would take its children along, so a replaced one is changed where it lies.
    const isParent = layout.children.length > 0;
    const notReplaced = isParent
        ? `where not exists (select 1 from ${fresh} where ${sameKey(fresh, stale)})`
        : "";
    // Mail can arrive through one process while another deletes its device.
    const hasParents = layout.parents.map(
        ({ column, parent, parentColumn }) =>
            `and exists (select 1 from ${quoted(Part.settled + parent)} where ${quoted(parentColumn)} = ${fresh}.${quoted(column)})`,
    );
    return runAll(tx, [
        `delete from ${settled} where (${key}) in (select ${key} from ${stale} ${notReplaced} order by ${key})`,
        `insert into ${settled} (${columns})
            select ${columns} from ${fresh} where true ${hasParents.join(" ")} order by ${key}
            ${isParent ? orReplace : ""}`,
        ...[fresh, stale].flatMap((table) =>
            engine === "sqlite"
                ? emptyAtRandom(table, layout)
                : `delete from ${table}`,
        ),
    ]);
}
