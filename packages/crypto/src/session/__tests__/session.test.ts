import * as fc from "fast-check";
import * as nodeCrypto from "node:crypto";
import { describe, expect, test } from "vitest";

import { seeded } from "../../__tests__/seeded.ts";
import {
    concatBytes,
    exchangePair,
    noblePrimitives,
    nodeCryptoPrimitives,
    signingPair,
    toHex,
    utf8,
} from "../../index.ts";
import {
    createPrekey,
    ForgedPrekeyError,
    MAX_SKIP,
    openEnvelope,
    readHandshake,
    recognise,
    sealEnvelope,
    startSession,
} from "../index.ts";

const native = seeded(nodeCryptoPrimitives(nodeCrypto), "session tests");

function device(primitives, deviceId) {
    const [exchange, signing] = [
        exchangePair(primitives),
        signingPair(primitives),
    ];
    const made = ["signed", "one-time"].map((use) =>
        createPrekey(primitives, signing.secret, use),
    );
    return {
        bundle: { oneTime: made[1].prekey, signed: made[0].prekey },
        chatKey: primitives.randomBytes(65),
        deviceId,
        exchangeKey: exchange.publicKey,
        exchangeSecret: exchange.secret,
        findPrekey: (id) => made.find(({ secret }) => secret.id === id)?.secret,
        signingKey: signing.publicKey,
    };
}

function connect(primitives = native, { oneTime = true } = {}) {
    const [ann, bob] = [device(primitives, "a"), device(primitives, "b")];
    const { envelope, session } = startSession(
        primitives,
        ann,
        bob,
        { ...bob.bundle, ...(!oneTime && { oneTime: null }) },
        utf8("I am Ann"),
    );
    const offer = readHandshake(primitives, bob, envelope, bob.findPrekey);
    const sessions = [session, offer.accept(ann)];
    const seal = (side, text, purpose = "loud") => {
        const sealed = sealEnvelope(
            primitives,
            sessions[side],
            utf8(text),
            purpose,
        );
        sessions[side] = sealed.session;
        return sealed.envelope;
    };
    const open = (side, sealed) => {
        const opened = openEnvelope(primitives, sessions[side], sealed);
        if (opened) sessions[side] = opened.session;
        return opened && new TextDecoder().decode(opened.plaintext);
    };
    return { ann, bob, envelope, offer, open, seal, sessions };
}

describe("the handshake", () => {
    test.each([true, false])(
        "gives both sides a session (one-time prekey: %s)",
        (oneTime) => {
            const { offer, open, seal } = connect(native, { oneTime });
            expect(offer.introduction).toEqual(utf8("I am Ann"));
            expect(offer.oneTimePrekeyId !== null).toBe(oneTime);
            expect(open(0, seal(1, "the responder may speak first"))).toBe(
                "the responder may speak first",
            );
            expect(open(1, seal(0, "hello"))).toBe("hello");
        },
    );

    test("is accepted from nobody but its sender, and read by nobody but its recipient", () => {
        const { ann, bob, envelope, offer } = connect();
        const eve = device(native, "a");
        expect(
            offer.accept({ ...ann, exchangeKey: eve.exchangeKey }),
        ).toBeNull();
        expect(offer.accept({ ...ann, chatKey: eve.chatKey })).toBeNull();
        expect(readHandshake(native, eve, envelope, bob.findPrekey)).toBeNull();
    });

    test("needs the KEM secret as well as every curve secret", () => {
        const { bob, envelope } = connect();
        const withoutKem = (id) => ({
            ...bob.findPrekey(id),
            kemSeed: new Uint8Array(64),
        });
        expect(readHandshake(native, bob, envelope, withoutKem)).toBeNull();
    });

    test("fails if any part is changed", () => {
        const { ann, bob, envelope } = connect();
        for (const index of [
            0,
            1,
            9,
            20,
            1200,
            envelope.ciphertext.length - 1,
        ]) {
            const changed = {
                ...envelope,
                ciphertext: envelope.ciphertext.with(
                    index,
                    envelope.ciphertext[index] ^ 1,
                ),
            };
            expect(
                readHandshake(native, bob, changed, bob.findPrekey)?.accept(
                    ann,
                ) ?? null,
            ).toBeNull();
        }
    });

    test("refuses prekeys that the device did not sign for that use", () => {
        const [ann, bob, eve] = ["a", "b", "e"].map((id) => device(native, id));
        for (const bundle of [
            eve.bundle,
            { ...bob.bundle, oneTime: eve.bundle.oneTime },
            { oneTime: null, signed: bob.bundle.oneTime },
        ]) {
            expect(() =>
                startSession(native, ann, bob, bundle, utf8("")),
            ).toThrow(ForgedPrekeyError);
        }
    });
});

describe("the ratchet", () => {
    test("opens each envelope once, whatever the order of sending and arrival", () => {
        const step = fc.record({
            pick: fc.nat(),
            receipt: fc.boolean(),
            send: fc.boolean(),
            side: fc.nat(1),
        });
        fc.assert(
            fc.property(
                fc.array(step, { maxLength: 40, minLength: 10 }),
                (steps) => {
                    const { open, seal, sessions } = connect();
                    const inFlight = [[], []];
                    const arrive = (side, index) => {
                        const [{ envelope, text }] = inFlight[side].splice(
                            index,
                            1,
                        );
                        expect(open(side, envelope)).toBe(text);
                        expect(open(side, envelope)).toBeNull();
                    };
                    steps.forEach(({ pick, receipt, send, side }, count) => {
                        // Keys are kept for five turns, so the oldest envelope arrives before then.
                        for (const each of [0, 1])
                            while (
                                sessions[each].ratchet.turn -
                                    inFlight[each][0]?.turn >=
                                3
                            )
                                arrive(each, 0);
                        if (send)
                            inFlight[1 - side].push({
                                envelope: seal(
                                    side,
                                    `${count}`,
                                    receipt ? "receipt" : "loud",
                                ),
                                text: `${count}`,
                                turn: sessions[1 - side].ratchet.turn,
                            });
                        else if (inFlight[side].length > 0)
                            arrive(side, pick % inFlight[side].length);
                    });
                },
            ),
            { numRuns: 60, seed: 2 },
        );
    });

    test("a stolen state opens nothing from before, and nothing after a round trip", () => {
        const { open, seal, sessions } = connect();
        const earlier = seal(0, "earlier");
        open(1, earlier);
        let stolen = sessions[1];
        const thiefReads = (envelope) => {
            const opened = openEnvelope(native, stolen, envelope);
            stolen = opened?.session ?? stolen;
            return opened !== null;
        };
        expect(thiefReads(earlier)).toBe(false);
        expect(thiefReads(seal(0, "at once"))).toBe(true);
        open(0, seal(1, "answer"));
        expect(thiefReads(seal(0, "after the answer"))).toBe(false);
    });

    test("refuses to skip further than its cap", () => {
        const { open, seal } = connect();
        const envelopes = Array.from({ length: MAX_SKIP + 2 }, (_, index) =>
            seal(0, `${index}`),
        );
        expect(open(1, envelopes[MAX_SKIP + 1])).toBeNull();
        expect(open(1, envelopes[MAX_SKIP])).toBe(`${MAX_SKIP}`);
        expect(open(1, envelopes[0])).toBe("0");
    });
});

describe("an envelope", () => {
    test("is recognised by its session's inbound tag key alone", () => {
        const { seal, sessions } = connect();
        const heard = (tagKey, purpose) =>
            recognise(native, tagKey, seal(0, "x", purpose).fromKey);
        expect(
            ["loud", "quiet", "receipt"].map((purpose) =>
                heard(sessions[1].inbound.tagKey, purpose),
            ),
        ).toEqual(["loud", "quiet", "quiet"]);
        expect(heard(sessions[0].inbound.tagKey, "loud")).toBeNull();
    });

    test("shares no run of bytes with the next one, and has the same size", () => {
        const { seal } = connect();
        const [one, two] = [seal(0, "a"), seal(0, "a much longer text")].map(
            ({ ciphertext, fromKey }) =>
                toHex(concatBytes(fromKey, ciphertext)),
        );
        expect(two).toHaveLength(one.length);
        expect(one.match(/.{12}/g).filter((run) => two.includes(run))).toEqual(
            [],
        );
    });

    test("does not open with any byte changed, or when reflected", () => {
        const { open, seal } = connect();
        const { ciphertext, fromKey } = seal(0, "x");
        for (const index of ciphertext.keys())
            expect(
                open(1, {
                    ciphertext: ciphertext.with(index, ciphertext[index] ^ 1),
                    fromKey,
                }),
            ).toBeNull();
        for (const index of fromKey.keys())
            expect(
                open(1, {
                    ciphertext,
                    fromKey: fromKey.with(index, fromKey[index] ^ 1),
                }),
            ).toBeNull();
        expect(open(0, { ciphertext, fromKey })).toBeNull();
        expect(open(1, { ciphertext, fromKey })).toBe("x");
    });
});

test("the bytes of a handshake and its first turns never change, on either adapter", () => {
    const [one, other] = [native, noblePrimitives].map((primitives) => {
        const { envelope, open, seal, sessions } = connect(
            seeded(primitives, "session vector"),
        );
        const turns = [0, 1, 0].map((side) => {
            const sealed = seal(side, "vector");
            open(1 - side, sealed);
            return sealed;
        });
        return {
            sessionId: sessions[0].id,
            sha256: [envelope, ...turns].map(({ ciphertext, fromKey }) =>
                toHex(primitives.sha256(concatBytes(fromKey, ciphertext))),
            ),
        };
    });
    expect(other).toEqual(one);
    expect(one).toMatchInlineSnapshot(`
      {
        "sessionId": "de2988d97fd0315abbbbb5a15e2765cb",
        "sha256": [
          "4714d4056b66e031286509e77ee14d640fca04cfe4bc98d6cacbee8e2f7b358f",
          "6d80f592c0e9d829626fe11eaa4601478925bfd1b134d51dceb94aba5c96230a",
          "81be6c7bc2867749507ec2c75e980f963d22bef21555c6df352c8a7bce8fd76c",
          "559b97ccaf253f0218aca9017e897a97a3ef4aa509dd41e995911fafbc9c7a72",
        ],
      }
    `);
});
