import { describe, expect, it } from "vitest";

import { PASSCODE, until } from "@ecmw/testkit";
import {
    channelOf,
    inviteLink,
    post,
    removeFrom,
} from "@ecmw/testkit/communities";
import { MINUTE } from "@ecmw/wire";

import {
    detailOf,
    eventually,
    hikers,
    lieTo,
    namesIn,
    postLogProgressOf,
    refusal,
    stateOf,
} from "./support.ts";

const scene = hikers();

function refuseChanges(phone, reply) {
    phone.link.intercept = (request, forward) =>
        request.url.includes("/communities") ? reply : forward(request);
}

describe("offline", () => {
    it("queues a new community with its changes and posts, across a restart", async () => {
        const { olga, ann } = scene;
        olga.setOnline(false);
        const { id, outcome } = await olga.account.communities.create({
            name: "Climbers",
        });
        const general = await channelOf(olga, id);
        await olga.account.communities.addChannel(id, { name: "ropes" });
        await olga.account.chats.send(general, "First");
        expect(outcome).toBe("queued");
        await olga.restart();
        expect(detailOf(olga, id)).toMatchObject({
            status: "creating",
            writes: [{ label: "Create Climbers" }, { label: "Add #ropes" }],
        });

        olga.setOnline(true);
        await eventually(() => detailOf(olga, id).writes, []);
        await ann.account.communities.join(await inviteLink(olga, id));
        await channelOf(ann, id, "ropes");
        await eventually(() => ann.texts(general), ["First"]);
    });

    it("keeps posts queued for ten minutes, then sends them in order under the new key", async () => {
        const { olga, ann, bob, id, general } = scene;
        ann.setOnline(false);
        const texts = ["One", "Two", "Three"];
        for (const text of texts) await ann.account.chats.send(general, text);
        await removeFrom(olga, id, bob);
        for (let minute = 0; minute < 10; minute++) {
            await ann.clock.advance(MINUTE);
            const states = (await ann.messages(general)).map(
                ({ state }) => state,
            );
            expect(states).toEqual(["queued", "queued", "queued"]);
        }
        ann.setOnline(true);
        await eventually(() => olga.texts(general), texts);
    });

    it("queues a join, and shows the reason if the link has been revoked by then", async () => {
        const { world, olga, id, link } = scene;
        const [cem, dia] = [await world.newPerson(), await world.newPerson()];
        for (const phone of [cem, dia]) {
            phone.setOnline(false);
            await phone.account.communities.join(link);
            expect(detailOf(phone, id).status).toBe("joining");
        }
        cem.setOnline(true);
        await channelOf(cem, id);
        await olga.account.communities.revokeInvite(
            id,
            detailOf(olga, id).invites[0].key,
        );
        dia.setOnline(true);
        await eventually(() => detailOf(dia, id).status, "refused");
        expect(detailOf(dia, id).notice).toContain("revoked");
        await dia.account.communities.dismiss(detailOf(dia, id).writes[0].id);
        expect(dia.account.communities.list()).toEqual([]);
    });

    it("sends the changes behind one that is refused or cancelled", async () => {
        const { olga, ann, id } = scene;
        const { communities } = olga.account;
        olga.setOnline(false);
        for (const name of ["huts", "huts", "cancelled", "maps"])
            expect(await communities.addChannel(id, { name })).toBe("queued");
        await communities.dismiss(detailOf(olga, id).writes[2].id);
        olga.setOnline(true);
        await channelOf(ann, id, "maps");
        expect(detailOf(ann, id).channels.map(({ name }) => name)).toEqual([
            "general",
            "huts",
            "maps",
        ]);
        await eventually(
            () => detailOf(olga, id).writes.map((write) => write.refusal),
            ["There is already a channel called #huts."],
        );
    });
});

describe("a refusal", () => {
    it.each([401, 403, 409])(
        "with %i shows the server's reason, and nothing is half-applied",
        async (status) => {
            const { olga, ann, bob, id, general } = scene;
            const { communities } = olga.account;
            const before = stateOf(olga, id);
            for (const phone of [olga, ann])
                refuseChanges(phone, refusal(status, "policy", "Not today."));
            for (const act of [
                () => communities.create({ name: "Climbers" }),
                () => communities.edit(id, { name: "Walkers" }),
                () => removeFrom(olga, id, bob),
                () => communities.delete(id, PASSCODE),
                () => ann.account.communities.leave(id),
            ])
                await expect(act()).rejects.toThrow("Not today.");

            expect(stateOf(olga, id)).toEqual(before);
            expect(communities.list()).toMatchObject([
                { id, status: "member" },
            ]);
            expect(detailOf(olga, id).writes).toEqual([]);
            expect(await namesIn(olga, id)).toEqual(["Ann", "Bob", "Olga"]);
            await post(olga, general, "As before", [ann, bob]);
        },
    );

    it("of a removal that waited fails the posts that were written behind it", async () => {
        const { olga, bob, id, general } = scene;
        await namesIn(olga, id);
        olga.setOnline(false);
        await removeFrom(olga, id, bob);
        const message = await olga.account.chats.send(general, "About Bob");
        refuseChanges(olga, refusal(403, "policy", "Not today."));
        olga.setOnline(true);
        await until(() => detailOf(olga, id).writes[0].refusal);
        expect((await olga.account.history.get(message)).failure).toBe(
            "Not today.",
        );
        await post(olga, general, "Hello all", [bob]);
        expect(await bob.texts(general)).toEqual(["Hello all"]);
    });
});

describe("a lost reply", () => {
    it("to a post gives one post, also when the key changes before it is sent again", async () => {
        const { olga, ann, bob, id, general } = scene;
        await post(ann, general, "Before");
        ann.link.incoming = () => [];
        const message = await ann.account.chats.send(general, "Once");
        await until(() => olga.account.history.get(message));
        await removeFrom(olga, id, bob);
        await ann.relaunch();
        lieTo(ann, { answers: { posts: () => [] } });
        await ann.restart();
        await post(ann, general, "After", [olga]);
        expect(await olga.texts(general)).toEqual(["Before", "Once", "After"]);
        expect(postLogProgressOf(olga, id).newest.seq).toBe(3);
    });

    it("to a removal gives one removal", async () => {
        const { olga, ann, bob, id, general } = scene;
        olga.link.intercept = async (request, forward) => {
            const reply = await forward(request);
            return request.method === "DELETE" ? "unreachable" : reply;
        };
        await removeFrom(olga, id, bob);
        await post(olga, general, "After", [ann]);
        expect(stateOf(ann, id).epoch).toBe(1);
        expect(detailOf(olga, id)).toMatchObject({
            bans: [{ name: "Bob" }],
            writes: [],
        });
    });
});

it("lets the owner's change land in a community where a post always gets in first", async () => {
    const { olga, ann, bob, id, general } = scene;
    const raced = [];
    olga.link.intercept = async (request, forward) => {
        if (request.method === "DELETE") {
            const answered = new Promise((resolve) => {
                ann.link.incoming = (frame) => {
                    if (
                        frame.type === "community.answer" &&
                        frame.body === null
                    )
                        resolve();
                    return [frame];
                };
            });
            raced.push(
                (await ann.account.chats.send(general, `Post ${raced.length}`))
                    .body,
            );
            await answered;
        }
        return forward(request);
    };
    await removeFrom(olga, id, bob);
    expect(detailOf(olga, id).bans).toHaveLength(1);
    expect(raced).toHaveLength(2);
    await eventually(() => olga.texts(general), raced);
});
