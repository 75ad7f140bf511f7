import {
    type Asset,
    type CallAction,
    describeChanges,
    describeUnits,
    ETH,
    fiatValueOf,
    findAsset,
    formatAddress,
    formatBriefly,
    formatFiat,
    isUnlimited,
    type PreparedTransaction,
    spendingOf,
    type WalletOverview,
} from "@ecmw/store/wallet";

import type { Detail } from "../../../components";

import { formatMoment, worthNote } from "../wording";

function assetsOf({ holdings }: WalletOverview): Map<string, Asset> {
    return new Map(holdings.map(({ asset }) => [asset.id, asset]));
}

export function amountText(
    assetId: string,
    amount: string,
    wallet: WalletOverview,
): string {
    return describeUnits(amount, assetId, {
        ...wallet,
        assets: assetsOf(wallet),
    });
}

/** An added token's decimals came from the server unverified, so its raw units are shown too. */
export function amountRow(
    label: string,
    assetId: string,
    amount: string,
    wallet: WalletOverview,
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
    { names }: WalletOverview,
): Detail {
    const name = names[address];
    return {
        label: name === undefined ? label : `${label} ${name}`,
        value: formatAddress(address),
        mono: true,
    };
}

function contractRows(assetId: string, wallet: WalletOverview): Detail[] {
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

export function limitText(
    { amount, asset }: CallAction & { type: "approve" },
    wallet: WalletOverview,
): string {
    const token = findAsset(wallet, asset);
    return isUnlimited(amount, token?.decimals)
        ? `Unlimited ${token?.symbol ?? "tokens"}`
        : amountText(asset, amount, wallet);
}

function approvalRows(
    action: CallAction & { type: "approve" },
    wallet: WalletOverview,
): Detail[] {
    const { amount, asset, isIncrease, spender } = action;
    const label = isIncrease ? "May also spend" : "May spend";
    const limit: Detail = isUnlimited(
        amount,
        findAsset(wallet, asset)?.decimals,
    )
        ? {
              label,
              value: limitText(action, wallet),
              mono: true,
              color: "danger",
          }
        : amountRow(label, asset, amount, wallet);
    return [
        amount === "0" && !isIncrease
            ? { ...limit, note: "Removes this spender's allowance" }
            : limit,
        addressRow("Spender", spender, wallet),
        ...contractRows(asset, wallet),
    ];
}

function actionRows(action: CallAction, wallet: WalletOverview): Detail[] {
    switch (action.type) {
        case "approve":
            return approvalRows(action, wallet);
        case "approve-all":
            return [
                action.isApproved
                    ? {
                          label: "May take",
                          value: "Every NFT of this collection",
                          color: "danger",
                      }
                    : { label: "May take", value: "Nothing" },
                addressRow("Spender", action.spender, wallet),
                ...contractRows(action.collection, wallet),
            ];
        case "call":
        case "deploy":
            return [
                action.type === "deploy"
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
        case "transfer-from":
            return [
                ...(action.id === null
                    ? []
                    : [{ label: "NFT number", value: action.id, mono: true }]),
                ...(action.amount === null
                    ? []
                    : [
                          amountRow(
                              "Amount",
                              action.asset,
                              action.amount,
                              wallet,
                          ),
                      ]),
                addressRow("From", action.from, wallet),
                addressRow("To", action.to, wallet),
                ...contractRows(action.asset, wallet),
            ];
        case "unwrap":
        case "wrap":
            return [
                amountRow("You pay", action.asset, action.amount, wallet),
                amountRow("You get", action.assetOut, action.amount, wallet),
            ];
    }
}

/** What the simulation found, for a call whose bytes do not say what it does. */
function effectRows(
    prepared: PreparedTransaction,
    wallet: WalletOverview,
): Detail[] {
    if (!["call", "deploy"].includes(prepared.action.type)) return [];
    return [
        {
            label: "Balance change",
            value: describeChanges(prepared, {
                ...wallet,
                assets: assetsOf(wallet),
            }),
            mono: prepared.transfers !== null,
        },
        ...(prepared.grants ?? []).flatMap((grant) =>
            approvalRows({ type: "approve", ...grant }, wallet),
        ),
    ];
}

function totalRow(
    { action, fee }: PreparedTransaction,
    wallet: WalletOverview,
): Detail {
    const { currency, prices } = wallet;
    const eth = spendingOf(action, ETH.id) + BigInt(fee.expected);
    const parts = [
        {
            text: formatBriefly(eth, ETH, "up"),
            worth: fiatValueOf(eth, ETH, currency, prices),
        },
    ];
    if (
        (action.type === "transfer" || "assetOut" in action) &&
        action.asset !== ETH.id
    ) {
        const token = findAsset(wallet, action.asset);
        parts.unshift({
            text: amountText(action.asset, action.amount, wallet),
            worth: token
                ? fiatValueOf(action.amount, token, currency, prices)
                : null,
        });
    }
    // The fee's worth alone would pass for the total's.
    const isPriced = parts.every(({ worth }) => worth !== null);
    const total = parts.reduce((sum, { worth }) => sum + (worth ?? 0), 0);
    return {
        label: "Total",
        testID: "send-total",
        value: parts.map(({ text }) => text).join(" + "),
        mono: true,
        note: isPriced ? formatFiat(total, currency) : undefined,
    };
}

/** Everything that signing the transaction commits to. */
export function reviewRows(
    prepared: PreparedTransaction,
    wallet: WalletOverview,
): Detail[] {
    const { expected, max } = prepared.fee;
    const feeNotes = [
        worthNote({ asset: ETH, amount: expected }, wallet),
        `at most ${formatBriefly(max, ETH, "up")}`,
    ];
    return [
        ...actionRows(prepared.action, wallet),
        ...effectRows(prepared, wallet),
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
