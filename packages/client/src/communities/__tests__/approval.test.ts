import { expect, it } from "vitest";

import {
    appoint,
    channelOf,
    inviteLink,
    memberKeyIn,
    post,
    removeFrom,
} from "@ecmw/testkit/communities";
import { DAY } from "@ecmw/wire";

import {
    approvalLink,
    asker,
    decide,
    requestOf,
    untilStatus,
} from "./approvalSteps.ts";
import { changedApp } from "./changedApp.ts";
import { detailOf, eventually, hikers, namesIn, stateOf } from "./support.ts";

const scene = hikers();
const untilCount = (phone, id, count) =>
    eventually(() => detailOf(phone, id).joinQueue.count, count);

it("lets a later moderator read the note and approve, with the owner's app closed", async () => {
    const { world, olga, ann, bob, id, general } = scene;
    const link = await approvalLink(olga, id);
    await post(bob, general, "Before");
    const cem = await world.newPerson({ name: "Cem" });
    const { communities } = cem.account;
    expect(await communities.preview(link)).toMatchObject({
        name: "Hikers",
        needsApproval: true,
    });
    await expect(communities.join(link, "x".repeat(201))).rejects.toThrow(
        "200 characters",
    );
    expect(await communities.join(link, " We met\non Sunday ")).toEqual({
        id,
        outcome: "waiting",
    });
    expect(detailOf(cem, id)).toMatchObject({
        channels: [],
        name: "Hikers",
        status: "waiting",
    });
    await untilCount(olga, id, 1);

    await appoint(olga, id, ann);
    await olga.relaunch();
    await untilCount(ann, id, 1);
    expect(detailOf(bob, id).joinQueue.count).toBe(0);
    await expect(bob.account.joinRequests.list(id)).rejects.toMatchObject({
        code: "not_moderator",
    });
    expect(await requestOf(ann, id)).toMatchObject({
        member: { chatKey: cem.chatKey },
        note: "We met on Sunday",
        obstacle: null,
    });
    await decide(ann, id, "approve");
    await channelOf(cem, id);
    await untilCount(ann, id, 0);
    await post(cem, general, "Hello", [ann, bob]);
    await eventually(() => cem.texts(general), ["Before", "Hello"]);
    expect((await ann.account.moderation.log(id)).lines[0]).toMatchObject({
        by: { name: "Ann" },
        member: { name: "Cem" },
        what: "approve",
    });

    // No rotation has happened, so the moderator's wrap is all that the phrase can open.
    const tablet = await world.newPhone();
    await tablet.setUp(cem.phrase);
    await channelOf(tablet, id);
    await post(tablet, general, "Restored", [bob]);
});

it("keeps someone who was approved while their app was closed through a rotation, and tells each of their devices", async () => {
    const { world, olga, bob, id, general } = scene;
    const cem = await asker(
        scene,
        await approvalLink(olga, id, { maxUses: 1 }),
    );
    await cem.account.sync.now();
    const tablet = await world.newPhone();
    await tablet.setUp(cem.phrase);
    await untilStatus(tablet, id, "waiting");
    tablet.setOnline(false);
    cem.setOnline(false);
    await decide(olga, id, "approve");
    await removeFrom(olga, id, bob);

    tablet.setOnline(true);
    cem.setOnline(true);
    await cem.restart();
    for (const phone of [cem, tablet]) await channelOf(phone, id);
    await post(cem, general, "In", [olga, tablet]);
    expect(await namesIn(olga, id)).toEqual(["Ann", "Cem", "Olga"]);
});

it("tells the joiner of a refusal, and takes no second request by that link", async () => {
    const { olga, id } = scene;
    const link = await approvalLink(olga, id);
    const cem = await asker(scene, link);
    await decide(olga, id, "decline");
    await untilStatus(cem, id, "refused");
    expect(detailOf(cem, id).notice).toContain("declined");
    await untilCount(olga, id, 0);
    await cem.account.communities.leave(id);
    await expect(cem.account.communities.join(link)).rejects.toThrow(
        "declined",
    );

    await cem.account.communities.join(await inviteLink(olga, id));
    await channelOf(cem, id);
});

it("drops a request that is cancelled, whose link is revoked, or that is two weeks old", async () => {
    const { world, olga, id } = scene;
    const link = await approvalLink(olga, id, { lifetime: null });
    const cem = await asker(scene, link);
    const { member } = await requestOf(olga, id);
    await cem.account.communities.leave(id);
    await expect(
        olga.account.joinRequests.approve(id, member.key),
    ).rejects.toThrow("no longer waiting");
    await untilCount(olga, id, 0);

    await cem.account.communities.join(await approvalLink(olga, id));
    await olga.account.communities.revokeInvite(
        id,
        detailOf(olga, id).invites[0].key,
    );
    await untilStatus(cem, id, "refused");

    await cem.account.communities.join(link);
    await untilStatus(cem, id, "waiting");
    await world.advance(16 * DAY);
    await untilStatus(cem, id, "refused");
    expect(detailOf(cem, id).notice).toContain("expired");
    await untilCount(olga, id, 0);
});

it("keeps a link through a removal, for approval, and not for the removed", async () => {
    const { olga, ann, bob, id, link, general } = scene;
    await removeFrom(olga, id, bob);
    expect(detailOf(olga, id).invites).toMatchObject([
        { link, needsApproval: true },
    ]);
    await untilStatus(bob, id, "removed");
    await expect(bob.account.communities.join(link)).rejects.toMatchObject({
        code: "banned",
    });

    const cem = await asker(scene, link);
    await untilStatus(cem, id, "waiting");
    await decide(olga, id, "approve");
    await channelOf(cem, id);
    await post(cem, general, "By the printed link", [ann]);

    await olga.account.communities.unban(id, stateOf(olga, id).bans[0].key);
    await bob.account.communities.join(link);
    await decide(olga, id, "approve", "Bob");
    await untilStatus(bob, id, "member");
    await post(bob, general, "Forgiven", [ann]);
});

it("pauses an open link while someone is suspended, and for good once the owner is back", async () => {
    const { world, olga, ann, bob, id, link, general } = scene;
    await appoint(olga, id, ann);
    olga.setOnline(false);
    await ann.account.moderation.suspend(id, await memberKeyIn(ann, id, bob));
    await changedApp(bob, id, "another salt").join(link);
    await eventually(
        async () => (await requestOf(ann, id, "Churn")).obstacle,
        "banned",
    );

    const cem = await world.newPerson({ name: "Cem" });
    expect(await cem.account.communities.preview(link)).toMatchObject({
        name: "Hikers",
        needsApproval: true,
    });
    expect(await cem.account.communities.join(link)).toMatchObject({
        outcome: "waiting",
    });
    await decide(ann, id, "approve");
    await channelOf(cem, id);

    olga.setOnline(true);
    await eventually(() => stateOf(cem, id).epoch, 1);
    await post(cem, general, "Still in", [olga]);
    expect(detailOf(olga, id).invites).toMatchObject([
        { link, needsApproval: true },
    ]);
});
