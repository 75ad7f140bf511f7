import { getAddress, isHexString } from "ethers";

import { invalidParams } from "../providerError.ts";

export type Types = Record<string, { name: string; type: string }[]>;
export type TypedValue =
    bigint | boolean | string | TypedValue[] | { [field: string]: TypedValue };

const ARRAY_SUFFIX = /\[\d*\]$/;
const ATOMIC = /^(address|bool|string|bytes\d*|u?int\d*)$/;
const INTEGER = /^(-?\d{1,78}|0x[\da-f]{1,64})$/i;
const MAX_DEPTH = 32;
/** The search for circular types takes twice as long with each further type. */
const MAX_TYPES = 16;

/** The struct types that `root` uses. Sites send unused ones too, which are no part of the hash. */
export function typesUsedBy(root: string, types: Types): Types {
    const used = new Map<string, Types[string]>();
    const waiting = [root];
    for (const name of waiting) {
        if (/^u?int$/.test(name))
            throw invalidParams(
                `The type ${name} needs a size, such as ${name}256. Wallets hash it in different ways.`,
            );
        if (used.has(name) || ATOMIC.test(name)) continue;
        const fields = Object.hasOwn(types, name) ? types[name] : undefined;
        if (!fields) throw invalidParams(`The type ${name} is not defined.`);
        if (used.set(name, fields).size > MAX_TYPES)
            throw invalidParams("The typed data has too many types.");
        waiting.push(...fields.map(({ type }) => type.replace(/\[.*/, "")));
    }
    return Object.fromEntries(used);
}

export function readInteger(value: unknown): bigint | undefined {
    if (typeof value === "string" && INTEGER.test(value)) return BigInt(value);
    // A larger number has lost digits on its way through JSON.
    return Number.isSafeInteger(value) ? BigInt(value as number) : undefined;
}

function readAtomic(type: string, value: unknown): TypedValue | undefined {
    if (type.includes("int")) return readInteger(value);
    if (type === "bool") return typeof value === "boolean" ? value : undefined;
    if (typeof value !== "string") return undefined;
    if (type === "string") return value;
    if (type === "bytes" && value === "") return "0x";
    if (type === "address")
        return isHexString(value, 20)
            ? getAddress(value.toLowerCase())
            : undefined;
    return isHexString(value, true) ? value : undefined;
}

/**
 * Returns the one value that is both shown and hashed. A field that its type does not list is dropped,
 * since it is not signed. A value that wallets read in different ways ("false", a decimal address) is refused.
 */
export function readTyped(
    type: string,
    value: unknown,
    types: Types,
    path: string[],
): TypedValue {
    if (path.length > MAX_DEPTH)
        throw invalidParams("The typed data is nested too deeply.");
    let read: TypedValue | undefined;
    if (ARRAY_SUFFIX.test(type)) {
        const itemType = type.replace(ARRAY_SUFFIX, "");
        if (Array.isArray(value))
            read = value.map((item, index) =>
                readTyped(itemType, item, types, [...path, String(index + 1)]),
            );
    } else if (ATOMIC.test(type)) {
        read = readAtomic(type, value);
    } else if (typeof value === "object" && value !== null) {
        const given = new Map<string, unknown>(Object.entries(value));
        read = Object.fromEntries(
            (types[type] ?? []).map(({ name, type }) => [
                name,
                readTyped(type, given.get(name), types, [...path, name]),
            ]),
        );
    }
    if (read === undefined)
        throw invalidParams(`${path.join(".")} is not a valid ${type}.`);
    return read;
}
