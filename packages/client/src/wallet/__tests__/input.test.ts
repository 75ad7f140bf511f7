import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { ETH, MAX_UINT256 } from "@ecmw/wire/chain";

import { fiatValueOf, formatFiat } from "../assets/fiat.ts";
import { formatAddress, parseAddress } from "../input/address.ts";
import { formatBriefly, parseAmount, writeAmount } from "../input/amount.ts";
import { parseCardExpiry, parseCardNumber } from "../input/card.ts";
import { formatPaymentLink, parsePayee } from "../input/paymentLink.ts";
import { looksLike } from "../send/warnings.ts";

const R = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed";
const r = R.toLowerCase();
const T = `0x${"7".repeat(40)}`;
const SIX = { symbol: "T", decimals: 6 };
const NETWORK = { chainId: 31337, name: "Local test network" };

describe("amounts", () => {
    it.each([
        ["0,5", 500_000n],
        ["0.5", 500_000n],
        [" .5\n", 500_000n],
        ["5.", 5_000_000n],
        ["0,125", 125_000n],
        ["1.234", 1_234_000n],
        ["1,234.5", 1_234_500_000n],
        ["1.234,5", 1_234_500_000n],
        ["1\u202f234,5", 1_234_500_000n],
        ["1 000", 1_000_000_000n],
        ["1'000.5", 1_000_500_000n],
        ["1,000,000", 1_000_000_000_000n],
        ["2.5 t", 2_500_000n],
        ["\u200e٢٫٥", 2_500_000n],
        ["２．５", 2_500_000n],
        ["०.५", 500_000n],
        ["๑๒", 12_000_000n],
        ["𝟸", 2_000_000n],
        ["١٬٢٣٤٫٥", 1_234_500_000n],
        ["١٬٠٠٠", 1_000_000_000n],
        ["1,00,000", 100_000_000_000n],
        ["12,34,567.5", 1_234_567_500_000n],
        ["1.5000000000", 1_500_000n],
    ])("reads %j", (typed, units) => {
        expect(parseAmount(typed, SIX, ".")).toBe(units);
    });

    it.each([
        ["", /Enter an amount/],
        ["0", /more than 0/],
        ["-1", /negative/],
        ["1e3", /exponent/],
        ["1,000", /could mean 1000/],
        ["0.0000001", /only 6 decimal places/],
        ["1.2.3", /in digits/],
        ["1,23,45", /in digits/],
        ["1 5", /in digits/],
        ["1\u28005", /in digits/],
        ["1\u31645", /in digits/],
        ["1\u06dd5", /in digits/],
        ["0x10", /in digits/],
        ["$5", /in digits/],
        ["5 ETH", /in digits/],
        ["5²", /in digits/],
        ["½", /in digits/],
        [".", /in digits/],
        ["9".repeat(80), /too large/],
        ["9".repeat(1e6), /too long/],
    ])("refuses case %#", (typed, cause) => {
        expect(() => parseAmount(typed, SIX, ".")).toThrow(cause);
    });

    it("takes the comma as the decimal mark where the language does", () => {
        expect(parseAmount("1,234", SIX, ",")).toBe(1_234_000n);
        expect(parseAmount("١٫٢٣٤", SIX, ",")).toBe(1_234_000n);
        expect(() => parseAmount("1.000", SIX, ",")).toThrow(/could mean 1000/);
    });

    it("counts a token with no decimals in whole units", () => {
        const tickets = { symbol: "TIX", decimals: 0 };
        expect(parseAmount("3", tickets)).toBe(3n);
        expect(() => parseAmount("2.5", tickets)).toThrow(/whole units/);
    });

    it("reads back whatever it writes", () => {
        const anyAmount = fc.oneof(
            fc.bigInt(1n, MAX_UINT256),
            fc.bigInt(1n, 999_999n),
        );
        fc.assert(
            fc.property(
                anyAmount,
                fc.integer({ min: 0, max: 36 }),
                fc.constantFrom(".", ","),
                (amount, decimals, mark) => {
                    expect(
                        parseAmount(
                            writeAmount(amount, decimals, mark),
                            { symbol: "T", decimals },
                            mark,
                        ),
                    ).toBe(amount);
                },
            ),
            { seed: 1, numRuns: 1000 },
        );
    });

    it("never shows more than is held, nor a ceiling below the real one", () => {
        expect(formatBriefly(999_999_999_999_999_999n, ETH)).toBe(
            "0.999999 ETH",
        );
        expect(formatBriefly(1n, ETH)).toBe("0.000000000000000001 ETH");
        expect(formatBriefly(21_000_000_147_000n, ETH, "up")).toBe(
            "0.0000211 ETH",
        );
    });
});

describe("addresses", () => {
    it.each([
        R,
        r,
        `0x${r.slice(2).toUpperCase()}`,
        ` ${R}\n`,
        `eth:${R}`,
        `eip155:1:${R}`,
        `"${R}"`,
        `“eth:${R}”.`,
        `<${R}>`,
        `\u061c${R}`,
        `\u200b${R.slice(0, 22)}\n${R.slice(22)}`,
    ])("reads %j", (typed) => {
        expect(formatAddress(parseAddress(typed))).toBe(R);
    });

    it.each([
        [R.replace("aA", "Aa"), /checksum/],
        [R.slice(2), /starts with 0x/],
        [R.slice(0, -1), /this has 39/],
        [`${r.slice(0, -1)}O`, /"O"/],
        [`arb1:${R}`, /is for Arbitrum One/],
        [`eip155:8453:${R}`, /is for Base/],
        [`xyz:${R}`, /"xyz:" names a network/],
        ["friend.eth", /Names are not looked up/],
        [`0x04${"11".repeat(64)}`, /chat key/],
    ])("refuses %s", (typed, cause) => {
        expect(() => parseAddress(typed)).toThrow(cause);
    });

    it("takes the prefix of the wallet's own network", () => {
        const sepolia = { chainId: 11155111, name: "Sepolia" };
        expect(parsePayee(`sep:${R}`, sepolia)).toEqual({ address: r });
        expect(() => parsePayee(`sep:${R}`, NETWORK)).toThrow(
            "This address is for Sepolia, and this wallet is on Local test network.",
        );
    });

    it("spots copied ends and a one-character slip, and nothing else", () => {
        expect(looksLike(`0x5aae${"0".repeat(32)}eaed`, r)).toBe(true);
        expect(looksLike(`0x${"0".repeat(33)}f1beaed`, r)).toBe(true);
        expect(looksLike(r.replace("0x5", "0x6"), r)).toBe(true);
        expect(looksLike(`0x5a${"0".repeat(36)}ed`, r)).toBe(false);
        expect(looksLike(r, r)).toBe(false);
    });
});

describe("payment requests", () => {
    it.each([
        [
            `ethereum:${T}/transfer?address=${R}&uint256=2.5e6`,
            { address: r, asset: T, amount: "2500000" },
        ],
        [
            `ethereum:pay-${R}@31337?value=2.014e18&gas=1`,
            { address: r, asset: "ETH", amount: "2014000000000000000" },
        ],
        [`"ethereum:${R}"`, { address: r }],
        [` ETHEREUM:${R}@0x7a69\n`, { address: r }],
        [`ethereum:${T}/transfer?address=${R}`, { address: r, asset: T }],
    ])("reads %s", (link, payee) => {
        expect(parsePayee(link, NETWORK)).toEqual(payee);
    });

    it.each([
        [
            `ethereum:${R}@137?value=1`,
            /for Polygon, and this wallet is on Local test network/,
        ],
        [`ethereum:${R}@5555`, /chain 5555/],
        [`ethereum:${R}?value=0.5`, /whole number/],
        [`ethereum:${R}?value=-1`, /whole number/],
        [`ethereum:${R}?value=1e99`, /too large/],
        [`ethereum:${R}?value=1&value=2`, /twice/],
        [`ethereum:${T}/approve?address=${R}&uint256=1`, /contract call/],
        [`ethereum:${T}?address=${R}&uint256=1`, /contract call/],
        [`ethereum:${T}/transfer?uint256=1`, /no recipient/],
    ])("refuses %s", (link, cause) => {
        expect(() => parsePayee(link, NETWORK)).toThrow(cause);
    });

    it.each(["ETH", T])(
        "writes a request for %s that it reads back",
        (asset) => {
            const payee = { address: r, asset, amount: "1500" };
            expect(
                parsePayee(formatPaymentLink(payee, NETWORK.chainId), NETWORK),
            ).toEqual(payee);
        },
    );
});

describe("fiat values", () => {
    const prices = { usd: { ETH: 2500 }, rates: { EUR: 0.8 } };

    it("multiplies amount, price and rate, and formats for the locale", () => {
        const value = fiatValueOf(15n * 10n ** 17n, ETH, "EUR", prices);
        expect(formatFiat(value, "EUR", "en-US")).toBe("€3,000.00");
        expect(formatFiat(value, "EUR", "de-DE")).toBe("3.000,00\u00a0€");
    });

    it("shows a dash without a price or a rate", () => {
        expect(formatFiat(fiatValueOf(1n, ETH, "JPY", prices), "JPY")).toBe(
            "—",
        );
        expect(
            formatFiat(
                fiatValueOf(1n, { ...ETH, id: T }, "USD", prices),
                "USD",
            ),
        ).toBe("—");
    });
});

describe("cards", () => {
    it("reads numbers and dates as they are printed, and catches slips", () => {
        const now = Date.UTC(2027, 3, 15);
        expect(parseCardNumber("4242 4242-4242 4242")).toBe("4242424242424242");
        expect(parseCardNumber("٤٢".repeat(8))).toBe("42".repeat(8));
        expect(() => parseCardNumber("4242424242424243")).toThrow(/typo/);
        for (const typed of ["04/27", "4/2027", "0427", "04 - 27"]) {
            expect(parseCardExpiry(typed, now)).toEqual({
                expiryMonth: 4,
                expiryYear: 2027,
            });
        }
        expect(() => parseCardExpiry("03/27", now)).toThrow(/expired/);
        expect(() => parseCardExpiry("13/27", now)).toThrow(/MM\/YY/);
    });
});
