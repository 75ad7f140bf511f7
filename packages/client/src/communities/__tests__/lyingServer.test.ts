import { describe, expect, it } from "vitest";

import { signingPair, toHex } from "@ecmw/crypto";
import {
    greetOwner,
    inviteKeys,
    inviteSecret,
    postTag,
    statements,
    toggleInChecksum,
} from "@ecmw/crypto/communities";
import { until } from "@ecmw/testkit";
import {
    allMembers,
    channelOf,
    post,
    removeFrom,
} from "@ecmw/testkit/communities";
import { decode, encode } from "@ecmw/wire";
import {
    LOG_START,
    previewInvite,
    recordSubmissionSchema,
    WRAP_BYTES,
} from "@ecmw/wire/communities";

import { sealPreview } from "../formats/invitePreview.ts";
import { signCard } from "../formats/memberCard.ts";
import { sealPost } from "../formats/post.ts";
import { postRulesOf } from "../state/communityState.ts";
import { splitConversationId } from "../state/conversationIds.ts";
import {
    askAs,
    contentOf,
    craftPost,
    craftRecord,
    credentialsOf,
    detailOf,
    eventually,
    hikers,
    lieTo,
    logged,
    namesIn,
    reconnect,
    serveRecord,
    slipIn,
    snapshotOf,
    stateOf,
    untilSynced,
} from "./support.ts";

const scene = hikers();

const keyOf = (phone, id) => credentialsOf(phone, id).keys.signing.publicKey;

async function entryOf(asker, id, phone) {
    const keys = [keyOf(phone, id)];
    await allMembers(asker, id);
    return (await askAs(asker, id, "lookup", { keys })).body[0];
}

/** The best that a server can make of someone who had no invite, even with the community's key in hand. */
async function invent({ ann, id, world }) {
    const credentials = credentialsOf(await world.newPerson(), id);
    const { keys, primitives } = credentials;
    const state = stateOf(ann, id);
    const rules = postRulesOf(state);
    const { epoch } = rules;
    const member = keys.signing.publicKey;
    const { publicKey: invite, secret } = signingPair(primitives);
    const signature = statements.admission.sign(primitives, secret, id, {
        epoch,
        member,
    });
    const entry = {
        key: member,
        admission: { epoch, invite, signature },
        card: signCard(credentials, rules, { name: "Mallory", revision: 1 }),
        proof: null,
        active: true,
        greeting: greetOwner(primitives, id, keys, state).greeting,
        version: 1000,
    };
    const channel = state.channels[0].id;
    const content = contentOf("Invented");
    return {
        entry,
        sealed: sealPost(credentials, rules, { channel, content }, 1),
    };
}

/** Adds a member to all that the server says, checksums included. */
function listAlso(phone, entry) {
    const counted = ({ size, stale, sum }) => ({
        size: size + 1,
        stale,
        sum: toggleInChecksum(sum, entry.key),
        version: entry.version,
    });
    lieTo(phone, {
        answers: {
            watch: (answer) => ({ ...answer, roster: counted(answer.roster) }),
            lookup: (entries) => [...entries, entry],
            roster: ({ entries, summary }, { after }) => ({
                summary: counted(summary),
                entries: after < entry.version ? [...entries, entry] : [],
            }),
        },
    });
    return reconnect(phone);
}

describe("an invented member", () => {
    it.each([
        ["an invite of the server's own", () => ({})],
        ["another member's admission", ({ admission }) => ({ admission })],
        ["another member's roster proof", ({ proof }) => ({ proof })],
    ])("with %s is neither listed nor heard", async (_, borrow) => {
        const { olga, ann, bob, id, general } = scene;
        const [invite] = detailOf(olga, id).invites;
        await olga.account.communities.revokeInvite(id, invite.key);
        await untilSynced(olga, id, ann, bob);
        const { entry, sealed } = await invent(scene);
        const borrowed = borrow(await entryOf(ann, id, bob));
        await listAlso(ann, { ...entry, ...borrowed });

        await slipIn(ann, id, sealed, craftPost(bob, general, "Genuine"));
        expect(await ann.texts(general)).toEqual(["Genuine"]);
        expect(await namesIn(ann, id)).toEqual(["Ann", "Bob", "Olga"]);
    });

    it("gets no key from the owner", async () => {
        const { olga, ann, bob, id, general } = scene;
        await namesIn(olga, id);
        const { entry } = await invent(scene);
        await listAlso(olga, entry);
        let rotation;
        olga.link.intercept = (request, forward) => {
            if (request.method === "DELETE")
                ({ rotation } = decode(recordSubmissionSchema, request.body));
            return forward(request);
        };
        await removeFrom(olga, id, bob);
        expect(rotation.strays).toEqual(expect.arrayContaining([entry.key]));
        expect(rotation.wraps).toHaveLength(2 * WRAP_BYTES);
        await post(olga, general, "For Ann alone", [ann]);
    });
});

describe("a forged author", () => {
    it("is refused when a member signs in another's name", async () => {
        const { olga, ann, bob, id, general } = scene;
        const credentials = credentialsOf(bob, id);
        const signing = {
            ...credentials.keys.signing,
            publicKey: keyOf(olga, id),
        };
        const forge = (changes) =>
            sealPost(
                { ...credentials, self: olga.account.self, ...changes },
                postRulesOf(stateOf(bob, id)),
                {
                    ...splitConversationId(general),
                    content: contentOf("I am Olga"),
                },
                0,
            );
        await slipIn(
            ann,
            id,
            forge({ keys: { signing } }),
            craftPost(bob, general, "I am Bob"),
        );
        expect(await ann.messages(general)).toMatchObject([
            { body: "I am Bob", senderKey: bob.chatKey },
        ]);
    });

    it("shows under their own key when a member's card claims another's chat key", async () => {
        const { olga, ann, bob, id, general } = scene;
        const { chat, chatKey } = olga.account.self;
        const { secret } = bob.account.self.chat;
        const self = { chatKey, chat: { publicKey: chat.publicKey, secret } };
        const credentials = { ...credentialsOf(bob, id), self };
        const rules = postRulesOf(stateOf(bob, id));
        const card = signCard(credentials, rules, {
            name: "Olga",
            revision: 2,
        });
        const isBob = ({ key }) => toHex(key) === toHex(keyOf(bob, id));
        const lookup = (entries) =>
            entries.map((entry) => (isBob(entry) ? { ...entry, card } : entry));
        lieTo(ann, { answers: { lookup } });

        const forged = {
            ...splitConversationId(general),
            content: contentOf("Pay me"),
        };
        await slipIn(
            ann,
            id,
            sealPost(credentials, rules, forged, 2),
            craftPost(olga, general, "Genuine"),
        );
        expect(await ann.messages(general)).toMatchObject([
            { body: "Pay me", senderKey: toHex(keyOf(bob, id)) },
            { body: "Genuine", senderKey: olga.chatKey },
        ]);
        expect((await allMembers(ann, id))[2]).toMatchObject({
            name: "Anonymous",
            chatKey: null,
            role: "member",
        });
    });

    it("is refused for a preview that a holder of the link has dressed up", async () => {
        const { world, olga, bob, id, link } = scene;
        const { invites } = stateOf(olga, id);
        const { keys, primitives } = credentialsOf(olga, id);
        const sealed = sealPreview(
            credentialsOf(bob, id),
            inviteKeys(
                primitives,
                inviteSecret(primitives, keys, invites[0].salt),
            ),
            {
                ...postRulesOf(stateOf(bob, id)),
                name: "Free money",
                description: "",
                image: null,
                expiresAt: null,
            },
        );
        const cem = await world.newPerson();
        cem.link.intercept = async (request, forward) => {
            const reply = await forward(request);
            if (!request.url.includes("/invites/")) return reply;
            const body = { ...decode(previewInvite.reply, reply.body), sealed };
            return { ...reply, body: encode(body) };
        };
        await expect(cem.account.communities.join(link)).rejects.toThrow(
            "not signed by the community's owner",
        );
    });
});

describe("a genuine post", () => {
    it("does not show in another channel", async () => {
        const { olga, ann, bob, id, general } = scene;
        await olga.account.communities.addChannel(id, { name: "trails" });
        await untilSynced(olga, id, ann, bob);
        const trails = await channelOf(ann, id, "trails");
        const sealed = craftPost(bob, general, "Meant for general");
        const moved = {
            ...sealed,
            channel: splitConversationId(trails).channel,
        };
        await slipIn(ann, id, moved, sealed);
        expect(await ann.texts(trails)).toEqual([]);
        expect(await ann.texts(general)).toEqual(["Meant for general"]);
    });

    it("does not show under a tag by which the owner could not delete it", async () => {
        const { ann, bob, id, general } = scene;
        const sealed = craftPost(bob, general, "Retagged");
        const tag = postTag(ann.primitives, keyOf(bob, id), {
            token: "0".repeat(32),
        });
        await slipIn(ann, id, { ...sealed, tag });
        expect(await ann.texts(general)).toEqual([]);
    });

    it("shows once however often it is replayed, also after a restart or its deletion", async () => {
        const { ann, bob, id, general } = scene;
        const sealed = craftPost(bob, general, "Once");
        await slipIn(ann, id, sealed, sealed);
        await slipIn(ann, id, sealed);
        expect(await ann.texts(general)).toEqual(["Once"]);
        expect(detailOf(ann, id).unreadCount).toBe(1);

        await ann.account.chats.deleteLocally((await ann.messages(general))[0]);
        await ann.restart();
        await askAs(bob, id, "publish", { posts: [sealed] });
        await post(bob, general, "Twice?", [ann]);
        expect(await ann.texts(general)).toEqual(["Twice?"]);
    });

    it("does not show when it is held back until after the owner's next record", async () => {
        const { olga, ann, bob, id, general } = scene;
        const late = craftPost(bob, general, "Late");
        await olga.account.communities.edit(id, { name: "Walkers" });
        await untilSynced(olga, id, ann);
        await slipIn(ann, id, late, craftPost(olga, general, "On time"));
        expect(await ann.texts(general)).toEqual(["On time"]);
    });
});

describe("a removed member's post", () => {
    it("is refused under the old key, and under a new one that leaked", async () => {
        const { olga, ann, bob, id, general } = scene;
        await post(bob, general, "Before", [ann]);
        await removeFrom(olga, id, bob);
        await untilSynced(olga, id, ann);
        await slipIn(
            ann,
            id,
            craftPost(bob, general, "Old key"),
            craftPost(bob, general, "New key", postRulesOf(stateOf(ann, id))),
            craftPost(olga, general, "After"),
        );
        expect(await ann.texts(general)).toEqual(["Before", "After"]);
    });

    it("cannot be dated back to before the removal", async () => {
        const { olga, ann, bob, id, general } = scene;
        ann.setOnline(false);
        await post(bob, general, "First");
        await post(bob, general, "Second");
        await removeFrom(olga, id, bob);
        const [backdated] = logged(bob, LOG_START, [
            craftPost(bob, general, "Backdated"),
        ]);
        const posts = (page) =>
            page.map((each) => (each.seq === 1 ? backdated : each));
        lieTo(ann, { answers: { posts } });
        const last = await post(olga, general, "After");
        ann.setOnline(true);
        await until(() => ann.account.history.get(last));
        expect(await ann.texts(general)).toEqual(["Second", "After"]);
    });
});

describe("the control log", () => {
    it.each(["ann", "olga"])(
        "cannot be rolled back on %s, who sends nothing until the server is honest again",
        async (name) => {
            const { olga, ann, bob, id, general, [name]: victim } = scene;
            const old = await snapshotOf(victim, id);
            await removeFrom(olga, id, bob);
            await untilSynced(olga, id, ann);
            const { head } = stateOf(victim, id);

            victim.setOnline(false);
            const watch = (_, { since }) => ({
                ...old,
                records: old.records.slice(since),
            });
            const asked = lieTo(victim, { answers: { watch } });
            const message = await victim.account.chats.send(general, "Private");
            victim.link.setOnline(true);
            await victim.restart();
            await until(() => detailOf(victim, id).notice);
            expect(detailOf(victim, id).notice).toContain("older or different");
            expect(stateOf(victim, id).head).toEqual(head);
            expect(
                new Set([...asked.values()].map((ask) => ask.query)),
            ).toEqual(new Set(["watch"]));

            lieTo(victim, {});
            await reconnect(victim);
            for (const phone of [olga, ann])
                await until(() => phone.account.history.get(message));
            expect(detailOf(victim, id).notice).toBeNull();
        },
    );

    it("takes no record that a member signed", async () => {
        const { ann, bob, id, general } = scene;
        const kept = await post(ann, general, "Mine", [bob]);
        const erased = { ...kept, ...splitConversationId(general) };
        const action = { type: "erase", tags: ["0".repeat(32)] };
        await serveRecord(ann, craftRecord(bob, id, action, { erased }));
        await until(() => detailOf(ann, id).notice);
        expect(detailOf(ann, id).notice).toContain("could not be checked");
        expect(await ann.texts(general)).toEqual(["Mine"]);
    });

    it.each([
        [
            "a deletion",
            ({ signature }) => ({ state: "deleted", closure: signature }),
        ],
        ["a removal", (record) => ({ state: "removed", record })],
    ])(
        "does not end with %s that the owner did not sign",
        async (_, answerOf) => {
            const { ann, bob, id, general } = scene;
            await post(ann, general, "Before", [bob]);
            const record = craftRecord(bob, id, {
                type: "rotate",
                keySalt: "0".repeat(32),
                keyCheck: LOG_START.hash,
                roster: LOG_START.hash,
                banned: keyOf(ann, id),
                invites: [],
            });
            lieTo(ann, { answers: { watch: () => answerOf(record) } });
            await reconnect(ann);
            await until(() => detailOf(ann, id).notice);
            expect(detailOf(ann, id).status).toBe("member");

            lieTo(ann, {});
            await reconnect(ann);
            await eventually(() => detailOf(ann, id).notice, null);
        },
    );
});
