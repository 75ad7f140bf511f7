import * as nodeCrypto from "node:crypto";
import { describe, expect, test } from "vitest";

import { seeded } from "../../__tests__/seeded.ts";
import { noblePrimitives, nodeCryptoPrimitives, utf8 } from "../../index.ts";
import {
    formatPairingCode,
    offerPairing,
    parsePairingCode,
    requestPairing,
} from "../index.ts";

const primitives = seeded(nodeCryptoPrimitives(nodeCrypto), "pairing tests");

function exchange(offer = offerPairing(primitives)) {
    const request = requestPairing(noblePrimitives, offer.code);
    const { reveal, session: old } = offer.answer(request.hello);
    return { fresh: request.finish(reveal), offer, old, request, reveal };
}

test("both devices get the same digits and keys, on either set of primitives", () => {
    const { fresh, old } = exchange();
    expect(fresh.digits).toBe(old.digits);
    expect([...fresh.open(4, old.seal(4, utf8("seed")))]).toEqual([
        ...utf8("seed"),
    ]);
});

test("a message opens only at its own turn and in its own pairing", () => {
    const { fresh, old } = exchange();
    const box = old.seal(4, utf8("seed"));
    expect(fresh.open(6, box)).toBeNull();
    expect(exchange().fresh.open(4, box)).toBeNull();
});

describe("someone who has seen the code", () => {
    test("cannot answer with a key of their own, because the code commits to the real one", () => {
        const { code } = offerPairing(primitives);
        // An offer with fresh keys, bent to claim the real code.
        const impostor = offerPairing({
            ...primitives,
            randomBytes: (length) =>
                length === 16 ? code.secret : primitives.randomBytes(length),
            sha256: (bytes) =>
                Buffer.from(bytes).includes("pairing commitment")
                    ? code.commitment
                    : primitives.sha256(bytes),
        });
        expect(impostor.code).toEqual(code);
        const { fresh, old } = exchange(impostor);
        expect(old.digits).toMatch(/^\d{6}$/);
        expect(fresh).toBeNull();
    });

    test("cannot pass on the answer that they got themselves", () => {
        const { offer, reveal } = exchange();
        expect(
            requestPairing(primitives, offer.code).finish(reveal),
        ).toBeNull();
    });

    test("gets other digits than the real device would", () => {
        const offer = offerPairing(primitives);
        const digits = Array.from(
            { length: 4 },
            () => exchange(offer).old.digits,
        );
        expect(new Set(digits).size).toBeGreaterThan(2);
    });
});

describe("a pairing code", () => {
    const code = {
        secret: Uint8Array.from({ length: 16 }, (_, index) => index),
        commitment: new Uint8Array(16).fill(0xab),
    };
    const text = formatPairingCode(primitives, code);

    test("keeps its format", () => {
        expect(text).toBe(
            "ECMWPAIR-040020G3-0G2GC1R8-1450P30D-1R7TQAXB-NENTQAXB-NENTQAXB-NENTQD88",
        );
    });

    test.each([
        ["with space around it", ` ${text}\r\n`],
        ["in lower case", text.toLowerCase()],
        ["wrapped and quoted", `“${text.replaceAll("-", "\n")}”`],
        [
            "with a word processor's dashes",
            text.replaceAll("-", "\u2011\u200b"),
        ],
        [
            "with O for 0 and l for 1",
            text.replaceAll("0", "O").replaceAll("1", "l"),
        ],
    ])("is read %s", (_, typed) => {
        expect(parsePairingCode(primitives, typed)).toEqual(code);
    });

    test.each([
        ["empty", "", /not a pairing code/],
        ["a chat key", `0x04${"11".repeat(64)}`, /not a pairing code/],
        ["only its start", "ECMWPAIR", /incomplete or mistyped/],
        ["cut short", text.slice(0, -9), /incomplete or mistyped/],
        [
            "mistyped",
            `${text.slice(0, 20)}Z${text.slice(21)}`,
            /incomplete or mistyped/,
        ],
        ["far too long", text.repeat(10_000), /incomplete or mistyped/],
    ])("that is %s says so", (_, typed, message) => {
        expect(() => parsePairingCode(primitives, typed)).toThrow(message);
    });
});
