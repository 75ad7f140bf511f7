/** Something that must not show, in each of the ways that it can be written. */
export interface Secret {
    name: string;
    spellings: string[];
}

/** A file, a request or an output, ready to be searched. */
export interface Place {
    name: string;
    text: string;
}

export type Value = string | Uint8Array;

/** A character for each byte. Runs of zeros, which are most of a database's files, shrink to one, and case is ignored. */
function searchable(value: Value): string {
    return Buffer.from(value)
        .toString("latin1")
        .replaceAll(/\0\0+/g, "\0")
        .toLowerCase();
}

/** Base64 depends on where in a group of three the value starts, and its ends on the bytes around it. */
function base64Spellings(bytes: Buffer): string[] {
    return [0, 1, 2].flatMap((skipped) => {
        const rest = bytes.subarray(skipped);
        const groups = rest.subarray(0, rest.length - (rest.length % 3));
        return [groups.toString("base64"), groups.toString("base64url")];
    });
}

export function secret(name: string, ...values: Value[]): Secret {
    const spellings = values.flatMap((value) => {
        const bytes = Buffer.from(value);
        return [
            bytes,
            bytes.toString("hex"),
            ...base64Spellings(bytes),
            ...(typeof value === "string"
                ? [Buffer.from(value, "utf16le")]
                : []),
        ];
    });
    return { name, spellings: [...new Set(spellings.map(searchable))] };
}

/** A key, address or hash that is written in hex: as its bytes, and as its text in both cases. */
export function hexSecret(name: string, ...written: string[]): Secret {
    return secret(
        name,
        ...written
            .map((text) => text.replace(/^0x/, ""))
            .flatMap((hex) => [
                Buffer.from(hex, "hex"),
                hex,
                hex.toLowerCase(),
            ]),
    );
}

export function place(name: string, ...parts: Value[]): Place {
    return { name, text: parts.map(searchable).join("\n") };
}

export function holds({ text }: Place, { spellings }: Secret): boolean {
    return spellings.some((spelling) => text.includes(spelling));
}

export function findSecrets(secrets: Secret[], places: Place[]): string[] {
    const findings = [...new Set(places)].flatMap((where) =>
        secrets
            .filter((what) => holds(where, what))
            .map((what) => `${what.name} shows in ${where.name}`),
    );
    return [...new Set(findings)];
}
