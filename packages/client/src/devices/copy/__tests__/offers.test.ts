import { afterEach, beforeEach, expect, test } from "vitest";

import { PASSCODE, World } from "@ecmw/testkit";

import {
    approveAndSetUp,
    compareDigits,
    copyReaches,
} from "../../pairing/__tests__/support.ts";
import { historyCopies } from "../records.ts";

let world, old, friend;
beforeEach(async () => {
    world = await World.start();
    [old, friend] = [await world.newPerson(), await world.newPerson()];
    await world.befriend(old, friend);
    await friend.account.chats.send(old.chatKey, "Early");
    await world.settle();
});
afterEach(() => world.close());

const idOf = (phone) => phone.account.self.device.id;
const copiesOn = (phone) => phone.account.db.all(historyCopies);

async function restore() {
    const phone = await world.newPerson({ phrase: old.phrase });
    await world.settle();
    return phone;
}

async function expectCopied(fresh) {
    await Promise.all([copyReaches(old, "done"), copyReaches(fresh, "done")]);
    expect(await fresh.texts(friend)).toEqual(["Early"]);
    expect([copiesOn(old), copiesOn(fresh)]).toEqual([[], []]);
}

test.each(["old", "new"])(
    "a copy that was stopped on the %s device can be started again",
    async (side) => {
        const fresh = await world.newPhone();
        fresh.link.intercept = (request, forward) =>
            request.url.includes("/devices/copy/")
                ? Promise.resolve("unreachable")
                : forward(request);
        await approveAndSetUp(await compareDigits(old, fresh));
        const { id } = await copyReaches(old, "waiting");
        const [stopper, other] = side === "old" ? [old, fresh] : [fresh, old];
        await stopper.account.historyCopies.stop(id);
        await copyReaches(other, "failed");

        fresh.link.intercept = null;
        await old.account.copyOffers.send(idOf(fresh), PASSCODE);
        await expectCopied(fresh);
    },
);

test("a restored device gets the chats once it is unlocked, and a third takes no part", async () => {
    const [fresh, third] = [await restore(), await restore()];
    const id = idOf(fresh);
    await fresh.client.lock();
    await old.account.copyOffers.send(id, PASSCODE);
    await old.account.copyOffers.send(id, PASSCODE);
    await copyReaches(old, "waiting");
    expect(copiesOn(old)).toHaveLength(1);
    expect(copiesOn(third)).toEqual([]);

    await fresh.client.unlock(PASSCODE);
    await expectCopied(fresh);
    expect(await third.texts(friend)).toEqual([]);
});

test("it takes the passcode, and another device on the list", async () => {
    const id = idOf(await restore());
    const { copyOffers, enrolment } = old.account;
    await expect(copyOffers.send(id, "000000")).rejects.toThrow(
        "Wrong passcode",
    );
    await enrolment.remove(id, PASSCODE);
    await expect(copyOffers.send(id, PASSCODE)).rejects.toThrow("removed");
    expect(copiesOn(old)).toEqual([]);
});

test("neither another device nor a contact can start a copy here", async () => {
    const thief = await restore();
    const salt = "ab".repeat(32);
    const offer = ({ account: { chats, db } }, from, to) =>
        db.transact((tx) =>
            chats.sendControlMessage(
                tx,
                old.chatKey,
                {
                    name: "history offer",
                    write: (data) => ({
                        kind: "history offer",
                        data: JSON.stringify(data),
                    }),
                },
                { from, to, salt },
            ),
        );
    await offer(thief, idOf(old), idOf(thief));
    await offer(friend, idOf(thief), idOf(old));
    await world.settle();
    expect(copiesOn(old)).toEqual([]);

    await offer(thief, idOf(thief), idOf(old));
    await world.settle();
    expect(copiesOn(old)).toMatchObject([{ direction: "in" }]);
});
