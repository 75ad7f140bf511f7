import * as fc from "fast-check";
import { expect, it } from "vitest";

import { uint32 } from "@ecmw/crypto";
import {
    deleteToken,
    postTag,
    sealAs,
    statements,
} from "@ecmw/crypto/communities";
import { allMembers, post, removeFrom } from "@ecmw/testkit/communities";
import {
    fitting,
    fuzz,
    leavesOf,
    mutatedBytes,
    mutatedPack,
    mutatedValue,
    unlessRefused,
} from "@ecmw/testkit/fuzz";
import { decode, encode } from "@ecmw/wire";
import {
    communityQueries,
    controlRecordSchema,
    replaceCard,
} from "@ecmw/wire/communities";

import { ControlLogVerifier } from "../controlLog/verifier.ts";
import { openPrivatePart } from "../formats/controlRecord.ts";
import { openCard, signCard } from "../formats/memberCard.ts";
import { communityStateSchema, postRulesOf } from "../state/communityState.ts";
import { splitConversationId } from "../state/conversationIds.ts";
import {
    askAs,
    contentOf,
    credentialsOf,
    detailOf,
    eventually,
    hikers,
    lieTo,
    namesIn,
    reconnect,
    snapshotOf,
    stateOf,
    untilSynced,
} from "./support.ts";

const scene = hikers();
const REFUSALS = ["InputError", "Refusal", "Trouble", "ZodError"];

/** A log with a record of every kind. */
async function busyHistory({ ann, bob, general, id, olga }) {
    const { communities } = olga.account;
    await olga.account.moderation.deletePost(
        await post(bob, general, "Spam", [olga, ann]),
    );
    await removeFrom(olga, id, bob);
    await communities.unban(id, detailOf(olga, id).bans[0].key);
    await communities.edit(id, { image: Uint8Array.of(1) });
    await post(olga, general, "Hello", [ann]);
}

it("passes over a member's malformed posts, signed or not, and shows the post behind them", async () => {
    const { olga, ann, bob, id, general } = scene;
    const first = await post(olga, general, "First", [bob]);
    const { keys, primitives } = credentialsOf(bob, id);
    const { publicKey: author, secret } = keys.signing;
    const { channel } = splitConversationId(general);
    const rules = postRulesOf(stateOf(bob, id));
    const to = { id: first.id, senderKey: olga.chatKey };
    const kinds = {
        text: ["Hi", { replyTo: to, lifetime: 60 }],
        file: ["File", { name: "a", size: 1, key: "00".repeat(32), blobs: "" }],
        edit: [null, { id: first.id, body: "Changed" }],
        retract: [null, { id: first.id }],
        react: [null, { to, emoji: "👍" }],
        timer: [null, { seconds: 1 }],
    };
    const contents = (uuid) =>
        fc
            .constantFrom(...Object.entries(kinds))
            .chain(([kind, [body, data]]) =>
                fc
                    .oneof(fc.constant(data), mutatedValue(fc.constant(data)))
                    .map((value) =>
                        JSON.stringify(value, (_, leaf) =>
                            typeof leaf === "bigint" ? 0 : leaf,
                        ),
                    )
                    .map((json) =>
                        contentOf(body, { id: uuid, kind, data: json }),
                    ),
            );
    const signed = (content) => ({
        author,
        revision: 0,
        content,
        signature: statements.post.sign(primitives, secret, id, {
            ...rules,
            channel,
            content,
        }),
    });
    const posts = fc.uuid().chain((uuid) => {
        const token = {
            isControl: false,
            token: deleteToken(primitives, id, uuid),
        };
        const tag = postTag(primitives, author, token);
        return mutatedPack(mutatedPack(contents(uuid)).map(signed)).map(
            (bytes) => ({
                ...token,
                channel,
                ciphertext: sealAs(
                    primitives,
                    rules.epochKey,
                    "post",
                    [id, channel, tag],
                    bytes,
                ),
            }),
        );
    });
    await fuzz(400, posts, async (sealed) => {
        const { refusal } = await askAs(bob, id, "publish", {
            posts: [sealed],
        });
        expect([undefined, 400]).toContain(refusal?.status);
    });

    await post(olga, general, "Last", [ann]);
    const shown = await ann.messages(general);
    const others = shown.filter(({ senderKey }) => senderKey !== bob.chatKey);
    expect(others.map(({ body }) => body)).toEqual(["First", "Last"]);
    expect(shown.length).toBeGreaterThan(others.length);
});

it("lists a member whatever their card holds, so that the owner can remove them", async () => {
    const { olga, ann, bob, id } = scene;
    const credentials = credentialsOf(bob, id);
    const { keys, primitives } = credentials;
    const { publicKey, secret } = keys.signing;
    const rules = postRulesOf(stateOf(bob, id));
    const genuine = signCard(credentials, rules, { name: "Bob", revision: 1 });
    const cardContent = openCard(
        credentials,
        rules.epochKey,
        publicKey,
        genuine,
    );
    let revision = 1;
    await fuzz(60, mutatedPack(fc.constant(cardContent)), async (bytes) => {
        const box = sealAs(
            primitives,
            rules.epochKey,
            "card",
            [id, publicKey],
            bytes,
        );
        const card = { epoch: 0, revision: ++revision, box };
        const signature = statements.card.sign(primitives, secret, id, card);
        await unlessRefused(REFUSALS, () =>
            bob.account.anonymous.call(replaceCard, {
                body: { ...card, signature },
                params: { id },
                member: keys.signing,
            }),
        );
        const members = await allMembers(olga, id);
        expect([null, bob.chatKey]).toContain(members[2].chatKey);
    });
    await olga.account.communities.removeMember(
        id,
        (await allMembers(olga, id))[2].key,
    );
    await eventually(() => namesIn(ann, id), ["Ann", "Olga"]);
});

it("takes no log in which the server has changed a byte", async () => {
    const { ann, id } = scene;
    await busyHistory(scene);
    const { records } = await snapshotOf(ann, id);
    const logs = fc
        .tuple(fc.nat(records.length - 1), fc.constantFrom("body", "signature"))
        .chain(([index, part]) =>
            mutatedBytes(fc.constant(records[index][part])).map((bytes) =>
                records.with(index, { ...records[index], [part]: bytes }),
            ),
        );
    await fuzz(
        300,
        fc.oneof({ arbitrary: logs, weight: 20 }, fc.constant(records)),
        async (log) => {
            const verifier = new ControlLogVerifier(
                credentialsOf(ann, id),
                undefined,
                () => undefined,
            );
            const isIntact = Buffer.compare(encode(log), encode(records)) === 0;
            expect(await verifier.add(log)).toBe(isIntact);
        },
    );
});

it("makes a whole state or none of whatever an owner signs", async () => {
    const { olga, id } = scene;
    await busyHistory(scene);
    const credentials = credentialsOf(olga, id);
    const { keys, primitives } = credentials;
    const { epochs } = stateOf(olga, id);
    const { records } = await snapshotOf(olga, id);
    const inputs = fc
        .constantFrom(
            ...records.map(({ body }) => decode(controlRecordSchema, body)),
        )
        .chain((record) => {
            const { key } = epochs[record.epoch];
            const place = [id, uint32(record.seq)];
            const privateParts = mutatedPack(
                fc.constant(openPrivatePart(credentials, key, record)),
            );
            return mutatedPack(
                privateParts.map((privatePart) => ({
                    ...record,
                    sealed: sealAs(
                        primitives,
                        key,
                        "record",
                        place,
                        privatePart,
                    ),
                })),
            ).map((body) => ({ body, key, seq: record.seq }));
        });
    let states = 0;
    await fuzz(500, inputs, async ({ body, key, seq }) => {
        const signature = statements.record.sign(
            primitives,
            keys.signing.secret,
            id,
            body,
        );
        const verifier = new ControlLogVerifier(
            credentials,
            undefined,
            () => undefined,
        );
        const log = [...records.slice(0, seq - 1), { body, signature }];
        const isRead = await verifier.add(log).catch((error) => {
            expect(error.code).toBe("outdated");
            return false;
        });
        const opened = isRead && (await verifier.open(key));
        if (!opened) return;
        expect(
            postRulesOf(communityStateSchema.parse(opened.state)).epochKey,
        ).toEqual(key);
        states++;
    });
    expect(states).toBeGreaterThan(20);
});

it("answers each odd query of a member or the owner without a fault", async () => {
    const { olga, ann, bob, id, general } = scene;
    await post(olga, general, "First", [bob]);
    const known = [...leavesOf(stateOf(bob, id)), "0".repeat(32)];
    const queries = Object.entries(communityQueries)
        .filter(([query]) => query !== "hold")
        .map(([query, { ask }]) =>
            fc.tuple(fc.boolean(), fc.constant(query), fitting(ask, known)),
        );
    await fuzz(
        400,
        fc.oneof(...queries),
        async ([isOwner, query, { head, ...body }]) => {
            const { refusal } = await askAs(
                isOwner ? olga : bob,
                id,
                query,
                body,
            );
            expect(refusal?.status ?? 200).toBeLessThan(500);
        },
    );
    await post(bob, general, "Last", [olga, ann]);
});

it("loses nothing to a server that garbles its answers, once it stops", async () => {
    const { olga, ann, id, general } = scene;
    await busyHistory(scene);
    const { head } = stateOf(ann, id);
    const snapshot = await snapshotOf(ann, id);
    const ask = async (query, fields) =>
        (await askAs(ann, id, query, fields)).body;
    const roster = await ask("roster", { after: 0 });
    const genuine = {
        watch: { ...snapshot, records: [] },
        roster,
        lookup: await ask("lookup", {
            keys: roster.entries.map(({ key }) => key),
        }),
        posts: await ask("posts", { upTo: 9, after: 0 }),
    };
    await fuzz(200, mutatedValue(fc.constant(genuine)), async (garbled) => {
        const answers = Object.keys(genuine).map((query) => [
            query,
            () => garbled?.[query],
        ]);
        lieTo(ann, { answers: Object.fromEntries(answers) });
        ann.link.inject({ type: "community.changed", community: id });
        const names = await namesIn(ann, id);
        expect(["Ann", "Olga"]).toEqual(expect.arrayContaining(names));
    });

    lieTo(ann, {});
    await reconnect(ann);
    expect(stateOf(ann, id).head).toEqual(head);
    await olga.account.communities.edit(id, { name: "Walkers" });
    await untilSynced(olga, id, ann);
    await post(olga, general, "Last", [ann]);
    await post(ann, general, "Reply", [olga]);
    expect(await ann.texts(general)).toEqual(await olga.texts(general));
    expect(await namesIn(ann, id)).toEqual(["Ann", "Olga"]);
});
