import Papa from "papaparse";

import { ETH } from "@ecmw/wire/chain";

import type { Activity, Movement } from "../activity/activity.ts";
import type { Order } from "../trade/orders.ts";
import type { WalletView } from "../view.ts";

import { fiatUnit } from "../assets/fiat.ts";
import { formatAddress } from "../input/address.ts";
import { writeAmount } from "../input/amount.ts";
import { historyRowsOf } from "./rows.ts";

const COLUMNS = [
    "Time (UTC)",
    "Type",
    "Status",
    "Sent",
    "Sent asset",
    "Sent contract",
    "Received",
    "Received asset",
    "Received contract",
    "Fee (ETH)",
    "Limit",
    "Limit asset",
    "Limit contract",
    "Card amount",
    "Card currency",
    "Order status",
    "Counterparty",
    "Name",
    "Hash",
    "Note",
] as const;
type Line = Partial<Record<(typeof COLUMNS)[number], string>>;

/** Without it, Excel reads the file in a local code page. */
const BYTE_ORDER_MARK = "\ufeff";
/** Papa Parse's own pattern misses text that has a line break, leading spaces or a full-width sign. */
const FORMULA = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/u;
/** A spreadsheet that splits at semicolons or tabs starts a cell inside our quotes. */
const INNER_FORMULA = /([;\t\r\n][\s"]*)(?=[=+\-@＝＋－＠])/gu;

function amountCells(
    column: "Limit" | "Received" | "Sent",
    movement: Movement | undefined,
): Line {
    if (!movement) return {};
    const { amount, asset } = movement;
    return {
        [column]: writeAmount(amount, asset.decimals, "."),
        [`${column} asset`]: asset.symbol,
        [`${column} contract`]:
            asset.id === ETH.id ? "" : formatAddress(asset.id),
    };
}

function approvalCells({ approval }: Activity): Line {
    if (!approval) return {};
    return {
        ...amountCells("Limit", approval),
        ...(approval.isUnlimited && { Limit: "unlimited" }),
        ...(approval.isCollection && { "Limit asset": "NFTs" }),
        ...(approval.isIncrease && { Note: "Added to the earlier limit." }),
    };
}

/** Only what is in a block has amounts and a fee, so that each column adds up to what the balance did. */
function linesOf(activity: Activity, { names }: WalletView): Line[] {
    const { confirmations, counterparty, fee, hash, kind, status } = activity;
    const hasMoved = confirmations > 0 && status !== "failed";
    const { received, sent } = hasMoved ? activity : { received: [], sent: [] };
    const shared: Line = {
        "Time (UTC)": new Date(activity.time).toISOString(),
        Type: kind,
        Status: status,
        Hash: hash,
        ...(counterparty !== null && {
            Counterparty: formatAddress(counterparty),
            Name: names[counterparty] ?? "",
        }),
    };
    const once: Line = {
        ...approvalCells(activity),
        ...(fee?.isEstimate === false && {
            "Fee (ETH)": writeAmount(fee.amount, ETH.decimals, "."),
        }),
    };
    const length = Math.max(1, sent.length, received.length);
    return Array.from({ length }, (_, index) => ({
        ...shared,
        ...amountCells("Sent", sent[index]),
        ...amountCells("Received", received[index]),
        ...(index === 0 && once),
    }));
}

/** The order's cells go on its first line, which is the transaction that is in a block if there is one. */
function orderLines(
    order: Order,
    transactions: Activity[],
    view: WalletView,
): Line[] {
    const [first, ...rest] = [...transactions]
        .sort((a, b) => b.confirmations - a.confirmations)
        .flatMap((each) => linesOf(each, view))
        .map((line) =>
            order.side === "sell" && line.Type === "buy"
                ? { ...line, Type: "refund" }
                : line,
        );
    const { decimals } = fiatUnit(order.fiatCurrency);
    return [
        {
            "Time (UTC)": new Date(order.createdAt).toISOString(),
            Type: order.side,
            ...first,
            "Card amount": writeAmount(BigInt(order.fiatMinor), decimals, "."),
            "Card currency": order.fiatCurrency,
            "Order status": order.status,
        },
        ...rest,
    ];
}

function gapsIn({ history }: WalletView): string[] {
    const { blindSpots, completeSince, hasOlder, isLoading } = history;
    const before =
        completeSince === null
            ? "Older transactions"
            : `Transactions before ${new Date(completeSince).toISOString()}`;
    return [
        (hasOlder || isLoading) && `${before} are not loaded yet.`,
        !hasOlder &&
            !isLoading &&
            completeSince !== null &&
            `${before} are beyond the reach of the server's node.`,
        blindSpots.length > 0 &&
            "The server's node may not see every transaction.",
    ].filter((gap) => gap !== false);
}

/** The history as an RFC 4180 file in UTF-8, newest first. Its last line says if it may be incomplete. */
export function historyCsvOf(view: WalletView): Uint8Array<ArrayBuffer> {
    const gaps = gapsIn(view);
    const lines: Line[] = [
        ...historyRowsOf(view).flatMap((row) =>
            row.order
                ? orderLines(row.order, row.transactions, view)
                : linesOf(row.activity, view),
        ),
        ...(gaps.length > 0
            ? [{ Type: "incomplete", Note: gaps.join(" ") }]
            : []),
    ];
    const cells = lines.map((line) =>
        COLUMNS.map((column) =>
            (line[column] ?? "").replace(INNER_FORMULA, "$1'"),
        ),
    );
    const text = Papa.unparse([[...COLUMNS], ...cells], {
        escapeFormulae: FORMULA,
    });
    return new TextEncoder().encode(BYTE_ORDER_MARK + text);
}
