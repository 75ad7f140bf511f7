import { z } from "zod";

import { toHex } from "@ecmw/crypto";
import { type Carrier, tryDecode } from "@ecmw/wire";

import type { Evidence, Subject, TappedConnection } from "../evidence.ts";

import { holds } from "../search.ts";

/** An envelope's id is the shortest value that could be followed from one connection to another. */
const ID_BYTES = 8;

const NAMES: Record<Carrier, string> = {
    account: "account's socket",
    anonymous: "anonymous socket",
    http: "HTTP",
};

type Traffic = Pick<Evidence, "connections" | "subjects">;

function nameOf({ carrier, owner }: TappedConnection): string {
    return owner ? `${owner}'s ${NAMES[carrier]}` : NAMES[carrier];
}

/** The one carrier on which this person's app may name the subject. */
function carrierFor(
    { kind, name }: Subject,
    owner: string | undefined,
): Carrier {
    if (kind === "wallet") return "http";
    return kind === "account" && name === `${owner}'s account`
        ? "account"
        : "anonymous";
}

/** The ids, keys, hashes and ciphertexts in a value, and in the MessagePack inside it. */
function distinctiveIn(value: unknown): string[] {
    if (typeof value === "string")
        return /^(0x)?[\da-f]{16,}$/i.test(value)
            ? distinctiveIn(Buffer.from(value.replace(/^0x/, ""), "hex"))
            : [];
    if (!(value instanceof Uint8Array))
        return typeof value === "object"
            ? Object.values(value ?? {}).flatMap(distinctiveIn)
            : [];
    const inner = tryDecode(
        z.union([z.array(z.unknown()), z.looseObject({})]),
        value,
    );
    if (inner) return distinctiveIn(inner);
    const start = value.subarray(0, 32);
    return new Set(start).size > ID_BYTES / 2 && start.length >= ID_BYTES
        ? [toHex(start)]
        : [];
}

function misplacedSubjects({ connections, subjects }: Traffic): string[] {
    return connections.flatMap((connection) =>
        subjects
            .filter(
                (subject) =>
                    carrierFor(subject, connection.owner) !==
                        connection.carrier &&
                    connection.places.some((where) => holds(where, subject)),
            )
            .map(({ name }) => `${name} shows on ${nameOf(connection)}`),
    );
}

/** A value that names nobody still joins two connections if it is on both. */
function sharedValues({ connections }: Traffic): string[] {
    const values = new Map(
        connections.map((each) => [
            each,
            new Set(each.payloads.flatMap(distinctiveIn)),
        ]),
    );
    const named = [...values].filter(([{ carrier }]) => carrier === "account");
    return [...values].flatMap(([other, theirs]) =>
        named
            .filter(
                ([account, its]) =>
                    other.carrier !== "account" &&
                    // Phones in one process share their HTTP connections.
                    (other.owner ?? account.owner) === account.owner &&
                    [...its].some((value) => theirs.has(value)),
            )
            .map(
                ([account]) =>
                    `${nameOf(account)} shares a value with ${nameOf(other)}`,
            ),
    );
}

/** What a server learns from every byte of every connection, without network addresses or times. */
export function tiesInTraffic(traffic: Traffic): string[] {
    return [
        ...new Set([...misplacedSubjects(traffic), ...sharedValues(traffic)]),
    ];
}
