import { getAddress } from "ethers";

import type { Asset, Network } from "@ecmw/wire/chain";

import { replaceHidden } from "@ecmw/crypto";

import { formatAmount, isUnlimited, isVeryLarge } from "../../wallet/index.ts";

export interface SummaryRow {
    label: string;
    value: string;
    note?: string | undefined;
    mono?: boolean;
    /** Drawn in red. */
    alarming?: boolean;
}

interface SummaryWarning {
    message: string;
    /** Drawn in red, because the request looks like a theft. */
    alarming?: boolean;
}

/** What a request means, worked out from the bytes to be signed and from nothing else that the site says. */
export interface Summary {
    /** The request's type. */
    title: string;
    rows: SummaryRow[];
    warnings: SummaryWarning[];
    /** Everything that is signed, when `rows` only summarises it. */
    details?: SummaryRow[];
}

export interface DecodeContext {
    /** The wallet's address, in lower case. */
    address: string;
    chainId: number;
    network: Network;
    origin: string;
    /** A token in the wallet, whose decimals are pinned. */
    findToken: (contract: string) => Asset | undefined;
    /** In the display currency. Undefined without a price. */
    worthOf: (units: bigint | string, asset: Asset) => string | undefined;
}

const LAST_PRINTABLE_SECOND = 253_402_300_799n;

/** Joiners, variation selectors and marks take no room, so a run of them can carry data or cover other text. */
const ZERO_WIDTH_RUN = /(?:\p{M}|\u200c|\u200d){5,}/gu;
/** Also the zero-width characters that text may keep, or one between each two line breaks would hide the run. */
const BLANK_RUN = /\s(?:\s|\p{M}|\u200c|\u200d)+/gu;
const LINE_BREAK = /\r\n|[\n\u2028\u2029]/g;
/** A sign-in without a statement has three line breaks in a row. */
const MOST_LINE_BREAKS = 3;
/** Enough for indented JSON. */
const MOST_SPACES = 16;

function spellOut(characters: string): string {
    return characters.replace(/./gsu, (character) => {
        const code = (character.codePointAt(0) ?? 0).toString(16);
        return `[U+${code.toUpperCase().padStart(4, "0")}]`;
    });
}

function countBlanks(run: string): string {
    const breaks = run.match(LINE_BREAK)?.length ?? 0;
    if (breaks > MOST_LINE_BREAKS) return `\n[${breaks} line breaks]\n`;
    const spaces = run.replace(LINE_BREAK, "").length;
    if (spaces <= MOST_SPACES) return run;
    return `${"\n".repeat(breaks) || " "}[${spaces} spaces] `;
}

/** Spells out invisible characters, and counts blank space that would make the text seem to have ended. */
export function revealHidden(text: string): string {
    return replaceHidden(text, spellOut)
        .replace(ZERO_WIDTH_RUN, spellOut)
        .replace(BLANK_RUN, countBlanks);
}

export function addressRow(
    label: string,
    address: string,
    context: DecodeContext,
): SummaryRow {
    const known = address.toLowerCase();
    return {
        label,
        value: getAddress(known),
        note:
            known === context.address
                ? "Your wallet"
                : context.findToken(known)?.symbol,
        mono: true,
    };
}

export function tokenRow(contract: string, context: DecodeContext): SummaryRow {
    const row = addressRow("Token", contract, context);
    return { ...row, note: row.note ?? "Not in your wallet" };
}

export function assetRow(
    label: string,
    units: bigint | string,
    asset: Asset,
    context: DecodeContext,
): SummaryRow {
    const note = context.worthOf(units, asset);
    return { label, value: formatAmount(units, asset), note, mono: true };
}

export function amountRow(
    label: string,
    units: bigint,
    contract: string,
    context: DecodeContext,
): SummaryRow {
    const token = context.findToken(contract.toLowerCase());
    if (!token) {
        const note = "In the token's smallest units, or the number of one NFT";
        return { label, value: String(units), note, mono: true };
    }
    return assetRow(label, units, token, context);
}

export function timeRow(label: string, seconds: bigint): SummaryRow {
    if (seconds > LAST_PRINTABLE_SECOND)
        return { label, value: "Never", alarming: true };
    const iso = new Date(Number(seconds) * 1000).toISOString();
    return { label, value: `${iso.slice(0, 10)} ${iso.slice(11, 16)} UTC` };
}

export interface Allowance {
    token: string;
    amount: bigint;
}

/** Warns of an amount that may well be all that the person holds. */
export function amountWarnings(
    what: "approval" | "transfer",
    { token, amount }: Allowance,
    context: DecodeContext,
): SummaryWarning[] {
    const { decimals, symbol = "tokens of this kind" } =
        context.findToken(token.toLowerCase()) ?? {};
    if (!isVeryLarge(amount, decimals)) return [];
    const alarming = isUnlimited(amount, decimals);
    const risk =
        what === "approval"
            ? `the spender could take all your ${symbol}, now or later, without asking again`
            : `the recipient could get all your ${symbol}`;
    const message = alarming
        ? `Unlimited ${what}: ${risk}.`
        : `Very large ${what}: unless you hold even more, ${risk}.`;
    return [{ message, alarming }];
}

/** An approval and a permit grant the same thing, so they read the same. */
export function describeAllowances(
    spender: string,
    allowances: Allowance[],
    context: DecodeContext,
): Pick<Summary, "rows" | "warnings"> {
    const rows = allowances.flatMap(({ token, amount }) => [
        isUnlimited(amount, context.findToken(token.toLowerCase())?.decimals)
            ? { label: "Spending limit", value: "Unlimited", alarming: true }
            : amountRow("Spending limit", amount, token, context),
        tokenRow(token, context),
    ]);
    const byMessage = new Map(
        allowances
            .flatMap((allowance) =>
                amountWarnings("approval", allowance, context),
            )
            .map((warning) => [warning.message, warning]),
    );
    return {
        rows: [...rows, addressRow("Spender", spender, context)],
        warnings: [...byMessage.values()],
    };
}
