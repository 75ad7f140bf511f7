import { beforeEach, describe, expect, it } from "vitest";

import { PASSCODE, randomUuid, until } from "@ecmw/testkit";
import { appoint, post } from "@ecmw/testkit/communities";

import { collectionsHolding } from "../../conversations/__tests__/support.ts";
import { outboxItems } from "../../direct/outboxItem.ts";
import { reportKind, reports } from "../reports/records.ts";
import { MOST_REPORTS } from "../reports/reportList.ts";
import { splitConversationId } from "../state/conversationIds.ts";
import { memberKeyOf, newcomer, refusalOf } from "./moderationSupport.ts";
import { askAs, craftPost, detailOf, eventually, hikers } from "./support.ts";

const scene = hikers();
beforeEach(() => appoint(scene.olga, scene.id, scene.ann));

const keyOf = (phone) => phone.account.self.chatKey;
const stored = (phone) => phone.account.db.all(reports);

async function listOf(phone) {
    return (await phone.account.reports.list(scene.id)).map(
        ({ author, channelName, message, reports }) =>
            [
                author?.name,
                message?.body,
                channelName,
                ...reports.map(({ by, reason }) => `${by.name} ${reason}`),
            ].join("|"),
    );
}

/** A report as a changed app could send it. Resolves once the server has it. */
async function sendRaw(from, to, member, ids = [randomUuid()]) {
    const { db, history, messenger } = from.account;
    await db.transact((tx) => {
        for (const id of ids) {
            const fields = reportKind.write({
                ...splitConversationId(scene.general),
                member,
                post: { id, senderKey: keyOf(scene.olga) },
                reason: "other",
            });
            messenger.sendUnlisted(
                tx,
                keyOf(to),
                history.compose(tx, keyOf(to), { ...fields, body: null }),
            );
        }
    });
    await until(() =>
        db.all(outboxItems).every(({ state }) => state !== "queued"),
    );
}

describe("a report", () => {
    it("waits offline, reaches the staff without a chat or a profile, and goes with its post", async () => {
        const { world, olga, ann, bob, id, link, general } = scene;
        const cem = await newcomer(world, id, link);
        const scam = await post(bob, general, "Free marmots", [olga, ann, cem]);
        await until(() => detailOf(cem, id).staff.length === 2);
        await olga.client.lock();
        cem.setOnline(false);
        await cem.account.reports.send(scam, "spam");
        cem.setOnline(true);
        await olga.client.unlock(PASSCODE);

        for (const phone of [olga, ann]) {
            await eventually(
                () => listOf(phone),
                ["Bob|Free marmots|general|Cem spam"],
            );
            expect(detailOf(phone, id).reports.count).toBe(1);
            expect(phone.account.contacts.profile(keyOf(cem))).toBeUndefined();
            expect(
                phone.account.history.conversation(keyOf(cem)),
            ).toBeUndefined();
            expect(
                cem.account.history.conversation(keyOf(phone)),
            ).toBeUndefined();
        }
        expect(cem.account.contacts.all()).toEqual([]);

        await ann.account.moderation.deletePost(scam);
        for (const phone of [olga, ann]) {
            await eventually(() => stored(phone), []);
            expect(detailOf(phone, id).reports.count).toBe(0);
            expect(await collectionsHolding(phone, "marmots")).toEqual([]);
        }
    });

    it("skips the post's author, stays dismissed when it is repeated, and is erased by leaving", async () => {
        const { olga, ann, bob, id, general } = scene;
        const rude = await post(olga, general, "Rude", [ann, bob]);
        const ruder = await post(olga, general, "Ruder", [ann, bob]);
        await until(() => detailOf(bob, id).staff.length === 2);
        await bob.account.reports.send(rude, "abuse");
        expect(
            bob.account.db.all(outboxItems).map(({ to }) => to),
        ).not.toContain(keyOf(olga));
        await eventually(() => listOf(ann), ["Olga|Rude|general|Bob abuse"]);

        await ann.account.reports.dismiss(rude);
        await bob.account.reports.send(rude, "spam");
        await bob.account.reports.send(ruder, "other");
        await eventually(() => listOf(ann), ["Olga|Ruder|general|Bob other"]);

        await ann.account.communities.leave(id);
        await eventually(() => stored(ann), []);
    });

    it("counts only from a member, within a limit, and until they are suspended", async () => {
        const { world, ann, bob, id } = scene;
        const eve = await world.newPerson({ name: "Eve" });
        const bobsKey = memberKeyOf(bob, id);
        await sendRaw(eve, ann, bobsKey);
        await sendRaw(eve, ann, "ab".repeat(32));
        const many = Array.from({ length: MOST_REPORTS.each + 3 }, () =>
            randomUuid(),
        );
        await sendRaw(bob, ann, bobsKey, many);
        // A mailbox is read in order.
        await bob.account.contacts.add(keyOf(ann), { shareAddress: false });
        await until(() => ann.account.contacts.profile(keyOf(bob)));

        await eventually(
            () => stored(ann).map(({ chatKey, state }) => [chatKey, state]),
            Array(MOST_REPORTS.each).fill([keyOf(bob), "open"]),
        );
        expect((await listOf(ann))[0]).toBe("||general|Bob other");

        await ann.account.moderation.suspend(id, bobsKey);
        await eventually(() => stored(ann), []);
    });

    it("is dropped by a member who holds no role", async () => {
        const { ann, bob, id } = scene;
        let arrivals = 0;
        bob.account.db.watch(reports, ([{ after }]) => {
            if (after) arrivals++;
        });
        await sendRaw(ann, bob, memberKeyOf(ann, id));
        await eventually(() => [arrivals, stored(bob)], [1, []]);
    });
});

it("shows the staff, and nobody else, who floods the log with posts that do not open", async () => {
    const { olga, ann, bob, id, general } = scene;
    await post(olga, general, "Hello", [ann, bob]);
    const junk = {
        ...craftPost(bob, general, "x"),
        ciphertext: new Uint8Array(5000),
    };
    expect(await refusalOf(bob, id, junk)).toBeNull();

    const active = await ann.account.reports.mostActive(id);
    expect(active.map(({ member }) => member.name)).toEqual(["Bob", "Olga"]);
    expect(active[0].bytes).toBe(5000);
    expect((await askAs(bob, id, "mostActive", {})).refusal.code).toBe(
        "not_moderator",
    );
});
