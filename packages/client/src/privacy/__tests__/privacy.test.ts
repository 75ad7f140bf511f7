import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { toHex } from "@ecmw/crypto";
import { PASSCODE, until, World } from "@ecmw/testkit";
import { encode } from "@ecmw/wire";
import { readIdentity } from "@ecmw/wire/identity";

import { OfflineError } from "../../core/errors.ts";
import { DeletionNotices } from "../../identity/index.ts";

let world;
beforeEach(async () => {
    world = await World.start();
});
afterEach(() => world.close());

const tableOf = async (phone, name) =>
    (await phone.account.privacy.serverTables()).find(
        (table) => table.name === name,
    );

async function isRegistered(account) {
    const { anonymous } = (await world.newPerson()).account;
    const params = { account: toHex(account) };
    return (await anonymous.call(readIdentity, { params })).list !== null;
}

describe("what the server knows", () => {
    test("is this account's rows as they are now, and nobody else's", async () => {
        const [ana, ben] = [await world.newPerson(), await world.newPerson()];
        await world.befriend(ana, ben);
        await world.settle();
        const accounts = await tableOf(ben, "accounts");
        expect(accounts.rows).toHaveLength(1);
        expect(accounts.columns[0].name).toBe("account");
        expect(accounts.rows[0][0]).toEqual({
            length: 32,
            start: ben.account.self.account,
        });

        const waiting = async (phone) =>
            (await tableOf(phone, "envelopes")).count;
        await until(
            async () => (await waiting(ana)) + (await waiting(ben)) === 0,
        );
        ben.link.incoming = (frame) =>
            frame.type === "message" ? [] : [frame];
        for (let sent = 1; sent <= 30; sent++) {
            await ana.account.chats.send(ben.chatKey, "hello");
            await until(async () => (await waiting(ben)) === sent);
        }
        expect((await tableOf(ben, "envelopes")).rows).toHaveLength(25);
        expect(await waiting(ana)).toBe(0);
    });
});

describe("deleting the account", () => {
    test("empties the server and the device, and leaves others alone", async () => {
        const [ana, ben] = [await world.newPerson(), await world.newPerson()];
        await world.befriend(ana, ben);
        const { account } = ana.account.self;
        await ana.client.deleteAccount(PASSCODE);
        expect(ana.client.status).toBe("empty");
        expect(await isRegistered(account)).toBe(false);
        expect(await isRegistered(ben.account.self.account)).toBe(true);
    });

    test("loses nothing on a wrong passcode or without a connection", async () => {
        const ana = await world.newPerson();
        await expect(ana.client.deleteAccount("000000")).rejects.toThrow(
            /passcode/i,
        );
        ana.setOnline(false);
        await expect(ana.client.deleteAccount(PASSCODE)).rejects.toThrow(
            OfflineError,
        );
        ana.setOnline(true);
        await ana.online();
        expect(await isRegistered(ana.account.self.account)).toBe(true);
    });

    test("finishes when the first reply is lost", async () => {
        const ana = await world.newPerson();
        const { account } = ana.account.self;
        ana.link.intercept = async (request, forward) => {
            const reply = await forward(request);
            if (request.method !== "DELETE") return reply;
            ana.link.intercept = null;
            return "slow";
        };
        await ana.client.deleteAccount(PASSCODE);
        expect(await isRegistered(account)).toBe(false);
    });

    test("is not undone by a device that is online, offline, or removed without knowing", async () => {
        const ana = await world.newPerson();
        const others = [];
        for (let count = 0; count < 3; count++)
            others.push(await world.newPerson({ phrase: ana.phrase }));
        const [, offline, removed] = others;
        const { account } = ana.account.self;
        offline.setOnline(false);
        removed.setOnline(false);
        await ana.account.enrolment.remove(
            removed.account.self.device.id,
            PASSCODE,
        );

        await ana.client.deleteAccount(PASSCODE);
        offline.setOnline(true);
        removed.setOnline(true);
        await until(() =>
            others.every(({ client }) => client.status === "deleted"),
        );
        expect(await isRegistered(account)).toBe(false);
        await offline.relaunch();
        expect(offline.client.status).toBe("deleted");
        await expect(offline.client.rejoin(PASSCODE)).rejects.toThrow(
            "This account was deleted.",
        );
        expect((await offline.client.vault.revealPhrase(PASSCODE)).phrase).toBe(
            ana.phrase,
        );
    });

    test("is not undone by Enrol again on a device that was removed before, but only by typing the phrase", async () => {
        const ana = await world.newPerson();
        const old = await world.newPerson({ phrase: ana.phrase });
        const { account, device } = old.account.self;
        await ana.account.enrolment.remove(device.id, PASSCODE);
        await until(() => old.client.status === "removed");
        await ana.client.deleteAccount(PASSCODE);

        await old.client.rejoin(PASSCODE);
        await until(() => old.client.status === "deleted");
        expect(await isRegistered(account)).toBe(false);

        const { phrase } = old;
        await old.client.setUp({ passcode: PASSCODE, phrase, replace: true });
        await old.online();
    });

    test("cannot be faked by the server", async () => {
        const ana = await world.newPerson();
        ana.link.intercept = async () => ({
            body: encode({ notice: new Uint8Array(32) }),
            serverTime: 0,
            status: 200,
        });
        const { primitives } = ana;
        const { self, socket } = ana.account;
        const notices = new DeletionNotices({
            accountSecret: self.accountSecret,
            primitives,
            socket,
        });
        expect(await notices.namesDevice(self.device.id)).toBe(false);
    });

    test("leaves the phrase able to start again, and old contacts able to answer", async () => {
        const [ana, ben] = [await world.newPerson(), await world.newPerson()];
        const tablet = await world.newPerson({ phrase: ana.phrase });
        await world.befriend(ana, ben);
        await world.settle();
        tablet.setOnline(false);
        await ana.client.deleteAccount(PASSCODE);

        const again = await world.newPerson({ phrase: ana.phrase });
        tablet.setOnline(true);
        await until(() => tablet.client.status === "deleted");
        expect(again.account.enrolment.devices).toHaveLength(1);
        await again.account.contacts.add(ben.chatKey, { shareAddress: false });
        await again.account.chats.send(ben.chatKey, "back again");
        await until(async () =>
            (await ben.texts(again)).includes("back again"),
        );
        await ben.account.chats.send(again.chatKey, "welcome");
        await until(async () => (await again.texts(ben)).includes("welcome"));
    });
});
