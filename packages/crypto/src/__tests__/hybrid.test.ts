import * as nodeCrypto from "node:crypto";
import { describe, expect, test } from "vitest";

import {
    answerGreeting,
    epochKeyCheck,
    greetOwner,
    hybridPublicKeys,
    memberKeys,
    openNote,
    sealNote,
    unwrapAsJoiner,
    wrapForJoiner,
} from "../communities/index.ts";
import { equalBytes, nodeCryptoPrimitives } from "../index.ts";
import { offerPairing, requestPairing } from "../pairing/index.ts";
import { seeded } from "./seeded.ts";

const primitives = seeded(nodeCryptoPrimitives(nodeCrypto), "hybrid tests");
const community = "ab".repeat(16);
const owner = memberKeys(primitives, primitives.randomBytes(32), "salt");
const member = memberKeys(primitives, primitives.randomBytes(32), community);
const joiner = { community, member: member.signing.publicKey };
const publicKeysOf = ({ root }) => hybridPublicKeys(primitives, root);
const secret = primitives.randomBytes(32);
const guess = () => new Uint8Array(32);

// Each says whether the recipient arrives at the sender's key, with these primitives.
describe.each([
    [
        "a member's greeting",
        (recipient) => {
            const { greeting, pairwiseKey } = greetOwner(
                primitives,
                community,
                member,
                publicKeysOf(owner),
            );
            return equalBytes(
                answerGreeting(
                    recipient,
                    community,
                    owner,
                    joiner.member,
                    greeting,
                ),
                pairwiseKey,
            );
        },
    ],
    [
        "a joiner's note",
        (recipient) => {
            const note = sealNote(
                primitives,
                joiner,
                publicKeysOf(owner),
                secret,
            );
            return openNote(recipient, joiner, owner.root, note) !== null;
        },
    ],
    [
        "an approved joiner's wrap",
        (recipient) => {
            const wrap = wrapForJoiner(
                primitives,
                joiner,
                publicKeysOf(member),
                secret,
            );
            const check = epochKeyCheck(primitives, secret);
            return (
                unwrapAsJoiner(recipient, community, member, wrap, check) !==
                null
            );
        },
    ],
    [
        "a pairing",
        (recipient) => {
            const offer = offerPairing(primitives);
            const request = requestPairing(recipient, offer.code);
            return request.finish(offer.answer(request.hello).reveal) !== null;
        },
    ],
])("%s", (_, agrees) => {
    test("needs both the KEM's secret and the curve's", () => {
        const mlKem768 = { ...primitives.mlKem768, decapsulate: guess };
        expect(agrees(primitives)).toBe(true);
        expect(agrees({ ...primitives, mlKem768 })).toBe(false);
        expect(agrees({ ...primitives, x25519: guess })).toBe(false);
    });
});
