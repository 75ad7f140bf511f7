import { hash } from "node:crypto";
import * as fs from "node:fs";
import path from "node:path";
import { serialize } from "node:v8";

import type { Carrier } from "@ecmw/wire";

import { orNull } from "@ecmw/crypto";

import { type Place, place, type Secret } from "./search.ts";

export interface Row extends Place {
    cells: Record<string, unknown>;
    table: string;
}

/** What someone would have who copied every disk at one point in the story. */
export interface Moment {
    deviceFiles: Place[];
    /** The wallets that have had a card order since deleted rows last left the files. */
    ordering: string[];
    rows: Row[];
    serverFiles: Place[];
}

/** All that passed through one TCP connection, in both directions. */
export interface TappedConnection {
    carrier: Carrier;
    /** Whose phone made it, where the stage can tell. */
    owner: string | undefined;
    /** Each body and socket message. */
    payloads: Uint8Array[];
    /** The same with their heads, ready to be searched. */
    places: Place[];
}

/** All the values by which the server could recognise one account, community or wallet. */
export interface Subject extends Secret {
    kind: "account" | "community" | "wallet";
}

export interface Evidence {
    connections: TappedConnection[];
    /** What must never leave a device unencrypted: markers, phrases and private keys. */
    contents: Secret[];
    hostsAsked: string[];
    /** What the server is told, but must not keep: network addresses, user agents and card numbers. */
    inPassing: Secret[];
    /** What a device must not store unencrypted, besides: chat keys and the like. */
    known: Secret[];
    moments: Moment[];
    serverHost: string;
    serverOutput: Place[];
    subjects: Subject[];
    /** If someone has chosen one. */
    walletServerHost?: string;
}

/** A row that has not changed is the same place again. */
const knownRows = new Map<string, Row>();

export function rowOf(table: string, cells: Row["cells"]): Row {
    const values = Object.values(cells).map((cell) =>
        cell instanceof Uint8Array ? cell : String(cell),
    );
    const version = hash("sha256", serialize([table, cells]));
    const row = knownRows.get(version) ?? {
        ...place(`a row of ${table}`, ...values),
        cells,
        table,
    };
    knownRows.set(version, row);
    return row;
}

/** A file that has not changed is the same place again, and is searched once. */
const copies = new Map<string, Place>();

export function filesIn(
    owner: string,
    folder: string,
    pattern = "**",
): Place[] {
    return fs.globSync(pattern, { cwd: folder }).flatMap((name) => {
        // It may be a folder, or a file that the running program has since removed.
        const bytes = orNull(() => fs.readFileSync(path.join(folder, name)));
        if (!bytes) return [];
        const version = `${owner} ${name} ${hash("sha256", bytes)}`;
        const copy =
            copies.get(version) ?? place(`${owner} file ${name}`, name, bytes);
        copies.set(version, copy);
        return copy;
    });
}
