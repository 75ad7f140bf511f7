import { expect, it } from "vitest";

import { ETH, parseFiatAmount } from "../index.ts";

const TICKET = {
    ...ETH,
    id: `0x${"7".repeat(40)}`,
    symbol: "TIX",
    decimals: 0,
};
const PRICES = {
    usd: { ETH: 2500, [TICKET.id]: 40 },
    rates: { EUR: 0.8, JPY: 160 },
};

it.each([
    ["25", "USD", 10n ** 16n],
    [" $25 ", "USD", 10n ** 16n],
    ["20,00 €", "EUR", 10n ** 16n],
    ["20 eur", "EUR", 10n ** 16n],
    ["４０００", "JPY", 10n ** 16n],
    ["0.01", "USD", 4n * 10n ** 12n],
])("reads %j in %s", (typed, currency, wei) => {
    expect(parseFiatAmount(typed, ETH, currency, PRICES)).toBe(wei);
});

it.each([
    [
        "25",
        ETH,
        "GBP",
        /no price for ETH in GBP right now. Enter the amount in ETH/,
    ],
    ["€25", ETH, "USD", /in digits/],
    ["0.001", ETH, "USD", /only 2 decimal places/],
    ["1", TICKET, "USD", /too little to send in TIX/],
    ["9".repeat(30), ETH, "USD", /too large/],
])("refuses %j", (typed, asset, currency, cause) => {
    expect(() => parseFiatAmount(typed, asset, currency, PRICES)).toThrow(
        cause,
    );
});
