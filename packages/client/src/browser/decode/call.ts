import { dataLength } from "ethers";

import { type Call, ETH } from "@ecmw/wire/chain";

import { actionOf, type CallAction } from "../../wallet/index.ts";
import { invalidParams } from "../providerError.ts";
import {
    addressRow,
    amountRow,
    amountWarnings,
    assetRow,
    type DecodeContext,
    describeAllowances,
    revealHidden,
    type Summary,
    type SummaryRow,
    timeRow,
    tokenRow,
} from "./summary.ts";

type Action<Type> = CallAction & { type: Type };

/** The rest of a longer memo is in the call data, behind "Show all that is signed". */
const MEMO_SHOWN = 200;

function assetRows(
    label: string,
    asset: string,
    amount: string,
    context: DecodeContext,
): SummaryRow[] {
    return asset === ETH.id
        ? [assetRow(label, amount, ETH, context)]
        : [
              amountRow(label, BigInt(amount), asset, context),
              tokenRow(asset, context),
          ];
}

function sizeRow(data: string): SummaryRow {
    const bytes = dataLength(data);
    return { label: "Data", value: `${bytes} byte${bytes === 1 ? "" : "s"}` };
}

function describeApproval(
    { amount, asset, isIncrease, permit2, spender }: Action<"approve">,
    context: DecodeContext,
): Summary {
    const { rows, warnings } = describeAllowances(
        spender,
        [{ token: asset, amount: BigInt(amount) }],
        context,
    );
    if (permit2?.expiration)
        rows.push(timeRow("Limit expires", BigInt(permit2.expiration)));
    if (permit2) rows.push(addressRow("Contract", permit2.contract, context));
    if (isIncrease) return { title: "Add to a spending limit", rows, warnings };
    if (amount !== "0") return { title: "Approve spending", rows, warnings };

    if (!permit2 && !context.findToken(asset))
        warnings.push({
            message:
                "This token is not in your wallet. If it is an NFT collection, the same call lets the spender take NFT number 0.",
        });
    const effect = {
        label: "Effect",
        value: "Removes this spender's allowance",
    };
    return { title: "Remove an allowance", rows: [effect, ...rows], warnings };
}

function describeCollectionApproval(
    { collection, isApproved, spender }: Action<"approve-all">,
    context: DecodeContext,
): Summary {
    const message =
        "Unlimited approval: the spender could take every NFT that you hold in this collection, now or later.";
    return {
        title: isApproved ? "Approve a collection" : "Revoke an approval",
        rows: [
            {
                label: "Spending limit",
                value: isApproved ? "Unlimited" : "None",
                alarming: isApproved,
            },
            addressRow("Collection", collection, context),
            addressRow("Spender", spender, context),
        ],
        warnings: isApproved ? [{ message, alarming: true }] : [],
    };
}

function describeTransfer(
    { amount, asset, memo, to }: Action<"transfer">,
    context: DecodeContext,
): Summary {
    const rows = [
        ...assetRows("Amount", asset, amount, context),
        addressRow("Recipient", to, context),
    ];
    if (asset !== ETH.id)
        return {
            title: "Transfer tokens",
            rows,
            warnings: amountWarnings(
                "transfer",
                { token: asset, amount: BigInt(amount) },
                context,
            ),
        };
    if (memo !== undefined) {
        const characters = Array.from(revealHidden(memo.replace(/\s+/g, " ")));
        rows.push({
            label: "Memo",
            value:
                characters.slice(0, MEMO_SHOWN).join("") +
                (characters.length > MEMO_SHOWN ? "…" : ""),
            note: "Written by the site. Anyone can read it.",
        });
    }
    return { title: "Send ETH", rows, warnings: [] };
}

function describeTransferFrom(
    { amount, asset, from, id, to }: Action<"transfer-from">,
    context: DecodeContext,
): Summary {
    const rows = [
        id !== null && { label: "NFT number", value: id },
        amount !== null && amountRow("Amount", BigInt(amount), asset, context),
        tokenRow(asset, context),
        addressRow("From", from, context),
        addressRow("Recipient", to, context),
    ].filter((row) => row !== false);
    return { title: "Transfer tokens", rows, warnings: [] };
}

function describeUnknown(
    { data, malformed, to }: Action<"call">,
    context: DecodeContext,
): Summary {
    // Older contracts pad or mask malformed arguments and carry on, so showing an unknown call would hide an approval.
    if (malformed !== undefined)
        throw invalidParams(`The arguments of ${malformed} are malformed.`);
    const message =
        "The wallet cannot read what this call does. It can use any approval that you have given this contract.";
    return {
        title: "Call a contract",
        rows: [addressRow("Contract", to, context), sizeRow(data)],
        warnings: [{ message }],
    };
}

function describeAction(action: CallAction, context: DecodeContext): Summary {
    const plain = (title: string, ...rows: SummaryRow[]): Summary => ({
        title,
        rows,
        warnings: [],
    });
    switch (action.type) {
        case "approve":
            return describeApproval(action, context);
        case "approve-all":
            return describeCollectionApproval(action, context);
        case "call":
            return describeUnknown(action, context);
        case "cancel":
            return plain(
                "Send ETH",
                assetRow("Amount", "0", ETH, context),
                addressRow("Recipient", context.address, context),
            );
        case "deploy":
            return plain("Create a contract", sizeRow(action.data));
        case "swap":
            return plain(
                "Swap",
                ...assetRows("You pay", action.asset, action.amount, context),
                ...assetRows(
                    "Minimum received",
                    action.assetOut,
                    action.minimumOut,
                    context,
                ),
            );
        case "transfer":
            return describeTransfer(action, context);
        case "transfer-from":
            return describeTransferFrom(action, context);
        case "unwrap":
        case "wrap": {
            const isWrap = action.type === "wrap";
            return plain(
                isWrap ? "Wrap ETH" : "Unwrap ETH",
                assetRow("Amount", action.amount, ETH, context),
                addressRow(
                    "Contract",
                    isWrap ? action.assetOut : action.asset,
                    context,
                ),
            );
        }
    }
}

/** Puts the call's action into words. */
export function describeCall(call: Call, context: DecodeContext): Summary {
    const action = actionOf(call, context.address, context.network);
    const summary = describeAction(action, context);
    const showsEth = "asset" in action && action.asset === ETH.id;
    if (call.value !== "0" && !showsEth)
        summary.rows.unshift(assetRow("ETH sent", call.value, ETH, context));
    if (call.data === "0x") return summary;
    return {
        ...summary,
        details: [{ label: "Call data", value: call.data, mono: true }],
    };
}
