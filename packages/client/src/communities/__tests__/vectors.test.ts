import { describe, expect, it } from "vitest";

import { fromHex, noblePrimitives, toHex, utf8 } from "@ecmw/crypto";
import {
    answerGreeting,
    communityIdOf,
    epochKeyCheck,
    epochKeyOf,
    greetOwner,
    inviteKeys,
    inviteSecret,
    isInRoster,
    memberKeys,
    ownerPublicKeys,
    postHash,
    recordHash,
    releasedPostTag,
    RosterTree,
    sealPairwiseKey,
    statements,
    unwrapEpochKey,
    wrapEpochKey,
} from "@ecmw/crypto/communities";
import { formatChatKey } from "@ecmw/crypto/identity";
import { nodePrimitives } from "@ecmw/testkit";
import { decode } from "@ecmw/wire";
import { controlRecordSchema, LOG_START } from "@ecmw/wire/communities";

import { seeded } from "../../../../crypto/src/__tests__/seeded.ts";
import { signFirstRecord } from "../controlLog/firstRecord.ts";
import { ControlLogVerifier } from "../controlLog/verifier.ts";
import { openAct, sealAct } from "../formats/act.ts";
import { openPrivatePart, signRecord } from "../formats/controlRecord.ts";
import { openImage, sealImage } from "../formats/image.ts";
import { formatInviteLink, parseInviteLink } from "../formats/inviteLink.ts";
import { openPreview, sealPreview } from "../formats/invitePreview.ts";
import { openCard, provesChatKey, signCard } from "../formats/memberCard.ts";
import { openPost, sealPost } from "../formats/post.ts";
import { memberTagOf } from "../members/names.ts";
// Made by release 0.1.0. If a test here fails, a released format has changed: mend the code, never the vector.
import VECTORS from "./vectors.json";

const NOW = 1_800_000_000_000;
const SERVER = "https://chat.example.org";
const [GENERAL, NEWS] = ["01", "02"].map((byte) => byte.repeat(8));
const POST_ID = "11111111-2222-4333-8444-555555555555";
const IMAGE = utf8("Not really a JPEG");
// The secp256k1 public keys of the secrets 1 and 2.
const CHAT_KEYS = [
    "0479be667ef9dcbbac55a06295ce870b07029bfcdb2dce28d959f2815b16f81798483ada7726a3c4655da4fbfc0e1108a8fd17b448a68554199c47d08ffb10d4b8",
    "04c6047f9441ed7d6d3045406e95c07cd85c778e4b8cef3ca7abac09b95c709ee51ae168fea63dc339a3c58419466ceaeef7f632653266d0e1236431a950cfe52a",
];

const filled = (byte, length = 32) => new Uint8Array(length).fill(byte);
const noPause = () => Promise.resolve();

/** Checks what the code made against the vector, and returns the vector's own bytes for opening. */
function vector(name, made) {
    expect(typeof made === "string" ? made : toHex(made)).toBe(VECTORS[name]);
    return typeof made === "string" ? VECTORS[name] : fromHex(VECTORS[name]);
}

function selfOf(number) {
    const publicKey = fromHex(CHAT_KEYS[number - 1]);
    return {
        accountSecret: filled(number),
        chat: { publicKey, secret: fromHex(`${number}`.padStart(64, "0")) },
        chatKey: formatChatKey(publicKey),
    };
}

describe.each([
    ["noble", noblePrimitives],
    ["node", nodePrimitives],
])("community formats with %s primitives", (_, base) => {
    const primitives = seeded(base, "unused");
    const [olga, ann] = [selfOf(1), selfOf(2)];
    const ownerSalt = "a1".repeat(16);
    const owner = memberKeys(primitives, olga.accountSecret, ownerSalt);
    const ownerKey = owner.signing.publicKey;
    const id = communityIdOf(primitives, ownerKey);
    const member = memberKeys(primitives, ann.accountSecret, id);
    const memberKey = member.signing.publicKey;
    const scope = { id, primitives };
    const [keySalts, inviteSalt] = [["b1", "b2"], "c1".repeat(16)];
    const epochs = keySalts.map((byte) => {
        const keySalt = byte.repeat(16);
        const key = epochKeyOf(primitives, owner, keySalt);
        return { key, keySalt, keyCheck: epochKeyCheck(primitives, key) };
    });
    const epochKey = epochs[0].key;
    const secret = inviteSecret(primitives, owner, inviteSalt);
    const invite = inviteKeys(primitives, secret);
    const imageRef = { hash: filled(3), key: filled(4) };

    const signing = (keys, self) => (seed) => ({
        id,
        keys,
        primitives: seeded(base, seed),
        self,
    });
    const [asOwner, asMember] = [signing(owner, olga), signing(member, ann)];

    it("derives the keys and the id", () => {
        vector("owner key", ownerKey);
        vector("community id", id);
        vector("member key", memberKey);
        vector("epoch key", epochKey);
        vector("epoch key check", epochs[0].keyCheck);
        vector("invite secret", secret);
        vector("invite key", invite.signing.publicKey);
        vector("invite preview key", invite.previewKey);
    });

    it("signs and opens a control record of each action", async () => {
        const keyFields = ({ keyCheck, keySalt }) => ({ keySalt, keyCheck });
        const general = { id: GENERAL, ownerOnly: false };
        const profile = { name: "Hikers", description: "", imageKey: null };
        const banned = { chatKey: ann.chatKey, name: "Ann" };
        const log = [
            [
                {
                    type: "create",
                    ownerKey,
                    ownerSalt,
                    ...ownerPublicKeys(primitives, owner),
                    ...keyFields(epochs[0]),
                    layout: { channels: [general], image: null },
                },
                { profile: { ...profile, channels: [["general", null]] } },
            ],
            [
                {
                    type: "edit",
                    layout: {
                        channels: [general, { id: NEWS, ownerOnly: true }],
                        image: imageRef.hash,
                    },
                },
                {
                    profile: {
                        name: "Walkers",
                        description: "Up the hill",
                        imageKey: imageRef.key,
                        channels: [
                            ["general", [3600, 7]],
                            ["news", null],
                        ],
                    },
                },
            ],
            [
                {
                    type: "invite",
                    key: invite.signing.publicKey,
                    salt: inviteSalt,
                    expiresAt: NOW,
                    maxUses: 5,
                },
                {},
            ],
            [
                {
                    type: "rotate",
                    ...keyFields(epochs[1]),
                    roster: filled(5),
                    banned: memberKey,
                    invites: [invite.signing.publicKey],
                },
                { previousKey: epochKey, banned, repair: true },
            ],
            [{ type: "unban", key: memberKey }, {}],
            [
                { type: "erase", tags: ["d1".repeat(16), "d2".repeat(16)] },
                {
                    erased: {
                        channel: GENERAL,
                        id: POST_ID,
                        senderKey: ann.chatKey,
                    },
                },
            ],
        ];

        const withBanList = (part) =>
            part.banned ? { ...part, banned: [part.banned] } : part;
        const records = [];
        let head = LOG_START;
        for (const [action, rest] of log) {
            const seq = head.seq + 1;
            const epoch = Number(seq >= 4);
            const lastPost = epoch ? { seq: 9, hash: filled(6) } : LOG_START;
            const fields = {
                seq,
                previous: head.hash,
                epoch,
                lastPost,
                action,
            };
            const privatePart = { ...rest, signedAt: NOW + seq };
            const name = `${action.type} record`;
            const { key } = epochs[epoch];
            const made = signRecord(asOwner(name), key, fields, privatePart);
            const signed = {
                body: vector(name, made.body),
                signature: vector(`${name} signature`, made.signature),
            };
            const record = decode(controlRecordSchema, signed.body);
            expect(record).toMatchObject({
                community: id,
                ...fields,
                action: withBanList(action),
            });
            expect(openPrivatePart(scope, key, record)).toEqual(
                withBanList(privatePart),
            );
            const hash = vector(`${name} hash`, recordHash(primitives, signed));
            head = { seq, hash };
            records.push(signed);
        }

        const verifier = new ControlLogVerifier(scope, undefined, noPause);
        expect(await verifier.add(records)).toBe(true);
        const invites = [toHex(invite.signing.publicKey)];
        expect((await verifier.open(epochs[1].key)).state).toMatchObject({
            name: "Walkers",
            description: "Up the hill",
            image: imageRef,
            channels: [
                { ...general, name: "general", timer: [3600, 7] },
                { id: NEWS, ownerOnly: true, name: "news", timer: null },
            ],
            head,
            signedAt: NOW + 6,
            epoch: 1,
            epochs: [
                { key: epochKey, roster: null, invites },
                { key: epochs[1].key, roster: filled(5), invites },
            ],
            eras: [
                { after: LOG_START, epoch: 0, ownerOnly: [NEWS] },
                { after: { seq: 9 }, epoch: 1, head: head.hash },
            ],
            invites: [{ key: invites[0], expiresAt: NOW, maxUses: 5 }],
            bans: [
                { ...banned, key: toHex(memberKey), epoch: 1, lifted: true },
            ],
            repairs: 1,
        });
    });

    it("makes a new community's first record", async () => {
        const clock = { monotonic: () => 0, now: () => NOW };
        const channels = [
            { id: GENERAL, name: "general", ownerOnly: false, timer: null },
        ];
        const { records } = await signFirstRecord(
            { clock, primitives: seeded(base, "new"), self: olga },
            { name: "Hikers", description: "Hills", image: imageRef, channels },
        );
        vector("new community's record hash", records[0].hash);
    });

    it("seals and opens a member card", () => {
        const place = { epoch: 0, revision: 2 };
        // Node's ECDSA takes a nonce of its own, so only noble's card is repeatable.
        const credentials = {
            ...asMember("card"),
            primitives: seeded(noblePrimitives, "card"),
        };
        const made = signCard(
            credentials,
            { epoch: 0, epochKey },
            { name: "Ann", revision: 2 },
        );
        expect(made).toMatchObject(place);
        const card = { ...place, box: vector("card", made.box) };
        const signature = vector("card signature", made.signature);
        expect(
            statements.card.verify(primitives, memberKey, id, card, signature),
        ).toBe(true);
        const opened = openCard(scope, epochKey, memberKey, card);
        expect(opened).toMatchObject({
            name: "Ann",
            chatKey: ann.chat.publicKey,
        });
        expect(provesChatKey(scope, memberKey, opened)).toBe(true);
        vector("member tag", memberTagOf(primitives, ann.chatKey));
    });

    it("seals, chains and opens a post", () => {
        const rules = { epoch: 0, epochKey, head: filled(7) };
        const content = {
            id: POST_ID,
            kind: "text",
            clock: NOW,
            sentAt: NOW,
            body: "Hello, hills",
            data: null,
        };
        const own = { channel: GENERAL, content };
        const made = sealPost(asMember("post"), rules, own, 2);
        vector("post with a delete token", made.ciphertext);
        vector("tag of a delete token", made.tag);
        const post = {
            channel: made.channel,
            // As 0.1.0 sealed it.
            ciphertext: fromHex(VECTORS.post),
            tag: VECTORS["post tag"],
        };
        expect(releasedPostTag(primitives, id, ann.chatKey, POST_ID)).toBe(
            post.tag,
        );
        expect(openPost(scope, rules, post)).toEqual({
            author: memberKey,
            content,
            revision: 2,
        });
        const logged = { ...post, previous: filled(8), erased: null };
        const erased = {
            ...logged,
            ciphertext: new Uint8Array(),
            erased: primitives.sha256(post.ciphertext),
        };
        for (const each of [logged, erased])
            vector("post hash", postHash(primitives, each));
    });

    it("seals, chains and opens an act", () => {
        const rules = { epoch: 0, epochKey, head: filled(7) };
        const act = {
            deed: { type: "suspend", member: toHex(memberKey) },
            details: { at: NOW, purges: true },
        };
        const made = sealAct(asOwner("act"), rules, POST_ID, act);
        const post = {
            channel: made.channel,
            act: vector("act", made.act),
            ciphertext: vector("act's details", made.ciphertext),
            tag: vector("act's tag", made.tag),
        };
        expect(openAct(scope, rules, post)).toEqual({
            ...act,
            by: toHex(ownerKey),
        });
        vector(
            "act's hash",
            postHash(primitives, {
                ...post,
                previous: filled(8),
                erased: null,
            }),
        );
    });

    it("seals and opens an invite's preview", () => {
        const preview = {
            name: "Hikers",
            description: "Up the hill",
            image: imageRef,
            expiresAt: NOW,
            epoch: 0,
            epochKey,
        };
        const made = sealPreview(asOwner("preview"), invite, preview);
        const box = vector("preview", made);
        expect(openPreview(scope, invite, ownerKey, box)).toEqual(preview);
    });

    it("writes and reads an invite link", () => {
        const fields = { communityId: id, secret };
        const link = vector("invite link", formatInviteLink(fields, SERVER));
        expect(parseInviteLink(link, SERVER)).toEqual(fields);
    });

    it("agrees on a pairwise key, and wraps an epoch key with it", () => {
        const ownerPublic = ownerPublicKeys(primitives, owner);
        const made = greetOwner(primitives, id, member, ownerPublic);
        const pairwiseKey = vector("pairwise key", made.pairwiseKey);
        const copy = sealPairwiseKey(
            seeded(base, "copy"),
            owner,
            memberKey,
            pairwiseKey,
        );
        for (const greeting of [
            vector("greeting", made.greeting),
            vector("owner's copy of the pairwise key", copy),
        ])
            expect(
                answerGreeting(primitives, id, owner, memberKey, greeting),
            ).toEqual(pairwiseKey);

        const { key, keyCheck } = epochs[1];
        const wrap = vector(
            "wrap",
            wrapEpochKey(primitives, pairwiseKey, key, keyCheck),
        );
        expect(unwrapEpochKey(primitives, pairwiseKey, wrap, keyCheck)).toEqual(
            key,
        );
    });

    it("proves each member of a roster of five", async () => {
        const keys = [1, 2, 3, 4, 5].map((byte) => filled(byte));
        const tree = await RosterTree.build(primitives, keys, noPause);
        const root = vector("roster root", tree.root);
        for (const [index, key] of keys.entries()) {
            const path = vector(`roster path ${index}`, tree.pathOf(index));
            expect(isInRoster(primitives, root, key, { index, path })).toBe(
                true,
            );
        }
    });

    it.each([
        ["admission", invite.signing, { epoch: 1, member: memberKey }],
        ["closure", owner.signing, null],
        ["watch", member.signing, filled(9)],
    ])("signs and verifies the %s statement", (name, pair, fields) => {
        const { sign, verify } = statements[name];
        const made = sign(primitives, pair.secret, id, fields);
        const signature = vector(`${name} signature`, made);
        expect(verify(primitives, pair.publicKey, id, fields, signature)).toBe(
            true,
        );
    });

    it("seals and opens an image", () => {
        const made = sealImage(seeded(base, "image"), IMAGE);
        const ref = {
            hash: vector("image hash", made.hash),
            key: vector("image key", made.key),
        };
        const sealed = vector("image", made.sealed);
        expect(openImage(primitives, ref, sealed)).toEqual(IMAGE);
    });
});
