import { afterEach, beforeEach, expect, test } from "vitest";

import { passTime, type Phone, until, World } from "@ecmw/testkit";
import { post, removeFrom } from "@ecmw/testkit/communities";
import { SECOND } from "@ecmw/wire";

import {
    craftAct,
    memberKeyOf,
    pinnedTexts,
    refusalOf,
} from "../../communities/__tests__/moderationSupport.ts";
import { eventually } from "../../communities/__tests__/support.ts";
import { composePoll, tallyPoll, voteKind } from "../../conversations/index.ts";
import {
    accept,
    allInvited,
    annAnd,
    createGroup,
    joined,
    requestOf,
} from "./support.ts";

let ann: Phone, bob: Phone, cem: Phone, world: World;
let conversationId: string, id: string;
beforeEach(async () => {
    world = await World.start();
    [ann, bob, cem] = await annAnd(world, "Bob", "Cem");
    ({ conversationId, id } = await createGroup(ann, [bob]));
    await accept(bob);
    await allInvited(ann, 0);
});
afterEach(() => world.close());

test("an invite that waited offline does not undo a later removal", async () => {
    const tablet = await world.newPerson({ phrase: ann.phrase });
    await joined(tablet, id);
    await until(() => tablet.account.contacts.get(cem.chatKey));
    ann.setOnline(false);
    await ann.account.groups.invite(id, [cem.chatKey]);
    await tablet.account.groups.invite(id, [cem.chatKey]);
    await accept(cem);
    await allInvited(tablet, 0);
    await removeFrom(tablet, id, cem);

    ann.setOnline(true);
    await allInvited(ann, 0);
    await passTime(5 * SECOND);
    expect(ann.account.communities.detail(id)).toMatchObject({
        bans: [{ chatKey: cem.chatKey }],
        invites: [],
    });
    expect(cem.account.groups.requests()).toEqual([]);
});

test("a group has pins and polls, and no moderators", async () => {
    const { annotations, moderation } = ann.account;
    await expect(moderation.appoint(id, memberKeyOf(bob, id))).rejects.toThrow(
        "A group has no moderators.",
    );
    await moderation.pin(await post(bob, conversationId, "At 9", [ann]));
    await until(() => pinnedTexts(bob, conversationId).includes("At 9"));

    const poll = await post(
        ann,
        conversationId,
        composePoll({
            isMultiple: false,
            options: ["Hut", "Tent"],
            question: "Where?",
        }),
        [bob],
    );
    await annotations.set(poll, voteKind, { options: [0] });
    await bob.account.annotations.set(poll, voteKind, { options: [1] });
    for (const phone of [ann, bob])
        await eventually(
            async () => tallyPoll(await phone.account.history.get(poll)).voters,
            [[ann.chatKey], [bob.chatKey]],
        );
});

/** Invites Cem, and leaves a suspension that the owner's app has had no time to complete. */
async function pauseLinks(): Promise<string> {
    await ann.account.groups.invite(id, [cem.chatKey]);
    await requestOf(cem);
    const { link } = ann.account.communities.detail(id).invites.at(-1);
    const act = craftAct(ann, id, {
        type: "suspend",
        member: memberKeyOf(bob, id),
    });
    ann.link.intercept = (request, send) =>
        request.url.endsWith("/records") ? "unreachable" : send(request);
    expect(await refusalOf(ann, id, act)).toBeNull();
    ann.setOnline(false);
    ann.link.intercept = null;
    expect((await cem.account.communities.preview(link)).needsApproval).toBe(
        true,
    );
    return link;
}

test("an invitee waits out a suspension, and then joins", async () => {
    await pauseLinks();
    await cem.account.groups.accept((await requestOf(cem)).key);
    await passTime(10 * SECOND);
    expect(cem.account.communities.list()).toEqual([]);
    expect(cem.account.groups.requests()).toMatchObject([
        { isAccepted: true, problem: null },
    ]);
    ann.setOnline(true);
    await joined(cem, id);
});

test("Decline withdraws a request to join that a paused link filed", async () => {
    const link = await pauseLinks();
    const { communities, groups } = cem.account;
    await communities.preview(link);
    expect((await communities.join(link)).outcome).toBe("waiting");
    const { key } = await requestOf(cem);
    await groups.accept(key);
    await groups.decline(key);
    await until(() => communities.list().length === 0);
    expect(groups.requests()).toEqual([]);
});
