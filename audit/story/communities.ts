import assert from "node:assert/strict";

import { reactionKind } from "@ecmw/client/conversations";
import { type Phone, until } from "@ecmw/testkit";
import {
    allMembers,
    channelOf,
    gather,
    inviteLink,
    post,
    removeFrom,
} from "@ecmw/testkit/communities";

import type { Row } from "../evidence.ts";

import { memberCards } from "../checks/remains.ts";
import { distinctiveValues } from "../checks/ties.ts";
import { type Secret, secret } from "../search.ts";
import { arrival, type Scene, UNLIKELY_EMOJI } from "./scene.ts";

export function ownedBy({ account }: Phone): string {
    const owned = account.communities.list().find(({ isOwner }) => isOwner);
    assert(owned);
    return owned.id;
}

/** Two with the same members, which must not tie one to the other. */
export async function foundCommunities({
    ana,
    ben,
    cast,
    cleo,
    mark,
    witness,
}: Scene): Promise<void> {
    for (const [name, owner, members] of [
        ["Ana's community", ana, [ben, cleo]],
        ["Cleo's community", cleo, [ana, ben]],
    ] as const) {
        const { general, id, link } = await gather(owner, [...members], {
            description: mark(`the description of ${name}`),
            image: Buffer.alloc(5000, mark(`the image of ${name}`)),
            name: mark(`the name of ${name}`),
        });
        const memberKeys = await until(async () => {
            const all = await allMembers(owner, id);
            return all.length === 3 && all.map(({ key }) => key);
        });
        cast.recognise("community", name, id, ...memberKeys);
        cast.keys.push(secret(`an invite to ${name}`, new URL(link).pathname));
        await post(owner, general, mark(`a welcome to ${name}`), [ben]);
        await owner.account.sync.now();
    }
    await witness();
}

export async function postInChannel({
    ana,
    ben,
    mark,
    tablet,
    witness,
}: Scene): Promise<void> {
    const id = ownedBy(ana);
    const name = mark("a channel's name");
    await ana.account.communities.addChannel(id, { name });
    const channel = await channelOf(ben, id, name);
    const sent = await post(ben, channel, mark("a post"), [ana, tablet]);
    await ben.account.edits.save(sent, mark("an edited post"));
    await ana.account.annotations.set(sent, reactionKind, {
        emoji: mark("a reaction", UNLIKELY_EMOJI),
    });
    await ana.account.timers.set(channel, 300);

    const file = {
        bytes: Buffer.alloc(20_000, mark("a posted file")),
        name: `${mark("a posted file's name")}.pdf`,
    };
    const reply = await ana.account.files.send(channel, file, {
        body: mark("a reply to a post"),
        replyTo: sent,
    });
    assert(
        file.bytes.equals(
            await ben.account.files.read(await arrival(ben, reply, channel)),
        ),
    );
    await witness();
}

export async function changeMembers({
    ana,
    ben,
    cleo,
    mark,
    witness,
}: Scene): Promise<void> {
    const id = ownedBy(ana);
    await removeFrom(ana, id, ben);
    await until(() => ben.account.communities.detail(id)?.status === "removed");
    await assert.rejects(
        ben.account.communities.join(await inviteLink(ana, id)),
        /removed/,
    );
    const other = ownedBy(cleo);
    await ben.account.communities.leave(other);
    await witness();

    const link = await inviteLink(cleo, other, { needsApproval: true });
    await ben.account.communities.join(link, mark("a note to the moderators"));
    assert.equal((await cleo.account.joinRequests.list(other)).length, 1);
    await witness();
    await ben.account.communities.leave(other);
}

/** Cleo leaves one community, with a post of hers pinned, and is removed from another. */
export async function becomeFormerMember({
    ben,
    cast,
    cleo,
    mark,
}: Scene): Promise<void> {
    for (const how of ["leaves", "is removed from"]) {
        const name = `a community that Cleo ${how}`;
        const { general, id } = await gather(ben, [cleo], {
            name: mark(`the name of ${name}`),
        });
        const sent = await post(cleo, general, mark(`a post in ${name}`), [
            ben,
        ]);
        const members = await allMembers(ben, id);
        cast.recognise("community", name, id, ...members.map(({ key }) => key));
        if (how === "leaves")
            await ben.account.moderation.pin(await arrival(ben, sent, general));
        else await removeFrom(ben, id, cleo);
        await cleo.account.communities.leave(id);
    }
}

/** What must go with an account: all of its own community but the id, and its card in the others. */
export function communityBelongings(phone: Phone, rows: Row[]): Secret[] {
    const own = ownedBy(phone);
    const cards = memberCards(phone, rows);
    // In her own community and Ana's, and in the two that she is no longer in.
    assert.equal(cards.length, 4);
    return [
        ...cards,
        ...rows
            .filter(({ cells }) =>
                [cells["community"], cells["id"]].includes(own),
            )
            .flatMap(distinctiveValues)
            .filter(({ name }) => !/\.(community|id)$/.test(name)),
    ];
}
