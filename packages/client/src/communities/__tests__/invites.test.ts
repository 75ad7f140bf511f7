import { describe, expect, it, vi } from "vitest";

import { until } from "@ecmw/testkit";
import {
    channelOf,
    inviteLink,
    post,
    removeFrom,
} from "@ecmw/testkit/communities";
import { DAY, HOUR, MINUTE } from "@ecmw/wire";
import { MAX_OPEN_INVITES } from "@ecmw/wire/communities";

import { formatInviteLink, parseInviteLink } from "../formats/inviteLink.ts";
import { joinByInvite } from "../invites/joining.ts";
import { MemberRequests } from "../transport/memberRequests.ts";
import {
    credentialsOf,
    detailOf,
    eventually,
    hikers,
    namesIn,
    stateOf,
} from "./support.ts";

const scene = hikers();

const partsOf = (link) => parseInviteLink(link, scene.world.server.url);

it("previews a community without saying who looks, and without joining", async () => {
    const { world, olga, ann, id, link } = scene;
    const image = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
    await olga.account.communities.edit(id, { description: "Uphill", image });
    const cem = await world.newPerson();
    const looks = vi.spyOn(cem.account.anonymous, "call");

    const shown = {
        communityId: id,
        name: "Hikers",
        description: "Uphill",
        image,
        isClosed: false,
        isGroup: false,
        needsApproval: false,
        memberCount: 3,
    };
    expect(await cem.account.communities.preview(link)).toEqual({
        ...shown,
        alreadyMember: false,
        expiresAt: detailOf(olga, id).invites[0].expiresAt,
    });
    expect(looks.mock.calls.map(([route]) => route.auth)).toEqual([
        "none",
        "none",
    ]);
    expect(cem.account.communities.list()).toEqual([]);
    await eventually(() => ann.account.communities.preview(link), {
        ...shown,
        alreadyMember: true,
        expiresAt: detailOf(olga, id).invites[0].expiresAt,
    });
});

it("tells a member that a revoked link no longer works", async () => {
    const { olga, ann, id, link } = scene;
    const [{ key }] = detailOf(olga, id).invites;
    await olga.account.communities.revokeInvite(id, key);
    await eventually(
        async () => (await ann.account.communities.preview(link)).isClosed,
        true,
    );
});

it("ends a ten-minute invite within its ten minutes, on the server and in the owner's app", async () => {
    const { world, olga, id } = scene;
    await world.advance(HOUR - (world.now() % HOUR) + 5 * MINUTE);
    const cem = await world.newPerson();
    const link = await inviteLink(olga, id, { lifetime: 10 * MINUTE });
    await world.advance(8 * MINUTE);
    await cem.account.communities.preview(link);
    await world.advance(2 * MINUTE);
    await cem.online();
    await expect(cem.account.communities.join(link)).rejects.toMatchObject({
        code: "invite_expired",
    });
    await eventually(() => stateOf(olga, id).invites.length, 1);
});

describe("a link that does not work", () => {
    it.each(
        Object.entries({
            async "has expired"({ id, olga, world }) {
                const link = await inviteLink(olga, id, { lifetime: HOUR });
                await olga.relaunch();
                await world.advance(2 * HOUR);
                return link;
            },
            async "was revoked"({ id, link, olga }) {
                const [{ key }] = detailOf(olga, id).invites;
                await olga.account.communities.revokeInvite(id, key);
                return link;
            },
            async "has reached its use limit"({ id, olga, world }) {
                const link = await inviteLink(olga, id, { maxUses: 1 });
                await (await world.newPerson()).account.communities.join(link);
                await eventually(() => stateOf(olga, id).epoch, 1);
                return link;
            },
            "is damaged or cut short": ({ link }) => link.slice(0, -1),
            "is for another server, https://chat.example": ({ link }) =>
                formatInviteLink(partsOf(link), "https://chat.example"),
            "doesn't know this invite": ({ link, world }) =>
                formatInviteLink(
                    { ...partsOf(link), secret: new Uint8Array(32) },
                    world.server.url,
                ),
        }),
    )("says “%s”, and leaves nothing behind", async (reason, linkOf) => {
        const link = await linkOf(scene);
        const { communities } = (await scene.world.newPerson()).account;
        await expect(communities.preview(link)).rejects.toThrow(reason);
        await expect(communities.join(link)).rejects.toThrow(reason);
        expect(communities.list()).toEqual([]);
    });

    it("stands in the way of no other link", async () => {
        const { world, olga, id, link, general } = scene;
        const other = await inviteLink(olga, id);
        await olga.account.communities.revokeInvite(
            id,
            detailOf(olga, id).invites[1].key,
        );
        const cem = await world.newPerson();
        await expect(cem.account.communities.join(link)).rejects.toThrow(
            "revoked",
        );
        await cem.account.communities.join(`Come along: ${other}.\n`);
        await post(cem, general, "Hello", [olga]);
    });
});

describe("a use limit", () => {
    it("holds when people race for the last place", async () => {
        const { world, olga, id } = scene;
        const link = await inviteLink(olga, id, { maxUses: 2 });
        const people = await Promise.all(
            [1, 2, 3, 4].map(() => world.newPerson()),
        );
        await olga.relaunch();
        const results = await Promise.allSettled(
            people.map(({ account }) => account.communities.join(link)),
        );
        expect(
            results.map(({ reason }) => reason?.code ?? "in").sort(),
        ).toEqual(["in", "in", "invite_used_up", "invite_used_up"]);
    });

    it("does not shut out the one person whose reply was lost", async () => {
        const { world, olga, id, general } = scene;
        const link = await inviteLink(olga, id, { maxUses: 1 });
        const cem = await world.newPerson();
        cem.link.intercept = async (request, forward) => {
            const reply = await forward(request);
            return request.url.endsWith("/join") ? "unreachable" : reply;
        };
        await cem.account.communities.join(link);
        await channelOf(cem, id);
        await post(cem, general, "In after all", [olga]);
    });
});

it("replaces the key that an expired link still opens", async () => {
    const { world, olga, ann, id } = scene;
    const lasting = await inviteLink(olga, id, { lifetime: null });
    await eventually(
        () => detailOf(olga, id).invites.map(({ uses }) => uses),
        [0, 2],
    );
    await world.advance(8 * DAY);
    await eventually(() => stateOf(ann, id).epoch, 1);
    expect(detailOf(olga, id).invites).toMatchObject([{ link: lasting }]);
});

it("refuses odd terms, and one invite too many", async () => {
    const { olga, id } = scene;
    for (const maxUses of [0, -1, 1.5, NaN, 20_001])
        await expect(inviteLink(olga, id, { maxUses })).rejects.toThrow(
            "from 1 to 20,000",
        );
    for (const lifetime of [0, Infinity])
        await expect(inviteLink(olga, id, { lifetime })).rejects.toThrow(
            "up to a year",
        );
    for (let open = 1; open < MAX_OPEN_INVITES; open++)
        await inviteLink(olga, id);
    await expect(inviteLink(olga, id)).rejects.toThrow("Revoke one first");
});

it("removes a banned identity again when a changed app brings it back under another member key", async () => {
    const { olga, ann, bob, id } = scene;
    await removeFrom(olga, id, bob);
    const { secret } = partsOf(await inviteLink(olga, id));
    const { anonymous } = bob.account;
    const credentials = credentialsOf(bob, id, "another salt");
    const store = { membership: {}, updateMembership: () => undefined };
    const displayName = () => "Bob";
    const requests = new MemberRequests({
        credentials,
        displayName,
        anonymous,
        store,
    });
    const { accountSecret } = credentials.self;
    const disguised = {
        accountSecret,
        clock: bob.clock,
        credentials,
        anonymous,
        requests,
        store,
    };
    expect(await joinByInvite(disguised, secret)).toMatchObject({ size: 3 });

    await eventually(() => stateOf(ann, id).epoch, 2);
    await eventually(() => detailOf(olga, id).memberCount, 2);
    expect(detailOf(olga, id).invites).toMatchObject([
        { needsApproval: true },
        { needsApproval: true },
    ]);
    expect(await namesIn(ann, id)).toEqual(["Ann", "Olga"]);
});

describe("the owner's own link, on a device that has not heard of the community", () => {
    async function tabletWithoutSync({ olga, world }) {
        const tablet = await world.newPhone();
        tablet.link.intercept = (request, forward) =>
            request.url.includes("/sync") ? "unreachable" : forward(request);
        await tablet.setUp(olga.phrase);
        await tablet.online();
        return tablet;
    }

    it("brings the ownership, and takes it from no other device", async () => {
        const { olga, ann, bob, id, link } = scene;
        const tablet = await tabletWithoutSync(scene);
        await tablet.account.communities.join(link);
        await channelOf(tablet, id);
        await removeFrom(tablet, id, bob);

        tablet.link.intercept = null;
        for (const phone of [tablet, olga]) await phone.account.sync.now();
        await eventually(() => namesIn(ann, id), ["Ann", "Olga"]);
        expect(detailOf(olga, id).isOwner).toBe(true);
    });

    it("does not delete the community when the join is called off", async () => {
        const { olga, ann, id, link, general } = scene;
        const tablet = await tabletWithoutSync(scene);
        // Signed out, it queues what it is asked to do, and syncs only when told to.
        tablet.account.socket.setSignsIn(false);
        tablet.link.cut();
        await tablet.account.communities.join(link);
        await tablet.account.communities.leave(id);

        tablet.link.intercept = null;
        for (const phone of [olga, tablet]) await phone.account.sync.now();
        await tablet.restart();
        await until(() => detailOf(tablet, id)?.channels.length);
        await post(tablet, general, "Still here", [ann]);
    });
});
