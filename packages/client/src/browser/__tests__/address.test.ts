import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { InputError } from "../../core/errors.ts";
import { openableOrigin, parseWebAddress } from "../address.ts";

const MAINNET = { isTest: false };
const TESTNET = { isTest: true };

describe("what people type and paste", () => {
    test.each([
        ["example.com", "https://example.com/"],
        ["  Example.COM/Swap?a=B#c \n", "https://example.com/Swap?a=B#c"],
        ["HTTPS://example.com", "https://example.com/"],
        ["Https://example.com:443", "https://example.com/"],
        ["<https://example.com/a>", "https://example.com/a"],
        ["“example.com”", "https://example.com/"],
        ["\u200bhttps://example.com\u200e", "https://example.com/"],
        ["example.com:8443/a", "https://example.com:8443/a"],
        ["example.com/a b", "https://example.com/a%20b"],
        ["https://example.com/a\nb", "https://example.com/ab"],
        ["//example.com", "https://example.com/"],
        ["example。com", "https://example.com/"],
        ["http://example.com/a", "https://example.com/a"],
        ["http://192.168.1.5", "https://192.168.1.5/"],
        ["http://127.0.0.1.example.com", "https://127.0.0.1.example.com/"],
    ])("%j opens %s", (typed, url) => {
        expect(parseWebAddress(typed, TESTNET)).toBe(url);
    });

    test.each([
        ["аpple.com", "https://xn--pple-43d.com/"],
        ["https://uniswаp.org", "https://xn--uniswp-7nf.org/"],
    ])("the lookalike %s shows as punycode", (typed, url) => {
        expect(parseWebAddress(typed, MAINNET)).toBe(url);
    });

    test.each([
        ["", /no search engine/],
        ["uniswap", /no search engine/],
        ["best swap rates.com", /no search engine/],
        ["42", /no search engine/],
        ["1.5", /no search engine/],
        ["javascript:alert(1)", /Only https/],
        ["file:///etc/hosts", /Only https/],
        ["data:text/html,<p>", /Only https/],
        ["ecmw://join/abc", /Only https/],
        ["https://bank.com@evil.test/", /leads: evil\.test/],
        [`example.com/${"a".repeat(9000)}`, /too long/],
    ])("is refused with the cause (%#)", (typed, cause) => {
        expect(() => parseWebAddress(typed, TESTNET)).toThrow(cause);
    });
});

test("plain HTTP is for loopback on a test network alone", () => {
    for (const host of ["localhost:3000", "127.0.0.1:8090", "[::1]:8090"]) {
        expect(parseWebAddress(host, TESTNET)).toBe(`http://${host}/`);
        expect(parseWebAddress(`http://${host}`, MAINNET)).toBe(
            `https://${host}/`,
        );
        expect(openableOrigin(`http://${host}/a`, TESTNET)).toBe(
            `http://${host}`,
        );
        expect(openableOrigin(`http://${host}/a`, MAINNET)).toBeUndefined();
    }
    for (const url of [
        "http://example.com",
        "about:blank",
        "null",
        "://",
        "blob:https://a.test/1",
    ])
        expect(openableOrigin(url, TESTNET)).toBeUndefined();
});

test("any input is refused, or gives an ASCII URL that may be opened and reads back the same", () => {
    const input = fc.oneof(
        fc.string({ unit: "grapheme" }),
        fc.webUrl(),
        fc.domain(),
    );
    fc.assert(
        fc.property(input, fc.boolean(), (typed, isTest) => {
            let url;
            try {
                url = parseWebAddress(typed, { isTest });
            } catch (error) {
                return void expect(error).toBeInstanceOf(InputError);
            }
            expect(url).toMatch(/^[!-~]+$/);
            expect(openableOrigin(url, { isTest })).toBeDefined();
            expect(parseWebAddress(url, { isTest })).toBe(url);
        }),
        { numRuns: 2000, seed: 7 },
    );
});
