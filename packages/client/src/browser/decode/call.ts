import { dataLength } from "ethers";

import { type Call, ETH } from "@ecmw/wire/chain";

import { decodeTokenCall, formatAmount } from "../../wallet/index.ts";
import { invalidParams } from "../providerError.ts";
import {
    addressRow,
    amountRow,
    type DecodeContext,
    describeAllowances,
    type Summary,
    timeRow,
    tokenRow,
} from "./summary.ts";

function describeTokenCall(
    contract: string,
    data: string,
    context: DecodeContext,
): Summary | undefined {
    const call = decodeTokenCall(data);
    if (!call) return undefined;
    // Older contracts pad or mask malformed arguments and carry on, so showing an unknown call would hide an approval.
    if (!call.args)
        throw invalidParams(`The arguments of ${call.name} are malformed.`);
    const { amount, approved, expiration, from, id, spender, to } = call.args;
    const { token = contract } = call.args;

    if (spender && amount !== undefined) {
        const granted = describeAllowances(
            spender,
            [{ token, amount }],
            context,
        );
        if (expiration) granted.rows.push(timeRow("Limit expires", expiration));
        if (token !== contract)
            granted.rows.push(addressRow("Contract", contract, context));
        const title = call.name.startsWith("increase")
            ? "Add to a spending limit"
            : "Approve spending";
        return { title, ...granted };
    }
    if (spender) {
        return {
            title: approved ? "Approve a collection" : "Revoke an approval",
            rows: [
                {
                    label: "Spending limit",
                    value: approved ? "Unlimited" : "None",
                    alarming: approved === true,
                },
                addressRow("Collection", contract, context),
                addressRow("Spender", spender, context),
            ],
            warnings: approved
                ? [
                      {
                          message:
                              "Unlimited approval: the spender could take every NFT that you hold in this collection, now or later.",
                          alarming: true,
                      },
                  ]
                : [],
        };
    }
    const rows = [
        id !== undefined && { label: "NFT number", value: String(id) },
        amount !== undefined && amountRow("Amount", amount, token, context),
        tokenRow(token, context),
        from && addressRow("From", from, context),
        to && addressRow("Recipient", to, context),
    ].filter((row) => typeof row === "object");
    return { title: "Transfer tokens", rows, warnings: [] };
}

/** What a transaction does, from its recipient, value and data. */
export function describeCall(
    { to, value, data }: Call,
    context: DecodeContext,
): Summary {
    const ether = { value: formatAmount(value, ETH), mono: true };
    if (to && data === "0x") {
        const rows = [
            { label: "Amount", ...ether },
            addressRow("Recipient", to, context),
        ];
        return { title: "Send ETH", rows, warnings: [] };
    }

    const bytes = dataLength(data);
    const size = {
        label: "Data",
        value: `${bytes} byte${bytes === 1 ? "" : "s"}`,
    };
    const summary = to
        ? (describeTokenCall(to, data, context) ?? {
              title: "Call a contract",
              rows: [addressRow("Contract", to, context), size],
              warnings: [
                  {
                      message:
                          "The wallet cannot read what this call does. It can use any approval that you have given this contract.",
                  },
              ],
          })
        : { title: "Create a contract", rows: [size], warnings: [] };
    if (value !== "0") summary.rows.unshift({ label: "ETH sent", ...ether });
    return {
        ...summary,
        details: [{ label: "Call data", value: data, mono: true }],
    };
}
