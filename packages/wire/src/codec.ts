import { Packr, RESET_BUFFER_MODE, REUSE_BUFFER_MODE } from "msgpackr";
import { z } from "zod";

import { requirePlainData } from "./plainData.ts";

/** In one request or socket message. A byte can be a whole value, so a size limit alone does not bound the work. */
export const MAX_REQUEST_VALUES = 50_000;

const packer = new Packr({
    copyBuffers: true,
    structuredClone: false,
    useRecords: false,
    variableMapSize: true,
});

/** The 8 KiB that the packer starts with. */
const smallBuffer = packer.pack(null, REUSE_BUFFER_MODE | RESET_BUFFER_MODE);

/** MessagePack bytes in a buffer of their own, since the packer reuses a shared one. */
export function encode(value: unknown): Uint8Array<ArrayBuffer> {
    const packed = packer.pack(value, RESET_BUFFER_MODE);
    // A grown buffer serves a run of large values, and then goes: on Hermes each long string costs by the buffer's size.
    if (
        packed.buffer !== smallBuffer.buffer &&
        packed.length < smallBuffer.length
    )
        packer.useBuffer(smallBuffer);
    return new Uint8Array(packed);
}

const USES_BEFORE_COMPILING = 64;
const schemasInUse = new WeakMap<
    z.ZodType,
    { best: z.ZodType; uses: number }
>();

/** The schema, compiled once it is in frequent use. Without a JIT that checks several times faster, but compiling takes milliseconds. */
export function fastest<Schema extends z.ZodType>(schema: Schema): Schema {
    let use = schemasInUse.get(schema);
    if (!use) schemasInUse.set(schema, (use = { best: schema, uses: 0 }));
    if (++use.uses === USES_BEFORE_COMPILING) use.best = z.compile(schema);
    return use.best as Schema;
}

/** Throws when the bytes are not MessagePack or do not fit the schema. */
export function decode<Schema extends z.ZodType>(
    schema: Schema,
    bytes: Uint8Array,
    maxValues = Infinity,
): z.output<Schema> {
    requirePlainData(bytes, maxValues);
    // A plain view keeps Node's Buffer out of the decoded values.
    const view = new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
    return fastest(schema).parse(packer.unpack(view));
}

/** For bytes from a peer, where a malformed value is expected and means "ignore it". */
export function tryDecode<Schema extends z.ZodType>(
    schema: Schema,
    bytes: Uint8Array,
    maxValues = Infinity,
): null | z.output<Schema> {
    try {
        return decode(schema, bytes, maxValues);
    } catch {
        return null;
    }
}

export function bytesOf(length: number): z.ZodType<Uint8Array, Uint8Array> {
    return z.custom<Uint8Array>(
        (value) => value instanceof Uint8Array && value.length === length,
        `Expected ${length} bytes`,
    );
}

export function bytesUpTo(limit: number): z.ZodType<Uint8Array, Uint8Array> {
    return z.custom<Uint8Array>(
        (value) => value instanceof Uint8Array && value.length <= limit,
        `Expected at most ${limit} bytes`,
    );
}

/** Lower-case hex without a prefix, as used in paths and ids. */
export function hexOf(byteLength: number): z.ZodString {
    return z.string().regex(new RegExp(`^[0-9a-f]{${byteLength * 2}}$`));
}

export const countSchema = z.int().nonnegative();
