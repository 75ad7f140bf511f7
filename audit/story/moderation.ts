import assert from "node:assert/strict";

import { composePoll, tallyPoll, voteKind } from "@ecmw/client/conversations";
import { type Phone, until } from "@ecmw/testkit";
import {
    allMembers,
    appoint,
    channelOf,
    inviteLink,
    post,
} from "@ecmw/testkit/communities";

import { secret } from "../search.ts";
import { ownedBy } from "./communities.ts";
import { type Scene, whileAway } from "./scene.ts";

/** How many rows of this table Privacy shows the person as theirs. */
async function disclosedRows(phone: Phone, table: string): Promise<number> {
    const tables = await phone.account.privacy.serverTables();
    return tables.find(({ name }) => name === table)?.count ?? 0;
}

/** The next chapter copies the disks. */
export async function setRulesAndPoll({
    ana,
    ben,
    cleo,
    mark,
}: Scene): Promise<void> {
    const id = ownedBy(cleo);
    const rules = mark("a community's rules");
    await cleo.account.communities.edit(id, { rules });
    await until(() => ben.account.communities.detail(id)?.rules === rules);

    const question = composePoll({
        isMultiple: false,
        options: [mark("a poll's option"), mark("a poll's other option")],
        question: mark("a poll's question"),
    });
    const poll = await post(ben, await channelOf(ben, id), question, [ana]);
    await ana.account.annotations.set(poll, voteKind, { options: [1] });
    await until(async () => {
        const seen = await ben.account.history.get(poll);
        return seen && tallyPoll(seen)?.voterCount === 1;
    });
}

/** A report is mail from a member to the owner, which must not tie either to the community. */
export async function report(scene: Scene): Promise<void> {
    const { ana, ben, cleo, mark } = scene;
    const id = ownedBy(cleo);
    const general = await channelOf(ana, id);
    await ben.account.communityPreferences.setOwnName(
        id,
        mark("a name for one community"),
    );
    await ana.account.notificationLevels.set(general, "all");
    const rude = await post(ben, general, mark("a reported post"), [ana, cleo]);
    await whileAway(scene, [cleo], () =>
        ana.account.reports.send(rude, "spam"),
    );
    await until(async () => (await cleo.account.reports.list(id)).length);
    await cleo.account.reports.mostActive(id);
    await cleo.account.reports.dismiss(rude);
    await cleo.account.moderation.slow(general, 30);
    await cleo.account.moderation.slow(general, 0);
}

/** The owner is away, so that the request and the suspension are on the server's disk when it is copied. */
export async function moderate({
    ana,
    cast,
    cleo,
    mark,
    witness,
}: Scene): Promise<void> {
    const { joinRequests, moderation } = ana.account;
    const id = ownedBy(cleo);
    await appoint(cleo, id, ana);
    const link = await inviteLink(cleo, id, { needsApproval: true });
    cast.keys.push(secret("an approval link", new URL(link).pathname));
    cleo.setOnline(false);

    const dan = await cast.newPerson("Dan");
    const note = mark("a note that a moderator reads");
    await dan.account.communities.join(link, note);
    const [request] = await joinRequests.list(id);
    assert.equal(request?.note, note);
    const { key } = request.member;
    cast.recognise("community", "Cleo's community", key);
    assert.equal(await disclosedRows(dan, "community_join_requests"), 1);
    await witness();

    await joinRequests.approve(id, key);
    const general = await channelOf(dan, id);
    const say = (what: string) => post(dan, general, mark(what), [ana]);
    await moderation.pin(await say("a pinned post"));
    await moderation.deletePost(await say("a post that a moderator deletes"));
    assert.equal(await disclosedRows(dan, "community_acts"), 1);
    await moderation.suspend(id, key);
    assert.equal(await disclosedRows(dan, "community_acts"), 2);
    await until(async () =>
        (await moderation.log(id)).lines.some(({ what }) => what === "suspend"),
    );
    await witness();

    cleo.setOnline(true);
    await until(() => dan.account.communities.detail(id)?.status === "removed");
}

export async function formGroup(scene: Scene): Promise<void> {
    const { ana, ben, cast, mark, tablet, witness } = scene;
    const { conversationId, id } = await whileAway(scene, [tablet], () =>
        ben.account.groups.create(mark("a group's name"), [ana.chatKey]),
    );
    const { key } = await until(() => ana.account.groups.requests()[0]);
    await ana.account.groups.accept(key);
    await channelOf(ana, id);
    const members = await allMembers(ana, id);
    assert.equal(members.length, 2);
    cast.recognise(
        "community",
        "a group",
        id,
        ...members.map((each) => each.key),
    );
    await post(ana, conversationId, mark("a post in a group"), [ben]);
    await witness();
}
