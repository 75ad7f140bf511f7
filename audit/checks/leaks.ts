import { HOUR, SECOND } from "@ecmw/wire";

import type { Evidence, Subject } from "../evidence.ts";

import { findSecrets } from "../search.ts";

/** Deadlines that are seconds or minutes away, and that go soon after. */
const SHORT_DEADLINES = [
    "communities.held_until",
    "history_copies.expires_at",
    "pairings.expires_at",
];
/** It is 32 random bits, which now and then read as a time in seconds. */
const CHECKSUM = "communities.roster_sum";
const NEAR = 100 * 24 * HOUR;

const walletsIn = ({ subjects }: Evidence): Subject[] =>
    subjects.filter(({ kind }) => kind === "wallet");

export function leaksOnServer(evidence: Evidence): string[] {
    const { contents, inPassing, moments, serverOutput, subjects } = evidence;
    const wallets = walletsIn(evidence);
    return [
        ...findSecrets([...contents, ...inPassing, ...subjects], serverOutput),
        ...findSecrets(
            [...contents, ...inPassing],
            moments.flatMap(({ rows, serverFiles }) => [
                ...serverFiles,
                ...rows,
            ]),
        ),
        ...moments.flatMap(({ ordering, rows, serverFiles }) => [
            ...findSecrets(
                wallets.filter(({ name }) => !ordering.includes(name)),
                [...serverFiles, ...rows],
            ),
            ...findSecrets(
                wallets,
                rows.filter(({ table }) => table !== "orders"),
            ),
        ]),
    ];
}

export function leaksInTraffic({ connections, contents }: Evidence): string[] {
    return findSecrets(
        contents,
        connections.flatMap(({ places }) => places),
    );
}

export function leaksOnDevices({
    contents,
    known,
    moments,
    subjects,
}: Evidence): string[] {
    return findSecrets(
        [
            ...contents,
            ...known,
            ...subjects.filter(({ kind }) => kind !== "account"),
        ],
        moments.flatMap(({ deviceFiles }) => deviceFiles),
    );
}

export function otherHosts({
    hostsAsked,
    serverHost,
    walletServerHost,
}: Evidence): string[] {
    return hostsAsked.filter(
        (host) => host !== serverHost && host !== walletServerHost,
    );
}

function isExactTime(cell: unknown): boolean {
    if (cell instanceof Uint8Array) return false;
    const readings =
        typeof cell === "string" && cell.includes(":")
            ? [Date.parse(cell)]
            : [Number(cell), Number(cell) * SECOND];
    return readings.some(
        (time) => Math.abs(time - Date.now()) < NEAR && time % HOUR !== 0,
    );
}

export function exactTimes({ moments }: Evidence): string[] {
    const columns = moments
        .flatMap(({ rows }) => rows)
        .flatMap(({ cells, table }) =>
            Object.entries(cells).flatMap(([column, cell]) =>
                isExactTime(cell) ? `${table}.${column}` : [],
            ),
        );
    return [...new Set(columns)].filter(
        (column) => ![...SHORT_DEADLINES, CHECKSUM].includes(column),
    );
}
