import {
    concatAndRelease,
    concatBytes,
    derive,
    digest,
    equalBytes,
    type Primitives,
    readUint32,
    release,
    uint32,
    utf8,
} from "@ecmw/crypto";

import { NewerFormatError } from "../../core/errors.ts";

const MAGIC = utf8("ECMWBKUP");
const FORMAT = 1;
const SALT_AT = MAGIC.length + 4;
const SALT_BYTES = 32;
const CHECK_BYTES = 16;
const HEADER_BYTES = SALT_AT + SALT_BYTES + 2 * CHECK_BYTES;
const TAG_BYTES = 16;
/** A part's length, and whether it is the last. It is sealed too, so that a damaged length is not taken for a cut. */
const PREFIX_BYTES = 4 + 1 + TAG_BYTES;

const CAUSES = {
    cut: "This backup is cut short: its end is missing. Copy the file again, or use another backup.",
    damaged:
        "This backup is damaged. Copy the file again, or use another backup.",
    foreign:
        "This backup belongs to another identity. Only the recovery phrase that made it opens it.",
    unknown: "This file is not a backup from this app.",
};

export class BackupFileError extends Error {
    override readonly name = "BackupFileError";

    constructor(cause: keyof typeof CAUSES) {
        super(CAUSES[cause]);
    }
}

/** A new file, written from start to end. */
export interface FileWriter {
    /** Deletes what was written. */
    abort(): Promise<void>;
    /** Resolves once the file is whole. */
    close(): Promise<void>;
    name: string;
    /** The bytes are released once it resolves, so a writer that keeps them must copy them. */
    write(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
}

export interface FileReader {
    close(): void;
    /** Gives fewer bytes only at the end of the file. The caller may release them. */
    read(offset: number, length: number): Promise<Uint8Array>;
    size: number;
}

interface Keys {
    accountSecret: Uint8Array;
    primitives: Primitives;
}

interface BackupCipher {
    header: Uint8Array<ArrayBuffer>;
    open: (sealed: Uint8Array) => null | Uint8Array;
    seal: (plaintext: Uint8Array) => Uint8Array;
}

/** A key serves one file and each box's number is its nonce, so a box opens only in its own place. */
function cipherOf(
    { accountSecret, primitives }: Keys,
    salt: Uint8Array,
): BackupCipher {
    const key = derive(primitives, accountSecret, "backup key", salt);
    const keyCheck = derive(primitives, accountSecret, "backup check", salt);
    const header = withChecksum(
        primitives,
        concatBytes(
            MAGIC,
            uint32(FORMAT),
            salt,
            keyCheck.subarray(0, CHECK_BYTES),
        ),
    );
    let boxes = 0;
    const nonce = (): Uint8Array =>
        concatBytes(new Uint8Array(8), uint32(boxes++));
    return {
        header,
        open: (sealed) => primitives.decrypt(key, nonce(), sealed, header),
        seal: (plain) => primitives.encrypt(key, nonce(), plain, header),
    };
}

/** The checksum tells a damaged header from another identity's. */
function withChecksum(
    primitives: Primitives,
    fields: Uint8Array,
): Uint8Array<ArrayBuffer> {
    const checksum = digest(primitives, "backup header", fields);
    return concatBytes(fields, checksum.subarray(0, CHECK_BYTES));
}

/** Writes the header, and returns a function that seals and writes each part. */
export async function beginFile(
    keys: Keys,
    file: Pick<FileWriter, "write">,
): Promise<(part: Uint8Array, isLast: boolean) => Promise<void>> {
    const salt = keys.primitives.randomBytes(SALT_BYTES);
    const { header, seal } = cipherOf(keys, salt);
    await file.write(header);
    return async (part, isLast) => {
        const last = Uint8Array.of(Number(isLast));
        const prefix = seal(concatBytes(uint32(part.length), last));
        const sealed = concatAndRelease(prefix, seal(part));
        await file.write(sealed);
        release(sealed);
    };
}

function openHeader(keys: Keys, header: Uint8Array): BackupCipher {
    const start = header.subarray(0, MAGIC.length);
    if (!equalBytes(start, MAGIC.subarray(0, start.length)))
        throw new BackupFileError("unknown");
    if (header.length < HEADER_BYTES) throw new BackupFileError("cut");
    const fields = header.subarray(0, -CHECK_BYTES);
    if (!equalBytes(header, withChecksum(keys.primitives, fields)))
        throw new BackupFileError("damaged");
    if (readUint32(header, MAGIC.length) > FORMAT) throw new NewerFormatError();
    const cipher = cipherOf(keys, fields.subarray(SALT_AT, -CHECK_BYTES));
    if (!equalBytes(header, cipher.header))
        throw new BackupFileError("foreign");
    return cipher;
}

/** Each part in turn, with the share of the file that has been read. A part lasts until the next is asked for. It throws at the first fault. */
export async function* readParts(
    keys: Keys,
    file: FileReader,
): AsyncGenerator<{ fraction: number; part: Uint8Array }> {
    const cipher = openHeader(keys, await file.read(0, HEADER_BYTES));
    let offset = HEADER_BYTES;
    async function openNext(length: number): Promise<Uint8Array> {
        const sealed = await file.read(offset, length);
        if (sealed.length < length) throw new BackupFileError("cut");
        const opened = cipher.open(sealed);
        release(sealed);
        if (!opened) throw new BackupFileError("damaged");
        offset += length;
        return opened;
    }
    for (let isLast = false; !isLast;) {
        const prefix = await openNext(PREFIX_BYTES);
        const part = await openNext(readUint32(prefix, 0) + TAG_BYTES);
        isLast = prefix[4] === 1;
        if (isLast && offset < file.size) throw new BackupFileError("damaged");
        yield { fraction: offset / file.size, part };
        release(part);
    }
}
