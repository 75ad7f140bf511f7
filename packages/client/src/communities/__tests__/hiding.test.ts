import { beforeEach, expect, it } from "vitest";

import { toHex } from "@ecmw/crypto";
import { inviteKeys, statements } from "@ecmw/crypto/communities";
import { until } from "@ecmw/testkit";
import { appoint, post } from "@ecmw/testkit/communities";

import { parseInviteLink } from "../formats/inviteLink.ts";
import { signCard } from "../formats/memberCard.ts";
import { sealPost } from "../formats/post.ts";
import { postRulesOf } from "../state/communityState.ts";
import { splitConversationId } from "../state/conversationIds.ts";
import {
    craftAct,
    memberKeyOf,
    newcomer,
    refusalOf,
    servedPosts,
} from "./moderationSupport.ts";
import {
    askAs,
    contentOf,
    craftPost,
    credentialsOf,
    eventually,
    hikers,
    lieTo,
    slipIn,
    stateOf,
    untilSynced,
} from "./support.ts";

const scene = hikers();
beforeEach(async () => {
    await appoint(scene.olga, scene.id, scene.ann);
    await untilSynced(scene.olga, scene.id, scene.bob);
});

it("shows a moderator the text with which a member has replaced their post for later readers", async () => {
    const { world, ann, bob, id, link, general } = scene;
    const said = await post(bob, general, "Harmless", [ann]);
    const swapped = craftPost(
        bob,
        general,
        contentOf("Marmot", { id: said.id }),
    );
    expect(await refusalOf(bob, id, { ...swapped, replaces: true })).toBeNull();
    const cem = await newcomer(world, id, link);
    for (const phone of [ann, cem])
        await eventually(() => phone.texts(general), ["Marmot"]);
});

it("erases from the server a post that poses as an edit of another", async () => {
    const { ann, bob, id, general } = scene;
    const data = JSON.stringify({ id: contentOf("").id, body: "Other" });
    await refusalOf(
        bob,
        id,
        craftPost(bob, general, contentOf("Marmot", { kind: "edit", data })),
    );
    await ann.account.moderation.deletePost(
        await until(async () => (await ann.messages(general))[0]),
    );
    expect(await servedPosts(ann, id)).toEqual([]);
});

it("leads from each post to the key that sent it, when one identity has two", async () => {
    const { world, ann, bob, id, link, general } = scene;
    const { primitives } = bob;
    const second = credentialsOf(bob, id, "ab".repeat(16));
    const key = second.keys.signing.publicKey;
    const rules = postRulesOf(stateOf(bob, id));
    const invite = inviteKeys(
        primitives,
        parseInviteLink(link, world.config.serverUrl).secret,
    ).signing;
    const entry = {
        key,
        admission: {
            epoch: 0,
            invite: invite.publicKey,
            signature: statements.admission.sign(
                primitives,
                invite.secret,
                id,
                { epoch: 0, member: key },
            ),
        },
        card: signCard(second, rules, { name: "Bob", revision: 1 }),
        proof: null,
        active: true,
        greeting: null,
        version: 1000,
    };
    await post(bob, general, "First key", [ann]);
    lieTo(ann, { answers: { lookup: (entries) => [...entries, entry] } });
    await slipIn(
        ann,
        id,
        sealPost(
            second,
            rules,
            {
                ...splitConversationId(general),
                content: contentOf("Second key"),
            },
            1,
        ),
    );

    const authors = (await ann.messages(general)).map(
        ({ senderKey }) =>
            ann.account.communities.author(general, senderKey).key,
    );
    expect(authors).toEqual([memberKeyOf(bob, id), toHex(key)]);
});

it("purges nothing that was posted after the act, whatever time it claims", async () => {
    const { world, olga, ann, bob, id, general } = scene;
    olga.setOnline(false);
    await post(bob, general, "Before", [ann]);
    const deed = { type: "erase", member: memberKeyOf(bob, id) };
    await refusalOf(
        ann,
        id,
        craftAct(ann, id, deed, { at: 2 * world.now(), purges: true }),
    );
    await post(bob, general, "After", [ann]);
    olga.setOnline(true);
    await post(ann, general, "Last", [olga]);
    for (const phone of [ann, olga])
        await eventually(() => phone.texts(general), ["After", "Last"]);
});

it("has the owner's app undo a pin that shows nothing", async () => {
    const { olga, ann, id } = scene;
    const standing = async () =>
        (await askAs(ann, id, "standing", { after: 0 })).body;
    olga.setOnline(false);
    await refusalOf(
        ann,
        id,
        craftAct(ann, id, {
            type: "pin",
            author: memberKeyOf(ann, id),
            tag: "ab".repeat(16),
        }),
    );
    expect(await standing()).toHaveLength(1);
    olga.setOnline(true);
    await eventually(standing, []);
});
