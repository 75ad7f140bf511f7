import * as fc from "fast-check";

import { encode } from "@ecmw/wire";

import { ODD_NUMBERS, ODD_TEXTS, oddValue } from "./oddities.ts";

/** One to three edits, each of which cuts a little at some place and puts a piece there. */
function edited<Item>(
    valid: fc.Arbitrary<Item[]>,
    pieces: fc.Arbitrary<Item[]>,
): fc.Arbitrary<Item[]> {
    const edit = fc.record({
        cut: fc.constantFrom(0, 0, 1, 4, Infinity, null, null, null),
        piece: pieces,
        place: fc.nat(),
    });
    return fc
        .tuple(valid, fc.array(edit, { maxLength: 3, minLength: 1 }))
        .map(([original, edits]) =>
            edits.reduce((items, { cut, piece, place }) => {
                const at = place % (items.length + 1);
                const rest = items.slice(at + (cut ?? piece.length));
                return items.slice(0, at).concat(piece, rest);
            }, original),
        );
}

export function mutatedBytes(
    valid: fc.Arbitrary<Uint8Array>,
): fc.Arbitrary<Uint8Array> {
    return edited(
        valid.map((bytes) => [...bytes]),
        fc.array(fc.nat(0xff), { maxLength: 2 }),
    ).map((bytes) => Uint8Array.from(bytes));
}

/** Mostly the samples with a few edits, and sometimes noise. */
export function mutatedText(...samples: string[]): fc.Arbitrary<string> {
    const noise = fc.oneof(
        fc.constantFrom(...ODD_TEXTS),
        fc.string({ maxLength: 2 }),
        fc.string({ unit: "binary" }),
    );
    const units = (text: string): string[] => text.split("");
    const arbitrary = edited(
        fc.constantFrom(...samples).map(units),
        noise.map(units),
    ).map((text) => text.join(""));
    return fc.oneof({ arbitrary, weight: 9 }, noise);
}

function isBranch(value: unknown): value is Record<string, unknown> {
    return (
        typeof value === "object" &&
        value !== null &&
        !(value instanceof Uint8Array)
    );
}

interface Part {
    /** The whole value, with something else in this part's place. */
    replacedBy: (other: unknown) => unknown;
    value: unknown;
}

function partsOf(value: unknown): Part[] {
    const inner = Object.entries(isBranch(value) ? value : {}).flatMap(
        ([key, child]) =>
            partsOf(child).map((part): Part => ({
                replacedBy: (other) =>
                    Array.isArray(value)
                        ? value.with(Number(key), part.replacedBy(other))
                        : {
                              ...(value as object),
                              [key]: part.replacedBy(other),
                          },
                value: part.value,
            })),
    );
    return [{ replacedBy: (other) => other, value }, ...inner];
}

/** Every number, text and run of bytes inside a value. */
export function leavesOf(value: unknown): unknown[] {
    return isBranch(value) ? Object.values(value).flatMap(leavesOf) : [value];
}

/** Of the same type, so that it tends to get past the schema. */
function similarTo(value: unknown): fc.Arbitrary<unknown> {
    if (typeof value === "number")
        return fc.constantFrom(value - 1, value + 1, ...ODD_NUMBERS);
    if (typeof value === "string") return mutatedText(value);
    if (value instanceof Uint8Array)
        return fc.oneof(
            mutatedBytes(fc.constant(value)),
            fc.constantFrom(0, 0xff).map((byte) => value.map(() => byte)),
        );
    if (!Array.isArray(value)) return oddValue;
    return fc
        .constantFrom(0, 2, 30)
        .map((times) => new Array<unknown>(times).fill(value).flat());
}

/** A valid value with one part of it replaced. */
export function mutatedValue(
    valid: fc.Arbitrary<unknown>,
): fc.Arbitrary<unknown> {
    return valid
        .chain((value) => fc.constantFrom(...partsOf(value)))
        .chain(({ replacedBy, value }) =>
            fc
                .oneof({ arbitrary: similarTo(value), weight: 3 }, oddValue)
                .map(replacedBy),
        );
}

/** The values as MessagePack: whole, changed before or after packing, or replaced by noise. */
export function mutatedPack(
    valid: fc.Arbitrary<unknown>,
): fc.Arbitrary<Uint8Array> {
    return fc.oneof(
        { arbitrary: valid.map(encode), weight: 3 },
        { arbitrary: mutatedValue(valid).map(encode), weight: 5 },
        { arbitrary: mutatedBytes(valid.map(encode)), weight: 2 },
        fc.uint8Array({ maxLength: 64 }),
    );
}
