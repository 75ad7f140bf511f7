import { expect, test } from "vitest";

import { PASSCODE, passTime, until } from "@ecmw/testkit";
import {
    appoint,
    gather,
    inviteLink,
    post,
    removeFrom,
} from "@ecmw/testkit/communities";
import { decode, SECOND } from "@ecmw/wire";
import { controlRecordSchema } from "@ecmw/wire/communities";

import {
    approvalLink,
    decide,
    untilStatus,
} from "../../communities/__tests__/approvalSteps.ts";
import {
    memberKeyOf,
    newcomer,
    pinnedTexts,
} from "../../communities/__tests__/moderationSupport.ts";
import {
    credentialsOf,
    eventually,
    hikers,
    namesIn,
    snapshotOf,
} from "../../communities/__tests__/support.ts";
import { openBans, sealBans } from "../../communities/formats/bans.ts";
import { memberships, syncedMemberships } from "../../communities/index.ts";
import { collectionsHolding } from "../../conversations/__tests__/support.ts";
import { accept, createGroup } from "../../groups/__tests__/support.ts";

const scene = hikers();

async function rowsOf(phone, table) {
    const tables = await phone.account.privacy.serverTables();
    const { columns, rows } = tables.find(({ name }) => name === table);
    return rows.map((cells) =>
        Object.fromEntries(columns.map(({ name }, at) => [name, cells[at]])),
    );
}

const where = (rows, column) =>
    rows.flatMap((row) => (row[column] ? row.community : [])).sort();

/** Only the phrase derives the member keys, so a new account under it asks for their rows. */
async function leftOf(phrase, ids, table) {
    const phone = await scene.world.newPerson({ phrase });
    await phone.account.db.transact((tx) => {
        for (const id of ids)
            tx.put(syncedMemberships, {
                id,
                joinedAt: 1,
                name: "",
                ownerKey: null,
                salt: id,
            });
    });
    return rowsOf(phone, table);
}

test("every former membership is listed, also on a restored phone, and a deletion there leaves no card or request", async () => {
    const { world, olga, ann, bob } = scene;
    const { communities } = bob.account;
    const left = scene.id;
    const removed = (await gather(olga, [bob])).id;
    await removeFrom(olga, removed, bob);
    await untilStatus(bob, removed, "removed");
    const suspended = (await gather(olga, [ann, bob])).id;
    await appoint(olga, suspended, ann);
    await world.befriend(olga, bob);
    const group = (await createGroup(olga, [bob])).id;
    await accept(bob);
    const [declined, waiting] = [
        (await gather(olga, [])).id,
        (await gather(olga, [])).id,
    ];
    for (const id of [declined, waiting])
        await communities.join(await approvalLink(olga, id), "Hello");
    await decide(olga, declined, "decline", "Bob");
    olga.setOnline(false);
    await ann.account.moderation.suspend(
        suspended,
        memberKeyOf(bob, suspended),
    );
    const cards = [left, removed, suspended, group].sort();
    for (const id of [...cards, declined]) await communities.leave(id);
    await eventually(() => communities.list().map(({ id }) => id), [waiting]);
    await bob.account.sync.now();

    const restored = await world.newPerson({ phrase: bob.phrase });
    for (const phone of [bob, restored]) {
        expect(where(await rowsOf(phone, "community_members"), "card")).toEqual(
            cards,
        );
        expect(
            where(await rowsOf(phone, "community_join_requests"), "invite"),
        ).toEqual([declined, waiting].sort());
    }

    await restored.client.deleteAccount(PASSCODE);
    const ids = [...cards, declined, waiting];
    const members = await leftOf(bob.phrase, ids, "community_members");
    expect(where(members, "member_key")).toEqual(cards);
    expect(where(members, "card")).toEqual([]);
    expect(
        await leftOf(bob.phrase, ids, "community_join_requests"),
    ).toMatchObject([{ community: declined, greeting: null, request: null }]);
});

test.each(["left", "was removed"])(
    "a later joiner reads the pinned post of someone who %s and deleted their account, but no name or chat key",
    async (how) => {
        const { world, olga, bob, id, general } = scene;
        const { chatKey } = bob;
        const key = memberKeyOf(bob, id);
        await bob.account.settings.update({ displayName: "Marmot" });
        await olga.account.moderation.pin(
            await post(bob, general, "Meet at nine", [olga]),
        );
        if (how === "left") await bob.account.communities.leave(id);
        else await removeFrom(olga, id, bob);
        await bob.client.deleteAccount(PASSCODE);

        const cem = await newcomer(world, id, await inviteLink(olga, id));
        await eventually(() => pinnedTexts(cem, general), ["Meet at nine"]);
        expect(cem.account.communities.author(general, key)).toMatchObject({
            chatKey: null,
        });
        for (const secret of ["marmot", chatKey.toLowerCase()])
            expect(await collectionsHolding(cem, secret)).toEqual([]);
    },
);

test("a join that is cancelled after its reply was lost leaves no card", async () => {
    const { world, id, link } = scene;
    const cem = await world.newPerson({ name: "Cem" });
    cem.link.intercept = async (request, forward) => {
        const reply = await forward(request);
        return request.url.includes("/join") ? "unreachable" : reply;
    };
    expect((await cem.account.communities.join(link)).outcome).toBe("queued");
    await cem.account.communities.leave(id);
    await until(() => !cem.account.db.peek(memberships, id));
    expect(await leftOf(cem.phrase, [id], "community_members")).toMatchObject([
        { card: null },
    ]);
});

test("a join that waited on another device is not sent after the deletion", async () => {
    const { world, id, link } = scene;
    const cem = await world.newPerson({ name: "Cem" });
    const tablet = await world.newPerson({ phrase: cem.phrase });
    tablet.setOnline(false);
    await tablet.account.communities.join(link);
    await cem.client.deleteAccount(PASSCODE);

    // The news of the deletion comes last.
    const { promise, resolve } = Promise.withResolvers();
    tablet.link.intercept = async (request, forward) => {
        if (request.url.includes("/notices/")) await promise;
        return forward(request);
    };
    tablet.setOnline(true);
    await passTime(SECOND);
    resolve();
    await until(() => tablet.client.status === "deleted");
    expect(await leftOf(cem.phrase, [id], "community_members")).toEqual([]);
});

test("naming a removed member to the owner costs the others no more padding", async () => {
    const { olga, bob, id } = scene;
    await bob.account.settings.update({
        displayName: "A name of thirty letters or so",
    });
    await until(async () =>
        (await namesIn(olga, id)).some((name) => name.startsWith("A name")),
    );
    await removeFrom(olga, id, bob);
    const { records } = await snapshotOf(olga, id);
    expect(
        decode(controlRecordSchema, records.at(-1).body).sealed.length,
    ).toBeLessThan(300);
});

test("the owner alone reads who was banned, also where a card proved no chat key", () => {
    const { olga, ann, bob, id } = scene;
    const bans = [
        { chatKey: bob.chatKey, name: "Bob", suspendedAt: 7 },
        { chatKey: "ab".repeat(32), name: "" },
        { chatKey: null, name: "" },
    ];
    const sealed = sealBans(credentialsOf(olga, id), 1, bans);
    const read = (phone) =>
        openBans(credentialsOf(phone, id), 1, sealed).banned;
    expect(read(olga)).toMatchObject(bans);
    expect(read(ann)).toEqual(
        read(olga).map((ban) => ({ ...ban, chatKey: null, name: "" })),
    );
});
