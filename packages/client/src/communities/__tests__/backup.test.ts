import { expect, it } from "vitest";

import { PASSCODE, until } from "@ecmw/testkit";
import {
    channelOf,
    gather,
    inviteLink,
    post,
    removeFrom,
} from "@ecmw/testkit/communities";

import { composePoll, tallyPoll, voteKind } from "../../conversations/index.ts";
import { approvalLink, asker, decide } from "./approvalSteps.ts";
import { comeOnline, hikersWithBackups } from "./backupSteps.ts";
import {
    detailOf,
    eventually,
    namesIn,
    reconnect,
    refusal,
    scrollBack,
    stateOf,
    untilSynced,
} from "./support.ts";

const { backUp, restore, scene } = hikersWithBackups();

const repaired = (phone, id) => until(() => stateOf(phone, id).repairs > 0);

it("puts new posts after those that are lost for good, and counts them on every device", async () => {
    const { world, ann, bob, general } = scene;
    const tablet = await world.newPerson({ phrase: bob.phrase });
    await post(ann, general, "Kept", [bob, tablet]);
    await backUp();
    for (const text of ["Lost", "Lost too"])
        await post(ann, general, text, [bob, tablet]);
    await bob.account.history.markRead(general);
    const unread = () =>
        tablet.account.history.conversation(general).unreadCount;
    await eventually(unread, 0);
    await restore();

    await comeOnline(bob, tablet, scene.olga);
    await world.settle();
    await post(scene.olga, general, "New", [bob, tablet]);
    for (const phone of [bob, tablet])
        expect(await phone.texts(general)).toEqual([
            "Kept",
            "Lost",
            "Lost too",
            "New",
        ]);
    expect(unread()).toBe(1);
});

it("gets lost posts back from their authors, and shows none twice", async () => {
    const { olga, ann, bob, general } = scene;
    await post(ann, general, "Kept", [bob]);
    await backUp();
    bob.setOnline(false);
    await post(ann, general, "Lost", [olga]);
    await restore();

    await comeOnline(bob);
    await post(bob, general, "Meanwhile");
    await post(bob, general, "And more");
    await comeOnline(ann, olga);
    for (const phone of [olga, ann, bob])
        await eventually(
            () => phone.texts(general),
            ["Kept", "Meanwhile", "And more", "Lost"],
        );
});

it("gets a lost removal back from any member, before anything is posted", async () => {
    const { world, olga, ann, bob, id, link, general } = scene;
    await backUp();
    bob.setOnline(false);
    await removeFrom(olga, id, bob);
    await untilSynced(olga, id, ann);
    await restore();

    await comeOnline(bob, ann);
    await post(ann, general, "Not for Bob");
    await eventually(() => detailOf(bob, id).status, "removed");
    expect(await bob.texts(general)).toEqual([]);
    const cem = await world.newPerson();
    await expect(cem.account.communities.join(link)).rejects.toThrow(
        "once the owner has been online",
    );

    await comeOnline(olga);
    await repaired(ann, id);
    await eventually(() => olga.texts(general), ["Not for Bob"]);
});

it.each([
    ["themselves", ({ cem }) => [cem], 1],
    // The owner also repairs the community, which takes another key.
    ["the owner", ({ olga }) => [olga], 2],
])("gets a member whom it lost back from %s", async (_, firstOf, epoch) => {
    const { world, olga, ann, bob, id, link, general } = scene;
    const cem = await world.newPerson({ name: "Cem" });
    await backUp();
    await cem.account.communities.join(link);
    await removeFrom(olga, id, bob);
    await untilSynced(olga, id, cem);
    await restore();

    await comeOnline(...firstOf({ cem, olga }), ann);
    await eventually(
        () => [detailOf(ann, id).memberCount, stateOf(ann, id).epoch],
        [3, epoch],
    );
    await comeOnline(olga, cem);
    await repaired(cem, id);
    await post(cem, general, "Still in", [olga, ann]);
    expect(await namesIn(ann, id)).toEqual(["Ann", "Cem", "Olga"]);
});

it("gets back a whole community that is newer than the backup, with its image and link", async () => {
    const { olga, ann, bob } = scene;
    await backUp();
    const image = Uint8Array.of(1, 2, 3);
    const { general, id, link } = await gather(olga, [ann], {
        name: "Climbers",
        image,
    });
    await post(ann, general, "Hello", [olga]);
    await restore();

    await comeOnline(ann, olga, bob);
    await repaired(olga, id);
    await bob.account.communities.join(link);
    await eventually(() => bob.texts(general), ["Hello"]);
    expect(await bob.account.communities.image(id)).toEqual(image);
    await eventually(() => namesIn(bob, id), ["Ann", "Bob", "Olga"]);
});

it("does not bring back a deleted community", async () => {
    const { olga, ann, bob, id } = scene;
    await backUp();
    bob.setOnline(false);
    await olga.account.communities.delete(id, PASSCODE);
    await eventually(() => detailOf(ann, id).status, "deleted");
    await restore();
    await comeOnline(bob, ann);
    await eventually(() => detailOf(bob, id).status, "deleted");
});

it("keeps a deletion queued for a member whom the server has lost, until they join again", async () => {
    const { world, olga, ann, bob, id, link, general } = scene;
    await ann.account.communities.leave(id);
    await until(() => stateOf(olga, id).epoch === 1);
    await backUp();
    await ann.account.communities.join(link);
    await channelOf(ann, id);
    const said = await post(ann, general, "Regret", [olga, bob]);
    await restore();
    await ann.account.retractions.deleteForEveryone(said);
    await comeOnline(olga, bob, ann);
    await until(() => detailOf(ann, id).notice?.includes("Join again"));
    await world.idle();

    await ann.account.communities.join(link);
    await eventually(
        async () => (await bob.account.history.get(said)).kind,
        "retracted",
    );
});

it("keeps a removal when an owner's device that missed it writes to the restored server first", async () => {
    const { world, olga, ann, bob, id, general } = scene;
    await olga.account.sync.now();
    const tablet = await world.newPerson({ phrase: olga.phrase });
    await channelOf(tablet, id);
    await backUp();
    for (const phone of [tablet, bob]) phone.setOnline(false);
    await removeFrom(olga, id, bob);
    await untilSynced(olga, id, ann);
    await restore();

    await comeOnline(tablet, bob);
    await tablet.account.communities.addChannel(id, { name: "huts" });
    await comeOnline(ann);
    await ann.account.chats.send(general, "Not for Bob");
    await until(() => detailOf(ann, id).notice);

    olga.link.intercept = (request, forward) =>
        request.method === "DELETE"
            ? refusal(403, "policy", "Bob stays.")
            : forward(request);
    await comeOnline(olga);
    await eventually(() => detailOf(olga, id).notice, "Bob stays.");
    const own = await olga.account.chats.send(general, "Nor is this");
    await eventually(
        async () => (await olga.account.history.get(own)).failure,
        "Bob stays.",
    );
    expect(detailOf(olga, id).writes).toContainEqual(
        expect.objectContaining({ label: "Remove Bob", refusal: null }),
    );

    olga.link.intercept = null;
    await reconnect(olga);
    await eventually(() => tablet.texts(general), ["Not for Bob"]);
    await channelOf(ann, id, "huts");
    await eventually(() => detailOf(bob, id).status, "removed");
    expect(await bob.texts(general)).toEqual([]);
});

it("takes members along when the history that was lost had changed the key more often", async () => {
    const { world, olga, ann, id, general } = scene;
    await olga.account.sync.now();
    const tablet = await world.newPerson({ phrase: olga.phrase });
    await channelOf(tablet, id);
    await backUp();
    tablet.setOnline(false);
    for (let round = 0; round < 2; round++) {
        await inviteLink(olga, id);
        await olga.account.communities.revokeInvite(
            id,
            detailOf(olga, id).invites[0].key,
        );
    }
    await untilSynced(olga, id, ann);
    await restore();

    await comeOnline(tablet);
    await tablet.account.communities.addChannel(id, { name: "huts" });
    await comeOnline(olga, ann);
    await channelOf(ann, id, "huts");
    await post(ann, general, "Together again", [olga, tablet]);
});

it.each(["the member", "the owner"])(
    "takes back someone who was approved after the backup, and drops their request, when %s returns first",
    async (first) => {
        const { olga, ann, id, general } = scene;
        const cem = await asker(scene, await approvalLink(olga, id));
        await backUp();
        await decide(olga, id, "approve");
        await channelOf(cem, id);
        await eventually(
            () => namesIn(olga, id),
            ["Ann", "Bob", "Cem", "Olga"],
        );
        await scene.world.settle();
        await restore();

        if (first === "the owner") {
            await comeOnline(olga);
            await repaired(olga, id);
            expect(await olga.account.joinRequests.list(id)).toEqual([]);
        }
        await comeOnline(cem, ann);
        await post(cem, general, "Still in", [ann]);
        await comeOnline(olga);
        expect(await olga.account.joinRequests.list(id)).toEqual([]);
    },
);

it("counts a vote that was changed after a restore, for earlier and later readers", async () => {
    const { world, olga, ann, bob, id, general, link } = scene;
    const typed = {
        isMultiple: false,
        options: ["A", "B"],
        question: "Which?",
    };
    const poll = await post(olga, general, composePoll(typed), [ann, bob]);
    const vote = (option) =>
        ann.account.annotations.set(poll, voteKind, { options: [option] });
    const voters = (phone) => async () =>
        tallyPoll(await phone.account.history.get(poll)).voters;
    await backUp();
    for (const text of ["1", "2", "3", "4"])
        await post(bob, general, text, [ann]);
    await vote(0);
    await eventually(voters(olga), [[ann.chatKey], []]);
    await restore();

    await comeOnline(ann, olga);
    await world.settle();
    await vote(1);
    await post(ann, general, "Changed", [olga]);
    const cem = await world.newPerson();
    await cem.account.communities.join(link);
    await scrollBack(cem, await channelOf(cem, id));
    for (const phone of [olga, ann, cem])
        await eventually(voters(phone), [[], [ann.chatKey]]);
});
