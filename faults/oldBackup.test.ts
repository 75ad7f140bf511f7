import { expect, test } from "vitest";

import { until } from "@ecmw/testkit";
import { channelOf, gather, post, removeFrom } from "@ecmw/testkit/communities";
import { MINUTE } from "@ecmw/wire";

import { ENGINES } from "./support/run.ts";
import { Site } from "./support/site.ts";

test.each(ENGINES)(
    "on %s, a server restored from an old backup heals",
    async (engine) => {
        const site = await Site.start(engine);
        const { world } = site;
        const [ann, bob] = await site.newFriends();
        const cat = await world.newPerson();
        const { general, id } = await gather(ann, [bob, cat]);
        const leaveForBob = async (from, text) => {
            bob.setOnline(false);
            const { chats, history } = from.account;
            const message = await chats.send(bob.chatKey, text);
            await until(
                async () => (await history.get(message)).state === "sent",
            );
        };
        await leaveForBob(ann, "In the backup, and read since");
        const restore = await site.backUp();

        bob.setOnline(true);
        await Promise.all([ann.online(), bob.online(), cat.online()]);
        const [tablet, dan] = [
            await world.newPerson({ phrase: ann.phrase }),
            await world.newPerson(),
        ];
        await world.befriend(dan, bob);
        await ann.account.contacts.setNickname(bob.chatKey, "Bobby");
        await ann.account.sync.now();
        // Cat misses the removal, so the restored server and Cat both think that Cat is a member.
        cat.setOnline(false);
        await removeFrom(ann, id, cat);
        await ann.account.communities.addChannel(id, { name: "plans" });
        await channelOf(bob, id, "plans");
        await world.settle();
        await leaveForBob(ann, "Lost with the disk");
        await leaveForBob(dan, "From someone whom the backup lacks");
        await restore();

        cat.setOnline(true);
        bob.setOnline(true);
        await Promise.all(world.phones.map((phone) => phone.online()));
        // A sender whose own list and prekeys are intact notices only when the receipt is an hour late.
        await site.passTime(MINUTE, () => world.isSettled());
        expect(await bob.texts(ann)).toEqual([
            "In the backup, and read since",
            "Lost with the disk",
        ]);
        expect(await bob.texts(dan)).toEqual([
            "From someone whom the backup lacks",
        ]);

        await bob.account.chats.send(ann.chatKey, "To both devices");
        for (const phone of [ann, tablet])
            await until(async () =>
                (await phone.texts(bob)).includes("To both devices"),
            );

        // The backup holds a prekey of Bob's that Dan has used.
        await world.befriend(await world.newPerson(), bob);
        const fromPhrase = await world.newPerson({ phrase: ann.phrase });
        await until(
            () => fromPhrase.account.contacts.nameOf(bob.chatKey) === "Bobby",
        );
        await channelOf(fromPhrase, id, "plans");

        await post(bob, general, "Without Cat", [ann]);
        expect(await cat.texts(general)).not.toContain("Without Cat");
    },
);
