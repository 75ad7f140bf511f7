import { z } from "zod";

import { addressSchema, MAX_UINT256 } from "@ecmw/wire/chain";

import type { Beneficiary, Grantee } from "../../wallet/index.ts";
import type { TypedValue } from "./typedValues.ts";

import {
    addressRow,
    type Allowance,
    amountRow,
    amountWarnings,
    type DecodeContext,
    describeAllowances,
    type Summary,
    timeRow,
    tokenRow,
} from "./summary.ts";

const PERMIT_WARNING =
    "This signature costs nothing, but it lets someone else move your tokens.";

const uint = z.bigint().nonnegative();
const grant = z.object({ token: addressSchema, amount: uint });
const oneOrMany = <Item>(item: z.ZodType<Item>): z.ZodType<Item[]> =>
    z.union([z.array(item), item.transform((one) => [one])]);

const erc2612 = z.object({
    spender: addressSchema,
    value: uint,
    deadline: uint,
});
const dai = z.object({
    spender: addressSchema,
    allowed: z.boolean(),
    expiry: uint,
});
const erc4494 = z.object({
    spender: addressSchema,
    tokenId: uint,
    deadline: uint,
});
const permit2Allowance = z.object({
    spender: addressSchema,
    details: oneOrMany(grant.extend({ expiration: uint })),
    sigDeadline: uint,
});
const permit2Transfer = z.object({
    spender: addressSchema,
    permitted: oneOrMany(grant),
    deadline: uint,
});
const erc3009 = z.object({ to: addressSchema, value: uint, validBefore: uint });

interface SignedData {
    type: string;
    message: TypedValue | undefined;
    verifyingContract: string | undefined;
}

interface Permit {
    spender: string;
    allowances: Allowance[];
    /** The last moment at which the signature can be used. */
    deadline: bigint;
    /** When the allowance ends, if it ever does. */
    expiry?: bigint;
    /** The message's fields that the summary already shows. */
    fields: string[];
}

/** The type decides, never the fields: Permit2 lets a site add a field of any name as a "witness". */
function readPermit(
    { type, message }: SignedData,
    token: string,
): Permit | undefined {
    if (type === "Permit") return readTokenPermit(message, token);
    if (/^Permit(Single|Batch)$/.test(type))
        return readPermit2Allowance(message);
    if (!/^Permit(Batch)?(Witness)?TransferFrom$/.test(type)) return undefined;
    const transfer = permit2Transfer.safeParse(message).data;
    return (
        transfer && {
            ...transfer,
            allowances: transfer.permitted,
            fields: Object.keys(transfer),
        }
    );
}

function readTokenPermit(message: unknown, token: string): Permit | undefined {
    const erc2612Permit = erc2612.safeParse(message).data;
    if (erc2612Permit)
        return {
            ...erc2612Permit,
            allowances: [{ token, amount: erc2612Permit.value }],
            fields: Object.keys(erc2612Permit),
        };

    const daiPermit = dai.safeParse(message).data;
    if (!daiPermit) return undefined;
    const { spender, allowed, expiry } = daiPermit;
    return {
        spender,
        allowances: [{ token, amount: allowed ? MAX_UINT256 : 0n }],
        // DAI reads 0 as no deadline.
        deadline: expiry || MAX_UINT256,
        fields: Object.keys(daiPermit),
    };
}

function readPermit2Allowance(message: unknown): Permit | undefined {
    const allowance = permit2Allowance.safeParse(message).data;
    if (!allowance) return undefined;
    const { spender, details, sigDeadline } = allowance;
    return {
        spender,
        allowances: details,
        deadline: sigDeadline,
        // Permit2 reads 0 as the block in which the signature is used.
        expiry: details
            .map(({ expiration }) => expiration || sigDeadline)
            .reduce((latest, each) => (each > latest ? each : latest), 0n),
        fields: Object.keys(allowance),
    };
}

/** Reads the signatures that give away tokens: ERC-2612, DAI's, Permit2, ERC-4494 and ERC-3009. */
export function describePermit(
    data: SignedData,
    context: DecodeContext,
):
    | (Pick<Permit, "fields"> &
          Summary & { beneficiary: Beneficiary; grantees?: Grantee[] })
    | undefined {
    const { type, message, verifyingContract: contract } = data;
    if (!contract) return undefined;
    const warnings = [{ message: PERMIT_WARNING }];

    const transfer = erc3009.safeParse(message).data;
    if (transfer && type.endsWith("WithAuthorization")) {
        const rows = [
            amountRow("Amount", transfer.value, contract, context),
            tokenRow(contract, context),
            addressRow("Recipient", transfer.to, context),
            timeRow("Signature expires", transfer.validBefore),
        ];
        return {
            title: "Authorize a transfer",
            rows,
            warnings: [
                ...amountWarnings(
                    "transfer",
                    { token: contract, amount: transfer.value },
                    context,
                ),
                ...warnings,
            ],
            fields: Object.keys(transfer),
            beneficiary: { asset: contract.toLowerCase(), to: transfer.to },
        };
    }

    const permit = readPermit(data, contract);
    if (permit) {
        const granted = describeAllowances(
            permit.spender,
            permit.allowances,
            context,
        );
        if (permit.expiry !== undefined)
            granted.rows.push(timeRow("Limit expires", permit.expiry));
        return {
            title: "Permit spending",
            rows: [
                ...granted.rows,
                timeRow("Signature expires", permit.deadline),
            ],
            warnings: granted.warnings.length ? granted.warnings : warnings,
            fields: permit.fields,
            beneficiary: { spender: permit.spender },
            grantees: permit.allowances
                .filter(({ amount }) => amount > 0n)
                .map(({ token }) => ({
                    asset: token.toLowerCase(),
                    spender: permit.spender,
                })),
        };
    }

    if (type !== "Permit") return undefined;
    const nft = erc4494.safeParse(message).data;
    return (
        nft && {
            title: "Permit spending",
            rows: [
                { label: "NFT number", value: String(nft.tokenId), mono: true },
                addressRow("Collection", contract, context),
                addressRow("Spender", nft.spender, context),
                timeRow("Signature expires", nft.deadline),
            ],
            warnings,
            fields: Object.keys(nft),
            beneficiary: { spender: nft.spender },
        }
    );
}
