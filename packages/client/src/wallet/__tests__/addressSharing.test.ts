import { afterEach, beforeEach, describe, expect, it } from "vitest";

import { until, World } from "@ecmw/testkit";
import { DAY } from "@ecmw/wire";

import { addressSharedKind, closingOf } from "../index.ts";

let world, ana, ben;
beforeEach(async () => {
    world = await World.start();
    [ana, ben] = [await world.newPerson(), await world.newPerson()];
});
afterEach(() => world.close());

const PASTED = { nickname: "Other", shareAddress: true };
const bensAddress = () => ana.account.contacts.profile(ben.chatKey)?.address;
const ask = (phone = ana) => phone.account.addressRequests.askOnce(ben.chatKey);

async function secondDeviceOf(phone, contact) {
    const second = await world.newPerson({ phrase: phone.phrase });
    await until(
        () =>
            second.account.contacts.get(contact.chatKey) &&
            phone.account.enrolment.devices.length === 2,
    );
    return second;
}

describe("pasting a key", () => {
    it.each([false, true])(
        "changes nothing about a contact whose sharing is %s",
        async (shareAddress) => {
            await world.befriend(ana, ben, { shareAddress });
            const { contacts } = ben.account;
            const before = [contacts.get(ana.chatKey), bensAddress()];
            await contacts.add(` ${ana.chatKey}\n`, {
                ...PASTED,
                shareAddress: !shareAddress,
            });
            await world.settle();
            expect([contacts.get(ana.chatKey), bensAddress()]).toEqual(before);
        },
    );

    it("neither accepts nor unblocks a blocked stranger, who gets nothing at the unblock", async () => {
        const { contacts } = ben.account;
        await contacts.setBlocked(ana.chatKey, true);
        await contacts.add(ana.chatKey, PASTED);
        expect(contacts.relation(ana.chatKey)).toBe("blocked");
        await contacts.setBlocked(ana.chatKey, false);
        await world.settle();
        expect(contacts.relation(ana.chatKey)).toBe("stranger");
        expect(ana.account.contacts.profile(ben.chatKey)).toBeUndefined();
    });

    it("on a device that has not synced yet keeps the choice made on another", async () => {
        const tablet = await world.newPerson({ phrase: ben.phrase });
        tablet.setOnline(false);
        await world.befriend(ana, ben, { shareAddress: true });
        await ben.account.sync.now();
        await tablet.account.contacts.add(ana.chatKey, { shareAddress: false });
        tablet.setOnline(true);
        await until(
            () => tablet.account.contacts.get(ana.chatKey).shareAddress,
        );
        await world.settle();
        expect(bensAddress()).toBe(ben.account.self.address);
    });

    it("saves a new contact with their nickname, and sends the profile", async () => {
        await ben.account.contacts.add(ana.chatKey, PASTED);
        await until(bensAddress);
        expect(ben.account.contacts.nameOf(ana.chatKey)).toBe("Other");
    });
});

describe("asking for an address", () => {
    beforeEach(() => world.befriend(ana, ben));

    it("sends one request however often and wherever it is tapped, also offline, and another after a day", async () => {
        const tablet = await secondDeviceOf(ana, ben);
        ana.setOnline(false);
        const [first, second] = await Promise.all([ask(), ask()]);
        expect(second).toMatchObject({ id: first.id, state: "queued" });
        ana.setOnline(true);
        await world.settle();
        expect((await ask(tablet)).id).toBe(first.id);
        expect(await ben.texts(ana)).toHaveLength(1);
        expect(bensAddress()).toBeNull();

        await world.advance(DAY);
        expect((await ask()).id).not.toBe(first.id);
    });

    it("gives the address before the yes that announces it, once, and only one way", async () => {
        const tablet = await secondDeviceOf(ben, ana);
        await ask();
        const share = ({ account }) =>
            account.addressRequests.share(ana.chatKey);
        await Promise.all([share(ben), share(ben)]);
        await until(() => ana.notifications.length > 0);
        expect(bensAddress()).toBe(ben.account.self.address);

        await until(
            () => tablet.account.contacts.get(ana.chatKey).shareAddress,
        );
        await share(tablet);
        await world.settle();
        const kinds = (await ana.messages(ben)).map(({ kind }) => kind);
        expect(
            kinds.filter((kind) => kind === addressSharedKind.name),
        ).toHaveLength(1);
        expect(ben.account.contacts.profile(ana.chatKey).address).toBeNull();
    });

    it("shows a no on both sides, shares nothing, and does not ask again by itself", async () => {
        const { id } = await ask();
        await world.settle();
        await ben.account.addressRequests.decline(
            (await ben.messages(ana)).at(-1),
        );
        await world.settle();
        const again = await ask();
        expect([again.id, closingOf(again)]).toEqual([id, "declined"]);
        expect(closingOf((await ben.messages(ana)).at(-1))).toBe("declined");
        expect(bensAddress()).toBeNull();
    });

    it("shares nothing with someone who was blocked meanwhile", async () => {
        await ben.account.contacts.setBlocked(ana.chatKey, true);
        await expect(
            ben.account.addressRequests.share(ana.chatKey),
        ).rejects.toThrow("with a contact");
        expect(ben.account.contacts.get(ana.chatKey).shareAddress).toBe(false);
    });
});
