import {
    concat,
    isError,
    isHexString,
    keccak256,
    TypedDataEncoder,
} from "ethers";
import { z } from "zod";

import type { Signable } from "./message.ts";

import { invalidParams, parseParams } from "../providerError.ts";
import { describePermit } from "./permits.ts";
import {
    addressRow,
    type DecodeContext,
    revealHidden,
    type SummaryRow,
} from "./summary.ts";
import {
    readInteger,
    readTyped,
    type TypedValue,
    type Types,
    typesUsedBy,
} from "./typedValues.ts";

const DOMAIN = "EIP712Domain";
const DOMAIN_FIELDS = [
    { name: "name", type: "string" },
    { name: "version", type: "string" },
    { name: "chainId", type: "uint256" },
    { name: "verifyingContract", type: "address" },
    { name: "salt", type: "bytes32" },
];
const MAX_VALUES = 2000;
/** Fields of the permit standards that give nothing away. */
const ROUTINE_FIELDS = ["from", "holder", "nonce", "owner", "validAfter"];
/** A name or a version up to this long is a label. A longer one could be a statement. */
const LONGEST_LABEL = 32;
const NO_CHAIN_WARNING = {
    message:
        "This signature names no network, so it may work on other networks where this address holds assets.",
    alarming: true,
};

// With punctuation in a name, one type could hash as another and so pass for something harmless.
const typeName = z.string().regex(/^[^\s(),[\]]{1,100}$/);
const field = z.object({
    name: z.string().regex(/^[^(),]{1,100}$/),
    type: z.string().regex(/^[^\s(),[\]]{1,100}(\[\d{0,4}\]){0,32}$/),
});

const typedDataSchema = z.object({
    types: z.record(typeName, z.array(field).max(100)),
    primaryType: typeName,
    domain: z.record(z.string(), z.unknown()).default({}),
    message: z.record(z.string(), z.unknown()).default({}),
});

const signedDomainSchema = z.object({
    name: z.string().optional().catch(undefined),
    chainId: z.unknown().optional(),
    verifyingContract: z
        .string()
        .regex(/^0x[\da-f]{40}$/i)
        .optional()
        .catch(undefined),
});

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        throw invalidParams("The typed data is not valid JSON.");
    }
}

function flattenToRows(value: TypedValue, path: string[]): SummaryRow[] {
    if (typeof value !== "object") {
        const text = revealHidden(String(value));
        const mono = typeof value === "bigint" || isHexString(text);
        return [{ label: revealHidden(path.join(" › ")), value: text, mono }];
    }
    return Object.entries(value).flatMap(([key, inner]) =>
        flattenToRows(inner, [
            ...path,
            Array.isArray(value) ? String(Number(key) + 1) : key,
        ]),
    );
}

/** Text can say anything, so it is never left for "Show all that is signed". */
function holdsText({ label, mono, value }: SummaryRow): boolean {
    if (mono || /^(true|false)$/.test(value)) return false;
    return (
        !/^Domain › (name|version)$/.test(label) || value.length > LONGEST_LABEL
    );
}

function hashStruct(name: string, types: Types, value: TypedValue): string {
    try {
        return TypedDataEncoder.hashStruct(name, types, value as object);
    } catch (error) {
        if (!isError(error, "INVALID_ARGUMENT")) throw error;
        throw invalidParams(
            `The typed data is invalid: ${error.shortMessage}.`,
        );
    }
}

function readStruct(
    name: string,
    allTypes: Types,
    given: unknown,
    path: string,
): { hash: string; rows: SummaryRow[]; value: TypedValue } {
    const types = typesUsedBy(name, allTypes);
    const value = readTyped(name, given, types, [path]);
    const rows = flattenToRows(value, []);
    if (rows.length > MAX_VALUES)
        throw invalidParams("The typed data is too long to review.");
    return { hash: hashStruct(name, types, value), rows, value };
}

/** `eth_signTypedData_v4` (EIP-712), given as JSON text or as an object. */
export function decodeTypedData(
    input: unknown,
    context: DecodeContext,
): Signable {
    const data = parseParams(
        typedDataSchema,
        typeof input === "string" ? parseJson(input) : input,
    );
    const { chainId } = data.domain;
    if (chainId != null && readInteger(chainId) !== BigInt(context.chainId))
        throw invalidParams(
            `This signature is for chain ${String(readInteger(chainId) ?? "unknown")}, but the wallet is on chain ${context.chainId}.`,
        );

    // Where a site leaves the domain's type out, its library has derived it from the domain.
    const types = {
        [DOMAIN]: DOMAIN_FIELDS.filter(({ name }) => data.domain[name] != null),
        ...data.types,
    };
    const domain = readStruct(DOMAIN, types, data.domain, "domain");
    const message =
        data.primaryType === DOMAIN
            ? undefined
            : readStruct(data.primaryType, types, data.message, "message");
    const digest = keccak256(
        concat(["0x1901", domain.hash, message?.hash ?? "0x"]),
    );

    const signed = signedDomainSchema.parse(domain.value);
    const { name, verifyingContract } = signed;
    const chainWarnings =
        verifyingContract && signed.chainId === undefined
            ? [NO_CHAIN_WARNING]
            : [];
    const domainRows = domain.rows.map((row) => ({
        ...row,
        label: `Domain › ${row.label}`,
    }));
    const fields = message?.rows ?? [];
    const permit = describePermit(
        { type: data.primaryType, message: message?.value, verifyingContract },
        context,
    );
    if (permit) {
        const shownFields = [...permit.fields, ...ROUTINE_FIELDS];
        const others = Object.entries(
            message?.value as Record<string, TypedValue>,
        ).flatMap(([field, value]) =>
            flattenToRows(value, [field]).filter(
                (row) => !shownFields.includes(field) || holdsText(row),
            ),
        );
        return {
            digest,
            beneficiary: permit.beneficiary,
            grantees: permit.grantees,
            summary: {
                title: permit.title,
                rows: [
                    ...permit.rows,
                    ...others,
                    ...domainRows.filter(holdsText),
                ],
                warnings: [...permit.warnings, ...chainWarnings],
                details: [...fields, ...domainRows],
            },
        };
    }

    const rows: SummaryRow[] = [
        { label: "Type", value: revealHidden(data.primaryType) },
    ];
    if (name && name.length <= LONGEST_LABEL)
        rows.push({ label: "For", value: revealHidden(name) });
    if (verifyingContract)
        rows.push(addressRow("Contract", verifyingContract, context));
    return {
        digest,
        summary: {
            title: "Sign data",
            rows: [...rows, ...fields, ...domainRows.filter(holdsText)],
            warnings: verifyingContract
                ? [
                      {
                          message:
                              "A contract can act on this signature, which may move your assets. Sign only what you expect.",
                      },
                      ...chainWarnings,
                  ]
                : [],
            details: domainRows,
        },
    };
}
