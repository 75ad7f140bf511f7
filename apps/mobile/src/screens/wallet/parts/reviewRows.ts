import {
    type CallAction,
    ETH,
    findAsset,
    formatAddress,
    formatAmount,
    formatBriefly,
    isUnlimited,
    type PreparedTransaction,
    spendingOf,
    type WalletView,
} from "@ecmw/store/wallet";

import type { Detail } from "../../../components";

import { formatMoment, worthNote } from "../wording";

function amountText(
    assetId: string,
    amount: string,
    wallet: WalletView,
): string {
    const asset = findAsset(wallet, assetId);
    return asset ? formatAmount(amount, asset) : `${amount} raw units`;
}

/** An added token's decimals came from the server unverified, so its raw units are shown too. */
export function amountRow(
    label: string,
    assetId: string,
    amount: string,
    wallet: WalletView,
): Detail {
    const holding = wallet.holdings.find(({ asset }) => asset.id === assetId);
    const notes = holding
        ? [
              worthNote({ asset: holding.asset, amount }, wallet),
              !holding.isListed && `${amount} raw units`,
          ]
        : [];
    return {
        label,
        value: amountText(assetId, amount, wallet),
        mono: true,
        note: notes.filter(Boolean).join(" · "),
    };
}

export function addressRow(
    label: string,
    address: string,
    { names }: WalletView,
): Detail {
    const name = names[address];
    return {
        label: name === undefined ? label : `${label} ${name}`,
        value: formatAddress(address),
        mono: true,
    };
}

function contractRows(assetId: string, wallet: WalletView): Detail[] {
    const isListed = wallet.holdings.some(
        (holding) => holding.asset.id === assetId && holding.isListed,
    );
    return isListed
        ? []
        : [
              {
                  label: "Token contract",
                  value: formatAddress(assetId),
                  mono: true,
              },
          ];
}

function actionRows(action: CallAction, wallet: WalletView): Detail[] {
    switch (action.type) {
        case "approve": {
            const allowed = amountRow(
                "May spend",
                action.asset,
                action.amount,
                wallet,
            );
            const unlimited = {
                ...allowed,
                value: `Unlimited ${findAsset(wallet, action.asset)?.symbol ?? ""}`.trim(),
                color: "danger" as const,
                note: undefined,
            };
            return [
                isUnlimited(action.amount) ? unlimited : allowed,
                addressRow("Spender", action.spender, wallet),
                ...contractRows(action.asset, wallet),
            ];
        }
        case "call":
            return [
                action.to === null
                    ? { label: "Contract", value: "A new one" }
                    : addressRow("Contract", action.to, wallet),
                amountRow("Amount", ETH.id, action.value, wallet),
                {
                    label: "Data",
                    value: action.data.slice(0, 10),
                    mono: true,
                    note: `${action.data.length / 2 - 1} bytes that the wallet cannot read`,
                },
            ];
        case "cancel":
            return [{ label: "Amount", value: "Nothing" }];
        case "swap":
            return [
                amountRow("You pay", action.asset, action.amount, wallet),
                amountRow(
                    "Minimum received",
                    action.assetOut,
                    action.minimumOut,
                    wallet,
                ),
                ...contractRows(action.assetOut, wallet),
                { label: "Deadline", value: formatMoment(action.deadline) },
            ];
        case "transfer":
            return [
                {
                    ...amountRow("Amount", action.asset, action.amount, wallet),
                    testID: "send-amount",
                },
                addressRow("To", action.to, wallet),
                ...contractRows(action.asset, wallet),
            ];
    }
}

function totalRow(
    { action, fee }: PreparedTransaction,
    wallet: WalletView,
): Detail {
    const eth = spendingOf(action, ETH.id) + BigInt(fee.expected);
    const ethText = formatBriefly(eth, ETH, "up");
    if (
        (action.type === "transfer" || action.type === "swap") &&
        action.asset !== ETH.id
    ) {
        return {
            label: "Total",
            value: `${amountText(action.asset, action.amount, wallet)} + ${ethText}`,
            mono: true,
        };
    }
    return {
        label: "Total",
        value: ethText,
        mono: true,
        note: worthNote({ asset: ETH, amount: String(eth) }, wallet),
    };
}

/** Everything that signing the transaction commits to. */
export function reviewRows(
    prepared: PreparedTransaction,
    wallet: WalletView,
): Detail[] {
    const { expected, max } = prepared.fee;
    const feeNotes = [
        worthNote({ asset: ETH, amount: expected }, wallet),
        `at most ${formatBriefly(max, ETH, "up")}`,
    ];
    return [
        ...actionRows(prepared.action, wallet),
        {
            label: "Network fee",
            value: formatBriefly(expected, ETH, "up"),
            mono: true,
            note: feeNotes.filter(Boolean).join(" · "),
        },
        totalRow(prepared, wallet),
        { label: "Network", value: wallet.network.name },
    ];
}

/** The review as one sentence, for the passcode prompt. */
export function reviewSentence(
    { action, fee }: PreparedTransaction,
    wallet: WalletView,
): string {
    const cost = `The fee is at most ${formatBriefly(fee.max, ETH, "up")}.`;
    if (action.type === "cancel") return `Cancel the transaction. ${cost}`;
    if (action.type === "call")
        return `Call the contract with ${formatAmount(action.value, ETH)}. ${cost}`;
    const amount = amountText(action.asset, action.amount, wallet);
    const party = (address: string): string =>
        [wallet.names[address], formatAddress(address)]
            .filter(Boolean)
            .join(", ");
    if (action.type === "swap")
        return `Swap ${amount} for at least ${amountText(action.assetOut, action.minimumOut, wallet)}. ${cost}`;
    if (action.type === "transfer")
        return `Send ${amount} to ${party(action.to)}. ${cost}`;
    return `Let ${party(action.spender)} spend ${isUnlimited(action.amount) ? "all of this token" : amount}. ${cost}`;
}
